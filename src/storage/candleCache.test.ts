import { expect, it } from 'vitest';

import { sampleCandles } from '../../dev/samplePrices';
import { interceptStore } from '../../dev/standIns/interceptStore';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { blockRange } from './candleBlock';
import { openCandleCache, withPriorityOver } from './candleCache';

function block(number) {
  const range = blockRange('1h', number);
  return { candles: sampleCandles('1h', range), coveredTo: range.to, fetchedAt: '2027-01-02T00:00:00.000Z' };
}

it('drops the least recently used block to stay within its bound, across launches', async () => {
  const store = createMemoryStore();
  const first = openCandleCache(store, 160_000);
  for (const number of [480, 481, 482]) await first.write('1h', number, block(number));
  const cache = openCandleCache(store, 160_000);
  expect(await cache.read('1h', 480)).toEqual(block(480));
  await cache.write('1h', 483, block(483));
  expect(await cache.list('1h')).toEqual([483, 482, 480]);
  expect(await cache.bytes()).toBeLessThanOrEqual(160_000);
});

it('treats a damaged block as missing', async () => {
  const store = createMemoryStore();
  await openCandleCache(store).write('1h', 480, block(480));
  for (const [key, value] of store.values) store.values.set(key, value.slice(0, -9));
  expect(await openCandleCache(store).read('1h', 480)).toBeUndefined();
});

it('gives way, and takes nothing else with it, when the disk is full', async () => {
  const store = createMemoryStore(new Map([['runs', 'kept']]));
  const cache = openCandleCache(store);
  await cache.write('1h', 480, block(480));
  const full = interceptStore(
    store,
    (method) => method === 'setMany' && store.values.size > 1 && Promise.reject(new Error('full')),
  );
  await withPriorityOver(cache, full).setMany({ draft: 'new' });
  expect(Object.fromEntries(store.values)).toEqual({ runs: 'kept', draft: 'new' });
});

it('clears a full cache', async () => {
  const store = createMemoryStore(new Map(Array.from({ length: 1300 }, (_, k) => [`candleCache:1m:${k}`, ''])));
  await openCandleCache(store).clear();
  expect(store.values.size).toBe(0);
});
