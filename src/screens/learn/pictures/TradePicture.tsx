import type { Strategy } from '../../../engine/strategy';
import type { ExampleTrade } from '../../../learn/examples/exampleTrades';

import { StillChart } from '../../../chart/StillChart';
import { formatSignedPercent } from '../../../format/numbers';
import { EXAMPLE_TIMEFRAME, exampleMarket } from '../../../learn/examples/prices';
import { Text } from '../../../ui/Text';
import { pnlColor } from '../../../ui/theme';
import { Figure } from './Figure';

export function TradePicture({ rule, trade }: { rule: Strategy; trade: ExampleTrade }) {
  const { title, story, pnlPct } = trade;
  const note = (
    <>
      <Text variant="small" weight="bold" color={pnlColor(pnlPct)}>
        {formatSignedPercent(pnlPct, 1)}
      </Text>
      {` · ${story}`}
    </>
  );
  return (
    <Figure title={title} note={note}>
      <StillChart
        market={exampleMarket()}
        strategy={{ ...rule, timeframe: EXAMPLE_TIMEFRAME }}
        trade={trade}
        summary={`A chart of made-up prices. ${story}`}
      />
    </Figure>
  );
}
