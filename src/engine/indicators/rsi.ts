import { wilderMean } from './averages';
import { blank, cached } from './series';

/** Each close-to-close move in `direction` (1 up, -1 down), or 0. */
const move = cached('move', (market, direction: number) => {
  const { close } = market.candles;
  const out = blank(market).fill(NaN, 0, 1);
  for (let i = 1, end = out.length; i < end; i++) {
    const change = (close[i] - close[i - 1]) * direction;
    out[i] = change > 0 ? change : 0;
  }
  return out;
});

const meanMove = cached('meanMove', (market, direction: number, length: number) =>
  wilderMean(market, move(market, direction), length),
);

/** Relative strength index: the share of recent movement that was upward, 0 to 100. With no movement it is 50. */
export const rsi = cached('rsi', (market, length: number) => {
  const gain = meanMove(market, 1, length);
  const loss = meanMove(market, -1, length);
  const out = blank(market);
  for (let i = 0, end = out.length; i < end; i++) {
    const total = gain[i] + loss[i];
    out[i] = total === 0 ? 50 : (100 * gain[i]) / total;
  }
  return out;
});
