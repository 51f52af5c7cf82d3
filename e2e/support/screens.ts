import { button, openTab, storedValues } from '../../dev/testing/drive';

export const group = (page, name) => page.getByRole('group', { name, exact: true });

export const runRows = (page) => page.getByTestId('run').filter({ visible: true });

export const runRow = (page, name) => runRows(page).filter({ has: page.getByText(name, { exact: true }) });

export async function storedRuns(page) {
  return JSON.parse((await storedValues(page)).runs ?? '{}').data?.runs ?? [];
}

export async function backToHistory(page) {
  await button(page, 'Back').click();
  await openTab(page, 'History');
}

export async function addCondition(page, side, label) {
  await button(page, `Add ${side} condition`).click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
}

/** Drags from the middle of something with the mouse, once it has stopped moving. */
export async function drag(page, locator, dx, dy) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
  await page.mouse.up();
}
