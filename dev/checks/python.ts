// Runs the exported Python with python3: node dev/run.mjs dev/checks/python.ts [candles.csv.gz …].
// Every formula must give the engine's values, on sample prices and on any candle files named.
import type { Candles } from '../../src/engine/candles';
import type { Market } from '../../src/engine/market';
import type { Strategy } from '../../src/engine/strategy';

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildCandles, sliceCandles } from '../../src/engine/candles';
import { TYPES_BY_SIDE } from '../../src/engine/conditions';
import { streak } from '../../src/engine/indicators/streak';
import { createMarket } from '../../src/engine/market';
import { lineValues } from '../../src/engine/plots';
import { TOLERANCE } from '../../src/engine/tolerance';
import { candleCsv } from '../../src/export/candleCsv';
import { PYTHON_FORMULAS } from '../../src/export/python/functions';
import { pythonColumns, pythonScript } from '../../src/export/python/script';
import { formatUtc } from '../../src/format/dates';
import { formatNumber } from '../../src/format/numbers';
import { readCandleFile } from '../backtest/candleFile';
import { AWKWARD_NAME, exportedRun, SEARCH_ORIGIN } from '../testing/exportedRun';
import { sampleMarket, strategyOf } from '../testing/rules';

const folder = mkdtempSync(join(tmpdir(), 'hindcast-python-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

const SAMPLE = sampleMarket(200, '4h');

function python(strategy: Strategy, csv: string | Buffer, name = AWKWARD_NAME) {
  writeFileSync(
    join(folder, 'script.py'),
    pythonScript(exportedRun(SAMPLE, strategy, { name, origin: SEARCH_ORIGIN }).run),
  );
  writeFileSync(join(folder, 'candles.csv'), csv);
  // -I and -S leave it the standard library alone.
  const args = ['-I', '-S', '-W', 'error', 'script.py', 'candles.csv'];
  const { error, status, stdout, stderr } = spawnSync('python3', args, {
    cwd: folder,
    encoding: 'utf8',
    maxBuffer: 2 ** 30,
  });
  if (error) throw new Error('This check needs python3.', { cause: error });
  return {
    status,
    stderr,
    table: stdout
      .trimEnd()
      .split('\n')
      .map((row) => row.trimEnd().split(',')),
  };
}

function checkFormulas() {
  const strategies = [
    ...TYPES_BY_SIDE.sell.map((sell, index) =>
      strategyOf(TYPES_BY_SIDE.buy[index] ?? 'dipStreak', `${sell} OR stopLoss`),
    ),
    strategyOf(
      'rciCrossUp(length=2) OR stochasticCrossUp(length=2, smooth=1, signal=1) OR adxAbove(length=2)',
      'sarFlipDown(step=0.5, max=1) OR aboveUpperBand(length=2, deviations=0.1) OR rsiAbove(length=2)',
    ),
    strategyOf(
      'rciCrossUp(length=31) OR aboveCloud(conversion=7, base=400, span=111) OR volumeSpike(length=77, multiplier=1.25)',
      'macdCrossDown(fast=5, slow=400, signal=33) OR stochasticCrossDown(length=50, smooth=7, signal=4) OR atrStop(length=200)',
    ),
  ];
  const candleSets: Candles[] = [
    SAMPLE.candles,
    // Coarse prices give ties, flat stretches and zero divisors.
    buildCandles((name) =>
      SAMPLE.candles[name].map((value) => (name === 'time' ? value : 2500 * Math.round(value / 2500))),
    ),
    sliceCandles(SAMPLE.candles, 0, 1),
    sliceCandles(SAMPLE.candles, 0, 20),
    ...process.argv.slice(2).map(readCandleFile),
  ];
  const unchecked = new Set(Object.keys(PYTHON_FORMULAS));
  let [values, largestGap] = [0, 0];

  function compare(market: Market, csv: string, strategy: Strategy) {
    const {
      stderr,
      table: [header, ...rows],
    } = python(strategy, csv);
    const columns = pythonColumns(strategy);
    assert.equal(stderr, '');
    assert.deepEqual(header, ['time', 'close', ...columns.map(({ name }) => name)]);
    assert.equal(rows.length, market.end);
    for (const { name, formula, args } of columns) {
      const expected =
        formula === 'streak' ? streak(market, args[0]) : lineValues(market, { label: name, formula, args });
      rows.forEach((row, i) => {
        const cell = row[header.indexOf(name)];
        const gap = cell === '' ? +!Number.isNaN(expected[i]) : Math.abs(Number(cell) - expected[i]);
        if (!(gap < TOLERANCE))
          assert.fail(`${name} at candle ${i}: Python gives "${cell}", the engine ${expected[i]}`);
        largestGap = Math.max(largestGap, gap);
      });
      values += rows.length;
      unchecked.delete(formula);
    }
  }

  for (const candles of candleSets) {
    const csv = candleCsv(candles);
    for (const strategy of strategies) compare(createMarket(candles, 0), csv, strategy);
  }
  assert.deepEqual([...unchecked], []);
  console.log(
    `Every formula matches the engine: ${formatNumber(values)} values, at most ${largestGap.toExponential(1)} apart.`,
  );
}

function checkFiles() {
  const strategy = strategyOf('volumeSpike', 'atrStop');
  const clean = candleCsv(sliceCandles(SAMPLE.candles, 0, 400));
  const [header, ...rows] = clean.trimEnd().split('\r\n');
  const dated = (pattern: string) => clean.replace(/^\d[^,]+/gm, (time) => formatUtc(Date.parse(`${time}Z`), pattern));
  const resaved = {
    'Excel in the US': `\ufeff${dated('M/D/YYYY H:mm')}`,
    'Excel in Britain': dated('DD/MM/YYYY HH:mm'),
    'Excel in Germany': dated('DD/MM/YYYY HH:mm').replace(/,/g, ';').replace(/\./g, ',').replace(/\//g, '.'),
    'a 12-hour clock': dated('M/D/YY h:mm A'),
    'thousands separators': clean.replace(/,(\d\d)(\d{3}[\d.]*)/g, ',"$1,$2"'),
    'a title and empty rows': ['My candles', '', header.toUpperCase(), ...rows, ',,,,,'].join('\n'),
  };
  const figures = (csv: string, name?: string) => python(strategy, csv, name).table.map((row) => row.slice(1));
  const expected = figures(clean);
  assert.equal(expected.length, 401);
  for (const [form, csv] of Object.entries(resaved)) assert.deepEqual(figures(csv), expected, form);
  for (const name of ['"""\nraise SystemExit\r\0\\', 'coding: utf-7 +AAo-raise SystemExit', '移動平均 📈'])
    assert.deepEqual(figures(clean, name), expected, name);

  const refused: [string | Buffer, RegExp][] = [
    ['', /needs a header/],
    [clean.replace('close', 'last'), /needs a header that names, once each: time, open, high, low, close, volume/],
    [header, /no candles/],
    [Buffer.from(clean, 'utf16le'), /Save it as CSV UTF-8/],
    [[header, ...[...rows].reverse()].join('\n'), /line 3: .* oldest first/],
    [[header, rows[0], rows[0]].join('\n'), /line 3: .* each candle once/],
    [`${header}\n2025-01-01 00:00,1,2,1`, /line 2 has 4 cells, not 6/],
    [`${header}\n2025-01-01 00:00,1,2,1,nan,5`, /line 2: close is 'nan'/],
    [`${header}\n2025-01-01 00:00,1,"1,234",1,1,5`, /line 2: high is '1,234'/],
    [`${header}\nTotal,1,2,1,1,5`, /line 2: time is 'Total'/],
  ];
  for (const [csv, reason] of refused) {
    const { status, stderr } = python(strategy, csv);
    assert.equal(status, 1);
    assert.match(stderr, /^Cannot use candles.csv: /);
    assert.match(stderr, reason);
  }
  console.log(
    `${Object.keys(resaved).length} re-saved files read the same, and ${refused.length} bad ones are refused with the reason.`,
  );
}

checkFormulas();
checkFiles();
