import type { Firing } from '../../engine/report/firing';
import type { Condition, Strategy } from '../../engine/strategy';
import type { Change } from '../../engine/suggestions';

import { joinsCrosses, testsOf } from '../../engine/chain';
import { CONDITIONS, describeCondition } from '../../engine/conditions';
import { joinWithOr, lengthenPeriod, loosen, shortenTimeframe } from '../../engine/suggestions';
import { formatCount } from '../../format/numbers';

interface Reason {
  message: string;
  changes: Change[];
}

function tally(rows: readonly Condition[], firing: Firing): string {
  const counts = rows.map((row) => {
    const count = firing.rows[row.id];
    const often = CONDITIONS[row.type].signal
      ? `on ${formatCount(count, 'candle')}`
      : `in ${formatCount(count, 'trade')}`;
    return `${describeCondition(row)} was ${count === 0 ? 'never true' : `true ${often}`}`;
  });
  return `${counts.join('; ')}.`;
}

export function whyNeverBought({ buy }: Strategy, firing: Firing | undefined): Reason {
  if (!firing) return { message: 'Its buy conditions were not met in this period.', changes: [] };
  const moreCandles = [lengthenPeriod, shortenTimeframe];
  if (firing.buyChain > 0) {
    return {
      message: 'Its only signal came on the last candle, which has no next open to buy at.',
      changes: moreCandles,
    };
  }
  const silent = buy.filter((row) => firing.rows[row.id] === 0);
  if (silent.length > 0) return { message: tally(buy, firing), changes: [...silent.map(loosen), ...moreCandles] };
  const cause = joinsCrosses(buy)
    ? 'A cross lasts one candle, and these never landed on the same one, as AND demands. Pair a cross with a state, or use OR.'
    : 'They were never true on the same candle, as AND demands.';
  return { message: `${tally(buy, firing)} ${cause}`, changes: [joinWithOr('buy')] };
}

export function whyNeverSold({ sell }: Strategy, firing: Firing): Reason {
  const tests = testsOf(sell);
  const has = (kind: string) => tests.some((row) => CONDITIONS[row.type].kind === kind);
  const usesAnd = tests.slice(0, -1).some((row) => row.join === 'AND');
  const cause =
    has('stop') && has('target')
      ? ' A stop AND a target asks for a fall and a rise at the same close.'
      : ' AND needs them to be true at the same close.';
  return { message: `It never sold: ${tally(tests, firing)}${usesAnd ? cause : ''}`, changes: [joinWithOr('sell')] };
}
