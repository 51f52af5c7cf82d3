import { expect, test } from 'vitest';

import { DAY_MS } from '../../engine/timeframes';
import { USD } from '../../format/money';
import { curveScene } from './curveScene';

const curve = (values, firstDay = 0, style = undefined) => ({
  label: 'Rule',
  color: style ?? 'green',
  style,
  values,
  time: values.map((_, day) => (firstDay + day) * DAY_MS),
});
const draw = (...curves) =>
  curveScene(curves, { width: 303, height: 116, textScale: 1, format: (usd) => USD.pnl(usd, 'brief') });
const pointsOf = ({ xs, strokes }, line = 0) =>
  strokes[line].ys.flatMap((y, i) => (Number.isNaN(y) ? [] : { x: xs[i], y }));

test('curves with times of their own share both axes, with the benchmark behind', () => {
  const { sheet } = draw(curve([0, 50, 100]), curve([0, -100, 0], 2, 'thin'));
  const near = (x, y) => ({ x: expect.closeTo(x, -0.7), y: expect.closeTo(y) });
  expect(pointsOf(sheet, 0)).toEqual([near(150, 58), near(225, 108), near(300, 58)]);
  expect(pointsOf(sheet, 1)).toEqual([near(0, 58), near(75, 33), near(150, 8)]);
});

test('a dense curve keeps its peak and its trough', () => {
  const ys = pointsOf(draw(curve(new Array(2000).fill(0).with(700, 9).with(701, -9))).sheet).map(({ y }) =>
    Math.round(y),
  );
  expect(ys.filter((y) => y !== 58)).toEqual([8, 108]);
});

test('one point is a dot', () => {
  expect(draw(curve([5])).sheet.over).toEqual([expect.objectContaining({ layer: 'point', path: 'M150.5 8h.1' })]);
});

test.each([
  ['flat', [0, 0], ['$0']],
  ['tiny', [0, 1e-7], ['$0']],
  ['huge', [0, 4e12], ['$0', '+$2.00T', '+$4.00T']],
  ['empty', [], ['$0']],
])('the axis of a %s curve says only what is true', (_, values, labels) => {
  expect(draw(curve(values)).valueTicks.map(({ label }) => label)).toEqual(labels);
});
