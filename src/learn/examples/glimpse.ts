import type { IndicatorId } from '../../engine/indicators';

import { initialParams, plotsOf } from '../../engine/conditions';
import { lineValues } from '../../engine/plots';
import { conditionsUsing } from '../glossary';
import { exampleMarket } from './prices';

/** A stretch of the example prices in which a fall turns into a rise. */
const FROM = 606;
const CANDLES = 48;

/** An indicator's lines over a few example candles, with the closes if it is drawn over them. */
export function glimpseOf(id: IndicatorId) {
  const market = exampleMarket();
  const plots = plotsOf(conditionsUsing(id).map((type) => ({ type, params: initialParams(type) })));
  const { style, pane, lines } = plots.find((plot) => plot.style) ?? plots[0];
  const cut = (values: Float64Array) => Array.from(values.subarray(FROM, FROM + CANDLES));
  return {
    style,
    close: pane === null ? cut(market.candles.close) : [],
    lines: lines.slice(0, 2).map((line) => cut(lineValues(market, line))),
  };
}
