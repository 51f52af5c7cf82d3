import type { Market } from '../market';
import type { Series } from './series';

import { movingMean } from './averages';
import { cached, scaled } from './series';

export function volume(market: Market): Series {
  return market.candles.volume;
}

const meanVolume = cached('meanVolume', (market, length: number) => movingMean(market, volume(market), length));

/** `multiplier` × the mean volume of the `length` candles before this one, so a spike cannot raise its own bar. */
export const spikeVolume = cached('spikeVolume', (market, length: number, multiplier: number) =>
  scaled(market, meanVolume(market, length), multiplier, 1),
);
