// The WebView's bridge carries only strings. These are the two ends of what crosses it.
import type { CandleColumn } from '../engine/candles';
import type { Trial } from '../engine/search/trial';
import type { Steps } from '../engine/steps';
import type { SearchJob } from './job';

import { fromByteArray, toByteArray } from 'base64-js';

type ToPage =
  | { kind: 'candles'; column: string; length: number; from: number; base64: string }
  | { kind: 'start'; job: Omit<SearchJob, 'columns'>; order: readonly number[]; values: number };

export type FromPage = { kind: 'ready' } | { kind: 'trials'; trials: Trial[] } | { kind: 'failed' };

/** Hermes writes this many values as text within a frame. */
const PIECE_LENGTH = 6144;

/** Writes a job as messages, one a step. Candles go as their exact bytes, so the page gets the same figures. */
export function* writeJob(
  { columns, ...job }: SearchJob,
  order: readonly number[],
  post: (text: string) => void,
): Steps<void> {
  const send = (message: ToPage) => post(JSON.stringify(message));
  for (const [column, values] of Object.entries(columns)) {
    for (let from = 0; from < values.length; from += PIECE_LENGTH) {
      const { buffer, byteOffset, byteLength } = values.subarray(from, from + PIECE_LENGTH);
      const base64 = fromByteArray(new Uint8Array(buffer, byteOffset, byteLength));
      send({ kind: 'candles', column, length: values.length, from, base64 });
      yield;
    }
  }
  send({ kind: 'start', job, order, values: Object.keys(columns).length * job.end });
}

/** Gives a function that takes those messages in turn, and calls `onJob` after the last. */
export function jobReader(onJob: (job: SearchJob, order: readonly number[]) => void): (text: string) => void {
  const columns: Partial<Record<CandleColumn, Float64Array>> = {};
  let received = 0;
  return (text) => {
    const message: ToPage = JSON.parse(text);
    if (message.kind === 'candles') {
      const piece = new Float64Array(toByteArray(message.base64).buffer);
      (columns[message.column as CandleColumn] ??= new Float64Array(message.length)).set(piece, message.from);
      received += piece.length;
    } else if (received === message.values) {
      onJob({ ...message.job, columns }, message.order);
    } else {
      throw new Error('Some candles did not cross the bridge');
    }
  };
}
