import type { Page } from '@playwright/test';
import type { Settings } from '../../src/storage/preferences';
import type { RunLabels } from '../../src/storage/run';

import { PRESETS } from '../../src/engine/presets';
import { DAY_MS } from '../../src/engine/timeframes';
import { button, openApp, openTab, run } from './drive';
import { setRanges, startSearch } from './searches';
import { startTestApp } from './testApp';

const LABELS: Partial<RunLabels>[] = [{ tags: ['dips'] }, {}, { starred: true, tags: ['trend', 'to re-run'] }];

/** A history of six presets from a few weeks ago. `labels` go on the newest. */
async function pastRuns(labels: Partial<RunLabels>) {
  const app = await startTestApp({ now: () => Date.now() - 40 * DAY_MS });
  for (const [k, { strategy }] of PRESETS.slice(1, 7).entries()) {
    await app.history.setLabels((await app.run(strategy)).id, LABELS[k % LABELS.length]);
  }
  await app.history.setLabels(app.history.$runs.get()[0].id, labels);
  return app.storage.values;
}

export interface TourOptions {
  appearance?: Settings['appearance'];
  labels?: Partial<RunLabels>;
}

/** Walks through every screen and sheet as a learner and then a tinkerer would, calling `stop` at each. */
export async function tour(
  page: Page,
  stop: (name: string) => Promise<void>,
  { appearance = 'dark', labels = {} }: TourOptions = {},
) {
  const tap = (name: string | RegExp) => button(page, name).first().click();
  const scrollTo = (heading: string) =>
    page.getByRole('heading', { name: heading }).evaluate((node) => node.scrollIntoView());
  const chart = () => page.getByRole('group', { name: 'Candle readout' }).waitFor();

  async function sheet(name: string, opener: string | RegExp) {
    await tap(opener);
    await button(page, 'Close').hover();
    await stop(name);
    await tap('Close');
  }

  async function screen(name: string, opener: string | RegExp) {
    await tap(opener);
    await stop(name);
    await tap('Back');
  }

  await page.goto('/');
  await button(page, 'Accept').hover();
  await stop('before-use');
  await openApp(page, { stored: await pastRuns(labels), settings: { appearance } });
  await stop('builder');
  await sheet('presets', /^Presets/);
  await sheet('conditions', 'Add sell condition');
  await sheet('glossary-entry', 'About Trailing stop');

  await run(page);
  await chart();
  await stop('result');
  await scrollTo('Advice');
  await stop('reality-check');
  await openTab(page, 'Monthly');
  await scrollTo('The rule');
  await stop('monthly');
  await openTab(page, 'Trades');
  await screen('trade', / bars? /);
  await sheet('share', 'Share');
  await tap('Back');

  await tap('Optimize');
  await setRanges(page, { 'EMA golden cross Fast': [5, 35, 5], 'EMA golden cross Slow': [40, 200, 10] });
  await stop('optimize');
  await startSearch(page);
  await stop('optimize-results');
  await page.getByRole('checkbox', { name: /Profitable/ }).evaluate((node) => node.scrollIntoView());
  await tap(/^Rank \d+:/);
  await button(page, 'Save as Run').hover();
  await stop('optimize-row');
  await tap('Save as Run');
  await chart();
  await stop('optimized-result');
  for (let depth = 0; depth < 3; depth++) await tap('Back');

  await openTab(page, 'History');
  await stop('history');
  await sheet('manage-tags', 'Manage tags');
  const rows = page.getByTestId('run');
  await rows.filter({ hasText: labels.name ?? PRESETS[6].name }).click();
  await sheet('tags-and-notes', 'Tags/Notes');
  await tap('Re-run');
  await button(page, /^Original:/).waitFor();
  await stop('re-run');
  while (await button(page, 'Back').isVisible()) await tap('Back');
  await tap('Compare');
  for (let count = 0; count < 4; count++) await rows.getByRole('checkbox', { checked: false }).first().click();
  await stop('select-runs');
  await tap('Compare');
  await stop('compare');
  await scrollTo('Figures');
  await stop('compare-figures');
  await tap('Back');

  await openTab(page, 'Learn');
  await stop('learn');
  await screen('guide', /How overfitting fools you/);
  await screen('indicator', /Exponential moving average/);
  await openTab(page, 'Glossary');
  await stop('glossary');
  await openTab(page, 'Settings');
  await stop('settings');
  await screen('about', /^About Version/);
}
