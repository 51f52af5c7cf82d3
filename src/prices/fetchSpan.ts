import type { Candles } from '../engine/candles';
import type { TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';
import type { PageRequest, PriceSource } from './source';

import { countCandles } from '../engine/periods';
import { CancelledError } from '../engine/steps';
import { TIMEFRAMES } from '../engine/timeframes';
import { BLOCK_CANDLES } from '../storage/candleBlock';
import { candlesWithin, closeTime, joinCandles } from './assemble';
import { pause, PriceSourceError } from './source';

const RETRY_DELAYS_MS = [250, 750];
/** A call that took this long to fail has used up the user's patience. */
const RETRY_WINDOW_MS = 5000;

async function getPage(source: PriceSource, request: PageRequest, signal?: AbortSignal): Promise<Candles> {
  const started = Date.now();
  for (let attempt = 0; ; attempt++) {
    if (signal?.aborted) throw new CancelledError();
    try {
      return await source.getCandles(request, signal);
    } catch (error) {
      if (attempt === RETRY_DELAYS_MS.length || !(error instanceof PriceSourceError)) throw error;
      // A call that was cut off while the app was in the background fails late, and as `offline`.
      if (error.kind === 'busy' && Date.now() - started > RETRY_WINDOW_MS) throw error;
      await pause(RETRY_DELAYS_MS[attempt]);
    }
  }
}

export interface Span {
  candles: Candles;
  /** When the newest candle in the replies closed, even if that was before the span. */
  newestClose: number;
}

/**
 * Fetches up to 1,000 candles. A repeated row takes up a place in a page, and leaving out the forming candle may, so a
 * missing start is asked for again, and so is a missing end when `laterExists` shows that it cannot be the future.
 */
export async function fetchSpan(
  source: PriceSource,
  timeframe: Timeframe,
  span: TimeRange,
  laterExists: boolean,
  signal?: AbortSignal,
): Promise<Span> {
  const { stepMs } = TIMEFRAMES[timeframe];
  const ask = (wanted: TimeRange, margin: number) => {
    const limit = Math.min(BLOCK_CANDLES, countCandles(wanted, timeframe) + 2 * margin);
    return getPage(source, { timeframe, last: wanted.to + (margin - 1) * stepMs, limit }, signal);
  };
  const askAgain = async (gap: TimeRange) => (gap.from < gap.to ? [candlesWithin(await ask(gap, 1), gap)] : []);

  const page = await ask(span, 0);
  const body = candlesWithin(page, span);
  if (body.time.length === 0) {
    const candles = joinCandles(laterExists ? await askAgain(span) : []);
    return { candles, newestClose: Math.min(span.from, closeTime(page, stepMs)) };
  }
  const head = await askAgain({ from: span.from, to: body.time[0] });
  const tail = laterExists ? await askAgain({ from: closeTime(body, stepMs), to: span.to }) : [];
  const candles = joinCandles([...head, body, ...tail]);
  return { candles, newestClose: closeTime(candles, stepMs) };
}
