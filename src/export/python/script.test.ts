// dev/checks/python.ts runs these scripts. These tests need no Python.
import { expect, test } from 'vitest';

import { exportedRun } from '../../../dev/testing/exportedRun';
import { sampleMarket, strategyOf } from '../../../dev/testing/rules';
import { TYPES_BY_SIDE } from '../../engine/conditions';
import { READER } from './reader';
import { pythonColumns, pythonScript } from './script';

const market = sampleMarket(50);
const scriptOf = (buy, sell) => pythonScript(exportedRun(market, strategyOf(buy, sell)).run).replace(READER, '');
const functionsIn = (script) => script.match(/(?<=^def )\w+/gm).join(' ');

test.each([
  ['donchianBreakout', 'stopLoss', 'indicators donchian_top donchian_bottom rolling delayed'],
  ['macdAboveZero', 'closeBelowEma', 'indicators ema macd combine mean decaying_mean exponential_mean'],
  ['dipStreak', 'takeProfit', 'indicators streak combine delayed changes is_above'],
])('%s and %s get only the functions that they need', (buy, sell, expected) => {
  expect(functionsIn(scriptOf(buy, sell))).toBe(expected);
});

test('each line is computed once, with the run’s parameters by name', () => {
  expect(scriptOf('dmiCrossUp(length=21) AND smaDiscount(length=30, percent=2.5)', 'dmiCrossDown(length=21)'))
    .toContain(`
    return {
        "plus_di_21": plus_di(candles, length=21),
        "minus_di_21": minus_di(candles, length=21),
        "sma_30": sma(candles, length=30),
        "sma_30_minus_2.5": discounted_sma(candles, length=30, percent=2.5),
    }`);
});

test('every condition’s columns have plain names of their own', () => {
  const rows = (side) => TYPES_BY_SIDE[side].flatMap((type) => strategyOf(type, type)[side]);
  const names = pythonColumns({ buy: rows('buy'), sell: rows('sell') }).map(({ name }) => name);
  expect(names.filter((name) => !/^[a-z][a-z0-9_.]*$/.test(name))).toEqual([]);
  expect(new Set(['time', 'close', ...names]).size).toBe(names.length + 2);
});
