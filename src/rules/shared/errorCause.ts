// Libraries quote what they were given. So a cause keeps only what reads as a library's own prose.

const MAX_LENGTH = 240;
const QUOTED = /"[^"]*"|“[^”]*”|‘[^’]*’|(?:^|\s)'[^']*'/g;
const PLAIN_WORD = /^[a-z]+(?:['-][a-z]+)*$/;
// `ERR_FILE`, `IOException`, `photos.slot`, `kCLErrorDomain`
const IDENTIFIER =
  /^(?:[A-Z]+(?:_[A-Z]+)+|[A-Za-z.]*(?:[a-z][A-Z]|Exception|Error)[A-Za-z.]*|[a-z]+(?:\.[a-z]+)+)$/;
const TERM =
  /^(?:Call|Camera|Can|Cannot|Caused|Could|Error|Failed|File|Invalid|Location|Missing|No|Not|Permission|Service|The|Unable|Unexpected|CHECK|ENOSPC|GPS|JPEG|JSON|NULL|PDF|UNIQUE|URI|URL)$/;

function isSafe(word: string, before = ''): boolean {
  return (
    [PLAIN_WORD, IDENTIFIER, TERM].some((pattern) => pattern.test(word)) ||
    (/^(?:code|error)$/i.test(before) && /^\d{1,4}$/.test(word))
  );
}

/** An error's message without quotations, paths, numbers, capitalised names or other scripts. */
export function withoutPrivateText(message: string): string {
  const words = message
    .slice(0, 4 * MAX_LENGTH)
    .replace(QUOTED, ' … ')
    .split(/\s+/)
    .filter(Boolean);
  return words
    .map((word, index) => (isSafe(word.replace(/^\(|[).,:;]+$/g, ''), words[index - 1]) ? word : '…'))
    .join(' ')
    .replace(/…(?: …)+/g, '…')
    .slice(0, MAX_LENGTH);
}
