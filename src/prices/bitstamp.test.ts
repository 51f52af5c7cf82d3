import { AxiosError } from 'axios';
import { afterEach, expect, it, vi } from 'vitest';

import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { bitstampReply } from '../../dev/testing/bitstampReply';
import { sampleMarket, TEST_NOW } from '../../dev/testing/rules';
import { openCandleCache } from '../storage/candleCache';
import { createBitstampSource } from './bitstamp';
import { loadPrices, requestFor } from './loadPrices';

const ROW = {
  timestamp: '1709251200',
  open: '61130.5',
  high: '61420',
  low: '60990',
  close: '61288.1',
  volume: '412.7',
};
const REQUEST = { timeframe: '1h', last: Date.UTC(2024, 2, 1), limit: 5 };
const page = (...ohlc) => ({ data: { ohlc } });
const answering = (answer) => createBitstampSource(async (config) => ({ status: 200, data: answer(config) }));

afterEach(() => vi.useRealTimers());

it('sends a bare GET with the end alone', async () => {
  const answer = vi.fn(() => JSON.stringify(page(ROW)));
  const candles = await answering(answer).getCandles(REQUEST);
  const [sent] = answer.mock.calls[0];
  expect(sent).toMatchObject({
    method: 'get',
    url: 'ohlc/btcusd/',
    timeout: 15_000,
    withCredentials: false,
    data: undefined,
  });
  expect(sent.params).toEqual({ step: 3600, limit: 5, end: 1709251200, exclude_current_candle: true });
  expect(Object.keys(sent.headers.toJSON())).toEqual(['Accept']);
  expect(Object.values(candles).map(([value]) => value)).toEqual([REQUEST.last, 61130.5, 61420, 60990, 61288.1, 412.7]);
});

it.each([
  ['HTML', '<html>Bad gateway</html>'],
  ['a rate limit under HTTP 200', { response_code: '400.002' }],
  ['a row that is null', page(null)],
  ['a missing field', page({ ...ROW, low: undefined })],
  ['a blank volume', page({ ...ROW, volume: '' })],
  ['a price of 0', page({ ...ROW, open: '0' })],
  ['a high under the low', page({ ...ROW, high: '1' })],
  ['a time between candles', page({ ...ROW, timestamp: '1709251260' })],
])('treats %s as busy', async (_, body) => {
  await expect(answering(() => body).getCandles(REQUEST)).rejects.toMatchObject({
    kind: 'busy',
    message: 'Price source busy, try again shortly',
  });
});

it.each([
  ['ERR_NETWORK', 'offline'],
  ['ECONNABORTED', 'busy'],
  ['ERR_BAD_REQUEST', 'busy'],
  ['ERR_BAD_RESPONSE', 'busy'],
])('treats %s as %s', async (code, kind) => {
  const source = createBitstampSource(() => Promise.reject(new AxiosError('', code)));
  await expect(source.getRate('EUR')).rejects.toMatchObject({ kind });
});

it('makes at most 10 calls a second', async () => {
  vi.useFakeTimers();
  const answer = vi.fn(() => ({ last: '1.25', timestamp: '1709251200' }));
  const source = answering(answer);
  const rates = Array.from({ length: 15 }, () => source.getRate('GBP'));
  await vi.advanceTimersByTimeAsync(1000);
  expect(answer).toHaveBeenCalledTimes(10);
  expect(await rates[0]).toEqual({ usdPerUnit: 1.25, time: REQUEST.last });
});

it('gives back the true candles through all of the quirks', async () => {
  const { candles } = sampleMarket(2000, '1h');
  const { time, open, high, low, close, volume } = candles;
  time.forEach((at, i) => {
    // Every 250th hour had no trades, which includes the first of each page.
    if (i > 0 && at % (250 * 3_600_000) === 0)
      [open[i], high[i], low[i], close[i], volume[i]] = [...Array(4).fill(close[i - 1]), 0];
  });
  const source = answering(({ params }) => bitstampReply(candles, params.end, params.limit));
  const deps = { source, cache: openCandleCache(createMemoryStore()), now: () => TEST_NOW };
  const { market } = await loadPrices(deps, requestFor({ timeframe: '1h', period: '1w' }));
  for (const [name, column] of Object.entries(candles)) expect(market.candles[name]).toEqual(column.slice(-2168));
});
