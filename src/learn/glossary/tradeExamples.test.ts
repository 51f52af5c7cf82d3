// Makes the engine trade the prices of a worked example, and looks for its answer in the example's words.
import { describe, expect, it } from 'vitest';

import { GLOSSARY } from '.';
import { rowsOf, strategyOf } from '../../../dev/testing/rules';
import { backtest } from '../../engine/backtest';
import { limitsLosses } from '../../engine/chain';
import { tradeAt } from '../../engine/report/trades';
import { formatNumber, formatPercent, formatSigned, formatSignedPercent } from '../../format/numbers';
import { marketOf } from '../examples/prices';

const usd = (value) => `$${formatNumber(value, 2).replace('.00', '')}`;
const pnl = (value) => formatSigned(value, 2, '$').replace('.00', '');
const says = (id, words) => expect(GLOSSARY[id].example).toContain(words);

/** A close of $100 that gives a buy signal, by its volume. Like the candles before it, it has a range of $3. */
const SIGNAL = [100, 101.5, 98.5, 100, 1];
const QUIET = Array(30).fill([100, 101.5, 98.5, 100, 0]);

/** Each candle is a flat price, or `[open, high, low, close]`. */
function run(sell, candles, more = {}) {
  const rows = [...QUIET, ...candles].map((c) => (Array.isArray(c) ? [...c, 0] : [c, c, c, c, 0]));
  const rule = strategyOf('volumeSpike(multiplier=0.1)', sell, more);
  const { summary, detail } = backtest(marketOf(rows, QUIET.length), rule);
  return { ...summary.metrics, ...summary.checks, ...summary.figures, first: tradeAt(detail.trades, 0) };
}

const boughtAt100 = (sell, ...candles) => run(sell, [SIGNAL, 100, ...candles]).first;

/** One trade of $1,000 for each P/L. */
const tradesOf = (pnls, more) =>
  run(
    'barsHeld(count=1)',
    pnls.flatMap((made) => [SIGNAL, 100, 100 + made / 10]),
    more,
  );

describe('the worked examples of stops and targets', () => {
  const stopAfter = (sell, ...candles) => usd(boughtAt100(sell, ...candles, 1, 1).stopPrice);

  it('stopLoss', () => {
    const trade = boughtAt100('stopLoss', [100, 100, 94, 96], [96, 96, 93, 93], 93);
    says('stopLoss', `is at ${usd(trade.stopPrice)}.`);
    says('stopLoss', `open of ${usd(trade.exitPrice)} makes it a ${formatPercent(-trade.pnlPct)} loss`);
  });

  it('takeProfit', () => {
    const trade = boughtAt100('takeProfit', [100, 112, 100, 108], 109.99, 110, 111);
    says('takeProfit', `A close of ${usd(trade.sellClose)} sells`);
  });

  it('trailingStop', () => {
    says('trailingStop', `starts at ${stopAfter('trailingStop')}.`);
    says('trailingStop', `$120 it stands at ${stopAfter('trailingStop', 120, 115)},`);
  });

  it('stagedTrailingStop', () => {
    const [start, one, two, three] = [100, 105, 110, 120].map((best) => stopAfter('stagedTrailingStop', best));
    says(
      'stagedTrailingStop',
      `starts at ${start}. A best close of $105 lifts it to ${one}, $110 to ${two}, and $120 to ${three}.`,
    );
  });

  it('breakEvenStop', () => {
    says('breakEvenStop', `a ${formatPercent(-boughtAt100('breakEvenStop', 103, 99, 99, 50).pnlPct)} loss`);
    expect(boughtAt100('breakEvenStop', 102.99, 50, 50).open).toBe(true);
  });

  it('atrStop and atrTarget', () => {
    says('atrStop', `the stop is at ${stopAfter('atrStop')}.`);
    says('atrTarget', `the target is at ${usd(boughtAt100('atrTarget', 111.99, 112, 113).sellClose)}.`);
  });

  it('chandelierStop', () => {
    // The true range is $4 until the last candle, whose $6 lifts the ATR to $5.
    const steady = Array(40).fill([100, 102, 98, 100]);
    const climb = [100, 104, 108, 112, 116].map((low) => [low, low + 4, low, low + 4]);
    says('chandelierStop', `the stop is at ${stopAfter('chandelierStop(length=2)', ...steady, ...climb)}.`);
    says(
      'chandelierStop',
      `stays at ${stopAfter('chandelierStop(length=2)', ...steady, ...climb, [120, 120, 114, 118])}.`,
    );
  });

  it('barsHeld and positionsHeld', () => {
    says('barsHeld', `a count of ${boughtAt100('barsHeld', ...Array(30).fill(100)).barsHeld},`);
    const { trades } = run('stopLoss OR positionsHeld', [SIGNAL, SIGNAL, SIGNAL, SIGNAL, 100]);
    says('positionsHeld', `${usd(1000 * trades)} is then at risk`);
  });

  it('noStopLoss', () => {
    expect(limitsLosses(rowsOf('sell', 'stopLoss AND rsiAbove'))).toBe(false);
    expect(limitsLosses(rowsOf('sell', 'stopLoss OR rsiAbove'))).toBe(true);
    expect(limitsLosses(rowsOf('sell', 'takeProfit AND rsiAbove OR stopLoss'))).toBe(true);
  });
});

