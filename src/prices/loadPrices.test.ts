import { beforeEach, describe, expect, it } from 'vitest';

import { createFakePriceSource, withFaults } from '../../dev/fakePriceSource';
import { interceptStore } from '../../dev/standIns/interceptStore';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { sampleMarket, TEST_NOW } from '../../dev/testing/rules';
import { sliceCandles } from '../engine/candles';
import { DAY_MS, HOUR_MS } from '../engine/timeframes';
import { openCandleCache } from '../storage/candleCache';
import { candlesWithin } from './assemble';
import { loadPrices, requestFor } from './loadPrices';

const HALF_YEAR = { timeframe: '1h', period: '6mo' };
const TRUE_CLOSES = sampleMarket(184 * 24, '1h').candles.close;
const dates = (customStart, customEnd, timeframe = '1h') => ({ timeframe, period: 'custom', customStart, customEnd });
const spanOf = ({ market: { candles, start, end } }) =>
  [start, end - 1].map((i) => new Date(candles.time[i]).toISOString().slice(0, 13));

let world;

beforeEach(() => {
  world = {
    time: TEST_NOW,
    clockError: 0,
    calls: [],
    fault: () => 'none',
    tamper: (page) => page,
    store: createMemoryStore(),
  };
});

/** Each load opens the cache afresh, as a new launch would. */
function load(choice = HALF_YEAR, options) {
  const fake = withFaults(
    createFakePriceSource(() => world.time),
    () => world.fault(),
  );
  const getCandles = async (request) => {
    const page = await fake.getCandles(request);
    world.calls.push(request);
    return world.tamper(page, request);
  };
  return loadPrices(
    { source: { getCandles }, cache: openCandleCache(world.store), now: () => world.time + world.clockError },
    requestFor(choice),
    options,
  );
}

it('loads a period with its warm-up, and on a repeat fetches only what is missing', async () => {
  const progress = [];
  const { market, pricesFrom } = await load(HALF_YEAR, { onProgress: (done) => progress.push(done) });
  expect([market.start, market.candles.close, pricesFrom, progress.at(-1)]).toEqual([2000, TRUE_CLOSES, 'source', 1]);
  world.calls = [];
  expect((await load()).pricesFrom).toBe('cache');
  world.time += 3 * HOUR_MS;
  expect(spanOf(await load())).toEqual(['2026-07-02T03', '2027-01-02T02']);
  expect(world.calls).toMatchObject([{ limit: 3 }]);
});

it('refuses over 200,000 candles before any call', async () => {
  await expect(load({ timeframe: '1m', period: '6mo' })).rejects.toThrow(
    'Choose a shorter period or longer timeframe.',
  );
  expect(world.calls).toEqual([]);
});

it('keeps what a cancelled download got', async () => {
  const job = new AbortController();
  const twoYears = { timeframe: '1h', period: '2y' };
  await expect(load(twoYears, { signal: job.signal, onProgress: () => job.abort() })).rejects.toThrow('Cancelled');
  const before = world.calls.length;
  await load(twoYears);
  expect(world.calls.length).toBeGreaterThan(before);
  expect(new Set(world.calls.map(({ last }) => last)).size).toBe(world.calls.length);
});

it('retries a failed page', async () => {
  let asked = 0;
  world.fault = () => (++asked < 4 ? 'error' : 'none');
  expect((await load()).market.candles.close).toEqual(TRUE_CLOSES);
});

describe.each(['error', 'rateLimit', 'offline'])('%s', (fault) => {
  it.each([0, 1, 3])('after %i pages fails the load, and a later one is whole', async (pages) => {
    world.fault = () => (world.calls.length >= pages ? fault : 'none');
    await expect(load()).rejects.toThrow('Price source busy, try again shortly');
    world.fault = () => 'none';
    expect((await load()).market.candles.close).toEqual(TRUE_CLOSES);
  });
});

describe('a page that comes back empty', () => {
  it.each(['2026-01-10', '2026-04-20', '2026-06-30'])(
    'around %s fails the load, and is not remembered',
    async (day) => {
      const spring = dates('2026-04-01', '2026-06-30');
      const block = (time) => Math.floor(time / (1000 * HOUR_MS));
      world.tamper = (page) =>
        block(page.time[page.time.length >> 1]) === block(Date.parse(day)) ? sliceCandles(page, 0, 0) : page;
      await expect(load(spring)).rejects.toThrow('Price source busy');
      world.tamper = (page) => page;
      expect((await load(spring)).market.end).toBe(2000 + 91 * 24);
    },
  );

  it('before the first candle only shortens the range', async () => {
    world.tamper = (page) => candlesWithin(page, { from: Date.UTC(2012, 0, 2), to: Infinity });
    expect(spanOf(await load(dates('2011-01-01', '2012-02-01')))).toEqual(['2012-01-02T00', '2012-02-01T23']);
    await expect(load(dates('2010-01-01', '2010-12-31', '1d'))).rejects.toThrow('no prices for these dates');
  });
});

it('leaves no hole if every page lacks its last candle', async () => {
  world.tamper = (page) => sliceCandles(page, 0, -1);
  const { time } = (await load()).market.candles;
  expect(time.at(-1) - time[0]).toBe((time.length - 1) * HOUR_MS);
});

describe('with cached candles', () => {
  beforeEach(async () => {
    await load();
    world.time += 60 * DAY_MS;
  });

  it('and no connection, a rolling period ends at the newest of them', async () => {
    world.fault = () => 'offline';
    const { market, pricesFrom } = await load();
    expect([market.candles.close, pricesFrom]).toEqual([TRUE_CLOSES, 'staleCache']);
  });

  it.each([
    ['rateLimit', '6mo', '2026-07-02T00'],
    ['offline', '2y', '2026-06-21T00'],
  ])('and %s, %s fails with an offer of them', async (fault, period, start) => {
    world.fault = () => fault;
    const { cached } = await load({ timeframe: '1h', period }).catch((error) => error);
    expect([cached.market.start, ...spanOf(cached)]).toEqual([2000, start, '2027-01-01T23']);
  });
});

describe('with a wrong clock', () => {
  it.each([5 * HOUR_MS, 3650 * DAY_MS])('%i ms ahead, the period ends at the real last candle', async (error) => {
    world.clockError = error;
    const { market, pricesFrom } = await load();
    expect([market.candles.close, pricesFrom]).toEqual([TRUE_CLOSES, 'staleCache']);
    world.time += HOUR_MS;
    expect(spanOf(await load())[1]).toBe('2027-01-02T00');
  });

  it('in 1970, it says to check the clock', async () => {
    world.clockError = -TEST_NOW;
    await expect(load()).rejects.toThrow('check the device’s clock');
  });
});

it('still loads when the cache can neither be read nor written', async () => {
  world.store = interceptStore(world.store, () => Promise.reject(new Error('disk')));
  expect((await load()).market.candles.close).toEqual(TRUE_CLOSES);
});
