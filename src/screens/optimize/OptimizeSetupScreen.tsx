import { useStore } from '@nanostores/react';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIDES } from '../../engine/strategy';
import { formatCount } from '../../format/numbers';
import { formatPeriod } from '../../format/rule';
import { formatList } from '../../format/text';
import { readSetup } from '../../optimizer/setup';
import { useApp } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { layout } from '../../ui/Frame';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { useNavigator } from '../shared/routes';
import { Screen } from '../shared/Screen';
import { RangeCard } from './RangeCard';
import { SetupFooter } from './SetupFooter';

export function OptimizeSetupScreen() {
  const { draft, optimizer } = useApp();
  const navigator = useNavigator();
  const { strategy } = useStore(draft.$draft);
  const choices = useStore(optimizer.$choices);
  const last = useStore(optimizer.$outcome);
  const setup = useMemo(() => readSetup(strategy, choices), [strategy, choices]);
  const period = strategy.period === 'custom' ? 'Custom dates' : formatPeriod(strategy);
  return (
    <Screen title="Optimize" pushed aside={<Text variant="small">{`${strategy.timeframe} · ${period}`}</Text>}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        {last && (
          <Row
            title="Results of the last search"
            detail={`${formatCount(last.results.length, 'combination')} of ${formatList(last.axes.map(({ name }) => name))}`}
            chevron
            onPress={() => navigator.navigate('OptimizeResults')}
          />
        )}
        <View style={styles.intro}>
          <Text style={layout.fill}>
            Every combination of the ranges is tested. The more you try, the more the winner owes to luck.
          </Text>
          <InfoButton topic="optimization" about="optimizing" />
        </View>
        {SIDES.map((side) => (
          <View key={side}>
            <Caption title={`${side} when`} color={side} />
            <View style={styles.cards}>
              {setup.cards
                .filter(({ row }) => row.side === side)
                .map((card) => (
                  <RangeCard key={card.row.id} card={card} clashes={setup.clashes} />
                ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <SetupFooter setup={setup} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, paddingTop: 12 },
  cards: { gap: 10 },
});
