import type { Period } from '../../engine/periods';
import type { Strategy } from '../../engine/strategy';
import type { Timeframe } from '../../engine/timeframes';
import type { FieldProblems } from '../../state/draftFields';

import { StyleSheet, View } from 'react-native';

import {
  countCandles,
  isPeriodAllowed,
  nearestAllowedPeriod,
  PERIOD_IDS,
  PERIODS,
  resolveRange,
} from '../../engine/periods';
import { TIMEFRAME_IDS, TIMEFRAMES } from '../../engine/timeframes';
import { formatDateSpan, formatIsoDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { LISTED_AT } from '../../prices/source';
import { useApp } from '../../state/context';
import { FieldProblem } from '../../ui/Field';
import { layout } from '../../ui/Frame';
import { PickerField } from '../../ui/PickerField';
import { Text } from '../../ui/Text';
import { InfoButton } from '../shared/Info';
import { DateField } from './DateField';

const TIMEFRAME_OPTIONS = TIMEFRAME_IDS.map((value) => ({ value, label: TIMEFRAMES[value].label }));

export function PeriodSection({ strategy, problems }: { strategy: Strategy; problems: FieldProblems }) {
  const { draft, prompts, services } = useApp();
  const now = services.now();
  const { timeframe, period } = strategy;
  const asked = resolveRange(strategy, now);
  const range = { from: Math.max(asked.from, LISTED_AT), to: asked.to };

  function setTimeframe(next: Timeframe) {
    if (period === 'custom') return draft.edit({ timeframe: next });
    const allowed = nearestAllowedPeriod(period, next, now);
    draft.edit({ timeframe: next, period: allowed });
    if (allowed !== period)
      prompts.toast({ message: `Period set to ${PERIODS[allowed].label} to suit this timeframe` });
  }

  function setPeriod(next: Period) {
    const isCustom = next === 'custom';
    const [customStart, customEnd] = [asked.from, asked.to - 1].map((time) => (isCustom ? formatIsoDate(time) : null));
    if (next !== period) draft.edit({ period: next, customStart, customEnd });
  }

  const periodOptions = [
    ...PERIOD_IDS.map((value) => ({
      value,
      label: PERIODS[value].label,
      disabled: !isPeriodAllowed(value, timeframe, now),
    })),
    { value: 'custom' as const, label: 'Custom' },
  ];

  return (
    <View style={layout.card}>
      <View style={styles.pair}>
        <PickerField label="Timeframe" value={timeframe} options={TIMEFRAME_OPTIONS} onChange={setTimeframe} />
        <PickerField<Period>
          label="Period"
          value={period}
          options={periodOptions}
          invalid={'period' in problems}
          onChange={setPeriod}
        />
      </View>
      {period === 'custom' && (
        <View style={[styles.pair, styles.dates]}>
          <DateField
            label="Start"
            date={strategy.customStart}
            problem={problems.customStart}
            onPick={(customStart) => draft.edit({ customStart })}
          />
          <DateField
            label="End"
            date={strategy.customEnd}
            problem={problems.customEnd}
            onPick={(customEnd) => draft.edit({ customEnd })}
          />
        </View>
      )}
      <FieldProblem message={problems.period} />
      <View style={styles.summary}>
        <Text variant="small" style={layout.fill}>
          BTC/USD
          {range.from < range.to &&
            ` · ${formatDateSpan(range.from, range.to - 1)} UTC · ${formatCount(countCandles(range, timeframe), 'candle')}`}
        </Text>
        <InfoButton topic="timeframe" about="timeframes" flush />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 10 },
  dates: { marginTop: 10, alignItems: 'flex-start' },
  summary: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
});
