import { highestHigh, lowestLow } from './extremes';
import { cached, scaled } from './series';

// The channel leaves out the current candle: a close could never be above its own high.

export const channelTop = cached('channelTop', (market, length: number) =>
  scaled(market, highestHigh(market, length), 1, 1),
);

export const channelBottom = cached('channelBottom', (market, length: number) =>
  scaled(market, lowestLow(market, length), 1, 1),
);
