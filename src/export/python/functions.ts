// The engine's formulas as a learner would want to read them in Python: the definition, not the fast way.
// dev/checks/python.ts holds them to the engine's values.
import type { FormulaId } from '../../engine/indicators';

import { TOLERANCE } from '../../engine/tolerance';

/** What the formulas are built from. A script gets only those that it uses. */
export const BUILDING_BLOCKS = [
  `def rolling(values, length, summarise):
    """summarise() of the last \`length\` values, at each candle."""
    out = []
    for end in range(1, len(values) + 1):
        is_full = end >= length and values[end - length] is not None
        out.append(summarise(values[end - length : end]) if is_full else None)
    return out`,

  `def combine(formula, *series):
    """formula() of the series' values, at each candle where all have one."""
    return [None if None in values else formula(*values) for values in zip(*series)]`,

  `def delayed(values, count):
    """The value that stood \`count\` candles earlier."""
    return ([None] * count + values)[: len(values)]`,

  `def mean(values):
    return math.fsum(values) / len(values)`,

  `def decaying_mean(values, length, weight):
    """Starts as the mean of \`length\` values; each later one counts for \`weight\`."""
    out = [None] * len(values)
    first = values.count(None) + length - 1
    if first < len(values):
        out[first] = mean(values[first - length + 1 : first + 1])
    for i in range(first + 1, len(values)):
        out[i] = out[i - 1] * (1 - weight) + values[i] * weight
    return out`,

  `def exponential_mean(values, length):
    return decaying_mean(values, length, weight=2 / (length + 1))`,

  `def wilder_mean(values, length):
    """The slower average that Wilder used in RSI, ATR and DMI."""
    return decaying_mean(values, length, weight=1 / length)`,

  `def standard_deviation(values):
    """Of the whole population: it divides by n, not n - 1."""
    centre = mean(values)
    return math.sqrt(mean([(value - centre) ** 2 for value in values]))`,

  `def changes(values):
    """Each value less the one before."""
    return combine(lambda now, before: now - before, values, delayed(values, 1))`,

  `def is_above(a, b):
    """Greater by more than rounding noise."""
    return a - b > ${TOLERANCE}`,

  `def directional_index(candles, length, upward):
    """How far candles push past the one before, as a percentage of the ATR."""

    def push(high_change, low_change):
        up, down = high_change, -low_change
        own, other = (up, down) if upward else (down, up)
        return own if own > 0 and is_above(own, other) else 0

    pushes = combine(push, changes(candles.high), changes(candles.low))
    return combine(
        lambda pushed, usual: 100 * pushed / usual if usual else 0,
        wilder_mean(pushes, length),
        atr(candles, length),
    )`,
];

