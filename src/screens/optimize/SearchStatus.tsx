import type { SearchProgress } from '../../state/optimizer';

import { View } from 'react-native';

import { formatCount, formatNumber } from '../../format/numbers';
import { formatSetting } from '../../optimizer/axes';
import { formatTimeLeft } from '../../optimizer/wording';
import { useApp } from '../../state/context';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { Pnl } from '../shared/Pnl';

/** A search under way: the best so far, how far it is, the time left and Cancel. */
export function SearchStatus({ progress: { plan, phase, tested, best, secondsLeft } }: { progress: SearchProgress }) {
  const { task } = useApp().optimizer;
  const total = plan.order.length;
  const count = `${formatNumber(tested)} of ${formatNumber(total)}`;
  const label = secondsLeft === null ? `Tested ${count}` : `${count} · ${formatTimeLeft(secondsLeft)}`;
  return (
    <>
      {phase === 'slowed' && (
        <Text variant="small" color="warning">
          The other cores could not be used, so this takes longer. No result is lost.
        </Text>
      )}
      <View>
        <Text variant="caption">Best so far</Text>
        <Text variant="label" numberOfLines={1}>
          {best ? formatSetting(plan.axes, plan.grid.paramsOf(best.index)) : 'None yet'}
        </Text>
        {best ? (
          <Text variant="small" figures>
            <Pnl variant="small" usd={best.metrics.totalPnl} precision="brief" />
            {` · ${formatCount(best.metrics.trades, 'trade')} · Score ${formatNumber(best.metrics.score, 1)}`}
          </Text>
        ) : (
          <Text variant="small">It goes on if you leave this screen.</Text>
        )}
      </View>
      <Progress
        label={phase === 'ranking' ? 'Measuring overfitting' : label}
        done={tested / total}
        onCancel={phase === 'ranking' ? undefined : task.reset}
      />
    </>
  );
}
