import { above } from '../compare';
import { streak } from '../indicators/streak';
import { define } from './definition';
import { count } from './params';

function streakTest(direction: 1 | -1, label: string) {
  return define({
    label,
    summary: `The close has ${direction > 0 ? 'risen' : 'fallen'} several candles in a row.`,
    group: 'Price and volume',
    kind: 'state',
    params: { count: count('Candles in a row', 3, 20) },
    signal: (market, p) => above(streak(market, direction), p.count - 1),
  });
}

export const dipStreak = streakTest(-1, 'Dip streak');
export const consecutiveUp = streakTest(1, 'Consecutive rises');
export const consecutiveDown = streakTest(-1, 'Consecutive falls');
