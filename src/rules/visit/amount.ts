import { tidyCode } from '@/rules/shared/typedText';

export type AmountReading = { value: number | null; problem?: undefined } | { value: null; problem: string };

const CURRENCY = '(?:₹|₨|(?:rs|inr|rupees?|रु|रू|ரூ)\\.?)';
const DECORATION = new RegExp(`^${CURRENCY}\\s*|\\s*(?:${CURRENCY}|/[-=]|only)$`, 'gi');
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;
// Keeps every paisa exact in a double.
const MAX_WHOLE_DIGITS = 13;

const refuse = (problem: string): AmountReading => ({ value: null, problem });

/** Reads an amount as people type it. Blank is null, not 0, and nothing ambiguous is guessed. */
export function readAmount(typed: string): AmountReading {
  const tidy = tidyCode(typed);
  if (tidy === '') return { value: null };
  const text = tidy.replace(DECORATION, '').replace(DECORATION, '');
  if (/^[-−–(]/.test(text)) return refuse('Loan amount cannot be negative');
  if (!/^[\d\s,.]*$/.test(text) || !/\d/.test(text)) {
    return refuse('Write the loan amount in digits, like 1,50,000');
  }
  const [whole = '', fraction = '', ...extra] = text.replace(/,?\s+/g, ',').split('.');
  if (extra.length > 0) return refuse('Loan amount has more than one decimal point');
  if (!WHOLE_PART.test(whole) || fraction.includes(',')) {
    return refuse(
      'A comma or space is out of place. Group digits like 1,50,000 and use a point for decimals',
    );
  }
  if (fraction.length > 2) return refuse('Loan amount can have at most 2 decimals');
  const digits = whole.replace(/,/g, '').replace(/^0+/, '');
  if (digits.length > MAX_WHOLE_DIGITS) {
    return refuse(`Loan amount can have at most ${MAX_WHOLE_DIGITS} digits before the point`);
  }
  return { value: Number(`0${digits}.${fraction}0`) };
}

/** Indian grouping: `1,50,000` or `1,50,000.50`. */
export function formatAmount(value: number): string {
  return value
    .toFixed(2)
    .replace(/\B(?=(\d{2})*\d{3}\.)/g, ',')
    .replace(/\.00$/, '');
}
