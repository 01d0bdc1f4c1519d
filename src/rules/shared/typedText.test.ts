import fc from 'fast-check';
import { lengthOf, tidyCode, tidyLine, tidyLines } from './typedText';

const BREAKS = ['\r\n', ...'\n\r\v\f\u001c\u001e\u0085\u2028\u2029'];
const INVISIBLES = [
  ...'\0\u007f\u009d\u00ad\u034f\u061c\u180e\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e',
  ...'\u2060\u2066\u2067\u2068\u2069\u2800\u3164\ufe0f\ufeff\uffa0\ufffc\uffff\u{e0041}\u{e007f}',
];
const SHAPED = {
  'a Hindi half form': 'क्\u200dष',
  'a visible virama': 'क्\u200cष',
  'a Malayalam chillu, which ends its word': 'അവന്\u200d',
  'a Kannada word end': 'ಬ್ಯಾಂಕ್\u200c',
  'a Bengali ya-phala': 'র\u200d্যাব',
  'a Persian prefix': 'می\u200cروم',
  'a Japanese name': '葛\u{e0100}飾',
  'a family': '👨\u200d👩\u200d👧',
  'a farmer with a skin tone': '👩🏽\u200d🌾',
  'a coloured warning sign': '⚠\ufe0f',
  'a rainbow flag': '🏳\ufe0f\u200d🌈',
  'a keycap': '1\ufe0f\u20e3',
  'the flag of Wales': '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
};
const invisible = fc.string({ unit: fc.constantFrom(...INVISIBLES), maxLength: 3 });
const messy = fc.string({
  unit: fc.constantFrom(...BREAKS, ...INVISIBLES, ...Object.values(SHAPED), ...'a1१９ \t\u00a0क्👩', '\ud83d'),
  maxLength: 20,
});
const holds = (property: fc.IProperty<unknown>) => fc.assert(property, { seed: 1, numRuns: 500 });

test.each(BREAKS)('the break %j separates', (lineBreak) => {
  const typed = `12${lineBreak}50`;
  expect([tidyLines(typed), tidyLine(typed), tidyCode(typed)]).toEqual(['12\n50', '12 50', '12 50']);
});

test.each(Object.entries(SHAPED))('%s keeps what shapes it', (_name, text) => {
  expect([tidyLine(text), tidyLine(`\u200d\u202b${text}\u202c a`)]).toEqual([text, `${text} a`]);
});

test('a joiner with nothing to join is dropped, and so is half an emoji', () => {
  expect(['👍\u200d', '👍\u200da', 'क्\u200d\u200dष', 'a\ud83d'].map(tidyLine)).toEqual([
    '👍',
    '👍a',
    'क्\u200dष',
    'a',
  ]);
});

test('digits and Latin letters come out in their order, whatever invisible lies among them', () => {
  const pieces = fc.array(fc.tuple(invisible, fc.constantFrom(...'0159aZé₹,१٣')));
  holds(
    fc.property(pieces, invisible, (pairs, end) => {
      expect(tidyLine(pairs.flat().join('') + end)).toBe(pairs.map(([, shown]) => shown).join(''));
    }),
  );
});

test('invisible characters and spaces alone are empty', () => {
  const blank = fc.string({ unit: fc.constantFrom(...INVISIBLES, ...BREAKS, ...' \t\u00a0\u3000') });
  holds(fc.property(blank, (text) => tidyLines(text) === ''));
});

test('tidy text stays as it is, so saving again never changes what was signed', () => {
  holds(
    fc.property(messy, fc.constantFrom(tidyLines, tidyLine, tidyCode), (text, tidy) => {
      expect(tidy(tidy(text))).toBe(tidy(text));
    }),
  );
});

test('lengths are code points', () => expect(lengthOf('a😀कि')).toBe(4));

// A draft of 0.2.0 can hold a megabyte. A quadratic pattern would take an hour over any of these.
test.each([' ', '\u200b', '\u200d', '\n', 'word ', '\u{e0067}'])(
  'a million of %j lose no letter',
  (filler) => {
    expect(tidyCode(`a${filler.repeat(1e6)}z`)).toMatch(/^a[^]*z$/);
  },
);
