import { searchText } from './search';

// Each visit stores its key, so a change here needs `FOLDING_VERSION` raised.

const MIN_ACCOUNT_DIGITS = 4;

/** Equal for account numbers that a search does not tell apart. */
export const foldedAccount = (accountNo: string | null): string => searchText([accountNo]).replace(/ /g, '');

/** What links the visits of one loan. Null for stand-ins such as `NA`, `123` or `0000`, which many loans share. */
export function accountKey(accountNo: string | null): string | null {
  const key = foldedAccount(accountNo);
  const digits = key.replace(/\D/g, '');
  return digits.length >= MIN_ACCOUNT_DIGITS && /[1-9]/.test(digits) ? key : null;
}
