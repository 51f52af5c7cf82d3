import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BATCH_SIZE, dealStretches } from './stretches';

const upTo = (count, from = 0) => Array.from({ length: count }, (_, k) => from + k);

test('every combination is dealt once, whichever workers are quick', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.tuple(fc.nat(3), fc.boolean()), { size: 'medium' }),
      (count, workers, turns) => {
        const deal = dealStretches(upTo(count), workers);
        const dealt = turns.flatMap(([worker, isIdle]) => deal(worker % workers, isIdle));
        for (let batch; (batch = deal(0, true)).length > 0;) dealt.push(...batch);
        expect(dealt.sort((a, b) => a - b)).toEqual(upTo(count));
      },
    ),
  );
});

test('a worker keeps to its stretch, and once idle takes the far half of the longest', () => {
  const deal = dealStretches(upTo(4 * BATCH_SIZE), 2);
  expect([...deal(0, true), ...deal(0, false)]).toEqual(upTo(2 * BATCH_SIZE));
  expect(deal(0, false)).toEqual([]);
  expect(deal(0, true)).toEqual(upTo(BATCH_SIZE, 3 * BATCH_SIZE));
});
