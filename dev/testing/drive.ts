// Drives the preview as a user would, for browser tests, benchmarks and screenshots.
import type { Page } from '@playwright/test';
import type { Strategy } from '../../src/engine/strategy';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import type { Settings } from '../../src/storage/preferences';

import { seal } from '../../src/storage/envelope';
import { DRAFT_FORMAT, SETTINGS_FORMAT } from '../../src/storage/preferences';

declare const previewStorage: KeyValueStore;

export interface Visit {
  /** The preview's switches, such as `?prices=live`. */
  query?: string;
  /** The rule in the Builder. */
  strategy?: Strategy;
  settings?: Partial<Settings>;
  /** More stored values, such as those of a test app's `storage.values`. */
  stored?: Iterable<[string, string]>;
}

/** Opens the app as a user who has accepted the disclaimer before. */
export async function openApp(page: Page, { query = '', strategy, settings, stored = [] }: Visit = {}): Promise<void> {
  const values = {
    settings: seal({ ...SETTINGS_FORMAT.initial, disclaimerAccepted: true, ...settings }),
    ...(strategy && { draft: seal({ ...DRAFT_FORMAT.initial, strategy }) }),
    ...Object.fromEntries(stored),
  };
  await page.goto(`/${query}`);
  await store(page, values);
  await page.reload();
  await button(page, 'Run').waitFor();
}

function store(page: Page, values: Record<string, string>): Promise<void> {
  return page.evaluate((json) => previewStorage.setMany(JSON.parse(json)), JSON.stringify(values));
}

export function storedValues(page: Page): Promise<Record<string, string | null>> {
  return page.evaluate(async () => previewStorage.getMany(await previewStorage.getAllKeys()));
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Text on the screen that is showing. */
export function text(page: Page, wanted: string | RegExp) {
  return page.getByText(wanted).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Sets a picker of the app, or a switch of the preview. */
export async function pick(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

/** Taps Run and waits for the Result. */
export async function run(page: Page): Promise<void> {
  await button(page, 'Run').click();
  await button(page, 'Re-run').waitFor({ timeout: 90_000 });
}
