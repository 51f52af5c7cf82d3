export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIMEFRAMES = {
  '1m': { label: '1 minute', stepMs: MINUTE_MS },
  '5m': { label: '5 minutes', stepMs: 5 * MINUTE_MS },
  '15m': { label: '15 minutes', stepMs: 15 * MINUTE_MS },
  '30m': { label: '30 minutes', stepMs: 30 * MINUTE_MS },
  '1h': { label: '1 hour', stepMs: HOUR_MS },
  '2h': { label: '2 hours', stepMs: 2 * HOUR_MS },
  '4h': { label: '4 hours', stepMs: 4 * HOUR_MS },
  '12h': { label: '12 hours', stepMs: 12 * HOUR_MS },
  '1d': { label: '1 day', stepMs: DAY_MS },
} as const;

export type Timeframe = keyof typeof TIMEFRAMES;

export const TIMEFRAME_IDS = Object.keys(TIMEFRAMES) as Timeframe[];

/** The open time of the candle that is forming at `time`, which is also when the last closed candle ended. */
export function floorToCandle(time: number, timeframe: Timeframe): number {
  const { stepMs } = TIMEFRAMES[timeframe];
  return Math.floor(time / stepMs) * stepMs;
}
