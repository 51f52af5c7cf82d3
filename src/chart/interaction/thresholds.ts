export const LONG_PRESS_MS = 300;

/** How many points a finger may stray and still tap. */
export const TAP_SLOP = 8;

/** A finger that first leaves this range sideways drags the chart. */
export const DRAG_SLOP: [number, number] = [-TAP_SLOP, TAP_SLOP];

/** A finger that first leaves this range up or down scrolls the page. */
export const SCROLL_SLOP: [number, number] = [-12, 12];
