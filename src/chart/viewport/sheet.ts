import type { ColorName } from '../../ui/theme';

/** A colour of the theme, a place in its series colours, or a caller's own. */
export type Ink = ColorName | number | { color: string };

export type LayerName =
  | 'grid'
  | 'level'
  | 'divider'
  | 'tint'
  | 'band'
  | 'area'
  | 'bars'
  | 'ranges'
  | 'dots'
  | 'point'
  | 'stop'
  | 'buys'
  | 'sells';

/** Any number of marks of one kind, as one SVG path. */
export interface Shape {
  layer: LayerName;
  ink: Ink;
  path: string;
}

export interface Stroke {
  ink: Ink;
  thickness: number;
  /** One for each of the sheet's `xs`. The line runs straight past a NaN. */
  ys: number[];
}

/** One picture, in points from its top left corner. */
export interface Sheet {
  width: number;
  height: number;
  xs: number[];
  under: Shape[];
  strokes: Stroke[];
  over: Shape[];
}

/** A label, and its place along its axis in points. */
export interface Tick {
  at: number;
  label: string;
}
