import { button } from '../dev/testing/drive';
import { strategyOf } from '../dev/testing/rules';
import { fingersOn } from '../dev/testing/touch';
import { linesOf } from '../src/engine/conditions';
import { expectAccessible } from './support/axe';
import { caretTips, crosshair, openChart, plot, readout, viewAfter, YEAR_2024 } from './support/chart';
import { expect, test } from './support/test';

test('six indicators all draw and read, and reading moves nothing', async ({ page }) => {
  const rule = strategyOf(
    'aboveCloud AND macdCrossUp OR volumeSpike',
    'sarFlipDown OR aboveUpperBand OR chandelierStop',
    YEAR_2024,
  );
  const at = await openChart(page, rule);
  const drawn = (layer) => plot(page).locator(`[data-testid="${layer}"][d^="M"]`);
  for (const [layer, count] of Object.entries({ band: 2, dots: 1, bars: 1, stop: 1, buys: 1, sells: 1 })) {
    await expect(drawn(layer)).toHaveCount(count);
  }
  const lines = linesOf([...rule.buy, ...rule.sell]);
  // The close is a line too, but the SAR and the volume are not.
  await expect(plot(page).getByTestId('lines').locator('path[d^="M"]')).toHaveCount(lines.length + 1 - 2);

  const below = await button(page, 'Zoom in').boundingBox();
  await (await fingersOn(page)).press(at(120));
  await crosshair(page).waitFor();
  for (const { label } of lines) await expect(readout(page)).toContainText(new RegExp(`${label} −?\\d`));
  expect(await button(page, 'Zoom in').boundingBox()).toEqual(below);

  await expectAccessible(page);
});

test('ten years turn the axis logarithmic, and the switch turns it back', async ({ page }) => {
  await openChart(
    page,
    strategyOf('emaCrossUp', 'barsHeld', { ...YEAR_2024, timeframe: '1d', customStart: '2015-01-01' }),
  );
  const log = page.getByRole('checkbox', { name: 'Log scale' });
  const label = page.getByText('1,000', { exact: true }).filter({ visible: true });
  await expect(log).not.toBeChecked();
  await button(page, 'All of the period').click();
  await expect(log).toBeChecked();
  await expect(label).toHaveCount(1);
  await log.click();
  await expect(log).not.toBeChecked();
  await expect(label).toHaveCount(0);
});

test('crowded carets merge, and a tap on one zooms in on its trades', async ({ page }) => {
  await openChart(page, strategyOf('dipStreak(count=1)', 'barsHeld(count=1)', YEAR_2024));
  const all = await viewAfter(page, () => button(page, 'All of the period').click());
  await expect(plot(page)).toHaveAccessibleName(/\d{3} buys/);
  const tips = await caretTips(page, 'buys');
  expect(tips.length).toBeLessThan(45);
  const fingers = await fingersOn(page);
  expect((await viewAfter(page, () => fingers.tap(tips[20]))).count).toBeLessThan(all.count / 4);
});

test('a period of one candle shows a dot, and has nowhere to go', async ({ page }) => {
  await openChart(
    page,
    strategyOf('emaCrossUp', 'stopLoss', { ...YEAR_2024, timeframe: '1d', customStart: '2024-12-31' }),
  );
  await expect(plot(page).getByTestId('point')).toHaveAttribute('d', /^M162 /);
  await expect(plot(page).locator('svg')).toBeInViewport({ ratio: 1 });
  await expect(readout(page)).toContainText('31 Dec 2024, 00:00 UTC');
  for (const name of ['Previous trade', 'Next trade', 'Zoom in', 'Zoom out'])
    await expect(button(page, name)).toBeDisabled();
});
