import type { BacktestDetail } from '../engine/backtest';
import type { TradeColumn, TradeLog } from '../engine/report/trades';
import type { Steps } from '../engine/steps';
import type { KeyValueStore } from './keyValueStore';

import { z } from 'zod';

import { TRADE_COLUMNS } from '../engine/report/trades';
import { paceSteps } from '../engine/steps';
import { columnSchema, packTimes, unpackTimes } from './columns';
import { StorageError } from './document';
import { seal, unseal } from './envelope';

// Piece 0 of a run holds its curves and counts. Each further piece holds up to 1,000 trades as columns, under 500 kB.
const TRADES_PER_PIECE = 1000;
const PIECES_PER_READ = 8;
/** Indicator readings are only ever shown, so they keep this many digits. */
const READING_DIGITS = 9;

const headSchema = z.object({
  curves: z.object({ time: columnSchema, pnl: columnSchema, buyHold: columnSchema, drawdown: columnSchema }),
  firing: z.object({ rows: z.record(z.string(), z.int()), buyChain: z.int() }),
  readingLabels: z.array(z.string()),
});

/** JSON writes the NaN of a line that was not yet defined as null. */
const readingsSchema = z.custom<(number | null)[]>(
  (value) => Array.isArray(value) && value.every((item) => item === null || Number.isFinite(item)),
);

const pieceSchema = z.object({
  columns: z.record(z.enum(TRADE_COLUMNS), columnSchema),
  readings: z.array(readingsSchema),
});

const isTime = (name: TradeColumn) => name.endsWith('Time');

export function detailKeys(id: string, trades: number): string[] {
  return Array.from({ length: 1 + Math.ceil(trades / TRADES_PER_PIECE) }, (_, piece) => `runDetail:${id}:${piece}`);
}

function packPiece({ columns, readings }: TradeLog, from: number) {
  const part = (values: Float64Array) => values.subarray(from, from + TRADES_PER_PIECE);
  const pack = (name: TradeColumn) => (isTime(name) ? packTimes(part(columns[name])) : Array.from(part(columns[name])));
  return {
    columns: Object.fromEntries(TRADE_COLUMNS.map((name) => [name, pack(name)])),
    readings: Object.values(readings).map((values) => Array.from(part(values), (v) => +v.toPrecision(READING_DIGITS))),
  };
}

/** The stored values of a run's detail, by key. */
export function* packDetail(id: string, { trades, curves, firing }: BacktestDetail): Steps<Record<string, string>> {
  const [headKey, ...pieceKeys] = detailKeys(id, trades.count);
  const head = {
    curves: { ...curves, time: packTimes(curves.time) },
    firing,
    readingLabels: Object.keys(trades.readings),
  };
  const values = { [headKey]: seal(head) };
  for (const [piece, key] of pieceKeys.entries()) {
    yield piece / pieceKeys.length;
    values[key] = seal(packPiece(trades, piece * TRADES_PER_PIECE));
  }
  return values;
}

function damaged(): never {
  throw new StorageError('This run’s list of trades is damaged. Its totals are intact, and Re-run makes a new list.');
}

function open<T>(text: string | null, schema: z.ZodType<T>): T {
  const opened = unseal(text ?? '', { schema });
  return opened.state === 'whole' ? opened.data : damaged();
}

function* unpackPieces(log: TradeLog, texts: (string | null)[], firstPiece: number): Steps<void> {
  for (const [offset, text] of texts.entries()) {
    const from = (firstPiece + offset) * TRADES_PER_PIECE;
    const { columns, readings } = open(text, pieceSchema);
    const place = (target: Float64Array, values: number[] | undefined) =>
      values?.length === Math.min(TRADES_PER_PIECE, log.count - from) ? target.set(values, from) : damaged();
    for (const name of TRADE_COLUMNS)
      place(log.columns[name], isTime(name) ? unpackTimes(columns[name]) : columns[name]);
    Object.values(log.readings).forEach((target, line) =>
      place(
        target,
        readings[line]?.map((value) => value ?? NaN),
      ),
    );
    yield;
  }
}

/** A run's curves and counts, without its trades. */
export async function readHead(store: KeyValueStore, id: string) {
  const [key] = detailKeys(id, 0);
  const head = open((await store.getMany([key]))[key], headSchema);
  return { ...head, curves: { ...head.curves, time: unpackTimes(head.curves.time) } };
}

export async function readDetail(store: KeyValueStore, id: string, count: number): Promise<BacktestDetail> {
  const pieceKeys = detailKeys(id, count).slice(1);
  const { curves, firing, readingLabels } = await readHead(store, id);
  const blank = <Name extends string>(names: readonly Name[]) =>
    Object.fromEntries(names.map((name) => [name, new Float64Array(count)])) as Record<Name, Float64Array>;
  const trades = { count, columns: blank(TRADE_COLUMNS), readings: blank(readingLabels) };
  for (let piece = 0; piece < pieceKeys.length; piece += PIECES_PER_READ) {
    const keys = pieceKeys.slice(piece, piece + PIECES_PER_READ);
    const values = await store.getMany(keys);
    const texts = keys.map((key) => values[key]);
    await paceSteps(unpackPieces(trades, texts, piece));
  }
  return { trades, curves, firing };
}
