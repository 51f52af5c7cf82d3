// Every file of the phone projects that comes from the mark or the palette.
import type { Theme } from '../../src/format/palette';

import { THEMES } from '../../src/format/palette';
import { GROUND, INKS, markDrawable, markSvg } from './mark';

interface Picture {
  path: string;
  pixels: number;
  svg: string;
}

const ANDROID = 'android/app/src/main';
const CATALOG = 'ios/Hindcast/Images.xcassets';

const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_MARK_POINTS = 192;
const LAUNCH_MARKS = [1, 2, 3].map((scale) => ({ filename: `mark@${scale}x.png`, scale }));

/** Xcode makes the smaller sizes from these. iOS puts its own ground behind the dark and the tinted icon. */
const APP_ICONS = [
  { filename: 'icon.png', svg: markSvg(INKS, 0) },
  { filename: 'icon-dark.png', svg: markSvg(INKS), look: 'dark' },
  { filename: 'icon-tinted.png', svg: markSvg({ past: '#a6a6a6', present: '#ffffff' }), look: 'tinted' },
];

export const PICTURES: Picture[] = [
  ...Object.entries(LAUNCHER_PIXELS).flatMap(([density, pixels]) => [
    { path: `${ANDROID}/res/mipmap-${density}/ic_launcher.png`, pixels, svg: markSvg(INKS, 0.2) },
    { path: `${ANDROID}/res/mipmap-${density}/ic_launcher_round.png`, pixels, svg: markSvg(INKS, 0.5) },
  ]),
  { path: `${ANDROID}/ic_launcher-playstore.png`, pixels: 512, svg: markSvg(INKS, 0) },
  ...APP_ICONS.map(({ filename, svg }) => ({ path: `${CATALOG}/AppIcon.appiconset/${filename}`, pixels: 1024, svg })),
  ...LAUNCH_MARKS.map(({ filename, scale }) => ({
    path: `${CATALOG}/LaunchMark.imageset/${filename}`,
    pixels: scale * LAUNCH_MARK_POINTS,
    svg: markSvg(INKS),
  })),
];

function androidColors({ colors: { background, field, accent } }: Theme): string {
  const lines = Object.entries({ background, field, accent, launch_background: GROUND }).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

function catalogEntry(contents: object): string {
  return `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function variant(look?: string) {
  return { idiom: 'universal', appearances: look && [{ appearance: 'luminosity', value: look }] };
}

function catalogColor(hex: string, look?: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2).toUpperCase()}`);
  return { ...variant(look), color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } };
}

export const TEXTS: Record<string, string> = {
  [`${ANDROID}/res/drawable/mark.xml`]: markDrawable(INKS),
  [`${ANDROID}/res/drawable/mark_monochrome.xml`]: markDrawable({ past: '#ffffff', present: '#ffffff' }),
  [`${ANDROID}/res/values/colors.xml`]: androidColors(THEMES.light),
  [`${ANDROID}/res/values-night/colors.xml`]: androidColors(THEMES.dark),
  [`${CATALOG}/AppIcon.appiconset/Contents.json`]: catalogEntry({
    images: APP_ICONS.map(({ filename, look }) => ({ ...variant(look), filename, platform: 'ios', size: '1024x1024' })),
  }),
  [`${CATALOG}/LaunchMark.imageset/Contents.json`]: catalogEntry({
    images: LAUNCH_MARKS.map(({ filename, scale }) => ({ ...variant(), filename, scale: `${scale}x` })),
  }),
  [`${CATALOG}/LaunchBackground.colorset/Contents.json`]: catalogEntry({ colors: [catalogColor(GROUND)] }),
  [`${CATALOG}/Accent.colorset/Contents.json`]: catalogEntry({
    colors: [catalogColor(THEMES.light.colors.accent), catalogColor(THEMES.dark.colors.accent, 'dark')],
  }),
};
