import type { Run } from '../../storage/run';

import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { memo } from 'react';
import { View } from 'react-native';

import { formatDayOfAction } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { originLine } from '../../format/overfit';
import { formatRange } from '../../format/rule';
import { useApp, useMoney } from '../../state/context';
import { IconButton } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Sparkline } from '../../ui/Sparkline';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, pnlColor, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { Pnl } from '../shared/Pnl';
import { RunBadges } from '../shared/RunBadges';
import { SwipeToDelete } from './SwipeToDelete';

interface RunRowProps {
  run: Run;
  isUnsaved: boolean;
  /** Open in the other pane. */
  isCurrent: boolean;
  /** Undefined unless runs are being selected. */
  isSelected: boolean | undefined;
  /** Gives the name a line of its own. */
  isNarrow: boolean;
  onOpen(id: string): void;
  onSelect(id: string): void;
}

export const RunRow = memo(function RunRow({
  run,
  isUnsaved,
  isCurrent,
  isSelected,
  isNarrow,
  onOpen,
  onSelect,
}: RunRowProps) {
  const styles = useStyles();
  const money = useMoney();
  const { history, services } = useApp();
  const { id, name, starred, metrics } = run;
  const isSelecting = isSelected !== undefined;
  const title = (
    <Text variant="label" numberOfLines={2}>
      {name}
    </Text>
  );
  return (
    <SwipeToDelete onDelete={() => history.remove([id])}>
      {(isSwiping) => (
        <View testID="run" style={[styles.row, isCurrent && styles.current]}>
          <Touch
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            onPress={() => isSwiping() || (isSelecting ? onSelect : onOpen)(id)}
            onLongPress={() => isSwiping() || onSelect(id)}
            style={styles.body}
          >
            {isNarrow && title}
            <View style={styles.line}>
              <View style={layout.fill}>
                {!isNarrow && title}
                <Text variant="small">
                  {formatRange(run)} · {formatDayOfAction(Date.parse(run.createdAt), services.now())}
                </Text>
              </View>
              <Sparkline values={run.sparkline} width={isNarrow ? 40 : 60} color={pnlColor(metrics.totalPnl)} />
              <View style={styles.outcome}>
                <Pnl usd={metrics.totalPnl} precision="brief" />
                <Text variant="small">Score {formatNumber(metrics.score, 1)}</Text>
              </View>
            </View>
            <RunBadges run={run} isUnsaved={isUnsaved} />
            {run.origin && (
              <Text variant="axis" style={styles.origin}>
                {originLine(run.origin, money)}
              </Text>
            )}
            {isSelecting && (
              <View style={[styles.box, isSelected && styles.checked]}>
                {isSelected && <Icon icon={faCheck} size={11} color="onAccent" />}
              </View>
            )}
          </Touch>
          {!isSelecting && (
            <IconButton
              icon={faStar}
              size={15}
              color={starred ? 'warning' : 'muted'}
              label={`${starred ? 'Unstar' : 'Star'} ${name}`}
              onPress={() => history.toggleStar(id)}
              style={[styles.star, !starred && styles.unlit]}
            />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    borderLeftWidth: 2,
    borderLeftColor: colors.background,
  },
  current: { borderLeftColor: colors.accent },
  body: { paddingLeft: TOUCH_SIZE, paddingRight: GUTTER, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  outcome: { minWidth: 64, alignItems: 'flex-end' },
  origin: { marginTop: 4 },
  star: { position: 'absolute', left: 0, top: 0, bottom: 0 },
  unlit: { opacity: 0.55 },
  box: {
    position: 'absolute',
    left: 13,
    top: 22,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
