// Android's Back, and going to the background.
import { screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { NativeModules } from 'react-native';

import { answerAsBitstamp } from '../../dev/testing/phone/bitstamp';
import {
  button,
  heading,
  isIos,
  launch,
  openApp,
  openTab,
  pressAndroidBack,
  relaunch,
  run,
  setAppState,
  tap,
  text,
  type,
  until,
} from '../../dev/testing/phone/drive';

const pagesAsked = () => axios.defaults.adapter.mock.calls.map(([{ params }]) => params.end);

/** Taps Run and leaves the app once the first page is in. Gives a function that cuts the requests still open. */
async function leaveInMidRun() {
  const cuts = [];
  axios.defaults.adapter
    .mockImplementationOnce(answerAsBitstamp)
    .mockImplementation(() => new Promise((_, reject) => cuts.push(reject)));
  await openApp();
  await tap('Run');
  await until(() => expect(cuts).not.toHaveLength(0));
  setAppState('background');
  axios.defaults.adapter.mockImplementation(answerAsBitstamp);
  return () => cuts.forEach((cut) => cut(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));
}

describe('in the background', () => {
  test('a run whose connections the system cut goes on when the user comes back', async () => {
    const cutRequests = await leaveInMidRun();
    setAppState('active');
    cutRequests();
    await button('Re-run');
    expect(screen.queryByText(/^Data as of/)).toBeNull();
  });

  test('an app that is ended in mid-run keeps the prices that it had, and saves no half run', async () => {
    await leaveInMidRun();
    const [firstPage] = pagesAsked();
    await relaunch();
    await run();
    expect(pagesAsked().filter((page) => page === firstPage)).toHaveLength(1);
    await tap('Back');
    await openTab('History');
    await text('1 of 100');
  });

  test('a note that was being typed is kept', async () => {
    await openApp();
    await run();
    await tap('Tags/Notes');
    await type('Note', 'Half a thought');
    setAppState('background');
    await screen.findByText('Half a thought', { includeHiddenElements: true });
    await relaunch();
    await openTab('History');
    await tap(/^EMA golden cross/);
    await text('Half a thought');
  });
});

if (!isIos) {
  describe('Android’s Back', () => {
    const timesLeft = () => NativeModules.DeviceEventManager.invokeDefaultBackPressHandler.mock.calls.length;

    test('leaves the app from Before use, and does not accept it', async () => {
      launch();
      await button('Accept');
      pressAndroidBack();
      expect(timesLeft()).toBe(1);
      await button('Accept');
    });

    test('undoes one thing at a time: a sheet, a screen, a selection, a tab, and then the app', async () => {
      await openApp();
      await run();
      await tap(/^Score /);
      await heading('Score');
      pressAndroidBack();
      await button('Re-run');
      pressAndroidBack();
      await openTab('History');
      await tap('Select runs');
      await button('Done');
      pressAndroidBack();
      await button('Select runs');
      pressAndroidBack();
      await heading('Builder');
      expect(timesLeft()).toBe(0);
      pressAndroidBack();
      expect(timesLeft()).toBe(1);
    });
  });
}
