import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/chromium';

const port = Number(process.env.TEST_PORT ?? 4183);
const build = '--mode development --outDir ../build/e2e';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // Real touch input is timed by the browser, which a busy machine can upset. A test that needed a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    // A development build, so that React's warnings reach the console, where any error fails a test.
    command: `vite build ${build} --logLevel error && vite preview ${build} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
