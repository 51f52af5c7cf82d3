import { Commands as dropdown } from '@react-native-picker/picker/js/AndroidDropdownPickerNativeComponent';
import { Commands as wheel } from '@react-native-picker/picker/js/RNCPickerNativeComponent';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { NativeModules } from 'react-native';

import { isIos, nativeViews, openApp, pick, run, tap, text, until } from '../../dev/testing/phone/drive';

const { RNCDatePicker } = NativeModules;
const turnBack = isIos ? jest.spyOn(wheel, 'setNativeSelectedIndex') : jest.spyOn(dropdown, 'setNativeSelected');

beforeEach(() => turnBack.mockClear().mockImplementation());

/** Opens a date field and picks a moment, or cancels. Gives the picker's first day and the day that it showed. */
async function pickDate(label, picked) {
  const timestamp = picked?.getTime();
  RNCDatePicker.open.mockClear().mockResolvedValue({ action: picked ? 'dateSetAction' : 'dismissedAction', timestamp });
  await tap(new RegExp(`^${label}: `));
  const {
    minimumDate,
    date,
    value = date,
    onChange,
  } = await until(() =>
    isIos ? nativeViews((_, kind) => kind === 'RNDateTimePicker')[0].props : RNCDatePicker.open.mock.calls[0][0],
  );
  if (isIos) {
    if (picked) act(() => onChange({ nativeEvent: { timestamp } }));
    await tap(picked ? 'Confirm' : 'Cancel');
  }
  return [minimumDate, value].map((time) => new Date(time).toDateString());
}

test('the timeframe that is picked is the one that is fetched', async () => {
  await openApp();
  await pick('Timeframe', '1 day');
  expect(turnBack.mock.calls.map(([, row]) => row)).toEqual([]);
  await run();
  expect(axios.defaults.adapter.mock.calls[0][0].params.step).toBe(86_400);
});

test('a period that the timeframe rules out is refused, though iOS lets its wheel stop there', async () => {
  await openApp();
  await pick('Timeframe', '1 minute');
  await pick('Period', '1 day');
  await pick('Period', '10 years');
  await text(/1,440 candles/);
  expect(turnBack.mock.lastCall[1]).toBe(0);
});

test('a custom date is the same day in the picker and in the app, at any hour of the device’s zone', async () => {
  expect(new Date().getTimezoneOffset()).toBeGreaterThan(0);
  await openApp();
  await pick('Period', 'Custom');
  await pickDate('Start', new Date(2024, 2, 10, 23, 59));
  await pickDate('End', new Date(2024, 10, 3, 0, 0));
  await text(/10 Mar – 3 Nov 2024 UTC/);

  expect(await pickDate('Start')).toEqual(['Thu Aug 18 2011', 'Sun Mar 10 2024']);
  await run();
  await text(/10 Mar – 3 Nov 2024 UTC/);
});
