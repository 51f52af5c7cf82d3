// Visits every screen from index.js, on the real services.
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Appearance, NativeModules } from 'react-native';

import {
  button,
  heading,
  leave,
  nativeViews,
  openApp,
  openTab,
  relaunch,
  run,
  TABLET,
  tap,
  text,
  type,
  until,
} from '../../dev/testing/phone/drive';
import { ARTICLES } from '../learn/articles';

const { RNShare } = NativeModules;
const RULE = /^EMA golden cross/;

const firstCall = (method) => until(() => method.mock.calls[0][0]);

/** A browser skips a path that it cannot read, where Android throws. */
async function expectDrawn(name) {
  await button(name, 'img');
  const paths = nativeViews((_, kind) => kind === 'RNSVGPath').map(({ props }) => props.d);
  expect(paths.filter((path) => !/^[MLHVCSQTAZ\d\s.,e+-]*$/i.test(path))).toEqual([]);
}

test('Before use, Builder, Result and Trade', async () => {
  await openApp();
  await run();
  const { method, baseURL, url } = await firstCall(axios.defaults.adapter);
  expect(`${method} ${baseURL}${url}`).toBe('get https://www.bitstamp.net/api/v2/ohlc/btcusd/');
  await text('Hold to read');
  await expectDrawn(/^Cumulative P\/L/);
  expect(nativeViews(({ testID, d }) => testID === 'buys' && d)).not.toHaveLength(0);

  await openTab('Weekly');
  await text(/^Week \d+/);
  await openTab('Trades');
  await tap(/ · \d+ bars$/);
  await heading(/^Trade \d+ of/);
  await expectDrawn(/^Bought at/);
  await tap('Show on the main chart');
  await button(/^Open trade/);
  await leave();
  await heading('Builder');
});

test('Email and Share', async () => {
  await openApp();
  await run();
  await tap('Email');
  const { urls } = await firstCall(RNShare.shareSingle);
  expect(urls.map((file) => file.split('.').pop())).toEqual(['csv', 'html', 'py']);

  await tap('Share');
  await expectDrawn(/^Cumulative P\/L, ending/);
  // Jest's views have no native handle, and view-shot needs one.
  const handles = jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  await tap('Share picture');
  const shared = await firstCall(RNShare.open);
  expect(shared.url ?? shared.urls[0]).toMatch(/^file:.*\.png$/);
  handles.mockRestore();
  await button('Re-run');
});

test('Tags, Re-run, History and Compare, over a restart', async () => {
  await openApp();
  await run();
  await tap('Star');
  await tap('Tags/Notes');
  await type('Add a tag', 'trend');
  await tap('Done');
  await tap('Re-run');
  await text('Since the original run');

  await relaunch();
  expect(screen.queryByText('Before use')).toBeNull();
  await openTab('History');
  await text('2 of 100');
  await button(/^Unstar/);
  await button('trend', 'checkbox');
  await tap('Compare');
  for (const row of screen.getAllByRole('checkbox', { name: RULE })) fireEvent.press(row);
  await tap('Compare');
  await heading('Compare');
  await expectDrawn(/^Cumulative P\/L/);
  await leave();
  await heading('History');
});

test('Optimize and its results', async () => {
  await openApp();
  await tap('Optimize');
  await tap('Start');
  await heading('Optimize results');
  await expectDrawn(/./);
  await tap(/^Rank 1:/);
  await tap('Save as Run');
  await text('Optimized: it may be overfit');
});

test('Learn, every article, and the glossary', async () => {
  await openApp();
  await openTab('Learn');
  for (const { title, summary } of ARTICLES) {
    await tap(summary);
    await heading(title);
    await expectDrawn(/./);
  }
  await leave();
  await type('Search terms and guides', 'slippage');
  await tap(/^Slippage/);
  await heading('Slippage');
  await leave('Close');
  await heading('Learn');
  expect(axios.defaults.adapter).not.toHaveBeenCalled();
});

test('Settings and About', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp();
  await openTab('Settings');
  await tap('EUR', 'radio');
  await text(/€1 = \$1\.1000/);
  await tap('Light', 'radio');
  await until(() => expect(setColorScheme).toHaveBeenLastCalledWith('light'));
  await tap('Match device', 'radio');
  await until(() => expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'light', 'auto']));

  await tap(/^About/);
  await text('What is sent');
  await leave();
  await heading('Settings');
});

test('a tablet shows History and its Result side by side', async () => {
  await openApp(TABLET);
  await run();
  await leave();
  await openTab('History');
  await button(RULE);
  await text('Hold to read');
  await expectDrawn(/^Cumulative P\/L/);
});
