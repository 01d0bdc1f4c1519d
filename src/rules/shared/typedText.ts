// Pasted text carries invisible marks that String.trim leaves.
const BLANK_EDGES =
  /^[\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]+|[\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]+$/g;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
// The zero of the Arabic, Urdu, Devanagari to Malayalam, Ol Chiki and Meetei digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0];

export function tidyLines(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').replace(BLANK_EDGES, '');
}

export function tidyLine(text: string): string {
  return tidyLines(text).replace(/[\n\t]+/g, ' ');
}

/** For codes and amounts: full-width characters and other scripts' digits become ASCII. */
export function tidyCode(text: string): string {
  return tidyLine(text)
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u0660-\uabf9]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
      return zero === undefined ? character : String(code - zero);
    });
}

/** In Unicode code points. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function lengthProblem(label: string, text: string, max: number): string | null {
  const length = lengthOf(text);
  return length > max ? `${label} can have at most ${max} characters; this has ${length}` : null;
}
