import { blank, cached } from './series';

/**
 * Rank correlation index: 100 × the Spearman correlation of the last `length` closes with time. Ties share the mean
 * rank, and a flat window gives 0.
 *
 * Nothing is sorted. Twice the covariance of rank and time is the sum, over all pairs in the window, of their distance
 * in time, signed by which close is higher. So each candle adds the newest close's pairs and drops the oldest's.
 */
export const rci = cached('rci', (market, length: number) => {
  const { close } = market.candles;
  const out = blank(market);
  const untied = length * length * length - length;
  let agreement = 0;
  /** The sum of t³ - t over each group of t equal closes, by which ties narrow the spread of the ranks. */
  let tied = 0;
  for (let i = 0, end = out.length; i < end; i++) {
    const newest = close[i];
    const oldest = i >= length ? close[i - length] : NaN;
    let likeNewest = 0;
    let likeOldest = 0;
    for (let age = i < length ? i : length - 1; age > 0; age--) {
      const other = close[i - age];
      const gained = +(newest > other) - +(newest < other);
      const lost = +(other > oldest) - +(other < oldest);
      agreement += age * (gained + lost) - length * lost;
      likeNewest += ~gained & 1;
      likeOldest += ~lost & 1;
    }
    tied += 3 * likeNewest * (likeNewest + 1);
    if (i >= length) tied -= 3 * likeOldest * (likeOldest + 1);
    out[i] = tied === untied ? 0 : (600 * agreement) / Math.sqrt(untied * (untied - tied));
  }
  return out.fill(NaN, 0, length - 1);
});
