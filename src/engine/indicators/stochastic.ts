import { movingMean } from './averages';
import { highestHigh, lowestLow } from './extremes';
import { blank, cached } from './series';

/** The close's place in the recent high-low range, 0 to 100. A flat range gives 50. */
const rawStochastic = cached('rawStochastic', (market, length: number) => {
  const { close } = market.candles;
  const top = highestHigh(market, length);
  const bottom = lowestLow(market, length);
  const out = blank(market);
  for (let i = 0, end = out.length; i < end; i++) {
    const range = top[i] - bottom[i];
    out[i] = range === 0 ? 50 : (100 * (close[i] - bottom[i])) / range;
  }
  return out;
});

export const stochasticK = cached('stochasticK', (market, length: number, smooth: number) =>
  movingMean(market, rawStochastic(market, length), smooth),
);

export const stochasticD = cached('stochasticD', (market, length: number, smooth: number, signal: number) =>
  movingMean(market, stochasticK(market, length, smooth), signal),
);
