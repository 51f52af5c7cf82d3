import type { Rows } from '../../engine/presets';
import type { Strategy } from '../../engine/strategy';

import { DEFAULT_PRESET, rowsOf } from '../../engine/presets';
import { USD } from '../../format/money';

/** Buy rows joined by AND and sell rows by OR. The range is the default preset's, whose prices are most likely cached. */
export function exampleRule(buy: Rows, sell: Rows): Strategy {
  return { ...DEFAULT_PRESET.strategy, buy: rowsOf('buy', buy), sell: rowsOf('sell', sell), presetId: null };
}

/** Examples stay in dollars, as their words do, whatever the display currency. */
export function formatExamplePnl(usd: number): string {
  return USD.pnl(usd, 'brief');
}
