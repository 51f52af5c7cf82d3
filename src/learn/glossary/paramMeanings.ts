// What the parameters do that several conditions share.

export const AVERAGE = { length: 'The average’s length in candles. A longer one is steadier and turns later.' };

export const TWO_AVERAGES = {
  fast: 'The quick average’s length in candles. A shorter one reacts sooner, with more false starts.',
  slow: 'The slow average’s length in candles. A longer one follows larger trends.',
};

export const BANDS = {
  length: 'How many closes set the middle line and the width of the bands.',
  deviations: 'How far the bands sit from the middle. Further out, fewer closes pass them.',
};

export const MACD = {
  ...TWO_AVERAGES,
  signal: 'The signal line’s length in candles. A longer one gives fewer and later crosses.',
};

export const RSI = { length: 'How many candles it is smoothed over. A shorter one reaches the extremes more often.' };

export const STOCHASTIC = {
  length: 'How many candles make up the range.',
  smooth: 'How many raw readings are averaged into %K. At 1 there is no smoothing.',
  signal: 'How many values of %K are averaged into %D. At 1 the lines are the same and never cross.',
};

export const RCI = { length: 'How many closes are ranked. A longer one follows slower swings.' };

export const DMI = { length: 'How many candles the lines are smoothed over. A longer one is steadier and later.' };

export const ICHIMOKU = {
  conversion: 'How many candles make up the short range.',
  base: 'How many candles make up the medium range.',
};

export const CLOUD = {
  ...ICHIMOKU,
  base: `${ICHIMOKU.base} It also sets how far the cloud is moved forward.`,
  span: 'How many candles make up the long range, whose middle is the cloud’s slower edge.',
};

export const SAR = {
  step: 'The dots’ starting pace, and what each new extreme adds to it. A higher one flips sooner.',
  max: 'The fastest pace allowed. A lower one gives a long trend more room.',
};

export const ATR = { length: 'How many candles the typical range is smoothed over.' };

export const STREAK = { count: 'How many closes in a row it takes. Each one more makes it rarer.' };
