import type { Curve } from '../../../chart/CurveChart';

import { useMemo } from 'react';

import { CurveChart } from '../../../chart/CurveChart';
import { Key } from '../../../chart/render/Key';
import { USD } from '../../../format/money';
import { exampleResult } from '../../../learn/examples/exampleResult';
import { formatExamplePnl } from '../../../learn/examples/rules';
import { useTheme } from '../../../ui/theme';
import { Figure } from './Figure';

const KEY = [
  { label: 'Rule', ink: 'body' },
  { label: 'Deepest fall', ink: 'loss' },
] as const;

export function DrawdownPicture() {
  const { colors } = useTheme();
  const { metrics, time, pnl, peak, trough } = exampleResult();
  const curves = useMemo((): Curve[] => {
    const fall = (values: readonly number[]) => values.slice(peak, trough + 1);
    return [
      { label: KEY[0].label, color: colors.body, time, values: pnl, style: 'thin' },
      { label: KEY[1].label, color: colors.loss, time: fall(time), values: fall(pnl) },
    ];
  }, [time, pnl, peak, trough, colors]);
  const story = `On its way to ${USD.pnl(metrics.totalPnl)}, the same example peaked at ${USD.pnl(pnl[peak])} and then gave back ${USD.amount(metrics.maxDrawdown)}.`;
  return (
    <Figure title="Cumulative P/L" note={story}>
      <Key entries={KEY} />
      <CurveChart curves={curves} height={170} format={formatExamplePnl} summary={story} />
    </Figure>
  );
}
