import { blank, cached } from './series';

/**
 * Holds each value against the `length - 1` before it. `lead` adds up their distances in time, counting those under it
 * as plus and those over it as minus; `equals` counts the rest.
 *
 * The window is a list in order of value. A price lies near the one before it, so its place is only a few links away.
 */
function pairWithEarlier(source: Float64Array, length: number): { lead: Int32Array; equals: Int32Array } {
  const end = source.length;
  const [bottom, top] = [end, end + 1];
  const values = new Float64Array(end + 2);
  values.set(source);
  values.set([-Infinity, Infinity], bottom);
  const lower = new Int32Array(end + 2).fill(bottom, top);
  const higher = new Int32Array(end + 2).fill(top, bottom);
  const lead = new Int32Array(end);
  const equals = new Int32Array(end);
  // Of the values linked below `place`: how many there are, and the sum of their indexes.
  let under = 0;
  let underSum = 0;
  for (let i = 0, place = top; i < end; place = i++) {
    const oldest = i - length;
    if (oldest >= 0) {
      higher[lower[oldest]] = higher[oldest];
      lower[higher[oldest]] = lower[oldest];
      if (values[oldest] < values[place]) {
        under--;
        underSum -= oldest;
      }
    }
    const value = values[i];
    for (; values[lower[place]] >= value; under--) underSum -= place = lower[place];
    for (; values[place] < value; under++, place = higher[place]) underSum += place;
    const earlier = i < length ? i : length - 1;
    lead[i] = 2 * (under * i - underSum) - (earlier * (earlier + 1)) / 2;
    for (let same = place; values[same] === value; equals[i]++, same = higher[same]) lead[i] += i - same;
    lower[i] = lower[place];
    higher[i] = place;
    higher[lower[i]] = lower[place] = i;
  }
  return { lead, equals };
}

/**
 * Rank correlation index: 100 × the Spearman correlation of the last `length` closes with time. Ties share the mean
 * rank, and a flat window gives 0.
 *
 * Twice the covariance of rank and time is the sum, over all pairs in the window, of their distance in time, signed by
 * which close is higher. So each candle adds the newest close's pairs and drops the oldest's.
 */
export const rci = cached('rci', (market, length: number) => {
  const { close } = market.candles;
  const entering = pairWithEarlier(close, length);
  const leaving = pairWithEarlier(close.slice().reverse(), length);
  const out = blank(market);
  const untied = length * length * length - length;
  let agreement = 0;
  /** The sum of t³ - t over each group of t equal closes, by which ties narrow the spread of the ranks. */
  let tied = 0;
  for (let i = 0, end = out.length; i < end; i++) {
    agreement += entering.lead[i];
    tied += 3 * entering.equals[i] * (entering.equals[i] + 1);
    if (i >= length) {
      const oldest = end - 1 - (i - length);
      agreement += leaving.lead[oldest];
      tied -= 3 * leaving.equals[oldest] * (leaving.equals[oldest] + 1);
    }
    out[i] = tied === untied ? 0 : (600 * agreement) / (tied === 0 ? untied : Math.sqrt(untied * (untied - tied)));
  }
  return out.fill(NaN, 0, length - 1);
});
