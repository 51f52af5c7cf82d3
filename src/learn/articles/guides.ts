import type { GuideId, TermId } from '../glossary/entry';

import { DEEP_DRAWDOWN_PCT, ENOUGH_TRADES, FEE_CAUTION_PCT } from '../../engine/advice';
import { CONVINCING_TIMING_RANK } from '../../engine/report/checks';
import { SLICES } from '../../engine/search/trial';
import { RANDOM_CHANCE_PCT } from '../../format/overfit';
import { HELD_OUT_PCT, PICKED_ON_PCT } from '../glossary/tuning';

export type PictureId = 'candle' | 'stoppedTrade' | 'headline' | 'drawdown' | 'luckySearch' | 'slices';

/** Its parts are shown in this order. */
interface GuideSection {
  heading: string;
  text?: string;
  picture?: PictureId;
  points?: readonly string[];
}

interface Guide {
  title: string;
  summary: string;
  sections: readonly GuideSection[];
  related: readonly TermId[];
}

export const GUIDES: Readonly<Record<GuideId, Guide>> = {
  fills: {
    title: 'How a backtest fills orders',
    summary: 'Decide at the close, trade at the next open.',
    sections: [
      {
        heading: 'One candle at a time',
        text: 'History comes in candles, and each keeps just four prices. A candle does not say whether its high or its low came first. So the test never guesses at what happened inside one: it waits for the close.',
        picture: 'candle',
      },
      {
        heading: 'Signal, then fill',
        text: 'At each close the rule is checked. By then that price is gone, so a buy or a sell takes place at the next open. Stops are no exception.',
        picture: 'stoppedTrade',
      },
      {
        heading: 'The small print',
        points: [
          'A signal buys only if there is room for another position. One that is about to be sold still takes up its place.',
          'A new position is first checked for sale at the close of the candle that it was bought on.',
          'A signal on the very last candle does nothing, because there is no next open.',
          'Whatever is still held at the end is valued at the last close, and counts in every figure.',
        ],
      },
      {
        heading: 'How real trading differs',
        points: [
          'Real buys and sells cost fees, and usually some slippage. The test leaves both out.',
          'A real stop order acts as soon as its price is touched. In the trade above it would have sold at step 3, for a smaller loss. It can also close trades that the test lets recover and win.',
          'The test never sleeps, hesitates or loses its nerve. People do.',
        ],
      },
    ],
    related: ['candle', 'signal', 'fill', 'stopLoss', 'winnersPastStop', 'slippage', 'lookAhead'],
  },
  results: {
    title: 'Reading a Result',
    summary: 'Five questions to ask of every run.',
    sections: [
      {
        heading: 'Did it make money?',
        text: 'Start with the total P/L, and weigh it against the trade size and the length of the period. The score beside it is only for sorting runs. It is not a grade, and a rule that lost money can outscore one that made some.',
        picture: 'headline',
      },
      {
        heading: 'Was it better than holding?',
        text: 'In a long rise, even a poor rule can make money. Buy and hold shows what doing nothing would have made. When the price falls, a rule can be ahead of holding and still have lost.',
      },
      {
        heading: 'Could you have sat through it?',
        text: `The cumulative P/L shows the road to the total. Drawdown is how far it fell from its best so far. Picture the deepest fall happening to your own money, without knowing that it will end. Over ${DEEP_DRAWDOWN_PCT}% raises a warning.`,
        picture: 'drawdown',
      },
      {
        heading: 'Does it survive the reality check?',
        text: `With under ${ENOUGH_TRADES} trades, a result is mostly chance. With more, look at what else could explain it or erase it.`,
        points: [
          `Fees. If a fee of under ${FEE_CAUTION_PCT}% a side would leave no profit, ordinary fees could erase it.`,
          `Timing. The same trades are shifted to other times. Beating fewer than ${CONVINCING_TIMING_RANK} in 100 of those does not stand out from luck, and beating more is no proof.`,
          'The best three trades. If the P/L is a loss without them, it rests on a few moments.',
          'Stops. Some winners may have dipped through their stop, where a real order would have closed them.',
        ],
      },
      {
        heading: 'What should you try next?',
        text: 'Open the worst trades and see why they bought and sold. Read the advice, change one thing, and compare the runs in History. Each change made after seeing a result fits the rule a little more to the past, so finish with a test on other dates.',
      },
    ],
    related: [
      'totalPnl',
      'score',
      'buyHoldPnl',
      'maxDrawdownPct',
      'breakEvenFeePct',
      'timingRank',
      'pnlWithoutBestThree',
    ],
  },
  overfitting: {
    title: 'How overfitting fools you',
    summary: 'Try enough settings, and one gets lucky.',
    sections: [
      {
        heading: 'Every search has a winner',
        text: 'Past prices are full of accidents. A search cannot tell a setting that caught a real pattern from one that caught the accidents. It finds a winner even in random prices, where there is nothing to find.',
        picture: 'luckySearch',
      },
      {
        heading: 'How a search checks itself',
        text: `The fair way to judge a winner is on prices that had no say in picking it. A search cuts its period into ${SLICES} slices and does that in two ways.`,
        picture: 'slices',
        points: [
          `The held-out test picks the most profitable setting on the first ${PICKED_ON_PCT}% and shows how it did on the last ${HELD_OUT_PCT}%.`,
          'The overfit figure does the same for every way of halving the slices, and counts how often the winner fell to the bottom half. Picking blind gives about 50%.',
        ],
      },
      {
        heading: 'No figure is an all-clear',
        text: `Both checks describe the search, not its top row. They are rough: random prices often give an overfit figure of anything from ${RANDOM_CHANCE_PCT.from}% to ${RANDOM_CHANCE_PCT.to}%. A low one says only that the ranking was steady, and the steadiest setting can still lose money. Neither knows how many other searches you tried first.`,
      },
      {
        heading: 'What helps',
        points: [
          'Search few parameters, in large steps.',
          'Prefer a setting whose neighbours also did well to a lone peak.',
          'Distrust a winner with few trades.',
          'Save the run, leave it alone, and re-run it months later. Candles that did not exist yet are the one test that cannot be fitted.',
        ],
      },
    ],
    related: ['overfit', 'optimization', 'overfitChance', 'heldOut', 'heatMap', 'rerun'],
  },
};
