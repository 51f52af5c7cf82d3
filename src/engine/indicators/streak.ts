import { isAbove } from '../tolerance';
import { blank, cached } from './series';

/** How many closes in a row have moved in `direction` (1 up, -1 down). */
export const streak = cached('streak', (market, direction: number) => {
  const { close } = market.candles;
  const out = blank(market).fill(0, 0, 1);
  for (let i = 1, count = 0, end = out.length; i < end; i++) {
    count = isAbove(close[i] * direction, close[i - 1] * direction) ? count + 1 : 0;
    out[i] = count;
  }
  return out;
});
