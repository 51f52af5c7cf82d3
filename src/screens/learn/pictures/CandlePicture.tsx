import { Fragment } from 'react';

import { CANDLE_WIDTH, CandleShape, Drawing, Label, Level, useDrawingWidth } from './Drawing';
import { Figure } from './Figure';

const NAMES = ['Open', 'High', 'Low', 'Close'];

const CANDLES = [
  [100, 104, 99, 103],
  [103, 104, 99, 100],
];

const yOf = (price: number) => 10 + 22 * (104 - price);

export function CandlePicture() {
  const half = useDrawingWidth() / 2;
  return (
    <Figure
      title="A rise and a fall"
      note="The body runs from the open to the close. Hindcast’s charts join the closes into a line."
    >
      <Drawing
        height={130}
        summary="A rising candle closes over its open, and a falling one under it. Thin lines reach to the high and the low."
      >
        {CANDLES.map((prices, place) => {
          const x = half * (place + 0.5) - 46;
          return (
            <Fragment key={place}>
              <CandleShape x={x} ys={prices.map(yOf)} />
              {prices.map((price, part) => (
                <Fragment key={part}>
                  <Level from={x + CANDLE_WIDTH / 2 + 3} to={x + 26} y={yOf(price)} />
                  <Label
                    x={x + 31}
                    y={yOf(price)}
                    text={`${NAMES[part]} $${price}`}
                    color={NAMES[part] === 'Close' ? 'strong' : 'muted'}
                  />
                </Fragment>
              ))}
            </Fragment>
          );
        })}
      </Drawing>
    </Figure>
  );
}
