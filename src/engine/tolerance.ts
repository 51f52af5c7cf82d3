/** Values closer than this are equal, so that rounding noise can neither fire a signal nor miss an exact level. */
export const TOLERANCE = 0.000001;

export function isAbove(a: number, b: number): boolean {
  return a - b > TOLERANCE;
}
