import type { SearchRow } from '../engine/search/search';

import { ENOUGH_TRADES } from '../engine/advice';
import { HALF_A_CENT } from '../format/money';
import { formatCount, formatNumber } from '../format/numbers';

type Scored = Pick<SearchRow, 'metrics'>;

export const hasEnoughTrades = ({ metrics }: Scored) => metrics.trades >= ENOUGH_TRADES;
export const madeMoney = ({ metrics }: Scored) => metrics.totalPnl >= HALF_A_CENT;
export const lostMoney = ({ metrics }: Scored) => metrics.totalPnl <= -HALF_A_CENT;

export interface Filters {
  enoughTrades: boolean;
  profitable: boolean;
}

/** Four lucky trades can score 100, so rows with few trades start hidden, unless there are no others. */
export function initialFilters(rows: readonly SearchRow[]): Filters {
  return { enoughTrades: rows.some(hasEnoughTrades), profitable: false };
}

/** The rows that pass, and a sentence on those that do not. */
export function applyFilters(rows: readonly SearchRow[], { enoughTrades, profitable }: Filters) {
  const traded = enoughTrades ? rows.filter(hasEnoughTrades) : rows;
  const shown = profitable ? traded.filter(madeMoney) : traded;
  const reasons = [
    { count: rows.length - traded.length, why: `with under ${ENOUGH_TRADES} trades` },
    { count: traded.length - shown.length, why: 'without a profit' },
  ].filter(({ count }) => count > 0);
  const parts = reasons.map(
    ({ count, why }, k) => `${k ? `${formatNumber(count)} more` : formatCount(count, 'row')} ${why}`,
  );
  return { shown, hiddenNote: parts.length > 0 ? `Hiding ${parts.join(', and ')}.` : null };
}
