import { wilderMean } from './averages';
import { blank, cached } from './series';

/** A candle's range, stretched to take in any gap from the close before. */
const trueRange = cached('trueRange', (market) => {
  const { high, low, close } = market.candles;
  const out = blank(market).fill(NaN, 0, 1);
  for (let i = 1, end = out.length; i < end; i++) {
    const before = close[i - 1];
    out[i] = (high[i] > before ? high[i] : before) - (low[i] < before ? low[i] : before);
  }
  return out;
});

/** Average true range: how far the price usually travels in one candle. */
export const atr = cached('atr', (market, length: number) => wilderMean(market, trueRange(market), length));
