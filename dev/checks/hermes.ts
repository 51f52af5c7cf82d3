// The engine must give the same answers on Hermes as on Node, to the last bit: node dev/run.mjs dev/checks/hermes.ts.
import type { Question } from './engineAnswers';

import assert from 'node:assert/strict';

import { TYPES_BY_SIDE } from '../../src/engine/conditions';
import { PRESETS } from '../../src/engine/presets';
import { callOnHermes } from '../bench/tools/hermes';
import { sampleMarket, strategyOf } from '../testing/rules';
import { engineAnswers } from './engineAnswers';

const questions: Question[] = [
  ...TYPES_BY_SIDE.buy.map((name) => ({ name, rule: strategyOf(name, 'trailingStop') })),
  ...TYPES_BY_SIDE.sell.map((name) => ({ name, rule: strategyOf('macdCrossUp', `${name} OR barsHeld(count=200)`) })),
  ...PRESETS.map(({ name, strategy }) => ({ name, rule: strategy })),
  {
    name: 'A search',
    rule: strategyOf('emaCrossUp', 'trailingStop'),
    ranges: [
      { param: 'buy1.fast', min: 5, max: 30, step: 5 },
      { param: 'buy1.slow', min: 40, max: 120, step: 20 },
      { param: 'sell1.percent', min: 2, max: 5, step: 1 },
    ],
  },
];

// The sample prices come from Math.exp, which engines may round differently, so both are handed the same ones.
const { time, open, high, low, close, volume } = sampleMarket(6000, '4h').candles;
const rows = Array.from(time, (opened, at) => [opened / 1000, open[at], high[at], low[at], close[at], volume[at]]);

const onNode = engineAnswers(rows, questions);
const onHermes = callOnHermes<string[]>('dev/checks/engineAnswers.ts', 'engineAnswers', rows, questions);

for (const [index, { name }] of questions.entries()) {
  const answer = JSON.parse(onNode[index]);
  assert.ok(answer.summary?.metrics.trades > 0 || answer.overfit, `${name} made no trade, so it proves nothing.`);
  assert.deepEqual({ [name]: JSON.parse(onHermes[index]) }, { [name]: answer });
}
console.log(`hermes: ${questions.length} passed, 0 failed`);
