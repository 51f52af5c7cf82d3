import fc from 'fast-check';
import { expect, test } from 'vitest';

import { exportedRun } from '../../../dev/testing/exportedRun';
import { sampleMarket, strategyOf } from '../../../dev/testing/rules';
import { candlesFromRows } from '../../engine/candles';
import { simulate } from '../../engine/fills';
import { createMarket } from '../../engine/market';
import { finishSteps } from '../../engine/steps';
import { packChartData, unpackChartData } from './data';

const strategy = strategyOf('dipStreak(count=1)', 'barsHeld(count=9) OR positionsHeld(count=10)');
const { market, trades } = exportedRun(sampleMarket(2500), strategy);
const pack = (from, facts = {}) => finishSteps(packChartData(facts, from, trades)).join('');

test('the page gets the run’s candles and fills exactly', () => {
  const data = unpackChartData(pack(market));
  expect(data.market.start).toBe(market.start);
  expect(data.market.candles).toEqual(market.candles);
  expect(data.fills).toEqual(simulate(market, strategy));
  expect(data.fills.exits).toContain(market.end);
});

test('values that are not whole cents, satoshis or minutes read back exactly too', () => {
  const value = fc.oneof(
    fc.double({ min: 1e-12, max: 1e12, noNaN: true }),
    fc.nat().map((cents) => cents / 100),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(value, value, value, value, value, value)), (rows) => {
      const candles = candlesFromRows(rows);
      expect(unpackChartData(pack(createMarket(candles, 0))).market.candles).toEqual(candles);
    }),
  );
});

test('no text in it can close the script element', () => {
  const json = pack(market, { exitReasons: ['</script>'] });
  expect(json).not.toContain('<');
  expect(unpackChartData(json).exitReasons).toEqual(['</script>']);
});
