import type { Suggestion } from '../../engine/suggestions';
import type { Run } from '../../storage/run';
import type { AdviceItem } from './advice';

import { StyleSheet, View } from 'react-native';

import { Caption } from '../../ui/Caption';
import { Notice } from '../../ui/Notice';
import { GUTTER } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { useOpenInBuilder } from '../shared/routes';

export function AdviceSection({ run, items }: { run: Run; items: readonly AdviceItem[] }) {
  const openInBuilder = useOpenInBuilder();
  const action = ({ label, strategy }: Suggestion) => ({
    label,
    run: () => openInBuilder(strategy, run.origin, `Applied: ${label}`),
  });
  return (
    <>
      <Caption title="Advice" />
      <View role="group" aria-label="Advice" style={styles.cards}>
        {items.map(({ code, severity, title, message, suggestion }) => (
          <Notice
            key={code}
            tone={severity === 'warn' ? 'warning' : 'info'}
            title={title}
            message={message}
            actions={suggestion ? [action(suggestion)] : []}
            corner={<InfoButton topic={code} about={title} />}
          />
        ))}
        {items.length === 0 && (
          <Notice
            tone="info"
            title="Nothing to warn about in this period"
            message="That is not a forecast. Star this run and Re-run it in a few weeks, on prices that nobody has seen yet."
            corner={<InfoButton topic="rerun" about="re-running" />}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: GUTTER, paddingBottom: 6, gap: 10 } });
