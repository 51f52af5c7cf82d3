import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCandleFile } from '../dev/backtest/candleFile';
import { bitstampReply } from '../dev/testing/bitstampReply';
import { button, field, openApp, openTab, run } from '../dev/testing/drive';
import { sampleMarket, strategyOf } from '../dev/testing/rules';
import { USD } from '../src/format/money';
import { group, storedRuns } from './support/screens';
import { expect, test } from './support/test';

const STRATEGY = strategyOf('macdCrossUp AND adxAbove OR belowLowerBand', 'chandelierStop OR rsiAbove', {
  timeframe: '1h',
  period: 'custom',
  customStart: '2024-01-01',
  customEnd: '2024-12-31',
});

const sampleHours = () => sampleMarket(9000, '1h', Date.UTC(2025, 0, 3)).candles;

/** Opens the app on its real client. Every request that leaves the preview is recorded and answered here. */
async function openLive(page, baseURL, candles) {
  const requests = [];
  await page.context().route(
    (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
    async (route, request) => {
      const { searchParams: query } = new URL(request.url());
      requests.push({
        method: request.method(),
        url: request.url(),
        body: request.postData(),
        headers: await request.allHeaders(),
      });
      const json = query.has('end')
        ? bitstampReply(candles, +query.get('end'), +query.get('limit'))
        : { last: '1.25', timestamp: '1735689600' };
      await route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
    },
  );
  await openApp(page, { query: '?prices=live', strategy: STRATEGY });
  return requests;
}

const SOURCES = { 'sample candles': sampleHours };
if (process.env.HINDCAST_CANDLES) {
  SOURCES['real candles'] = () => readCandleFile(join(process.env.HINDCAST_CANDLES, 'bitstamp-btcusd-1h.csv.gz'));
}

for (const [name, read] of Object.entries(SOURCES)) {
  test(`through the real client, the Result on ${name} equals npm run backtest`, async ({ page, baseURL }) => {
    const candles = read();
    await openLive(page, baseURL, candles);
    await run(page);

    const rows = Array.from(candles.time, (_, i) =>
      Object.values(candles).map((column, k) => column[i] / (k === 0 ? 1000 : 1)),
    );
    const file = test.info().outputPath('requests.json');
    writeFileSync(file, JSON.stringify([{ candles: rows, strategy: STRATEGY }]));
    const [{ metrics, checks }] = JSON.parse(execFileSync('npm', ['run', '-s', 'backtest', '--', file]).toString());
    expect(metrics.trades).toBeGreaterThan(100);
    expect(await storedRuns(page)).toMatchObject([{ metrics, checks }]);
    await expect(group(page, 'Headline figures')).toContainText(USD.pnl(metrics.totalPnl));
    await expect(button(page, `Trades ${metrics.trades}`)).toBeVisible();
    await expect(button(page, `Max drawdown ${metrics.maxDrawdownPct.toFixed(1)}%`)).toBeVisible();

    await page.goto('/');
    expect(await storedRuns(page), 'sample data is stored apart').toEqual([]);
  });
}

test('a whole visit sends nothing but bare requests for public prices', async ({ page, baseURL }) => {
  const others = [];
  page.on('websocket', (socket) => others.push(socket.url()));
  page.context().on('request', (request) => request.method() === 'GET' || others.push(request.url()));
  const requests = await openLive(page, baseURL, sampleHours());

  await run(page);
  await button(page, 'Star').click();
  await button(page, 'Tags/Notes').click();
  await field(page, 'Note').fill('private');
  await button(page, 'Done').click();
  await button(page, 'Re-run').click();
  await group(page, 'Since the original run').waitFor();
  await button(page, /^Original:/).click();
  await button(page, 'Back').click();
  for (const tab of ['History', 'Learn', 'Settings']) await openTab(page, tab);
  await page.getByRole('radio', { name: 'GBP' }).click();
  await expect(page.getByText('£1 = $1.2500')).toBeVisible();
  await button(page, /^About/).click();

  const PUBLIC =
    /^https:\/\/www\.bitstamp\.net\/api\/v2\/(ticker\/gbpusd\/|ohlc\/btcusd\/\?step=3600&limit=\d+&end=\d+&exclude_current_candle=true)$/;
  const BROWSERS_OWN = /^(accept(-language|-encoding)?|origin|referer|user-agent|sec-.*)$/;
  expect(requests.length).toBeGreaterThan(10);
  for (const { headers, ...request } of requests) {
    expect(request).toEqual({ method: 'GET', url: expect.stringMatching(PUBLIC), body: null });
    expect(Object.keys(headers).filter((header) => !BROWSERS_OWN.test(header))).toEqual([]);
  }
  expect(others).toEqual([]);
});
