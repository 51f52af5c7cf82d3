import type { Market } from '../market';
import type { Series } from './series';

import { isAbove } from '../tolerance';
import { atr } from './atr';
import { wilderMean } from './averages';
import { blank, cached } from './series';

/** How far each candle pushed past the one before in `direction` (1 up, -1 down), if that was its larger push. */
const push = cached('push', (market, direction: number) => {
  const { high, low } = market.candles;
  const [leading, trailing] = direction > 0 ? [high, low] : [low, high];
  const out = blank(market).fill(NaN, 0, 1);
  for (let i = 1, end = out.length; i < end; i++) {
    const forward = (leading[i] - leading[i - 1]) * direction;
    out[i] = forward > 0 && isAbove(forward, (trailing[i - 1] - trailing[i]) * direction) ? forward : 0;
  }
  return out;
});

const meanPush = cached('meanPush', (market, direction: number, length: number) =>
  wilderMean(market, push(market, direction), length),
);

function directionalIndex(market: Market, direction: number, length: number): Series {
  const pushed = meanPush(market, direction, length);
  const range = atr(market, length);
  const out = blank(market);
  for (let i = 0, end = out.length; i < end; i++) out[i] = range[i] === 0 ? 0 : (100 * pushed[i]) / range[i];
  return out;
}

export const plusDi = cached('plusDi', (market, length: number) => directionalIndex(market, 1, length));

export const minusDi = cached('minusDi', (market, length: number) => directionalIndex(market, -1, length));

const dx = cached('dx', (market, length: number) => {
  const plus = plusDi(market, length);
  const minus = minusDi(market, length);
  const out = blank(market);
  for (let i = 0, end = out.length; i < end; i++) {
    const total = plus[i] + minus[i];
    out[i] = total === 0 ? 0 : (100 * Math.abs(plus[i] - minus[i])) / total;
  }
  return out;
});

/** Average directional index: how one-sided the movement has been, whichever the side. */
export const adx = cached('adx', (market, length: number) => wilderMean(market, dx(market, length), length));
