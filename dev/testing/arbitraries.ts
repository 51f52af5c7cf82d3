import type { ConditionType } from '../../src/engine/conditions';
import type { Condition, Side, Strategy } from '../../src/engine/strategy';

import fc from 'fast-check';

import { CONDITIONS, TYPES_BY_SIDE } from '../../src/engine/conditions';
import { DEFAULT_PRESET } from '../../src/engine/presets';
import { MAX_ROWS } from '../../src/engine/strategy';
import { ruleProblems } from '../../src/engine/validate';

/** A type's defaults, shrunk by `factor` so that rules trade often on a few hundred candles. */
function scaledParams(type: ConditionType, factor: number) {
  const entries = Object.entries(CONDITIONS[type].params).map(([name, { initial, min, whole }]) => {
    const value = name === 'level' || type === 'positionsHeld' ? initial : initial * factor;
    return [name, Math.max(min, whole ? Math.round(value) : Number(value.toFixed(3)))];
  });
  return Object.fromEntries(entries);
}

function anyRows(side: Side): fc.Arbitrary<Condition[]> {
  const likelier: ConditionType[] =
    side === 'sell' ? ['positionsHeld', 'positionsHeld', 'trailingStop', 'chandelierStop'] : [];
  const row = fc.tuple(
    fc.constantFrom(...TYPES_BY_SIDE[side], ...likelier, ...likelier),
    fc.constantFrom(0.2, 0.5, 1),
    fc.constantFrom('AND' as const, 'OR' as const),
  );
  return fc.array(row, { minLength: 1, maxLength: MAX_ROWS }).map((rows) =>
    rows.map(([type, factor, join], index) => ({
      id: `${side}${index + 1}`,
      side,
      type,
      params: scaledParams(type, factor),
      join: index < rows.length - 1 ? join : null,
    })),
  );
}

/** Any valid rule, with the default preset's period. */
export const anyStrategy: fc.Arbitrary<Strategy> = fc
  .tuple(anyRows('buy'), anyRows('sell'), fc.constantFrom({}, { sizingMode: 'quantity' as const, sizingValue: 0.25 }))
  .map(([buy, sell, sizing]) => ({ ...DEFAULT_PRESET.strategy, buy, sell, ...sizing, presetId: null }))
  .filter((strategy) => ruleProblems(strategy).length === 0);
