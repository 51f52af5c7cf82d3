import type { Run } from '../../storage/run';
import type { ScreenProps } from '../shared/routes';

import { useStore } from '@nanostores/react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CurveChart } from '../../chart/CurveChart';
import { originLine } from '../../format/overfit';
import { formatRange } from '../../format/rule';
import { formatList } from '../../format/text';
import { useApp, useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { GUTTER, useTheme } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { Pnl } from '../shared/Pnl';
import { RunGone } from '../shared/RunGone';
import { Screen } from '../shared/Screen';
import { useLoaded } from '../shared/useRunData';
import { LETTERS, MIN_COMPARED, ruleParts } from './comparison';
import { Letter } from './Letter';
import { MetricsTable } from './MetricsTable';

const CHART_HEIGHT = 190;

function Curves({ runs }: { runs: readonly Run[] }) {
  const { history } = useApp();
  const { series } = useTheme();
  const money = useMoney();
  const { value, problem, retry } = useLoaded(undefined, () => Promise.all(runs.map(history.readCurves)));
  if (problem !== undefined) {
    return (
      <Notice
        tone="error"
        title="A curve could not be read"
        message={problem}
        actions={[{ label: 'Try again', run: retry }]}
        style={layout.card}
      />
    );
  }
  if (!value) return <Placeholder height={CHART_HEIGHT} label="Loading" />;
  return (
    <CurveChart
      curves={value.map(({ time, pnl }, index) => ({ label: LETTERS[index], color: series[index], time, values: pnl }))}
      height={CHART_HEIGHT}
      format={(usd) => money.pnl(usd, 'axis')}
      summary={`Cumulative P/L. ${runs.map((run) => `${run.name} ends at ${money.pnl(run.metrics.totalPnl)}.`).join(' ')}`}
    />
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const money = useMoney();
  const runs = useStore(useApp().history.$all).filter(({ id }) => route.params.runIds.includes(id));
  if (runs.length < MIN_COMPARED) return <RunGone title="Compare" />;
  const parts = ruleParts(runs);
  const namesOf = (kept: typeof parts) => formatList(kept.map(({ label }) => label.toLowerCase()));
  const uneven = namesOf(parts.filter((part) => part.isGround && part.differs));
  const same = namesOf(parts.filter((part) => !part.differs));

  return (
    <Screen title="Compare" pushed aside={<Text variant="small">{runs.length} runs</Text>}>
      <ScrollView contentContainerStyle={layout.page}>
        {runs.map((run, index) => (
          <Row
            key={run.id}
            before={<Letter index={index} />}
            title={run.name}
            detail={formatRange(run) + (run.sinceParent ? ' · Re-run' : '')}
            after={<Pnl usd={run.metrics.totalPnl} precision="brief" />}
            chevron
            onPress={() => navigation.navigate('Result', { runId: run.id })}
          />
        ))}
        {uneven !== '' && (
          <Notice
            tone="warning"
            title="Not like for like"
            message={`These runs differ in ${uneven}. A better figure may come from that, and not from a better rule.`}
            style={layout.card}
          />
        )}
        {runs.map(
          ({ id, origin }, index) =>
            origin && (
              <Notice
                key={id}
                tone="warning"
                title={`${LETTERS[index]} is optimized, and may be overfit`}
                message={originLine(origin, money)}
                corner={<InfoButton topic="overfit" about="overfitting" />}
                style={layout.card}
              />
            ),
        )}
        <Caption title="Cumulative P/L" />
        <Curves key={runs.map(({ id }) => id).join()} runs={runs} />
        <MetricsTable runs={runs} />
        <Caption title="What differs" />
        {parts
          .filter((part) => part.differs)
          .map(({ label, texts }) => (
            <View key={label} role="group" aria-label={label} style={styles.part}>
              <Text variant="label">{label}</Text>
              {texts.map((text, index) => (
                <View key={index} style={styles.variant}>
                  <Letter index={index} />
                  <Text style={layout.fill}>{text}</Text>
                </View>
              ))}
            </View>
          ))}
        <Text variant="small" style={styles.part}>
          {same !== '' && `The same in all: ${same}. `}These results are historical, before fees, and guarantee nothing.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: GUTTER, paddingBottom: 14, gap: 6 },
  variant: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
});
