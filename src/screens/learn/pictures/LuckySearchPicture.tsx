import type { Curve } from '../../../chart/CurveChart';

import { useMemo, useState } from 'react';

import { CurveChart } from '../../../chart/CurveChart';
import { Key } from '../../../chart/render/Key';
import { luckySearch } from '../../../learn/examples/luckySearch';
import { formatExamplePnl } from '../../../learn/examples/rules';
import { useTheme } from '../../../ui/theme';
import { Figure } from './Figure';

/** Hex alpha, so that the many lines stay behind the one. */
const FAINT = '66';

const KEY = [
  { label: 'The early winner', ink: 'warning' },
  { label: 'The other settings', ink: 'muted' },
] as const;

export function LuckySearchPicture() {
  const { colors } = useTheme();
  const [{ time, winner, others, pickedAt, pnlBefore, pnlAfter }] = useState(luckySearch);
  const curves = useMemo(
    () => [
      ...others.map((values, k): Curve => ({
        label: `Setting ${k}`,
        color: colors.muted + FAINT,
        time,
        values,
        style: 'thin',
      })),
      { label: KEY[0].label, color: colors.warning, time, values: winner },
    ],
    [time, winner, others, colors],
  );
  const story = `Up to the dashed line, the best made ${formatExamplePnl(pnlBefore)}. After it, the same setting made ${formatExamplePnl(pnlAfter)}.`;
  return (
    <Figure
      title="A winner by luck"
      note={`The P/L of ${curves.length} settings of one rule, on random prices. ${story} It could as easily have gained: its past said nothing.`}
    >
      <Key entries={KEY} />
      <CurveChart
        curves={curves}
        height={210}
        format={formatExamplePnl}
        dividerTime={pickedAt}
        summary={`Cumulative P/L of ${curves.length} settings. ${story}`}
      />
    </Figure>
  );
}
