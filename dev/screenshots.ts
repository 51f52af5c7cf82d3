// Remakes the README's pictures. With --all, it also puts every screen, in each size and theme, in build/screenshots.
import type { Page } from '@playwright/test';
import type { TourOptions } from './testing/tour';

import { withProductionPreview } from './bench/tools/browser';
import { enlargeText } from './testing/largeText';
import { tour } from './testing/tour';

const IN_README = [
  'builder',
  'result',
  'reality-check',
  'optimize-results',
  'history',
  'trade',
  'compare',
  'indicator',
];
const SETTLE_MS = 700;
const SIZES = [
  { width: 320, height: 596 },
  { width: 390, height: 872 },
  { width: 820, height: 1208 },
];
const LONG_LABELS = {
  name: 'Supercalifragilisticexpialidocious stochastic swing, with a long name',
  tags: ['a tag of the most length', 'W'.repeat(24), '押し目'],
  note: 'word '.repeat(200),
};

async function shoot(page: Page, pathOf: (screen: string) => string | false, options?: TourOptions) {
  const stop = async (screen: string) => {
    const path = pathOf(screen);
    if (!path) return;
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    await page.locator('main').screenshot({ path });
  };
  await tour(page, stop, options);
  await page.close();
}

await withProductionPreview(async (newPage) => {
  const phone = await newPage({ viewport: SIZES[1], deviceScaleFactor: 1.5 });
  await shoot(phone, (screen) => IN_README.includes(screen) && `docs/screenshots/${screen}.png`);
  if (!process.argv.includes('--all')) return;

  const into = (folder: string) => (screen: string) => `build/screenshots/${folder}/${screen}.png`;
  for (const viewport of SIZES) {
    for (const appearance of ['dark', 'light'] as const) {
      await shoot(await newPage({ viewport }), into(`${viewport.width}-${appearance}`), { appearance });
    }
  }
  const small = await newPage({ viewport: SIZES[0] });
  await enlargeText(small, 1.5);
  await shoot(small, into('large-text'), { labels: LONG_LABELS });
});
