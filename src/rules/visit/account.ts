import { foldedWords, withoutLabels } from './folding';

// Each visit stores its key, so a change here needs `FOLDING_VERSION` raised.

const MIN_ACCOUNT_DIGITS = 4;
// Past any valid account. A draft of 0.2.0 can hold a megabyte.
const MAX_KEY_LENGTH = 500;

/** Equal for account numbers that a search does not tell apart. */
export const foldedAccount = (accountNo: string | null): string =>
  foldedWords(withoutLabels(accountNo?.slice(0, MAX_KEY_LENGTH) ?? '')).join('');

/** What links the visits of one loan. Null for stand-ins such as `NA`, `123` or `0000`, which many loans share. */
export function accountKey(accountNo: string | null): string | null {
  const key = foldedAccount(accountNo);
  const digits = key.replace(/\D/g, '');
  return digits.length >= MIN_ACCOUNT_DIGITS && /[1-9]/.test(digits) ? key : null;
}
