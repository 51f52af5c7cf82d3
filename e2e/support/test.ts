import { test as base, expect } from '@playwright/test';

/** Every test also fails on a console error or an uncaught exception, other than those in `expectedErrors`. */
export const test = base.extend({
  expectedErrors: [/$^/, { option: true }],
  page: async ({ page, expectedErrors }, provide) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    await provide(page);
    expect(errors.filter((error) => !expectedErrors.test(error))).toEqual([]);
  },
});

export { expect };
