import { tour } from '../dev/testing/tour';
import { seriousFaults } from './support/axe';
import { expect, test } from './support/test';

/** Controls in front that are too small for a thumb. */
function smallTargets() {
  const controls = ':is(button, [role=button], [role=tab], [role=radio], [role=checkbox]):not([aria-hidden=true] *)';
  return Array.from(document.querySelectorAll(`main ${controls}`)).flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    return width > 0 && Math.min(width, height) < 43.5
      ? `${width}×${height}: ${control.ariaLabel ?? control.textContent}`
      : [];
  });
}

for (const [appearance, width, height] of [
  ['dark', 320, 640],
  ['light', 820, 1180],
]) {
  test(`every screen is accessible, ${appearance} at ${width} points`, async ({ page }) => {
    test.setTimeout(600_000);
    await page.setViewportSize({ width, height });
    const faults = [];
    const inspect = async (screen) => {
      for (const fault of [...(await seriousFaults(page)), ...(await page.evaluate(smallTargets))])
        faults.push(`${screen}: ${fault}`);
    };
    await tour(page, inspect, { appearance });
    expect(faults).toEqual([]);
  });
}
