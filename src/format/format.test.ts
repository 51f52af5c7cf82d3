import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { rowsOf } from '../../dev/testing/rules';
import { createMoney, USD } from './money';
import { formatForField } from './numbers';
import { originLine, overfitVerdict } from './overfit';
import { parseNumber } from './parseNumber';
import { formatChain } from './rule';
import { matcherFor } from './text';

describe('typed numbers', () => {
  it.each(
    Object.entries({
      '2,5': 2.5,
      '2.': 2,
      '.5': 0.5,
      ' 5 % ': 5,
      '0,001': 0.001,
      '−80': -80,
      '+7': 7,
      '1 000': 1000,
      '$1,000.50': 1000.5,
      '1.000,50': 1000.5,
      "1'250": 1250,
      '1,00,000': 100_000,
      '２０': 20,
      '٢٫٥': 2.5,
      '0.5 BTC': 0.5,
    }),
  )('reads "%s" as %d', (text, value) => {
    expect([parseNumber(text, 'coarse'), parseNumber(text, 'fine')]).toEqual([{ value }, { value }]);
  });

  it.each(['', '-', '.', 'abc', '1e3', '1.2.3', '2 5', '1,2,3', '0x10', 'Infinity', '5-'])('refuses "%s"', (text) => {
    expect(parseNumber(text, 'fine').problem).toMatch(/^Enter a number/);
  });

  it('never guesses at "1,000"', () => {
    expect(parseNumber('1,000', 'coarse')).toEqual({ value: 1000 });
    expect(parseNumber('1,000', 'fine').problem).toContain('could mean 1000 or 1');
    expect(parseNumber('1.500', 'coarse').problem).toContain('could mean 1500 or 1.5');
  });

  it('reads back what a field shows', () => {
    fc.assert(
      fc.property(fc.integer({ min: -9900, max: 1e9 }), fc.constantFrom('coarse', 'fine'), (units, grain) => {
        const value = units / (grain === 'fine' ? 1000 : 100);
        expect(parseNumber(formatForField(value, grain), grain)).toEqual({ value });
      }),
    );
  });
});

it('signs and converts money, and gives no sign to what rounds to nothing', () => {
  expect([USD.pnl(1234.5), USD.pnl(-0.004), USD.pnl(-499.4, 'brief'), USD.amount(-2_500_000, 'brief')]).toEqual([
    '+$1,234.50',
    '$0.00',
    '−$499',
    '$2.50M',
  ]);
  expect([100_000, -1500, 200, 2.5, 0].map((usd) => USD.pnl(usd, 'axis'))).toEqual([
    '+$100k',
    '−$1.5k',
    '+$200',
    '+$2.50',
    '$0',
  ]);
  expect(createMoney('EUR', 1.25).pnl(-100)).toBe('−€80.00');
});

it('brackets a chain only where AND and OR are mixed', () => {
  const chain = (text) => formatChain(rowsOf('sell', text), (row) => row.type);
  expect(chain('stopLoss OR rsiAbove AND barsHeld')).toBe('(stopLoss OR rsiAbove) AND barsHeld');
  expect(chain('stopLoss OR positionsHeld OR barsHeld')).toBe('stopLoss OR barsHeld; up to 3 positions at once');
});

it('searches whatever the case, accents, hyphens and word order', () => {
  expect(matcherFor(' LOSS stop  cafe')('Stop-loss', 'Café')).toBe(true);
  expect(matcherFor('.*')('Stop-loss')).toBe(false);
});

it('never gives a search the all-clear, and quotes no figure that rests on too little', () => {
  const overfit = { overfitChance: 2, distinctResults: 10, heldOutTrades: 10, heldOutPnl: 5 };
  expect(overfitVerdict(overfit).title).toBe('This search may still be overfit');
  expect(overfitVerdict({ ...overfit, overfitChance: 50 }).title).toBe('This search is likely overfit');
  for (const thin of [null, { ...overfit, distinctResults: 9 }, { ...overfit, heldOutTrades: 9 }]) {
    expect(originLine({ tried: 40, overfit: thin }, USD)).toBe(
      'Picked from 40 settings · too little to judge overfitting',
    );
  }
});
