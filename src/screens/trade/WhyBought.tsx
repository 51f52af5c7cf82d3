import type { Trade } from '../../engine/report/trades';
import type { Condition } from '../../engine/strategy';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { Divider } from 'react-native-paper';

import { CONDITIONS, describeCondition, linesOf } from '../../engine/conditions';
import { formatPrice } from '../../format/money';
import { formatExact } from '../../format/numbers';
import { Caption } from '../../ui/Caption';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useExplain } from '../shared/Info';

function valuesOf(row: Condition, { readings }: Trade): string {
  const values = linesOf([row]).map(({ label }) =>
    label in readings ? `${label}: ${formatExact(readings[label])}` : `${label}: too few candles`,
  );
  return values.join('\n') || CONDITIONS[row.type].summary;
}

/** The buy rows as they stood at the close that gave the signal. */
export function WhyBought({ trade, buy }: { trade: Trade; buy: readonly Condition[] }) {
  const explain = useExplain();
  return (
    <>
      <Caption title="Why it bought" color="buy">
        <Text variant="small">At a close of {formatPrice(trade.buyClose)}</Text>
      </Caption>
      <Divider bold />
      {buy.map((row, index) => {
        const isTrue = trade.buyRowsTrue[index];
        return (
          <Row
            key={row.id}
            quiet
            before={<Icon icon={isTrue ? faCircleCheck : faCircleMinus} color={isTrue ? 'buy' : 'muted'} size={15} />}
            title={`${index > 0 ? `${buy[index - 1].join} ` : ''}${describeCondition(row)}`}
            detail={valuesOf(row, trade)}
            after={<Text variant="small">{isTrue ? 'True' : 'Not true'}</Text>}
            onPress={() => explain(row.type)}
          />
        );
      })}
    </>
  );
}
