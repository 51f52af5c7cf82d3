// The geometry of the P/L map: a heat map for two parameters, a line for one.
import type { SearchRow } from '../engine/search/search';

import { lostMoney, madeMoney } from './filters';

/** Rows of cells from the top, with holes where nothing was tested. */
export type Cells = readonly (readonly (SearchRow | undefined)[])[];

export interface Size {
  width: number;
  height: number;
}

/** Cells of one shade are drawn as one path, so that 3,000 of them are a few dozen native views. */
export const SHADES = 12;

/** A smaller cell has no room for a sign, and its outline is drawn this large. */
const LEGIBLE_CELL = 8;

const round = (value: number) => Math.round(value * 100) / 100;

export const hasGaps = (cells: Cells) => cells.some((line) => line.includes(undefined));

export function pnlSpan(cells: Cells): { low: number; high: number } {
  const pnls = cells.flat().flatMap((cell) => cell?.metrics.totalPnl ?? []);
  return { low: Math.min(...pnls), high: Math.max(...pnls) };
}

export function heatShapes(cells: Cells, winner: SearchRow, size: Size) {
  const { low, high } = pnlSpan(cells);
  const largest = Math.max(-low, high);
  const [pitchX, pitchY] = [size.width / cells[0].length, size.height / cells.length];
  const [width, height] = [pitchX, pitchY].map((pitch) => round(pitch - (pitch >= 12 ? 2 : pitch >= 5 ? 1 : 0)));
  /** By shade, from −SHADES for the largest loss to SHADES for a gain of that size. */
  const shades = new Map<number, string>();
  let minusSigns = '';
  const outline = { x: 0, y: 0, width: Math.max(width, LEGIBLE_CELL), height: Math.max(height, LEGIBLE_CELL) };
  cells.forEach((line, down) =>
    line.forEach((cell, across) => {
      if (!cell) return;
      const [x, y] = [round(across * pitchX), round(down * pitchY)];
      const sign = +madeMoney(cell) - +lostMoney(cell);
      const shade = sign && sign * Math.ceil((Math.abs(cell.metrics.totalPnl) / largest) * SHADES);
      shades.set(shade, `${shades.get(shade) ?? ''}M${x} ${y}h${width}v${height}h${-width}z`);
      if (sign < 0 && Math.min(width, height) >= LEGIBLE_CELL) {
        minusSigns += `M${round(x + width / 2 - 2.5)} ${round(y + height / 2)}h5`;
      }
      if (cell !== winner) return;
      outline.x = x - (outline.width - width) / 2;
      outline.y = y - (outline.height - height) / 2;
    }),
  );
  return { shades: Array.from(shades), minusSigns, outline };
}

const LINE_MARGIN = 8;

export function lineShapes(cells: Cells, winner: SearchRow, { width, height }: Size) {
  const [line] = cells;
  const span = pnlSpan(cells);
  const [low, high] = [Math.min(0, span.low), Math.max(0, span.high)];
  const xOf = (place: number) => round(((place + 0.5) * width) / line.length);
  const yOf = (pnl: number) =>
    round(LINE_MARGIN + (height - 2 * LINE_MARGIN) * (high > low ? (high - pnl) / (high - low) : 0.5));
  // A stretch opens with a stroke of no length, so that a point between two holes shows as a dot.
  const strokes = line.map((cell, place) => {
    const point = cell && `${xOf(place)} ${yOf(cell.metrics.totalPnl)}`;
    return !point ? '' : line[place - 1] ? `L${point}` : `M${point}h0`;
  });
  const ring = { cx: xOf(line.indexOf(winner)), cy: yOf(winner.metrics.totalPnl) };
  return { path: strokes.join(''), ring, low, high, yOf };
}

/** Evenly spaced places to label along an axis of `count` cells, each with the middle of its cell. */
export function labelledPlaces(count: number, length: number, spacing: number): { place: number; at: number }[] {
  const pitch = length / count;
  const every = Math.ceil(spacing / pitch);
  return Array.from({ length: Math.ceil(count / every) }, (_, k) => ({
    place: k * every,
    at: (k * every + 0.5) * pitch,
  }));
}
