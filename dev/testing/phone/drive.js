// Drives the phone entry under Jest as a user would.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { name as appName } from '../../../app.json';

const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };

export const isIos = Platform.OS === 'ios';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const Root = register.mock.calls.find(([name]) => name === appName)[1]();

const measured = new WeakSet();

/** The native views whose props or type pass a test, hidden or not. */
export function nativeViews(matches) {
  return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && matches(props, type));
}

/** Jest lays nothing out, so each new view that asks is told that it fills the window. */
function layOut() {
  const { width, height } = Dimensions.get('window');
  const views = nativeViews((props) => props.onLayout || props.onContentSizeChange);
  for (const view of views.filter((each) => !measured.has(each))) {
    measured.add(view);
    const { onLayout, onContentSizeChange } = view.props;
    onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });
    onContentSizeChange?.(width, height);
  }
}

function withScreenText(error) {
  const words = screen.queryAllByText(/./).flatMap(({ children }) => children.filter((part) => !part.props));
  error.stack = error.stack.replace(error.message, (message) => `${message}\nOn the screen: ${words.join(' | ')}`);
  return error;
}

/** Lets the app work until `check` stops throwing, and gives its result. */
export function until(check) {
  const attempt = () => {
    layOut();
    return check();
  };
  return waitFor(attempt, { onTimeout: withScreenText });
}

// The library's own `findBy` prints the whole tree at each failed try, which starves the app of time.
function first(wanted, query) {
  return until(() => {
    const [found] = query();
    if (!found) throw new Error(`There is no ${wanted}.`);
    return found;
  });
}

export const text = (wanted) => first(`text ${wanted}`, () => screen.queryAllByText(wanted));
export const field = (name) => first(`field ${name}`, () => screen.queryAllByLabelText(name));

/** `name` is the control's label, or any one text in it. */
export const button = (name, role = 'button') =>
  first(`${role} ${name}`, () => screen.queryAllByRole(role, { name, disabled: false }));

export const heading = (name) => button(name, 'heading');
export const tap = async (name, role) => void fireEvent.press(await button(name, role));
export const openTab = (name) => tap(name, 'tab');

export async function type(name, typed) {
  fireEvent.changeText(await field(name), typed);
}

/** Starts what index.js registered, as the native app does. */
export function launch(size = PHONE) {
  const display = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: display, screen: display });
  render(<Root />);
}

/** Starts again with only what was stored. */
export function relaunch() {
  screen.unmount();
  launch();
  return button('Run');
}

/** Launches for the first time, and accepts the disclaimer. */
export async function openApp(size) {
  launch(size);
  await tap('Accept');
  await button('Run');
}

/** Taps Run and waits for the Result. */
export async function run() {
  await tap('Run');
  await button('Re-run');
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Leaves a screen or, with `Close`, a sheet: by that button on iOS, and by the system's Back on Android. */
export async function leave(name = 'Back') {
  await button(name);
  await (isIos ? tap(name) : pressAndroidBack());
}

export function setAppState(state) {
  act(() => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));
}

/** Chooses from iOS's wheel or Android's dropdown, by the event that the native view sends. */
export async function pick(name, label) {
  if (isIos) await tap(new RegExp(`^${name}: `));
  const picker = await first(`picker ${name}`, () =>
    screen.queryAllByLabelText(name).filter(({ props }) => props.items),
  );
  const index = picker.props.items.findIndex((item) => item.label === label);
  expect(index).not.toBe(-1);
  if (!isIos) return fireEvent(picker, 'select', { nativeEvent: { position: index } });
  fireEvent(picker, 'change', { nativeEvent: { newIndex: index, newValue: picker.props.items[index].value } });
  await tap('Done');
}
