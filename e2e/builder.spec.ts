import { button, field, openApp, openTab, pick, run, storedValues, text } from '../dev/testing/drive';
import { strategyOf } from '../dev/testing/rules';
import { addCondition, backToHistory, group, runRows, storedRuns } from './support/screens';
import { expect, test } from './support/test';

test('Acceptance 1: Empty history', async ({ page }) => {
  await page.goto('/');
  const sheet = page.getByRole('dialog', { name: 'Before use' });
  await expect(sheet).toContainText(/promises nothing.*Costs are left out.*your own.*No orders, no exchange account/);
  await expect(button(page, 'Run')).toHaveCount(0);
  await button(page, 'Accept').click();
  await openTab(page, 'History');
  await expect(text(page, 'No runs yet — build a rule and tap Run.')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Run')).toBeVisible();
  await expect(sheet).toHaveCount(0);
});

test('Acceptance 2: First run', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Accept').click();
  await button(page, 'Run').dblclick();
  await expect(group(page, 'Headline figures')).toContainText(
    /[+−]\$[\d,]+\.\d\d.*Score.*Win rate.*Trades\d\d.*Max drawdown/,
  );
  for (const markers of ['buys', 'sells']) await expect(page.getByTestId(markers)).toBeInViewport();
  await backToHistory(page);
  await expect(runRows(page)).toHaveCount(1);
  await expect(text(page, '1 of 100')).toBeVisible();
});

test('Acceptance 4: Condition limit', async ({ page }) => {
  await openApp(page);
  await addCondition(page, 'buy', 'RSI oversold');
  await addCondition(page, 'buy', 'Close above EMA');
  await expect(button(page, 'Add buy condition')).toBeDisabled();
  await page
    .getByRole('radiogroup', { name: 'Join after EMA golden cross' })
    .getByRole('radio', { name: 'OR' })
    .click();
  await expect(text(page, '(EMA golden cross OR RSI oversold) AND Close above EMA')).toBeVisible();
  await button(page, 'Remove RSI oversold').click();
  await expect(button(page, 'Add buy condition')).toBeEnabled();
  await button(page, 'Undo').click();
  await expect(button(page, 'Add buy condition')).toBeDisabled();
});

test('Acceptance 5: OR join', async ({ page }) => {
  const year = { period: 'custom', customStart: '2024-01-01', customEnd: '2024-12-31' };
  await openApp(page, { strategy: strategyOf('emaCrossUp', 'barsHeld(count=1) OR positionsHeld', year) });
  async function entryTimes() {
    await run(page);
    await button(page, 'Back').click();
    const [{ id }] = await storedRuns(page);
    const gaps = JSON.parse((await storedValues(page))[`runDetail:${id}:1`]).data.columns.entryTime;
    return gaps.map((_, last) => gaps.slice(0, last + 1).reduce((sum, gap) => sum + gap));
  }
  const first = await entryTimes();
  await addCondition(page, 'buy', 'RSI cross up');
  await group(page, 'Buy conditions').getByRole('radio', { name: 'OR' }).click();
  const either = await entryTimes();
  await button(page, 'Remove EMA golden cross').click();
  const second = await entryTimes();
  expect(either.length).toBeGreaterThan(Math.max(first.length, second.length));
  expect(new Set(either)).toEqual(new Set([...first, ...second]));
});

test('numbers are read as people type them, and a doubtful one blocks the run', async ({ page }) => {
  await openApp(page, { strategy: strategyOf('rciCrossUp', 'takeProfit') });
  const percent = field(page, 'Take profit Above the entry');
  await percent.fill('2.');
  await expect(percent).toHaveValue('2.');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await percent.fill('1,000');
  await button(page, 'Run').click();
  await expect(group(page, 'Take profit').getByRole('alert')).toHaveText(
    '"1,000" could mean 1000 or 1. Type the one you mean.',
  );
  await percent.fill('2,5');
  await field(page, 'RCI cross up Level').fill('−70');
  await field(page, 'USD each trade').fill('2,000');
  await run(page);
  expect(await storedRuns(page)).toMatchObject([
    { strategy: { buy: [{ params: { level: -70 } }], sell: [{ params: { percent: 2.5 } }], sizingValue: 2000 } },
  ]);
});

test('a preset is found by search, stops being one when edited, and the draft survives a restart', async ({ page }) => {
  await openApp(page);
  await button(page, /^Presets/).click();
  await field(page, 'Search').fill('falling DAYS');
  await button(page, /^Buy the dip/).click();
  await expect(button(page, 'Presets: Buy the dip')).toBeVisible();
  await field(page, 'Stop-loss Below the entry').fill('7.25');
  await expect.poll(async () => (await storedValues(page)).draft).toContain('7.25');
  await page.reload();
  await expect(field(page, 'Stop-loss Below the entry')).toHaveValue('7.25');
  await expect(button(page, 'Presets: Custom rule')).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'America/Adak']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('periods follow the timeframe, and custom dates are checked and in UTC', async ({ page }) => {
      async function setDate(label, date) {
        await button(page, new RegExp(`^${label}:`)).click();
        await page.locator('input[type=date]').fill(date);
        await button(page, 'Confirm').click();
      }
      await openApp(page);
      await pick(page, 'Timeframe', '1 minute');
      await expect(page.getByRole('combobox', { name: 'Period' })).toHaveValue('3mo');
      await expect(page.getByRole('option', { name: '6 months' })).toBeDisabled();
      await pick(page, 'Period', 'Custom');
      await setDate('Start', '2024-03-01');
      await expect(page.getByRole('alert')).toHaveText('Choose a shorter period or longer timeframe.');
      await setDate('End', '2024-02-28');
      await expect(page.getByRole('alert')).toHaveText('The start must be before the end.');
      await setDate('End', '2024-03-02');
      await run(page);
      await expect(text(page, '1 Mar – 2 Mar 2024 UTC · 2,880 candles')).toBeVisible();
      expect(await storedRuns(page)).toMatchObject([
        { dataStart: '2024-03-01T00:00:00.000Z', dataEnd: '2024-03-02T23:59:00.000Z' },
      ]);
    });
  });
}
