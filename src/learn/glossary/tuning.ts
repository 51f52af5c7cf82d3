import type { Wording } from './entry';

import { MAX_COMBINATIONS } from '../../engine/search/grid';
import { TRAINING_SLICES } from '../../engine/search/overfit';
import { SLICES } from '../../engine/search/trial';
import { formatNumber } from '../../format/numbers';
import { RANDOM_CHANCE_PCT } from '../../format/overfit';

/** The share of a period on which the held-out test picks its winner, and the share that it keeps back. */
export const PICKED_ON_PCT = (100 * TRAINING_SLICES) / SLICES;
export const HELD_OUT_PCT = 100 - PICKED_ON_PCT;

export const TUNING_TERMS = {
  optimization: {
    title: 'Optimization',
    summary: 'Testing many values for a rule and ranking them.',
    body: `You give each parameter a range, and every combination is tested on the same prices, up to ${formatNumber(MAX_COMBINATIONS)} of them. Each is called a setting, and they are ranked by score. The top one is the best fit to that past, luck included.`,
    example:
      'Fast from 10 to 30 in steps of 5 is 5 values. Slow from 40 to 100 in steps of 10 is 7. Together they make 35 combinations.',
    related: ['overfit', 'heatMap', 'heldOut', 'score'],
    aliases: [
      'optimize',
      'optimizer',
      'optimise',
      'optimisation',
      'grid search',
      'brute force',
      'parameter',
      'setting',
    ],
    article: 'overfitting',
  },
  overfit: {
    title: 'Overfitting',
    summary: 'Tuning a rule to accidents of the past.',
    body: 'Try enough values and some will fit by chance. The more you try, the better the winner looks and the less that means. A run that was saved or applied from a search carries this warning. Tuning by hand has the same effect, without the warning.',
    example:
      'A length of 37 makes $400, while 35 and 39 both lose. Most likely 37 happened to catch one or two moves that will not repeat.',
    related: ['overfitChance', 'heldOut', 'heatMap', 'rerun'],
    aliases: ['overfit', 'overfitted', 'curve fitting', 'data snooping', 'optimized'],
    article: 'overfitting',
  },
  rerun: {
    title: 'Re-run',
    summary: 'A saved test, carried on up to now.',
    body: 'It keeps the rule and the start date, adds the candles since, and shows how the P/L changed. Candles that closed after you saved the run are the fairest test there is, because nobody had seen them. A few new trades still prove little.',
    example:
      'A run saved in March shows +$300. Re-run in June, it shows +$260: the rule lost $40 on prices that it had never met.',
    related: ['overfit', 'heldOut', 'fewTrades'],
    aliases: ['forward test', 'paper trading', 'parent run', 'child run'],
    article: 'overfitting',
  },
} satisfies Record<string, Wording>;

export const TUNING_METRICS = {
  overfitChance: {
    title: 'Overfit figure',
    summary: 'How often a search’s winner fell behind on other prices.',
    body: `The period is cut into ${SLICES} slices. For every way of taking half of them, the most profitable setting there is checked on the other half. This is the share of splits in which it fell to the bottom half. It is rough, and describes the search, not its top row. A low figure is no all-clear: random prices often give anything from ${RANDOM_CHANCE_PCT.from}% to ${RANDOM_CHANCE_PCT.to}%, and a steady winner can still lose money.`,
    example:
      'The winner falls to the bottom half in 126 of the 252 splits. That is 50%: no better than picking a setting blind.',
    related: ['overfit', 'heldOut', 'optimization'],
    aliases: ['PBO', 'overfit chance', 'chance of overfitting', 'splits'],
    article: 'overfitting',
  },
  heldOut: {
    title: 'Held-out test',
    summary: `Pick a winner on the first ${PICKED_ON_PCT}%, then watch it on the last ${HELD_OUT_PCT}%.`,
    body: 'The setting with the most P/L in the early part is followed through the late part, which had no say in choosing it. It is often not the top row of the table, which was ranked on the whole period. It is one trial, so it can be lucky too.',
    example:
      'The early winner made $500. In the late part it loses $20 and is ahead of only 19% of settings. Its lead did not last.',
    related: ['overfitChance', 'overfit', 'rerun'],
    aliases: ['out of sample', 'OOS', 'in sample', 'holdout', 'validation'],
    article: 'overfitting',
  },
  heatMap: {
    title: 'Heat map',
    summary: 'A search’s P/L, as a grid of coloured settings.',
    body: 'Each cell is a pair of values. A search of one parameter is drawn as a line instead. A broad patch of similar results means that the exact values matter little. One bright cell among poor ones is more likely luck. Even a broad patch describes only this period.',
    example:
      '20/50 makes $300 and its neighbours make $250 to $320: a patch. 35/80 makes $450 and its neighbours lose: a spike.',
    related: ['optimization', 'overfit', 'overfitChance'],
    aliases: ['P/L by setting', 'neighbours', 'neighbors', 'plateau', 'robustness'],
    article: 'overfitting',
  },
} satisfies Record<string, Wording>;
