import AxeBuilder from '@axe-core/playwright';

/** What axe finds serious or critical on the page, a line for each element. */
export async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`));
}
