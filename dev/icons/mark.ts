// The app's mark: an H made of two candles, whose bar is an arrow from the later one back to the earlier.
import { THEMES } from '../../src/format/palette';

export interface Inks {
  past: string;
  present: string;
}

/** Android's adaptive icon is drawn on 108 units, of which a launcher shows the middle 72. */
const CANVAS = 108;
const SHOWN = 72;
const MARGIN = (CANVAS - SHOWN) / 2;

export const GROUND = THEMES.dark.colors.background;
export const INKS: Inks = { past: THEMES.dark.colors.accent, present: THEMES.dark.colors.strong };

/** A candle's outline. The stroke draws its wicks and rounds its corners. */
function candle(x: number, middle: number): string {
  return `M${x},${middle - 21}v42M${x - 4},${middle - 14}h8v28h-8z`;
}

function shapes({ past, present }: Inks) {
  return [
    { path: candle(38, 56), ink: past, width: 3, isFilled: true },
    { path: candle(70, 52), ink: present, width: 3, isFilled: true },
    { path: 'M66,54H48.5M54,48.5L48.5,54L54,59.5', ink: present, width: 4, isFilled: false },
  ];
}

/** With `rounding`, from 0 for a square to 0.5 for a disc, the mark stands on its ground. */
export function markSvg(inks: Inks, rounding?: number): string {
  const ground =
    rounding === undefined
      ? ''
      : `<rect x="${MARGIN}" y="${MARGIN}" width="${SHOWN}" height="${SHOWN}" rx="${rounding * SHOWN}" fill="${GROUND}"/>`;
  const paths = shapes(inks).map(
    ({ path, ink, width, isFilled }) =>
      `<path d="${path}" fill="${isFilled ? ink : 'none'}" stroke="${ink}" stroke-width="${width}"/>`,
  );
  return `<svg viewBox="${MARGIN} ${MARGIN} ${SHOWN} ${SHOWN}" stroke-linecap="round" stroke-linejoin="round">
    ${ground}${paths.join('')}
  </svg>`;
}

/** The mark as an Android vector drawable. */
export function markDrawable(inks: Inks): string {
  const paths = shapes(inks).map(
    ({ path, ink, width, isFilled }) => `
    <path
        android:pathData="${path}"
        android:fillColor="${isFilled ? ink : '#00000000'}"
        android:strokeColor="${ink}"
        android:strokeWidth="${width}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS}dp"
    android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}"
    android:viewportHeight="${CANVAS}">${paths.join('')}
</vector>
`;
}
