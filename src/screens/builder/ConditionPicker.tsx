import type { ConditionType } from '../../engine/conditions';
import type { ConditionKind } from '../../engine/conditions/definition';
import type { Condition, Side } from '../../engine/strategy';

import { CONDITIONS, initialParams, TYPES_BY_SIDE } from '../../engine/conditions';
import { CONDITION_GROUPS } from '../../engine/conditions/definition';
import { INDICATOR_NAMES } from '../../engine/indicators';
import { ChoiceSheet } from '../../ui/ChoiceSheet';

export const KIND_LABELS: Record<ConditionKind, string> = {
  cross: 'Crosses',
  state: 'State',
  stop: 'Stop',
  target: 'Target',
  timer: 'Timer',
  limit: 'Limit',
};

interface ConditionPickerProps {
  side: Side;
  rows: readonly Condition[];
  /** The type of the row that is being changed, if one is. */
  current?: ConditionType;
  onChoose(type: ConditionType): void;
  onClose(): void;
}

export function ConditionPicker({ side, rows, ...sheet }: ConditionPickerProps) {
  const choices = TYPES_BY_SIDE[side].map((type) => {
    const { label, summary, group, kind, plot } = CONDITIONS[type];
    return {
      value: type,
      name: label,
      summary,
      group,
      badge: KIND_LABELS[kind],
      keywords: plot && INDICATOR_NAMES[plot(initialParams(type)).indicator],
      disabled: kind === 'limit' && type !== sheet.current && rows.some((row) => row.type === type),
    };
  });
  return (
    <ChoiceSheet
      {...sheet}
      title={side === 'buy' ? 'Buy when' : 'Sell when'}
      intro="A cross is true on one candle only. A state stays true for as long as it lasts, so it makes a good partner for AND."
      choices={CONDITION_GROUPS.flatMap((group) => choices.filter((choice) => choice.group === group))}
    />
  );
}
