import type { Precision } from '../../format/money';
import type { TextProps } from '../../ui/Text';

import { useMoney } from '../../state/context';
import { Text } from '../../ui/Text';
import { pnlColor } from '../../ui/theme';

/** A gain or loss in the display currency, with its sign and colour. */
export function Pnl({ usd, precision, ...text }: TextProps & { usd: number; precision?: Precision }) {
  return (
    <Text variant="label" figures color={pnlColor(usd)} {...text}>
      {useMoney().pnl(usd, precision)}
    </Text>
  );
}
