// The only module that uses the network. It can GET three public paths, with no key, cookie, body or identifier.
import type { AxiosAdapter } from 'axios';
import type { PriceSource } from './source';

import axios from 'axios';

import { CancelledError } from '../engine/steps';
import { TIMEFRAMES } from '../engine/timeframes';
import { parsePage, parseTicker } from './bitstampReplies';
import { pause, PriceSourceError } from './source';

const BASE_URL = 'https://www.bitstamp.net/api/v2/';
const PATHS = { candles: 'ohlc/btcusd/', EUR: 'ticker/eurusd/', GBP: 'ticker/gbpusd/' };
const TIMEOUT_MS = 15_000;
/** Keeps to 10 calls a second. */
const CALL_GAP_MS = 105;

/** `adapter` replaces axios's transport, for tests. */
export function createBitstampSource(adapter?: AxiosAdapter): PriceSource {
  const client = axios.create({ baseURL: BASE_URL, timeout: TIMEOUT_MS, withCredentials: false, adapter });
  let nextTurn = Promise.resolve();

  async function get(path: keyof typeof PATHS, params?: Record<string, number | boolean>, signal?: AbortSignal) {
    const turn = nextTurn;
    nextTurn = turn.then(() => pause(CALL_GAP_MS));
    await turn;
    try {
      return (await client.get<unknown>(PATHS[path], { params, signal })).data;
    } catch (cause) {
      if (axios.isCancel(cause)) throw new CancelledError();
      const isUnreachable = axios.isAxiosError(cause) && cause.code === 'ERR_NETWORK';
      throw new PriceSourceError(isUnreachable ? 'offline' : 'busy', { cause });
    }
  }

  return {
    async getCandles({ timeframe, last, limit }, signal) {
      const step = TIMEFRAMES[timeframe].stepMs / 1000;
      return parsePage(
        await get('candles', { step, limit, end: last / 1000, exclude_current_candle: true }, signal),
        step,
      );
    },
    getRate: async (currency) => parseTicker(await get(currency)),
  };
}
