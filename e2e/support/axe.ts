import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** What axe finds serious or critical on the page, a line for each element. */
export async function seriousFaults(page) {
  // A phone has no pointer to leave a row tinted under it.
  await page.mouse.move(0, 0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`));
}

export async function expectAccessible(page) {
  expect(await seriousFaults(page)).toEqual([]);
}
