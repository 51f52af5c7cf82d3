import { FixedLevelWatch } from '../exits/fixedLevel';
import { TrailingWatch } from '../exits/trailing';
import { isAbove } from '../tolerance';
import { define } from './definition';
import { fall, rise } from './params';

const up = (percent: number) => 1 + percent / 100;
const down = (percent: number) => 1 - percent / 100;

export const stopLoss = define({
  label: 'Stop-loss',
  summary: 'The close has fallen a set percent below the entry.',
  group: 'Stops',
  kind: 'stop',
  limitsLoss: true,
  params: { percent: fall('Below the entry', 5) },
  watch: (market, p) => {
    const factor = down(p.percent);
    return new FixedLevelWatch(market, 'stop', (entry) => market.candles.open[entry] * factor);
  },
});

export const takeProfit = define({
  label: 'Take profit',
  summary: 'The close has risen a set percent above the entry.',
  group: 'Targets and time',
  kind: 'target',
  params: { percent: rise('Above the entry', 10) },
  watch: (market, p) => {
    const factor = up(p.percent);
    return new FixedLevelWatch(market, 'target', (entry) => market.candles.open[entry] * factor);
  },
});

export const trailingStop = define({
  label: 'Trailing stop',
  summary: 'The close has fallen a set percent from its best since entry.',
  group: 'Stops',
  kind: 'stop',
  limitsLoss: true,
  params: { percent: fall('Below the best close', 5) },
  watch: (market, p, key) => {
    const factor = down(p.percent);
    return new TrailingWatch(market, key, (best) => best * factor);
  },
});

export const stagedTrailingStop = define({
  label: '3-stage trailing stop',
  summary: 'A trailing stop that tightens at three profit levels.',
  group: 'Stops',
  kind: 'stop',
  limitsLoss: true,
  params: {
    trail: fall('First trail', 8),
    profit1: rise('Profit 1', 5),
    trail1: fall('Trail 1', 5),
    profit2: rise('Profit 2', 10),
    trail2: fall('Trail 2', 3),
    profit3: rise('Profit 3', 20),
    trail3: fall('Trail 3', 2),
  },
  order: [
    ['profit1', '<', 'profit2'],
    ['profit2', '<', 'profit3'],
    ['trail1', '<=', 'trail'],
    ['trail2', '<=', 'trail1'],
    ['trail3', '<=', 'trail2'],
  ],
  watch: (market, p, key) => {
    const profits = [p.profit1, p.profit2, p.profit3].map(up);
    const trails = [p.trail, p.trail1, p.trail2, p.trail3].map(down);
    return new TrailingWatch(market, key, (best, entryPrice) => {
      let stage = 0;
      while (stage < profits.length && !isAbove(entryPrice * profits[stage], best)) stage++;
      return best * trails[stage];
    });
  },
});

export const breakEvenStop = define({
  label: 'Break-even stop',
  summary: 'After a set gain, the close has fallen back to the entry.',
  group: 'Stops',
  kind: 'stop',
  params: { percent: rise('Arms after a gain of', 3) },
  watch: (market, p, key) => {
    const factor = up(p.percent);
    return new TrailingWatch(market, key, (best, entry) => (isAbove(entry * factor, best) ? -Infinity : entry));
  },
});
