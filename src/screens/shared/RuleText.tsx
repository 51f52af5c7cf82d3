import type { Rule } from '../../engine/strategy';

import { SIDES } from '../../engine/strategy';
import { formatChain } from '../../format/rule';
import { Text } from '../../ui/Text';

/** A rule in two sentences. */
export function RuleText({ rule }: { rule: Rule }) {
  return SIDES.map((side) => (
    <Text key={side} color="strong">
      <Text variant="label" color={side}>
        {side === 'buy' ? 'Buy' : 'Sell'}
      </Text>{' '}
      {formatChain(rule[side])}
    </Text>
  ));
}
