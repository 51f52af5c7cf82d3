import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { Commands } from 'react-native-webview/src/RNCWebViewNativeComponent';

import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { jobReader } from '../optimizer/bridgeMessages';
import { HOST_PAGE_HTML, HOST_PAGE_URL } from '../optimizer/hostPage';
import { jobFor } from '../optimizer/job';
import { createWebViewWorkers } from './webViewWorkers';

/** What the library's JavaScript, which runs for real, tells its native view. */
const posted = jest.spyOn(Commands, 'postMessage').mockImplementation(() => {});

const job = jobFor(sampleMarket(300), strategyOf('emaCrossUp', 'stopLoss'), []);
const webView = () => screen.UNSAFE_queryByType('RNCWebView');

function emit(name, nativeEvent = {}) {
  fireEvent(webView(), name, { nativeEvent, persist() {}, isDefaultPrevented: () => false });
}

const say = (message) => emit('message', { data: JSON.stringify(message) });

function mountHost() {
  const { workers, WorkerHost } = createWebViewWorkers();
  render(<WorkerHost />);
  return function start() {
    const search = { onTrials: jest.fn(), onFailure: jest.fn() };
    act(() => void (search.stop = workers.start(job, [0], search)));
    return search;
  };
}

beforeEach(() => posted.mockClear());

test('there is a WebView only while a search runs, hidden from screen readers', () => {
  const start = mountHost();
  expect(webView()).toBeNull();
  const { stop } = start();
  expect(webView().props.newSource).toEqual({ html: HOST_PAGE_HTML, baseUrl: HOST_PAGE_URL });
  expect(webView()).not.toBeVisible();
  act(() => void stop());
  expect(webView()).toBeNull();
});

test('the job is posted once the page is ready, and its trials come back', async () => {
  const search = mountHost()();
  expect(posted).not.toHaveBeenCalled();
  say({ kind: 'ready' });
  await waitFor(() =>
    expect(posted).toHaveBeenLastCalledWith(expect.anything(), expect.stringContaining('"kind":"start"')),
  );
  const onJob = jest.fn();
  posted.mock.calls.map(([, text]) => text).forEach(jobReader(onJob));
  expect(onJob.mock.calls).toEqual([[job, [0]]]);
  say({ kind: 'trials', trials: [{ index: 0 }] });
  expect(search.onTrials).toHaveBeenLastCalledWith([{ index: 0 }]);
  expect(search.onFailure).not.toHaveBeenCalled();
});

test.each([
  ['its process is ended', () => emit(Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone')],
  ['it cannot load', () => emit('loadingError', { code: -1, description: 'Failed' })],
  ['its script throws', () => say({ kind: 'failed' })],
  ['it is reloaded', () => [1, 2].forEach(() => say({ kind: 'ready' }))],
])('the search hears when %s, and the next gets a new WebView', (_what, happen) => {
  const start = mountHost();
  const search = start();
  const broken = webView();
  happen();
  expect(search.onFailure).toHaveBeenCalledTimes(1);
  act(() => void search.stop());
  expect(start().onFailure).not.toHaveBeenCalled();
  expect(webView() === broken).toBe(false);
});

test.each([
  [HOST_PAGE_URL, true],
  [`${HOST_PAGE_URL}other`, false],
  ['https://elsewhere.invalid/', false],
  ['mailto:someone@elsewhere.invalid', false],
])('loading %s is answered with %s, and nothing goes to another app', (url, isAllowed) => {
  mountHost()();
  emit('shouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls).toEqual([[isAllowed, 7]]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
