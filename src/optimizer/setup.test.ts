import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { strategyOf } from '../../dev/testing/rules';
import { rangeOf } from '../../dev/testing/searches';
import { CONDITION_TYPES, CONDITIONS, initialParams, TYPES_BY_SIDE } from '../engine/conditions';
import { withValues } from '../engine/edit';
import { DEFAULT_PRESET, PRESETS } from '../engine/presets';
import { createGrid, rangeValues } from '../engine/search/grid';
import { visitOrder } from '../engine/search/visitOrder';
import { conditionProblems } from '../engine/validate';
import { axesOf } from './axes';
import { parametersOf } from './parameters';
import { readEntry, suggestEntry } from './rangeEntry';
import { NO_CHOICES, NOTHING_VALID, readSetup, withSetupKept } from './setup';

const ema = DEFAULT_PRESET.strategy;
const entry = (min, max, step) => ({ isChecked: true, min: String(min), max: String(max), step: String(step) });
const emaSetup = (fast, slow, links = {}) =>
  readSetup(ema, { entries: { 'emaCrossUp buy1.fast': fast, 'emaCrossUp buy1.slow': slow }, links });

describe('suggested ranges', () => {
  test.each(PRESETS)('$name can be searched as it opens, with nothing skipped', ({ strategy }) => {
    const { obstacle, ranges, combinations } = readSetup(strategy, NO_CHOICES);
    expect(obstacle).toBeUndefined();
    expect(ranges).toHaveLength(2);
    expect(combinations).toBeGreaterThanOrEqual(40);
    expect(visitOrder(strategy, createGrid(ranges))).toHaveLength(combinations);
  });

  test('any valid value gets a valid range that holds it', () => {
    const slots = CONDITION_TYPES.flatMap((type) =>
      Object.keys(CONDITIONS[type].params).map((name) => ({ type, name })),
    );
    const share = fc.oneof(
      fc.constantFrom(0, 1),
      fc.nat(1000).map((k) => (k / 1000) ** 3),
    );
    const property = fc.property(fc.constantFrom(...slots), share, ({ type, name }, at) => {
      const spec = CONDITIONS[type].params[name];
      const value = Number((spec.min + at * (spec.max - spec.min)).toFixed(spec.whole ? 0 : 3));
      const row = { id: 'row', type, params: { ...initialParams(type), [name]: value } };
      fc.pre(conditionProblems(row).length === 0);
      const parameter = parametersOf(row).find((each) => each.name === name);
      const { range, problems } = readEntry(parameter, suggestEntry(parameter, true));
      expect(problems).toEqual({});
      expect(rangeValues(range)).toContain(value);
      expect(rangeValues(range).length).toBeLessThanOrEqual(15);
    });
    fc.assert(property, { numRuns: 2000 });
  });
});

describe('the count', () => {
  test('3,000 can start and 3,840 cannot', () => {
    expect(emaSetup(entry(5, 54, 1), entry(60, 237, 3))).toMatchObject({ combinations: 3000, obstacle: undefined });
    const over = emaSetup(entry(5, 100, 1), entry(101, 140, 1));
    expect(over.combinations).toBe(3840);
    expect(over.obstacle).toMatch('The limit is 3,000');
  });

  test('nothing checked cannot start', () => {
    const off = { ...entry('', '', ''), isChecked: false };
    expect(emaSetup(off, off).obstacle).toMatch('Check at least one');
  });

  test('a clash is foreseen exactly when combinations are skipped', () => {
    const range = fc.tuple(
      fc.integer({ min: 2, max: 40 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 7 }),
    );
    fc.assert(
      fc.property(range, range, (...both) => {
        const { ranges, clashes, combinations, obstacle } = emaSetup(
          ...both.map(([min, span, step]) => entry(min, min + span, step)),
        );
        const valid = visitOrder(ema, createGrid(ranges)).length;
        expect(clashes.length > 0).toBe(valid < combinations);
        expect(obstacle).toBe(valid === 0 ? NOTHING_VALID : undefined);
      }),
    );
  });
});

