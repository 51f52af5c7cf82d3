// The three libraries' JavaScript runs for real. Their native halves answer here as their source does.
import { appendFile, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { NativeModules, Platform } from 'react-native';

import { CancelledError } from '../engine/steps';
import { WriteError } from '../export/exporter';
import { createPhoneExporter } from './phoneExporter';

const { ReactNativeFs, RNShare, RNViewShot } = NativeModules;
const exporter = createPhoneExporter();
const FILES = [
  { name: 'trades.csv', pieces: ['\ufeffa,−1\r\n', 'b,📈\r\n'] },
  { name: 'chart.html', pieces: ['<p>'] },
];
const MAIL = { subject: 'Subject', body: 'Body', paths: ['/cache/a.csv', '/cache/b.py'] };
const HANDED_ON = { subject: 'Subject', message: 'Body', urls: ['file:///cache/a.csv', 'file:///cache/b.py'] };

/** A temporary folder stands in for the phone's disk. */
let disk;
const exportsLeft = async () => (await readdir(`${disk}${CachesDirectoryPath}/exports`)).length;

beforeEach(async () => {
  disk = await mkdtemp(`${tmpdir()}/hindcast-`);
  RNShare.isBase64File = async (url) => url.startsWith('data:');
  ReactNativeFs.mkdir.mockImplementation((path) => mkdir(disk + path, { recursive: true }));
  ReactNativeFs.unlink.mockImplementation((path) => rm(disk + path, { recursive: true }));
  ReactNativeFs.readDir.mockImplementation(async (path) => (await readdir(disk + path)).map((name) => ({ name })));
  ReactNativeFs.appendFile.mockImplementation((path, base64) => appendFile(disk + path, base64, 'base64'));
});

afterEach(() => rm(disk, { recursive: true }));

test('writes each file whole, as UTF-8, under its own name in the cache folder', async () => {
  const onProgress = jest.fn();
  const paths = await exporter.write(FILES, { onProgress });
  expect(paths).toEqual(FILES.map(({ name }) => `${CachesDirectoryPath}/exports/1/${name}`));
  expect(await readFile(disk + paths[0], 'utf8')).toBe('\ufeffa,−1\r\nb,📈\r\n');
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test('keeps the last three exports, each as it was handed on', async () => {
  const paths = [];
  for (let n = 1; n <= 12; n++) paths.push(...(await exporter.write([{ name: 'a.csv', pieces: [`${n}`] }])));
  expect(await exportsLeft()).toBe(3);
  expect(await Promise.all(paths.slice(-3).map((path) => readFile(disk + path, 'utf8')))).toEqual(['10', '11', '12']);
});

test('a failed or cancelled write leaves nothing behind', async () => {
  const job = new AbortController();
  await expect(exporter.write(FILES, { signal: job.signal, onProgress: () => job.abort() })).rejects.toThrow(
    CancelledError,
  );
  ReactNativeFs.appendFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(exporter.write(FILES)).rejects.toThrow(WriteError);
  expect(await exportsLeft()).toBe(0);
});

test('opens the composer with the files attached', async () => {
  if (Platform.OS === 'ios') RNShare.shareSingle.mockResolvedValue([true, '']);
  expect(await exporter.compose(MAIL)).toBe(true);
  expect(RNShare.shareSingle.mock.calls).toEqual([[{ social: 'email', ...HANDED_ON }]]);
  expect(RNShare.isPackageInstalled.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['com.google.android.gm']] }),
  );
});

test('says so when there is no mail account', async () => {
  if (Platform.OS === 'android') RNShare.isPackageInstalled.mockResolvedValue(false);
  else
    RNShare.shareSingle.mockRejectedValue(
      Object.assign(new Error('Mail services are not available.'), { code: 'com.rnshare' }),
    );
  expect(await exporter.compose(MAIL)).toBe(false);
});

test('does not take another failure for a missing account', async () => {
  RNShare.shareSingle.mockRejectedValue(Object.assign(new Error('no data'), { code: 'no data' }));
  await expect(exporter.compose(MAIL)).rejects.toThrow('no data');
});

test('opens the share sheet, and a dismissal is no error', async () => {
  expect(await exporter.share(MAIL)).toBe(true);
  expect(RNShare.open).toHaveBeenCalledWith({ ...HANDED_ON, failOnCancel: false });
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await exporter.share(MAIL)).toBe(false);
});

test('saves a captured view beside the other exports, and shares it as a single file', async () => {
  RNViewShot.captureRef.mockResolvedValue('iVBORw0KGgo=');
  const path = await exporter.capture(7, 'result.png');
  expect(RNViewShot.captureRef).toHaveBeenCalledWith(7, expect.objectContaining({ format: 'png', result: 'base64' }));
  expect(path).toBe(`${CachesDirectoryPath}/exports/1/result.png`);
  expect(await readFile(disk + path, 'latin1')).toBe('\x89PNG\r\n\x1a\n');
  await exporter.share({ ...MAIL, paths: [path] });
  const { url, urls } = RNShare.open.mock.calls[0][0];
  expect({ url, urls }).toEqual(
    Platform.select({ ios: { urls: [`file://${path}`] }, android: { url: `file://${path}` } }),
  );
});
