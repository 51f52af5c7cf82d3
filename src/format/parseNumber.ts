export type ParsedNumber = { value: number; problem?: undefined } | { value?: undefined; problem: string };

/**
 * Whether a field's values can have three decimals. In a `coarse` one (a count, or dollars) "1,000" can only be a
 * thousand. In a `fine` one (a percent, or BTC) it could also be 1.
 */
export type Grain = 'coarse' | 'fine';

const NOT_A_NUMBER = { problem: 'Enter a number, such as 2.5.' };

/** One separator with three digits after it: thousands in some countries and decimals in others. */
const EITHER_WAY = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function parseDigits(digits: string, grain: Grain): ParsedNumber {
  const either = EITHER_WAY.exec(digits);
  if (either) {
    const [, whole, separator, rest] = either;
    const [asThousands, asDecimal] = [Number(whole + rest), Number(`${whole}.${rest}`)];
    if (separator === ',' && grain === 'coarse') return { value: asThousands };
    if (separator === '.' && grain === 'fine') return { value: asDecimal };
    return { problem: `"${digits}" could mean ${asThousands} or ${asDecimal}. Type the one you mean.` };
  }
  const ungrouped = UNGROUPED.exec(digits);
  if (ungrouped && /\d/.test(digits)) return { value: Number(`0${ungrouped[1]}.${ungrouped[2] ?? ''}`) };
  const grouped = GROUPED.exec(digits);
  return grouped ? { value: Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`) } : NOT_A_NUMBER;
}

/** Reads a number as people type or paste it: "2,5", "2.", "$1,000.50", "1 000", "−80", "5 %". It never guesses. */
export function parseNumber(text: string, grain: Grain): ParsedNumber {
  const plain = text
    .normalize('NFKC')
    // Arabic and Persian keypads have their own digits and decimal mark.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .trim();
  if (plain === '') return { problem: 'Enter a number.' };
  const parts = /^([+\-−–]?) ?\$? ?([\d., '’]+?) ?(?:[%×x$]|usd|btc)?$/i.exec(plain);
  if (!parts) return NOT_A_NUMBER;
  const parsed = parseDigits(parts[2], grain);
  const isNegative = parts[1] !== '' && parts[1] !== '+';
  return parsed.value && isNegative ? { value: -parsed.value } : parsed;
}
