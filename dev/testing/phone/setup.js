// Gives every Jest test a newly installed app with no real network, and fails it on a console error or warning.
import { format } from 'node:util';

import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { STORE_UNMOUNT_DELAY } from 'nanostores';
import { NativeModules } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { pause } from '../../../src/prices/source';
import { answerAsBitstamp } from './bitstamp';
import { createNativeModules } from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

/** A library keeps the module that it found at import, so each is renewed in place. */
function renewNativeModules() {
  for (const [name, methods] of Object.entries(createNativeModules())) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, methods);
  }
}

renewNativeModules();
configure({ asyncUtilTimeout: 90_000 });
// The bottom sheet passes dependency lists that only the web needs, and Reanimated warns about each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
delete global.fetch;

const HARMLESS = [
  // Jest's views have no native handles.
  "Couldn't find the scrollable node handle id",
  // The modal date picker still uses the older of two callbacks.
  'DateTimePicker: `onChange` is deprecated',
];

let errors;

beforeEach(() => {
  // The app runs on real timers, so it also renders between a test's actions.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  renewNativeModules();
  clearAllMockStorages();
  axios.defaults.adapter = jest.fn(answerAsBitstamp);
  errors = [];
  jest.spyOn(console, 'warn').mockImplementation((...parts) => errors.push(format(...parts)));
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(() => expect(errors.filter((message) => !HARMLESS.some((known) => message.includes(known)))).toEqual([]));

// Stores let go on a timer, which Jest would report as a leak.
afterAll(() => pause(STORE_UNMOUNT_DELAY));
