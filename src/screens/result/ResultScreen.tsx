import type { ScreenProps } from '../shared/routes';

import { useCallback, useState } from 'react';

import { formatRange } from '../../format/rule';
import { useRun } from '../../state/context';
import { useFrame } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { Pnl } from '../shared/Pnl';
import { RunGone } from '../shared/RunGone';
import { Screen } from '../shared/Screen';
import { ResultView } from './ResultView';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>) {
  const run = useRun(route.params.runId);
  const { isWide } = useFrame();
  const [isTotalHidden, setTotalHidden] = useState(false);
  const openRun = useCallback((runId: string) => navigation.navigate('Result', { runId }, { pop: true }), [navigation]);
  if (!run) return <RunGone title="Result" />;
  const aside = isTotalHidden ? <Pnl usd={run.metrics.totalPnl} /> : <Text variant="small">{formatRange(run)}</Text>;
  return (
    <Screen title={run.name} pushed fullWidth aside={aside}>
      <ResultView
        key={run.id}
        run={run}
        twoPanes={isWide}
        showTrade={route.params.showTrade}
        onOpenRun={openRun}
        onTotalHidden={setTotalHidden}
      />
    </Screen>
  );
}
