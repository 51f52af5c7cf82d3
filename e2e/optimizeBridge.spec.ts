// The phone's generated page, run in Chromium behind the app's own bridge code.
import { chromiumWebView, setCores } from '../dev/testing/chromiumWebView';
import { sampleMarket, strategyOf } from '../dev/testing/rules';
import { rangeOf } from '../dev/testing/searches';
import { createGrid } from '../src/engine/search/grid';
import { rankTrials, search } from '../src/engine/search/search';
import { visitOrder } from '../src/engine/search/visitOrder';
import { finishSteps } from '../src/engine/steps';
import { createBridgedWorkers } from '../src/optimizer/bridge';
import { HOST_PAGE_HTML, HOST_PAGE_URL } from '../src/optimizer/hostPage';
import { jobFor } from '../src/optimizer/job';
import { runSearch } from '../src/optimizer/runSearch';
import { expect, test } from './support/test';

const market = sampleMarket(20_000);
const rule = strategyOf('emaCrossUp OR volumeSpike(multiplier=3)', 'emaCrossDown OR chandelierStop');
const grid = createGrid([
  rangeOf('buy1.fast', 5, 32, 3, 'sell1.fast'),
  rangeOf('buy1.slow', 20, 110, 10, 'sell1.slow'),
  rangeOf('sell2.multiplier', 1, 3.25, 0.25),
]);
const order = visitOrder(rule, grid);

/** Searches through `openPage`, checks the results against a plain search, and says how many the page gave. */
async function searchThrough(openPage) {
  let tested = 0;
  let fromPage = order.length;
  const trials = await runSearch(createBridgedWorkers(openPage), jobFor(market, rule, grid.ranges), order, {
    signal: new AbortController().signal,
    onTrials: (fresh) => (tested += fresh.length),
    onWorkersLost: () => (fromPage = tested),
  });
  const { results, overfit } = search(market, rule, grid.ranges);
  expect(finishSteps(rankTrials(market, rule, grid, trials))).toEqual({ results, overfit });
  expect(tested).toBe(order.length);
  return fromPage;
}

for (const [workers, cores, target] of [
  [1, 2, 'window'],
  [3, 8, 'document'],
]) {
  test(`With ${workers} of its workers and messages on the ${target}, the page gives the results of a plain search`, async ({
    page,
  }) => {
    const started = [];
    page.on('worker', (worker) => started.push(worker));
    await setCores(page, cores);
    expect(await searchThrough(chromiumWebView(page, { target }))).toBe(order.length);
    expect(started).toHaveLength(workers);
    await expect.poll(() => page.isClosed()).toBe(true);
  });
}

test('A page that is killed midway loses nothing: batches give the same results', async ({ page }) => {
  let replies = 0;
  const fromPage = await searchThrough((events) =>
    chromiumWebView(page)({
      ...events,
      // Whatever it sends while it is dying is lost with it.
      onMessage: (text) => (++replies <= 10 ? events.onMessage(text) : void page.close()),
    }),
  );
  expect(fromPage).toBeGreaterThan(0);
  expect(fromPage).toBeLessThan(order.length / 2);
});

for (const [script, broken] of [
  ['own', HOST_PAGE_HTML.replace(/<\/script>$/, ')</script>')],
  ['workers’', HOST_PAGE_HTML.replace('type="text/plain">', 'type="text/plain">)')],
]) {
  test(`A page that cannot parse its ${script} script says so, and batches take over`, async ({ context }) => {
    const replies = [];
    const open = chromiumWebView(await context.newPage(), { html: broken });
    const listening = (events) =>
      open({ ...events, onMessage: (text) => replies.push(text) && events.onMessage(text) });
    expect(await searchThrough(listening)).toBe(0);
    expect(replies).toContain('{"kind":"failed"}');
  });
}

test('Neither the page nor a worker in it can load anything', async ({ context }) => {
  const asked = [];
  await context.route('**/*', (route) => asked.push(route.request().url()) && route.fulfill({ body: '' }));
  const page = await context.newPage();
  await new Promise((onMessage) => chromiumWebView(page)({ onMessage, onGone() {} }));
  const outcomes = await page.evaluate((url) => {
    const attempt = `fetch('${url}').then(() => 'loaded', () => 'refused').then(postMessage)`;
    const worker = new Worker(URL.createObjectURL(new Blob([attempt])));
    const script = Object.assign(document.createElement('script'), { src: url });
    return Promise.all([
      fetch(url).then(
        () => 'loaded',
        () => 'refused',
      ),
      new Promise((resolve) => (worker.onmessage = ({ data }) => resolve(data))),
      new Promise((resolve) =>
        document.head.append(
          Object.assign(script, { onload: () => resolve('loaded'), onerror: () => resolve('refused') }),
        ),
      ),
    ]);
  }, `${HOST_PAGE_URL}more`);
  expect(outcomes).toEqual(['refused', 'refused', 'refused']);
  expect(asked).toEqual([]);
});
