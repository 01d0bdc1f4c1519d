import { lengthProblem, tidyCode } from '@/rules/shared/typedText';

export type AmountReading = { value: number | null; problem?: undefined } | { value: null; problem: string };

export const MAX_AMOUNT_LENGTH = 40;
// Keeps every paisa exact in a double.
const MAX_WHOLE_DIGITS = 13;
/** Statements write "Cr" after a credit. Before it, a number longer than this is no count of crores. */
const MAX_CRORE_DIGITS = 4;

const UNABBREVIATED = '₹|₨|inr|rupees?|रुप(?:ये|ए|या)';
const CURRENCY = `${UNABBREVIATED}|rs|re|रु|रू|ரூ`;
const UNITS = [
  { zeros: 3, words: 'k|thousand|हजार|हज\u093cार|ह\u095bार' },
  { zeros: 5, words: 'l|lakhs?|lacs?|लाख' },
  { zeros: 7, words: 'crs?|crores?|करोड\u093c?|करो\u095c|कोटी' },
];
/** A point straight after the currency belongs to the abbreviation: `₹.50` is 50, as `Rs.50` is. */
const OPENING = `(?:(?:${CURRENCY})\\s*[.:॰]?\\s*)?`;
const CLOSING = `(?:[\\s.]|${CURRENCY}|/(?:\\s*[\\p{Pd}−=]+)?|only|मात्र)*`;
const AMOUNT = new RegExp(
  `^${OPENING}(\\.?\\d[\\d\\s,.]*?)\\s*(?:${UNITS.map(({ words }) => `(${words})`).join('|')})?${CLOSING}$`,
  'iu',
);
/** A point that touches the digits, after a space or after a currency that is no abbreviation. */
const LOOSE_POINT = new RegExp(`^(?:(?:${CURRENCY})(\\s+)|${UNABBREVIATED})\\.(\\d+)(?![\\d,.])`, 'iu');
const NEGATIVE = new RegExp(`^${OPENING}[\\p{Pd}−(]`, 'iu');
/** Only where the comma cannot be a group cut short, as it can in `1,50`. */
const DECIMAL_COMMA = /^(\d{4,}|\d[\d\s]*\s\d{3}),(\d{1,2})$/;
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

// A phone's keypad for this field has only digits and a point, so no message suggests more.
const refuse = (problem: string): AmountReading => ({ value: null, problem });

/** Reads an amount as people type it. Blank is null, not 0, and nothing ambiguous is guessed. */
export function readAmount(typed: string): AmountReading {
  const text = tidyCode(typed);
  if (text === '') return { value: null };
  const tooLong = lengthProblem('Loan amount', text, MAX_AMOUNT_LENGTH);
  if (tooLong) return refuse(tooLong);
  if (NEGATIVE.test(text)) return refuse('Loan amount cannot be negative');
  const [, number, ...unitWords] = AMOUNT.exec(text) ?? [];
  if (!number) return refuse('Write the loan amount as one number in digits, like 150000');

  const pointed = number.replace(DECIMAL_COMMA, '$1.$2');
  const [grouped = '', fraction = '', ...extra] = pointed.replace(/,?\s+/g, ',').split('.');
  if (extra.length > 0) return refuse('Loan amount has more than one decimal point');
  if (!WHOLE_PART.test(grouped) || fraction.includes(',')) {
    return refuse('A comma or space is out of place. Leave them out, like 150000 or 2500.50');
  }
  const whole = grouped.replace(/,/g, '');
  if (whole.length > MAX_CRORE_DIGITS && unitWords.some((word) => word?.toLowerCase() === 'cr')) {
    return refuse('“Cr” can mean credit or crore. Write the whole amount in digits');
  }

  const zeros = UNITS.find((_unit, index) => unitWords[index])?.zeros ?? 0;
  const [, space, digits] = LOOSE_POINT.exec(text) ?? [];
  if (digits && digits.length <= zeros + 2 && (space || zeros > 0)) {
    return refuse(
      `The point before ${digits} may or may not be a decimal point. Write 0.${digits} or ${digits}`,
    );
  }

  // The point is moved in the text, since 1.1 × 100000 is not 110000 in a double.
  const rupees = (whole + fraction.slice(0, zeros).padEnd(zeros, '0')).replace(/^0+/, '');
  const paise = fraction.slice(zeros);
  if (paise.length > 2) return refuse('Loan amount can have at most 2 decimals');
  if (rupees.length > MAX_WHOLE_DIGITS) {
    return refuse(`Loan amount can have at most ${MAX_WHOLE_DIGITS} digits before the point`);
  }
  return { value: Number(`0${rupees}.${paise}0`) };
}

/** Indian grouping: `1,50,000` or `1,50,000.50`. */
export function formatAmount(value: number): string {
  return value
    .toFixed(2)
    .replace(/\B(?=(\d{2})*\d{3}\.)/g, ',')
    .replace(/\.00$/, '');
}
