// Drives the phone entry under Jest as a user would.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { name as appName } from '../../../app.json';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const Root = register.mock.calls.find(([name]) => name === appName)[1]();

/** Starts what index.js registered, as the native app does. */
export function launch() {
  render(<Root />);
}

/** Launches for the first time, and accepts the disclaimer. */
export async function openApp() {
  launch();
  await tap('Accept');
  await button('Run');
}

export function button(name, role = 'button') {
  return screen.findByRole(role, { name });
}

export async function tap(name, role) {
  const control = await button(name, role);
  await act(async () => fireEvent.press(control));
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
