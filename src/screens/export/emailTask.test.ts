import { expect, test } from 'vitest';

import { createFakePriceSource, withFaults } from '../../../dev/fakePriceSource';
import { createRecordingExporter } from '../../../dev/standIns/recordingExporter';
import { TEST_NOW } from '../../../dev/testing/rules';
import { startTestApp } from '../../../dev/testing/testApp';
import { THEMES } from '../../format/palette';
import { createEmailTask } from './emailTask';

/** A run saved at an earlier launch, whose candles have since left the cache. */
async function setUp() {
  const earlier = await startTestApp();
  const run = await earlier.run();
  await earlier.cache.clear();
  const exporter = createRecordingExporter();
  const network = { fault: 'none' };
  const prices = withFaults(
    createFakePriceSource(() => TEST_NOW),
    () => network.fault,
  );
  const task = createEmailTask(await startTestApp({ storage: earlier.storage, prices, exporter }), run, THEMES.dark);
  const status = () => task.$status.get();
  const take = (label) =>
    status()
      .offers.find((offer) => offer.label === label)
      .run();
  return { task, status, take, exporter, network };
}

const attached = (messages) => messages.map(({ paths }) => paths.map((path) => path.split('.')[1]).join());

test('fetches the candles again and opens the composer with three files', async () => {
  const { task, status, exporter } = await setUp();
  await task.start();
  expect(status()).toEqual({ state: 'done' });
  expect(attached(exporter.composed)).toEqual(['csv,html,py']);
  expect(exporter.shared).toEqual([]);
});

test.each([
  ['Retry', 'csv,html,py'],
  ['Email without the chart', 'csv,py'],
])('offline it says why, and %s attaches %s', async (offer, files) => {
  const { task, status, take, exporter, network } = await setUp();
  network.fault = 'offline';
  await task.start();
  expect(status()).toMatchObject({ state: 'failed', message: expect.stringContaining('Check your connection') });
  network.fault = 'none';
  await take(offer);
  expect(attached(exporter.composed)).toEqual([files]);
});

test('with no mail account it opens the share sheet, and dismissing that is no error', async () => {
  const { task, status, take, exporter } = await setUp();
  Object.assign(exporter.device, { hasMailAccount: false, userShares: false });
  await task.start();
  expect(status().state).toBe('noAccount');
  exporter.device.userShares = true;
  await take('Share the files');
  expect(status().state).toBe('done');
  expect(attached(exporter.shared)).toEqual(['csv,html,py', 'csv,html,py']);
});

test('a failed write is an error, and opens nothing', async () => {
  const { task, status, exporter } = await setUp();
  exporter.device.isDiskFull = true;
  await task.start();
  expect(status()).toMatchObject({
    state: 'failed',
    message: expect.stringContaining('out of space'),
    offers: [{ label: 'Retry' }],
  });
  expect(exporter.composed).toEqual([]);
});

test('cancelling is no error, and writes nothing', async () => {
  const { task, status, exporter } = await setUp();
  const started = task.start();
  task.cancel();
  await started;
  expect(status().state).toBe('working');
  expect(exporter.files.size).toBe(0);
});

test('cancelling as the last file is saved still opens nothing', async () => {
  const { task, exporter } = await setUp();
  const { write } = exporter;
  exporter.write = (files) => write(files).finally(task.cancel);
  await task.start();
  expect(exporter.files.size).toBe(3);
  expect(exporter.composed).toEqual([]);
});