describe('a typed range', () => {
  const [fast] = parametersOf(ema.buy[0]);
  const [percent] = parametersOf(ema.sell[1]);

  test('reads as people type it', () => {
    expect(readEntry(percent, entry(' 0,5', '3 %', '.25')).range).toEqual({
      param: 'sell2.percent',
      min: 0.5,
      max: 3,
      step: 0.25,
    });
  });

  test.each([
    [['', 30, 1], { min: 'Enter a number.' }],
    [[1, 30, 1], { min: 'Use a whole number from 2 to 400.' }],
    [[30, 30, 1], { max: 'Use a number above Min.' }],
    [[30, 5, 1], { max: 'Use a number above Min.' }],
    [[5, 30, 0], { step: 'Use a number above 0.' }],
    [[5, 30, -1], { step: 'Use a number above 0.' }],
    [[5, 'abc', 2.5], { max: 'Enter a number, such as 2.5.', step: 'Use a whole number.' }],
  ])('%j is refused beside its field', (typed, problems) => {
    expect(readEntry(fast, entry(...typed))).toEqual({ problems });
  });
});

describe('both sides', () => {
  test('the default preset’s EMAs move together, until unlinked', () => {
    const ranges = [entry(5, 10, 5), entry(50, 60, 5)];
    expect(emaSetup(...ranges).ranges).toEqual([
      rangeOf('buy1.fast', 5, 10, 5, 'sell1.fast'),
      rangeOf('buy1.slow', 50, 60, 5, 'sell1.slow'),
    ]);
    const apart = emaSetup(...ranges, { [emaSetup(...ranges).cards[1].link.slot]: false });
    expect(apart.ranges).toEqual([rangeOf('buy1.fast', 5, 10, 5), rangeOf('buy1.slow', 50, 60, 5)]);
    expect(apart.cards[1].fields.map(({ parameter }) => parameter.key)).toEqual(['sell1.fast', 'sell1.slow']);
  });

  test.each([
    ['rsiBelow', 'rsiAbove', { names: ['length'], isOn: true }],
    ['donchianBreakout', 'donchianBreakdown', { names: ['length'], isOn: false }],
    ['emaCrossUp', 'smaCrossDown', undefined],
    ['dipStreak', 'barsHeld', undefined],
  ])('%s with %s is offered %j', (buy, sell, expected) => {
    const { link } = readSetup(strategyOf(buy, sell), NO_CHOICES).cards[1];
    expect(link && { names: link.names, isOn: link.isOn }).toEqual(expected);
  });
});

test('searched ranges stay when the rule’s values change, but do not pass to another condition', () => {
  const setup = readSetup(ema, NO_CHOICES);
  const kept = withSetupKept(NO_CHOICES, setup);
  const macd = strategyOf('macdCrossUp', 'stopLoss');
  expect(readSetup(withValues(ema, { 'buy1.fast': 7 }), kept).ranges).toEqual(setup.ranges);
  expect(readSetup(macd, kept).ranges).toEqual(readSetup(macd, NO_CHOICES).ranges);
});

describe('names in the results', () => {
  const namesIn = (rule) => {
    const ranges = [...rule.buy, ...rule.sell].flatMap(parametersOf).map(({ key }) => rangeOf(key, 2, 3, 5));
    return axesOf(rule, createGrid(ranges)).map(({ name }) => name);
  };

  test('are short where they can be', () => {
    expect(namesIn(strategyOf('macdAboveZero AND rsiBelow', 'rsiAbove OR stopLoss')).join(', ')).toBe(
      'Fast, Slow, Buy length, Buy level, Sell length, Sell level, Stop-loss',
    );
  });

  test('tell every parameter of any rule apart', () => {
    const chain = (side) => fc.array(fc.constantFrom(...TYPES_BY_SIDE[side]), { minLength: 1, maxLength: 3 });
    const property = fc.property(chain('buy'), chain('sell'), (buy, sell) => {
      const names = namesIn(strategyOf(buy.join(' OR '), sell.join(' OR ')));
      expect(new Set(names.filter(Boolean)).size).toBe(names.length);
    });
    fc.assert(property, { numRuns: 500 });
  });
});
