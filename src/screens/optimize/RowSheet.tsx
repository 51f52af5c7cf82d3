import type { SearchRow } from '../../engine/search/search';
import type { Landscape } from '../../optimizer/landscape';
import type { SearchOutcome } from '../../optimizer/outcome';

import { useStore } from '@nanostores/react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format/numbers';
import { formatProfitFactor } from '../../format/rule';
import { headlineStats } from '../../format/stats';
import { formatSetting } from '../../optimizer/axes';
import { ruleOfRow } from '../../optimizer/outcome';
import { formatScope, marksOf } from '../../optimizer/wording';
import { useApp, useMoney } from '../../state/context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { GUTTER, pnlColor } from '../../ui/theme';
import { useOpenInBuilder, useShowFinishedRun } from '../shared/routes';
import { RuleText } from '../shared/RuleText';
import { Neighbours } from './Neighbours';

interface RowSheetProps {
  outcome: SearchOutcome;
  landscape: Landscape;
  row: SearchRow;
  onClose(): void;
}

/** One setting in full, and the two ways to keep it. */
export function RowSheet({ outcome, landscape, row, onClose }: RowSheetProps) {
  const { optimizer, prompts } = useApp();
  const money = useMoney();
  const openInBuilder = useOpenInBuilder();
  const showRun = useShowFinishedRun();
  const isSaving = useStore(optimizer.$isSaving);
  const { strategy, origin } = ruleOfRow(outcome, row);
  const { totalPnl, profitFactor } = row.metrics;
  const setting = formatSetting(outcome.axes, row.params);
  const marks = marksOf(row);
  const stats = [
    { label: 'Total P/L', value: money.pnl(totalPnl), color: pnlColor(totalPnl) },
    ...headlineStats(row.metrics),
    { label: 'Profit factor', value: formatProfitFactor(profitFactor) },
  ];

  function apply() {
    onClose();
    openInBuilder(strategy, origin, `Applied ${setting}`);
  }

  function save() {
    const saving = optimizer.saveRow(outcome, row, (run) => {
      onClose();
      showRun(run);
    });
    void prompts.attempt(saving);
  }

  return (
    <Sheet
      title={setting}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label="Apply to Builder" disabled={isSaving} onPress={apply} />
          <Button label={isSaving ? 'Saving…' : 'Save as Run'} disabled={isSaving} onPress={save} />
        </>
      }
    >
      <View style={styles.content}>
        <Text variant="small">{formatScope(outcome)}</Text>
        <View style={styles.stats}>
          {stats.map((stat) => (
            <View key={stat.label} accessible style={styles.stat}>
              <Stat {...stat} />
            </View>
          ))}
        </View>
        {marks.length > 0 && <Text color="warning">{marks.join('. ')}. Do not go by its score.</Text>}
        <View>
          <RuleText rule={strategy} />
        </View>
        <Neighbours landscape={landscape} row={row} />
        <Notice
          tone="warning"
          title={`Picked from ${formatCount(origin.tried, 'setting')} with hindsight`}
          message="Its runs will carry the overfit warning. The fair test is to save it, and Re-run it later on prices that it has not seen."
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 12 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  stat: { minWidth: '33%', paddingRight: 6 },
});
