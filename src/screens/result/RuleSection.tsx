import type { Run } from '../../storage/run';

import { StyleSheet, View } from 'react-native';

import { formatSpanOf } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { RESULT_DISCLAIMER } from '../../learn/disclaimer';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useOpenRunInBuilder } from '../shared/routes';
import { RuleText } from '../shared/RuleText';

/** What was tested, on which candles, and the user's note on it. */
export function RuleSection({ run }: { run: Run }) {
  const openInBuilder = useOpenRunInBuilder();
  return (
    <>
      <Caption title="The rule">
        <Button kind="plain" label="Open in Builder" onPress={() => openInBuilder(run)} style={styles.open} />
      </Caption>
      <View style={styles.body}>
        <RuleText rule={run.strategy} />
        <Text variant="small">
          BTC/USD · {formatSpanOf(run)} UTC · {formatCount(run.candleCount, 'candle')} of {run.strategy.timeframe}.{' '}
          {RESULT_DISCLAIMER}
        </Text>
      </View>
      {run.note !== '' && (
        <>
          <Caption title="Your note" />
          <Text selectable style={styles.body}>
            {run.note}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  open: { marginRight: -8 },
  body: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 4 },
});