describe('the worked examples of trades', () => {
  it('fill, gap and openTrade', () => {
    says('fill', `the entry is ${usd(run('stopLoss', [SIGNAL, [101, 103, 101, 103]]).first.entryPrice)}.`);
    says('gap', `sells at about ${usd(boughtAt100('stopLoss', 88, 88, 70).exitPrice)}.`);
    says('openTrade', `a loss of ${usd(-run('stopLoss', [SIGNAL, 100, 96]).totalPnl)}.`);
  });

  it('sizing and compounding', () => {
    const [low, high] = [50_000, 100_000].map((price) => run('stopLoss', [SIGNAL, price]).first.qty);
    says('sizing', `${low} BTC at $50,000 and ${high} BTC at $100,000`);
    says('compounding', `make ${usd(tradesOf([100, 100]).totalPnl)} here`);
    const [single, double] = [1000, 2000].map((sizingValue) => tradesOf([120, -40, 60], { sizingValue }));
    expect(double).toMatchObject({
      totalPnl: 2 * single.totalPnl,
      score: single.score,
      maxDrawdownPct: single.maxDrawdownPct,
    });
  });

  it('bestAndWorstMoment', () => {
    const { worstPrice, bestPrice, pnlPct } = boughtAt100('barsHeld(count=2)', [100, 115, 96, 108], 108);
    const [worst, best] = [worstPrice, bestPrice].map((price) => formatSignedPercent(price - 100, 0));
    says('bestAndWorstMoment', `${worst} and ${best}, and the trade made ${formatPercent(pnlPct)}.`);
  });

  it('winnersPastStop', () => {
    const { winnersPastStop, first } = run('stopLoss OR takeProfit', [SIGNAL, [100, 100, 94, 98], 110, 110]);
    says('winnersPastStop', `goes on to sell at ${usd(first.exitPrice)}.`);
    expect(winnersPastStop).toBe(1);
  });
});

describe('the worked examples of metrics', () => {
  const five = [120, -40, -30, 60, -50];

  it.each([
    ['totalPnl', 'The total is', pnl],
    ['winRate', 'the win rate is', formatPercent],
    ['profitFactor', '=', (value) => formatNumber(value, 2)],
    ['averageWin', 'wins average', pnl],
    ['averageLoss', 'losses average', pnl],
    ['bestTrade', 'The best is', pnl],
    ['worstTrade', 'The worst is', pnl],
    ['longestLosingStreak', 'streak is', formatNumber],
  ])('%s', (id, words, format) => {
    says(id, `${five.slice(0, 4).map(pnl).join(', ')} and ${pnl(five[4])}.`);
    says(id, `${words} ${format(tradesOf(five)[id])}`);
  });

  it('score', () => {
    const winner = tradesOf([-200, 300, ...Array(34).fill(0)]);
    const loser = tradesOf([-500, 450, ...Array(398).fill(0)]);
    says(
      'score',
      `factor of ${winner.profitFactor}, ${winner.trades} trades and a drawdown of ${winner.maxDrawdownPct}%`,
    );
    says('score', `= ${formatNumber(winner.score, 1)}.`);
    says(
      'score',
      `${loser.profitFactor}, ${loser.trades} trades and ${loser.maxDrawdownPct}% gets ${formatNumber(loser.score, 1)}.`,
    );
  });

  it('maxDrawdown and maxDrawdownPct', () => {
    const { maxDrawdown, maxDrawdownPct } = run('barsHeld', [SIGNAL, 100, 125, 105, 130]);
    says('maxDrawdown', `drawdown was ${usd(maxDrawdown)}.`);
    says('maxDrawdownPct', `or ${formatPercent(maxDrawdownPct)}.`);
  });

  it('buyHoldPnl and alwaysInPnl', () => {
    says('buyHoldPnl', `makes ${usd(run('barsHeld', [100, 130]).buyHoldPnl)}.`);
    const { buyHoldPnl, alwaysInPnl } = run('barsHeld', [100, 110, 121]);
    says('alwaysInPnl', `makes ${usd(buyHoldPnl)}. Always in makes $100 twice, or ${usd(alwaysInPnl)}.`);
    const byQuantity = run('barsHeld', [100, 110, 121], { sizingMode: 'quantity', sizingValue: 1 });
    expect(byQuantity.alwaysInPnl).toBe(byQuantity.buyHoldPnl);
  });

  it('breakEvenFeePct and feesEatProfit', () => {
    const one = tradesOf([4]);
    says('breakEvenFeePct', `${formatPercent(one.breakEvenFeePct, 2)} of the ${usd(one.turnover)} traded`);
    const many = tradesOf(Array(200).fill(1.5));
    says(
      'feesEatProfit',
      `make ${usd(many.totalPnl)}. At 0.1% a side they cost about ${usd(Math.round(many.turnover / 1000))},`,
    );
  });

  it('pnlWithoutBestThree', () => {
    const { totalPnl, pnlWithoutBestThree } = tradesOf([200, 150, 100, 30, -80, -120]);
    says('pnlWithoutBestThree', `is ${pnl(totalPnl)}. Without the best three it is ${pnl(pnlWithoutBestThree)}.`);
  });
});
