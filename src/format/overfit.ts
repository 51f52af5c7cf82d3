import type { SearchOrigin } from '../engine/search/origin';
import type { Overfit } from '../engine/search/overfit';
import type { Money } from './money';

import { ENOUGH_TRADES } from '../engine/advice';
import { formatCount, formatPercent } from './numbers';

const ENOUGH_RESULTS = 10;
const LIKELY_FROM_PCT = 50;

/** Where the overfit chance often lands on random prices. */
export const RANDOM_CHANCE_PCT = { from: 10, to: 85 };

/** Whether a search's overfit figures rest on enough to be quoted. */
export function canJudge(overfit: Overfit | null): overfit is Overfit {
  return overfit !== null && overfit.distinctResults >= ENOUGH_RESULTS && overfit.heldOutTrades >= ENOUGH_TRADES;
}

/** What a search says about its own overfitting. No figure ever reads as an all-clear. */
export function overfitVerdict(overfit: Overfit | null): { title: string; message: string } {
  if (!canJudge(overfit)) {
    return {
      title: 'Too little to judge overfitting',
      message: `Measuring it takes ${ENOUGH_RESULTS} different results, 200 candles and an early winner with ${ENOUGH_TRADES} trades. The best of any search is flattered by luck, so expect less.`,
    };
  }
  const finding = `The most profitable setting on half of this history fell to the bottom half on the rest in roughly ${formatPercent(overfit.overfitChance)} of splits.`;
  return overfit.overfitChance >= LIKELY_FROM_PCT
    ? { title: 'This search is likely overfit', message: `${finding} Expect less than it shows.` }
    : {
        title: 'This search may still be overfit',
        message: `${finding} Random prices often give anything from ${RANDOM_CHANCE_PCT.from}% to ${RANDOM_CHANCE_PCT.to}%, and a steady ranking is not a profit.`,
      };
}

/** The warning that a run from a search carries wherever it is shown. */
export function originWarning({ tried, overfit, heldOutSetting }: SearchOrigin, money: Money): string {
  const picked = `These values were picked from ${formatCount(tried, 'setting')} after seeing the prices.`;
  const { title, message } = overfitVerdict(overfit);
  if (!canJudge(overfit)) return `${picked} ${title}. ${message}`;
  const heldOut = `The winner of the first 70%${heldOutSetting ? ` (${heldOutSetting})` : ''} made ${money.pnl(overfit.heldOutPnl, 'brief')} in the last 30%, ahead of ${formatPercent(overfit.heldOutStanding)} of settings; buy and hold made ${money.pnl(overfit.heldOutBuyHoldPnl, 'brief')}.`;
  return `${picked} ${message} ${heldOut} These figures describe the search, not this setting.`;
}

/** The same in a line, for a list, a table or a card. */
export function originLine({ tried, overfit }: SearchOrigin, money: Money): string {
  const figures = canJudge(overfit)
    ? `overfit in roughly ${formatPercent(overfit.overfitChance)} of splits · held-out ${money.pnl(overfit.heldOutPnl, 'brief')}`
    : 'too little to judge overfitting';
  return `Picked from ${formatCount(tried, 'setting')} · ${figures}`;
}
