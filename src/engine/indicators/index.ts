import { atr } from './atr';
import { discountedSma, ema, sma } from './averages';
import { band } from './bollinger';
import { adx, minusDi, plusDi } from './dmi';
import { channelBottom, channelTop } from './donchian';
import { midpoint, spanA, spanB } from './ichimoku';
import { macd, macdSignal } from './macd';
import { rci } from './rci';
import { rsi } from './rsi';
import { sar } from './sar';
import { stochasticD, stochasticK } from './stochastic';
import { spikeVolume, volume } from './volume';

export const INDICATOR_NAMES = {
  sma: 'Simple moving average',
  ema: 'Exponential moving average',
  bollinger: 'Bollinger Bands',
  macd: 'MACD',
  rsi: 'RSI',
  stochastic: 'Stochastic',
  rci: 'RCI',
  dmi: 'DMI and ADX',
  ichimoku: 'Ichimoku',
  donchian: 'Donchian channel',
  sar: 'Parabolic SAR',
  atr: 'Average true range',
  volume: 'Volume',
} as const;

export type IndicatorId = keyof typeof INDICATOR_NAMES;

/** Every series that a chart can draw or an export can compute. */
export const FORMULAS = {
  sma,
  ema,
  discountedSma,
  band,
  macd,
  macdSignal,
  rsi,
  stochasticK,
  stochasticD,
  rci,
  plusDi,
  minusDi,
  adx,
  midpoint,
  spanA,
  spanB,
  channelTop,
  channelBottom,
  sar,
  atr,
  volume,
  spikeVolume,
};

export type FormulaId = keyof typeof FORMULAS;
