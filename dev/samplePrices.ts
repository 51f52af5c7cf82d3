// A made-up, Bitcoin-like price series. Every candle is cut from one seeded path of minutes that depends on time alone,
// so the timeframes agree with each other and every machine sees the same prices.
import type { Candles } from '../src/engine/candles';
import type { TimeRange } from '../src/engine/periods';
import type { Timeframe } from '../src/engine/timeframes';

import { candlesFromRows } from '../src/engine/candles';
import { DAY_MS, MINUTE_MS, TIMEFRAMES } from '../src/engine/timeframes';

const SEED = 1;
const MINUTES_A_DAY = DAY_MS / MINUTE_MS;
const DAILY_VOLATILITY = 0.017;

/** The year and price of each turn in the long trend. After the last, the final four years repeat. */
const TURNS = [
  [2011.5, 10],
  [2012.2, 6],
  [2013.9, 900],
  [2015.1, 240],
  [2017, 800],
  [2017.95, 16_000],
  [2019, 3800],
  [2021.8, 60_000],
  [2023, 18_000],
  [2025, 92_000],
  [2026, 74_000],
  [2027, 100_000],
  [2028, 125_000],
  [2029, 92_000],
];

/** The swings and noise repeat every four years, so what holds over one cycle holds on any later date. */
const CYCLE_DAYS = 1461;

/** Swings around the trend: how many there are in a cycle, and their size in log price. */
const SWINGS = [
  [31, 0.11],
  [86, 0.075],
  [243, 0.05],
  [635, 0.026],
  [CYCLE_DAYS, 0.012],
];

function randomStream(stream: number, index: number): () => number {
  let state = Math.imul(SEED + stream * 1013, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  return () => {
    let mixed = (state = (state + 0x9e3779b9) | 0);
    mixed = Math.imul(mixed ^ (mixed >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** A smooth curve between -1 and 1 with `turns` turning points in a cycle. */
function swing(stream: number, turns: number, day: number): number {
  const at = (day * turns) / CYCLE_DAYS;
  const height = (turn: number) => 2 * randomStream(stream, turn % turns)() - 1;
  const ease = (1 - Math.cos(Math.PI * (at % 1))) / 2;
  return height(Math.floor(at)) * (1 - ease) + height(Math.floor(at) + 1) * ease;
}

function trend(day: number): number {
  let year = Math.max(TURNS[0][0], 1970 + day / 365.25);
  while (year >= TURNS[TURNS.length - 1][0]) year -= 4;
  const next = TURNS.findIndex(([turn]) => turn > year);
  const [[fromYear, fromPrice], [toYear, toPrice]] = [TURNS[next - 1], TURNS[next]];
  return Math.log(fromPrice) + (Math.log(toPrice / fromPrice) * (year - fromYear)) / (toYear - fromYear);
}

function logOpen(day: number): number {
  return SWINGS.reduce((sum, [turns, size], stream) => sum + size * swing(stream, turns, day), trend(day));
}

/** A day's log price at the start of each minute and at its end, with each minute's wick and volume. */
function minutesOf(day: number) {
  const random = randomStream(10, day % CYCLE_DAYS);
  const level = new Float64Array(MINUTES_A_DAY + 1);
  const wick = new Float64Array(MINUTES_A_DAY);
  const milliCoins = new Int32Array(MINUTES_A_DAY);
  let pace = 1;
  for (let minute = 0; minute < MINUTES_A_DAY; minute++) {
    if (minute % 30 === 0)
      pace = Math.exp(0.35 * swing(11, 162, day) + 0.6 * swing(12, 8 * CYCLE_DAYS, day + minute / MINUTES_A_DAY));
    const size = (pace * DAILY_VOLATILITY) / Math.sqrt(MINUTES_A_DAY);
    const move = (random() + random() + random() - 1.5) * 2;
    level[minute + 1] = level[minute] + size * move;
    wick[minute] = 0.5 * size * random();
    milliCoins[minute] = 20 + 1200 * pace * pace * Math.abs(move);
  }
  const open = logOpen(day);
  const drift = (logOpen(day + 1) - open - level[MINUTES_A_DAY]) / MINUTES_A_DAY;
  for (let minute = 0; minute <= MINUTES_A_DAY; minute++) level[minute] += open + drift * minute;
  return { day, level, wick, milliCoins };
}

const toCents = (logPrice: number) => Math.round(Math.exp(logPrice) * 100) / 100;

/** The sample candles of a range whose ends lie on the timeframe's candle times. */
export function sampleCandles(timeframe: Timeframe, { from, to }: TimeRange): Candles {
  const { stepMs } = TIMEFRAMES[timeframe];
  const rows: number[][] = [];
  let minutes: ReturnType<typeof minutesOf> | undefined;
  for (let time = from; time < to; time += stepMs) {
    const day = Math.floor(time / DAY_MS);
    if (minutes?.day !== day) minutes = minutesOf(day);
    const { level, wick, milliCoins } = minutes;
    const first = (time % DAY_MS) / MINUTE_MS;
    const end = first + stepMs / MINUTE_MS;
    let [high, low, volume] = [-Infinity, Infinity, 0];
    for (let minute = first; minute < end; minute++) {
      high = Math.max(high, Math.max(level[minute], level[minute + 1]) + wick[minute]);
      low = Math.min(low, Math.min(level[minute], level[minute + 1]) - wick[MINUTES_A_DAY - 1 - minute]);
      volume += milliCoins[minute];
    }
    rows.push([time / 1000, ...[level[first], high, low, level[end]].map(toCents), volume / 1000]);
  }
  return candlesFromRows(rows);
}
