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
  const [{ early, late }] = useState(luckySearch);
  const lines = useMemo(() => {
    const winner = { label: KEY[0].label, color: colors.warning };
    const other = { label: KEY[1].label, color: colors.muted + FAINT, style: 'thin' } as const;
    return [early, late].flatMap(({ time, curves }) =>
      curves.map((values, place): Curve => ({ ...(place === 0 ? winner : other), time, values })),
    );
  }, [early, late, colors]);
  const story = `The P/L of ${early.curves.length} settings of one rule, on random prices. The best made ${formatExamplePnl(early.winnerPnl)} up to the dashed line. There all start again from zero, and it is just one of the crowd: ${formatExamplePnl(late.winnerPnl)}.`;
  return (
    <Figure title="A winner by luck" note={story}>
      <Key entries={KEY} />
      <CurveChart
        curves={lines}
        height={210}
        format={formatExamplePnl}
        dividerTime={late.time[0]}
        summary="One line of many climbs highest in the early part, and ends among the others in the late part."
      />
    </Figure>
  );
}
