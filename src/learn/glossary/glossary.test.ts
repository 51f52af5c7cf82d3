import { describe, expect, it } from 'vitest';

import { ENTRIES, GLOSSARY } from '.';
import { sampleMarket } from '../../../dev/testing/rules';
import { ADVICE_CODES } from '../../engine/advice';
import { backtest } from '../../engine/backtest';
import { CONDITION_TYPES, CONDITIONS, TYPES_BY_SIDE } from '../../engine/conditions';
import { INDICATOR_NAMES } from '../../engine/indicators';
import { DEFAULT_PRESET } from '../../engine/presets';
import { SIDES } from '../../engine/strategy';
import { CATEGORY_IDS } from './entry';

describe('the glossary', () => {
  it('has at least 70 entries, each with a title of its own, in four categories', () => {
    expect(ENTRIES.length).toBeGreaterThanOrEqual(70);
    expect(new Set(ENTRIES.map(({ title }) => title)).size).toBe(ENTRIES.length);
    expect(new Set(ENTRIES.map(({ category }) => category))).toEqual(new Set(CATEGORY_IDS));
  });

  it('explains every condition, indicator, advice code and figure that the engine has', () => {
    const { metrics, checks, figures } = backtest(sampleMarket(300), DEFAULT_PRESET.strategy).summary;
    const { wins, losses, turnover, mostPositions, ...shown } = figures;
    const topics = [
      ...CONDITION_TYPES,
      ...ADVICE_CODES,
      ...Object.keys({ ...INDICATOR_NAMES, ...metrics, ...checks, ...shown }),
    ];
    expect(topics.filter((topic) => GLOSSARY[topic]?.id !== topic)).toEqual([]);
  });

  it('files each condition under its side and its name in the Builder', () => {
    for (const side of SIDES) {
      for (const type of TYPES_BY_SIDE[side])
        expect(GLOSSARY[type]).toMatchObject({ category: side, title: CONDITIONS[type].label });
    }
  });

  it.each(CONDITION_TYPES)('says what each parameter of %s does', (type) => {
    const notes = Object.values(CONDITIONS[type].params).map(({ label }) => ({
      label,
      meaning: expect.stringMatching(/\.$/),
    }));
    expect(GLOSSARY[type].params).toMatchObject(notes);
  });

  it('quotes the defaults and bounds of parameters', () => {
    expect(GLOSSARY.stopLoss.params[0].values).toBe('Default 5% · 0.05% to under 100%');
    expect(GLOSSARY.rciCrossUp.params[1].values).toBe('Default −80 · −99 to 99');
  });

  it('gives every entry a body, an example and other terms to follow', () => {
    for (const { id, body, example, related } of ENTRIES) {
      expect(Math.min(body.length, example.length), id).toBeGreaterThan(40);
      expect(related.length, id).toBeGreaterThanOrEqual(2);
      expect(new Set([id, ...related]).size, id).toBe(related.length + 1);
    }
  });

  it('leaves no entry that nothing leads to', () => {
    const reached = new Set(ENTRIES.flatMap(({ related }) => related));
    expect(ENTRIES.map(({ id }) => id).filter((id) => !reached.has(id))).toEqual([]);
  });

  it('keeps its cautions about the three figures that are easiest to misread', () => {
    expect(GLOSSARY.score.summary).toContain('not a grade');
    expect(GLOSSARY.timingRank.body).toContain('not the chance that the rule works');
    expect(GLOSSARY.overfitChance.body).toContain('no all-clear');
    expect(JSON.stringify(ENTRIES)).not.toMatch(/probabilit|guarantee|undefined|NaN/i);
  });
});
