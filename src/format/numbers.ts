import type { Grain } from './parseNumber';

export const MINUS = '−';

/** Digits with thousands separators and a true minus sign. What rounds to zero has no sign. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) !== 0 ? MINUS + grouped : grouped;
}

/** As many decimals as the value needs, up to eight. */
export function formatPlain(value: number): string {
  return formatNumber(value, Math.abs(value) < 1e6 ? 8 : 2).replace(/\.?0+$/, '');
}

/** A number as a field shows it. In a `fine` field "1,000" would not read back, so there it has no separators. */
export function formatForField(value: number, grain: Grain): string {
  const text = formatPlain(value).replace(MINUS, '-');
  return grain === 'coarse' ? text : text.replace(/,/g, '');
}

/** Gain and loss always carry a sign, which goes before `prefix`: "+$5.00". */
export function formatSigned(value: number, decimals: number, prefix = ''): string {
  const digits = formatNumber(Math.abs(value), decimals);
  const sign = !/[1-9]/.test(digits) ? '' : value < 0 ? MINUS : '+';
  return sign + prefix + digits;
}

export function formatPercent(value: number, decimals = 0): string {
  return `${formatNumber(value, decimals)}%`;
}

export function formatSignedPercent(value: number, decimals = 2): string {
  return `${formatSigned(value, decimals)}%`;
}

/** "1 trade", "1,200 trades". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** A price or indicator value where room is short: without cents from 10,000 up. */
export function formatReading(value: number): string {
  return Math.abs(value) >= 10_000 ? formatNumber(value) : formatExact(value);
}

/** A price or indicator value to the cent, or finer when it is under 1. */
export function formatExact(value: number): string {
  return formatNumber(value, Math.abs(value) >= 1 || value === 0 ? 2 : 4);
}
