// Writes the icons, launch marks and native colours into ios/ and android/: node dev/run.mjs dev/icons/main.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../chromium';
import { PICTURES, TEXTS } from './assets';

for (const [path, text] of Object.entries(TEXTS)) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

const browser = await chromium.launch(chromiumLaunchOptions());
const page = await browser.newPage();
for (const { path, pixels, svg } of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
