import { scaleLinear } from 'd3-scale';
import { Fragment, useState } from 'react';
import { Rect } from 'react-native-svg';

import { stoppedTrade } from '../../../learn/examples/stoppedTrade';
import { RADIUS, useTheme } from '../../../ui/theme';
import { Points } from '../Prose';
import { CANDLE_WIDTH, CandleShape, Drawing, Label, Level, useDrawingWidth } from './Drawing';
import { Figure } from './Figure';

const PLOT_HEIGHT = 190;
const LABELS_WIDTH = 62;
const STEP_SIZE = 20;

export function StoppedTradePicture() {
  const { colors } = useTheme();
  const [{ candles, trade, entry, exit, stop, steps }] = useState(stoppedTrade);
  const { open, high, low, close } = candles;
  const right = useDrawingWidth() - LABELS_WIDTH;
  const x = scaleLinear([-0.5, open.length - 0.5], [0, right]);
  const y = scaleLinear([Math.min(...low), Math.max(...high)], [PLOT_HEIGHT - 10, 2]);
  const levels = [
    { name: 'Buy', price: trade.entryPrice, from: entry, color: 'buy' },
    { name: 'Stop', price: stop, from: entry, color: 'warning' },
    { name: 'Sell', price: trade.exitPrice, from: exit, color: 'sell' },
  ] as const;
  const summary = `Candles with three levels: ${levels.map(({ name, price }) => `${name} $${price}`).join(', ')}. The steps follow.`;
  return (
    <Figure title="A stop at work">
      <Drawing height={PLOT_HEIGHT + STEP_SIZE + 8} summary={summary}>
        {levels.map(({ name, price, from, color }) => (
          <Fragment key={name}>
            <Level from={x(from) - CANDLE_WIDTH} to={right} y={y(price)} color={color} />
            <Label x={right + 6} y={y(price)} text={`${name} $${price}`} color={color} />
          </Fragment>
        ))}
        {Array.from(open, (_, i) => (
          <CandleShape key={i} x={x(i)} ys={[open[i], high[i], low[i], close[i]].map(y)} />
        ))}
        {steps.map(({ candle }, index) => (
          <Fragment key={candle}>
            <Rect
              x={x(candle) - STEP_SIZE / 2}
              y={PLOT_HEIGHT}
              width={STEP_SIZE}
              height={STEP_SIZE}
              rx={RADIUS.chip}
              fill={colors.pressed}
            />
            <Label
              x={x(candle)}
              y={PLOT_HEIGHT + STEP_SIZE / 2}
              text={String(index + 1)}
              anchor="middle"
              color="strong"
            />
          </Fragment>
        ))}
      </Drawing>
      <Points mark="number" points={steps.map(({ text }) => text)} />
    </Figure>
  );
}
