import { sma } from './averages';
import { blank, blend, cached } from './series';

/** The sums start afresh when the spread is this small beside what they have held: rounding would soon show in it. */
const PRECISION_FLOOR = 1e-5;

/**
 * Population standard deviation of the last `length` closes. A rolling sum of squared prices drifts enough to fire
 * false signals, so the sums hold distances from a recent close.
 */
const deviation = cached('deviation', (market, length: number) => {
  const { close } = market.candles;
  const out = blank(market).fill(NaN, 0, length - 1);
  const end = out.length;
  let i = length - 1;
  while (i < end) {
    const anchor = close[i];
    let sum = 0;
    let squares = 0;
    for (let k = i - length + 1; k < i; k++) {
      const distance = close[k] - anchor;
      sum += distance;
      squares += distance * distance;
    }
    let largest = squares;
    let spread = squares - (sum * sum) / length;
    do {
      out[i] = Math.sqrt(spread / length);
      if (++i === end) break;
      const entering = close[i] - anchor;
      const leaving = close[i - length] - anchor;
      sum += entering - leaving;
      squares += entering * entering - leaving * leaving;
      if (squares > largest) largest = squares;
      spread = squares - (sum * sum) / length;
    } while (spread >= largest * PRECISION_FLOOR);
  }
  return out;
});

/** A Bollinger band: the SMA plus `deviations` standard deviations. Negative deviations give the lower band. */
export const band = cached('band', (market, length: number, deviations: number) =>
  blend(market, sma(market, length), 1, deviation(market, length), deviations),
);
