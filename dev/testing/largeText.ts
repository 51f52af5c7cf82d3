import type { Page } from '@playwright/test';

/** Enlarges the app's text as a phone's text-size setting would. It ignores the caps that single texts set, so it errs large. */
export function enlargeText(page: Page, factor: number) {
  return page.addInitScript((scale) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const larger = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, name, size) => `${name}:${size * scale}px`,
      );
      return insertRule.call(this, larger, index);
    };
  }, factor);
}
