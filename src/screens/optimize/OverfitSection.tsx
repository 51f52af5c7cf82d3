import type { Overfit } from '../../engine/search/overfit';
import type { Axis } from '../../optimizer/axes';
import type { SearchOutcome } from '../../optimizer/outcome';

import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format/dates';
import { formatCount, formatPercent } from '../../format/numbers';
import { canJudge, overfitVerdict } from '../../format/overfit';
import { formatSetting } from '../../optimizer/axes';
import { useMoney } from '../../state/context';
import { layout, useFrame } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { GUTTER, pnlColor } from '../../ui/theme';
import { InfoButton, InfoStat } from '../shared/Info';
import { OverfitGauge } from './OverfitGauge';
import { TopicCaption } from './TopicCaption';

/** Under this width, the three figures only fit on a line with a shorter one in the middle. */
const ROOM_FOR_WORDS = 360;

function HeldOut({ overfit, axes }: { overfit: Overfit; axes: readonly Axis[] }) {
  const money = useMoney();
  const { heldOutParams, heldOutPnl, heldOutStanding, heldOutBuyHoldPnl, heldOutFrom } = overfit;
  const standing = formatPercent(heldOutStanding);
  const isNarrow = useFrame().width < ROOM_FOR_WORDS;
  const amount = (usd: number) => ({ value: money.pnl(usd, 'brief'), color: pnlColor(usd) });
  return (
    <>
      <TopicCaption
        title={`Best on the first 70%: ${formatSetting(axes, heldOutParams)}`}
        topic="heldOut"
        about="the held-out test"
      />
      <View style={[layout.spread, layout.inset]}>
        <InfoStat topic="heldOut" label="In the last 30%" {...amount(heldOutPnl)} />
        <InfoStat
          topic="heldOut"
          {...(isNarrow
            ? { label: 'Settings beaten', value: standing }
            : { label: 'Ahead of', value: `${standing} of settings` })}
        />
        <InfoStat topic="buyHoldPnl" label="Buy and hold" {...amount(heldOutBuyHoldPnl)} />
      </View>
      <Text variant="small" style={styles.note}>
        These figures describe the search, not its top row, which was picked with hindsight. The last 30% starts on{' '}
        {formatDate(heldOutFrom)}.
      </Text>
    </>
  );
}

/** What the search found out about itself. It comes before the table, and cannot be put away. */
export function OverfitSection({ outcome: { overfit, axes, earlier } }: { outcome: SearchOutcome }) {
  const isJudged = canJudge(overfit);
  return (
    <>
      <Notice
        tone="warning"
        {...overfitVerdict(overfit)}
        corner={!isJudged && <InfoButton topic="overfit" about="overfitting" />}
        style={layout.card}
      >
        {isJudged && <OverfitGauge chance={overfit.overfitChance} />}
      </Notice>
      {earlier && (
        <Text variant="small" color="warning" style={styles.note}>
          This rule had already been picked from {formatCount(earlier.tried, 'setting')}. This search cannot see that
          luck, so the risk is higher than it says.
        </Text>
      )}
      {isJudged && <HeldOut overfit={overfit} axes={axes} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, marginTop: 6 },
});
