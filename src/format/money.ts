import { formatNumber, formatSigned } from './numbers';

export const CURRENCIES = {
  USD: { symbol: '$', name: 'US dollar' },
  EUR: { symbol: '€', name: 'Euro' },
  GBP: { symbol: '£', name: 'Pound sterling' },
} as const;

export type Currency = keyof typeof CURRENCIES;
export type ForeignCurrency = Exclude<Currency, 'USD'>;

export const CURRENCY_IDS = Object.keys(CURRENCIES) as Currency[];

/**
 * `exact` keeps the cents for as long as they fit a small phone, which is under ten million. `brief` is for lists and
 * sentences: whole units from 10 up, and "1.25M" from a million. `axis` is for round values: "50k".
 */
export type Precision = 'exact' | 'brief' | 'axis';

/** Shows P/L, which is always stored in USD, in the display currency. */
export interface Money {
  currency: Currency;
  /** With a sign: "+$235.00". */
  pnl(usd: number, precision?: Precision): string;
  /** Its size alone: "$235.00". */
  amount(usd: number, precision?: Precision): string;
}

/** A P/L smaller than this shows as $0.00, and is neither a gain nor a loss. */
export const HALF_A_CENT = 0.005;

const LARGE_UNITS = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

export function createMoney(currency: Currency, usdPerUnit: number): Money {
  const { symbol } = CURRENCIES[currency];
  const pnl = (usd: number, precision: Precision = 'exact') => {
    const value = usd / usdPerUnit;
    const size = Math.abs(value);
    if (precision === 'exact' && size < 1e7) return formatSigned(value, 2, symbol);
    const large = LARGE_UNITS.find(([unit]) => size >= unit);
    if (precision === 'axis') {
      const [unit, letter] = large ?? [1, ''];
      return formatSigned(value / unit, 2, symbol).replace(large ? /\.?0+$/ : /\.00$/, '') + letter;
    }
    if (large && size >= 1e6) return formatSigned(value / large[0], 2, symbol) + large[1];
    return formatSigned(value, size >= 10 || size === 0 ? 0 : 2, symbol);
  };
  return { currency, pnl, amount: (usd, precision) => pnl(Math.abs(usd), precision).replace('+', '') };
}

export const USD = createMoney('USD', 1);

/** A Bitcoin price, which stays in USD whatever the display currency. */
export function formatPrice(usd: number): string {
  return `$${formatNumber(usd, 2)}`;
}
