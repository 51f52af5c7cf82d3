import type { Candles } from '../engine/candles';
import type { Market } from '../engine/market';
import type { PeriodChoice, TimeRange } from '../engine/periods';
import type { Timeframe } from '../engine/timeframes';
import type { Run } from '../storage/run';
import type { LoadOptions, PriceDeps } from './download';

import { marketFor, WARM_UP_CANDLES } from '../engine/market';
import { countCandles, MAX_CANDLES, resolveRange, TOO_MANY_CANDLES } from '../engine/periods';
import { DAY_MS, HOUR_MS, TIMEFRAMES } from '../engine/timeframes';
import { formatDate } from '../format/dates';
import { flattenIdleCandles } from './assemble';
import { cachedStretch } from './cachedStretch';
import { Download } from './download';
import { LISTED_AT, PriceSourceError } from './source';

export interface PriceRequest {
  timeframe: Timeframe;
  /** The period, given the time. It is asked again with the newest candle's time when that is earlier than now. */
  rangeAt(now: number): TimeRange;
}

export interface LoadedPrices {
  market: Market;
  pricesFrom: Run['pricesFrom'];
}

/** A period that no retry can load. Its message is written for the user. */
export class PeriodError extends Error {}

/** The source failed. `cached` is the part of the period that could be tested instead, if there is one. */
export class PricesUnavailableError extends PriceSourceError {
  constructor(
    cause: PriceSourceError,
    readonly cached: LoadedPrices | null,
  ) {
    super(cause.kind, { cause });
  }
}

export function requestFor(choice: PeriodChoice): PriceRequest {
  return { timeframe: choice.timeframe, rangeAt: (now) => resolveRange(choice, now) };
}

const warmUpMs = (timeframe: Timeframe) => WARM_UP_CANDLES * TIMEFRAMES[timeframe].stepMs;

function cut(candles: Candles, range: TimeRange, pricesFrom: Run['pricesFrom']): LoadedPrices | null {
  const market = marketFor(flattenIdleCandles(candles), range);
  return market.end > market.start ? { market, pricesFrom } : null;
}

async function fromSource(
  deps: PriceDeps,
  { timeframe, rangeAt }: PriceRequest,
  wanted: TimeRange,
  options: LoadOptions,
) {
  const download = new Download(deps, timeframe, options);
  const end = await download.findEnd(wanted);
  const range = end > LISTED_AT ? rangeAt(end) : null;
  if (!range || range.from >= range.to) return null;
  const candles = await download.gather({ from: range.from - warmUpMs(timeframe), to: range.to });
  // A source that stops well short of now cannot be told from a clock that is ahead. Either way the user should know.
  const isShort = wanted.to - end > Math.max(HOUR_MS, TIMEFRAMES[timeframe].stepMs);
  return cut(candles, range, isShort ? 'staleCache' : download.usedSource ? 'source' : 'cache');
}

async function fromCache({ cache }: PriceDeps, { timeframe, rangeAt }: PriceRequest, wanted: TimeRange) {
  const stretch = await cachedStretch(cache, timeframe, wanted.to, (end) => rangeAt(end).from - warmUpMs(timeframe));
  if (!stretch) return null;
  const range = rangeAt(stretch.to);
  // A shortened period keeps a whole warm-up, so that its figures equal those of a later run on the same dates.
  const from = stretch.from <= LISTED_AT ? range.from : Math.max(range.from, stretch.from + warmUpMs(timeframe));
  const prices = cut(stretch.candles, { from, to: range.to }, 'staleCache');
  return prices && { prices, hasStart: from === range.from };
}

/**
 * The candles of a period, with their warm-up. It never gives a range with a page missing. With no connection, a period
 * that ends now ends at the newest cached candle instead. Any other failure rejects with PricesUnavailableError.
 */
export async function loadPrices(
  deps: PriceDeps,
  request: PriceRequest,
  options: LoadOptions = {},
): Promise<LoadedPrices> {
  const now = deps.now();
  const wanted = request.rangeAt(now);
  if (countCandles(wanted, request.timeframe) > MAX_CANDLES) throw new PeriodError(TOO_MANY_CANDLES);
  try {
    const prices = await fromSource(deps, request, wanted, options);
    if (prices) return prices;
  } catch (error) {
    if (!(error instanceof PriceSourceError)) throw error;
    const cached = await fromCache(deps, request, wanted).catch(() => null);
    const endsNow = now - wanted.to < DAY_MS;
    if (error.kind === 'offline' && endsNow && cached?.hasStart) return cached.prices;
    throw new PricesUnavailableError(error, cached?.prices ?? null);
  }
  throw new PeriodError(
    `There are no prices for these dates. They start on ${formatDate(LISTED_AT)}. If the dates look right, check the device’s clock.`,
  );
}