/** Each takes the candles, then the engine's arguments in the engine's order. */
export const PYTHON_FORMULAS: Record<FormulaId | 'streak', string> = {
  sma: `def sma(candles, length):
    """Simple moving average: every close in the window counts the same."""
    return rolling(candles.close, length, mean)`,

  ema: `def ema(candles, length):
    """Exponential moving average: recent closes count for more."""
    return exponential_mean(candles.close, length)`,

  discountedSma: `def discounted_sma(candles, length, percent):
    """The price that lies \`percent\` under the SMA."""
    return combine(lambda average: average * (1 - percent / 100), sma(candles, length))`,

  band: `def bollinger_band(candles, length, deviations):
    """The SMA plus some standard deviations. Negative ones give the lower band."""
    return combine(
        lambda middle, spread: middle + deviations * spread,
        sma(candles, length),
        rolling(candles.close, length, standard_deviation),
    )`,

  macd: `def macd(candles, fast, slow):
    """How far the fast EMA is above the slow one."""
    return combine(lambda a, b: a - b, ema(candles, fast), ema(candles, slow))`,

  macdSignal: `def macd_signal(candles, fast, slow, signal):
    """MACD's signal line: an EMA of MACD itself."""
    return exponential_mean(macd(candles, fast, slow), signal)`,

  rsi: `def rsi(candles, length):
    """Relative strength index: the share of recent movement that was up, 0 to 100."""
    moves = changes(candles.close)
    return combine(
        lambda gain, loss: 100 * gain / (gain + loss) if gain + loss else 50,
        wilder_mean(combine(lambda move: max(0, move), moves), length),
        wilder_mean(combine(lambda move: max(0, -move), moves), length),
    )`,

  stochasticK: `def stochastic_k(candles, length, smooth):
    """%K: the close's place in the recent high-low range, 0 to 100, smoothed."""

    def place(close, top, bottom):
        return 100 * (close - bottom) / (top - bottom) if top != bottom else 50

    tops = rolling(candles.high, length, max)
    bottoms = rolling(candles.low, length, min)
    return rolling(combine(place, candles.close, tops, bottoms), smooth, mean)`,

  stochasticD: `def stochastic_d(candles, length, smooth, signal):
    """%D: a simple moving average of %K."""
    return rolling(stochastic_k(candles, length, smooth), signal, mean)`,

  rci: `def rci(candles, length):
    """Rank correlation index: 100 for a steady rise and -100 for a steady fall."""
    middle = (length - 1) / 2
    by_time = [position - middle for position in range(length)]

    def correlation(closes):
        order = sorted(closes)
        # Equal closes share the average of their ranks.
        by_price = [order.index(c) + (order.count(c) - 1) / 2 - middle for c in closes]
        agreement = sum(t * p for t, p in zip(by_time, by_price))
        spread = math.sqrt(sum(t * t for t in by_time) * sum(p * p for p in by_price))
        return 100 * agreement / spread if spread else 0

    return rolling(candles.close, length, correlation)`,

  plusDi: `def plus_di(candles, length):
    """+DI: the strength of upward moves."""
    return directional_index(candles, length, upward=True)`,

  minusDi: `def minus_di(candles, length):
    """-DI: the strength of downward moves."""
    return directional_index(candles, length, upward=False)`,

  adx: `def adx(candles, length):
    """Average directional index: how one-sided the moves are, whichever the side."""
    imbalance = combine(
        lambda up, down: 100 * abs(up - down) / (up + down) if up + down else 0,
        plus_di(candles, length),
        minus_di(candles, length),
    )
    return wilder_mean(imbalance, length)`,

  midpoint: `def midpoint(candles, length):
    """The middle of the recent high-low range: Ichimoku's conversion and base lines."""
    return combine(
        lambda top, bottom: (top + bottom) / 2,
        rolling(candles.high, length, max),
        rolling(candles.low, length, min),
    )`,

  spanA: `def span_a(candles, conversion, base):
    """One edge of the Ichimoku cloud: halfway between its two lines, drawn later."""
    lines = midpoint(candles, conversion), midpoint(candles, base)
    return delayed(combine(lambda a, b: (a + b) / 2, *lines), base - 1)`,

  spanB: `def span_b(candles, span, base):
    """The slow edge of the Ichimoku cloud: the middle of a long range, drawn later."""
    return delayed(midpoint(candles, span), base - 1)`,

  channelTop: `def donchian_top(candles, length):
    """The highest high of the candles before this one."""
    return delayed(rolling(candles.high, length, max), 1)`,

  channelBottom: `def donchian_bottom(candles, length):
    """The lowest low of the candles before this one."""
    return delayed(rolling(candles.low, length, min), 1)`,

  sar: `def parabolic_sar(candles, step, maximum):
    """Trails the trend ever closer, and jumps to its other side when passed."""
    high, low = candles.high, candles.low
    if len(high) < 2:
        return [None] * len(high)
    rising = candles.close[1] > candles.close[0]
    level, extreme = (low[0], high[1]) if rising else (high[0], low[1])
    factor = step
    out = [None, level]
    for i in range(2, len(high)):
        level += factor * (extreme - level)
        furthest = max(extreme, high[i]) if rising else min(extreme, low[i])
        is_passed = low[i] < level if rising else high[i] > level
        if is_passed:
            rising = not rising
            level, factor = furthest, step
            extreme = high[i] if rising else low[i]
        elif furthest != extreme:
            extreme, factor = furthest, min(factor + step, maximum)
        # It stays outside the two candles before.
        if rising:
            level = min(level, low[i - 1], low[i - 2])
        else:
            level = max(level, high[i - 1], high[i - 2])
        out.append(level)
    return out`,

  atr: `def atr(candles, length):
    """Average true range: how far the price usually travels in one candle."""
    true_ranges = combine(
        lambda high, low, before: max(high, before) - min(low, before),
        candles.high,
        candles.low,
        delayed(candles.close, 1),
    )
    return wilder_mean(true_ranges, length)`,

  volume: `def traded_volume(candles):
    """The BTC traded during each candle."""
    return candles.volume`,

  spikeVolume: `def spike_volume(candles, length, multiplier):
    """The volume that counts as a spike: a multiple of the average before it."""
    usual = delayed(rolling(candles.volume, length, mean), 1)
    return combine(lambda average: multiplier * average, usual)`,

  streak: `def streak(candles, direction):
    """How many closes in a row have risen (direction 1) or fallen (-1)."""
    out = [0]
    for move in changes(candles.close)[1:]:
        out.append(out[-1] + 1 if is_above(move * direction, 0) else 0)
    return out`,
};
