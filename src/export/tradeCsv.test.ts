import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { AWKWARD_NAME, exportedRun, SEARCH_ORIGIN } from '../../dev/testing/exportedRun';
import { sampleMarket, strategyOf } from '../../dev/testing/rules';
import { tradeAt } from '../engine/report/trades';
import { finishSteps } from '../engine/steps';
import { tradeCsv } from './tradeCsv';

const market = sampleMarket(3000, '1h');
const busy = exportedRun(
  market,
  strategyOf('dipStreak(count=1)', 'barsHeld(count=9) OR stopLoss(percent=1) OR positionsHeld'),
);
const idle = exportedRun(market, strategyOf('rsiBelow(level=1)', 'stopLoss'), { origin: SEARCH_ORIGIN });

const csvOf = ({ run, trades }, name = run.name) => finishSteps(tradeCsv({ ...run, name }, trades)).join('');
const parse = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true });

test('is one table, with a row for each trade that agrees with the run', () => {
  const csv = csvOf(busy);
  const { data, errors } = parse(csv);
  expect(csv.startsWith('\ufefftrade,')).toBe(true);
  expect(errors).toEqual([]);
  expect(data.length).toBe(busy.trades.count);
  expect(data.length).toBeGreaterThan(500);
  data.forEach((row, index) => {
    const trade = tradeAt(busy.trades, index);
    expect([+row.trade, +row.buy_price_usd, +row.sell_price_usd, +row.bars_held]).toEqual([
      index + 1,
      trade.entryPrice,
      trade.exitPrice,
      trade.barsHeld,
    ]);
    expect([row.buy_time_utc, row.sell_time_utc].map((time) => Date.parse(`${time}Z`))).toEqual([
      trade.entryTime,
      trade.exitTime,
    ]);
    expect(+row.pnl_percent).toBeCloseTo(trade.pnlPct, 3);
    expect(+row.quantity_btc).toBeCloseTo(trade.qty, 7);
  });
  expect(data.reduce((sum, row) => sum + +row.pnl_usd, 0)).toBeCloseTo(busy.run.metrics.totalPnl, 3);
  expect(new Set(data.map((row) => `${row.status} ${row.sold_by}`))).toEqual(
    new Set(['closed Bars held 9', 'closed Stop-loss 1%', 'open ']),
  );
});

test('keeps its warning and disclaimer when there is no trade', () => {
  const { data, errors } = parse(csvOf(idle));
  expect(errors).toEqual([]);
  expect(data).toMatchObject([
    {
      trade: '',
      pnl_usd: '',
      status: 'no trades',
      overfit_warning: expect.stringContaining('61%'),
      disclaimer: expect.stringContaining('historical'),
    },
  ]);
});

test.each([AWKWARD_NAME, 'a, "b"', '移動平均 📈'])('carries the name %s unchanged', (name) => {
  expect(parse(csvOf(idle, name)).data[0].run).toBe(name);
});

test('no name makes a formula, whether a spreadsheet splits at commas or at semicolons', () => {
  const names = fc.string({ unit: fc.constantFrom(...'=+-@＝;," \t\r\n\0a1'), maxLength: 8 });
  fc.assert(
    fc.property(names, fc.constantFrom(',', ';', '\t'), (name, delimiter) => {
      const { data } = Papa.parse(csvOf(idle, name), { delimiter, skipEmptyLines: true });
      expect(data).toHaveLength(2);
      expect(data.flat().filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
