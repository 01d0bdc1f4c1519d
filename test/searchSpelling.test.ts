import fc from 'fast-check';
import { accountKey } from '@/rules/visit/account';
import { listVisits } from '@/services/storage/queries';
import { fillIn, shootAll, startWithVisit, VISIT } from './field';

const found = async (app, query: string) => (await listVisits(app.database, 9, query)).map(({ id }) => id);

test.each([
  ['S. K. Traders', 'SK Traders'],
  ['S. K. Traders', 'S.K. Traders'],
  ['Ram Nagar Dairy', 'ramnagar'],
  ['Ram Krishna', 'Ram-Krishna'],
  ['Ramkrishna Nagar', 'Ram Krishnanagar'],
  ['L & T', 'L&T'],
  ['अ\u0945ग्रो', 'ॲग्रो'],
  ['Patil & Sons', 'patil and sons'],
  ['M&M Agro', 'M and M'],
  ['Steel P Ltd', 'Steel (P) Ltd'],
  ['GL_7781', 'GL7781'],
  ['D´Souza [HUF]', 'dsouza huf'],
  ['Søren Łukasz', 'soren lukasz'],
  ['ख़ान', 'खान'],
  ['गाँधी', 'गांधी'],
  ['आनन्द कम्पनी।', 'आनंद कंपनी'],
  ['ਸਿੰਘ', 'ਸਿਂਘ'],
  ['বড়ুয়া', 'বডুযা'],
  ['രാജൻ', 'രാജന്\u200d'],
  ['നായർ', 'നായര്\u200d'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد', 'احمد'],
  ['علی', 'علي'],
  ['کریـــم فاطمہ', 'كريم فاطمة'],
  ['שָׁלוֹם', 'שלום'],
])('%j and %j find each other, in quotes too', async (one, other) => {
  const app = await startWithVisit();
  await fillIn(app, { borrower: one }, 'one');
  await fillIn(app, { borrower: other }, 'other');
  for (const query of [other, `"${other}"`, `“${other}”`, `«${other}»`])
    expect(await found(app, query)).toEqual(['other', 'one']);
  await fillIn(app, { borrower: `${other} Dairy Agro` }, 'other');
  expect(await found(app, one)).toContain('other');
});

test.each([
  ['राम', 'रीमा'],
  ['कमल', 'कोमल'],
  ['أحمد', 'محمد'],
  ['Patil & Sons', 'Patel & Sons'],
  ['Patil Sons', 'and'],
  ['Mahatma Marg', 'amar'],
  ['Mehra Villa', 'ravi'],
  ['Pune,Maharashtra', 'nema'],
  ['Khan & Sons', 'anand'],
  ['Gupta Traders, Agra Mandi', 'Ram Traders'],
  ['Kumar Traders', 'S. K. Traders'],
  ['Patil Steel', 'L & T'],
])('%j is not found by %j', async (borrower, query) => {
  const app = await startWithVisit();
  await fillIn(app, { borrower }, 'one');
  expect(await found(app, query)).not.toContain('one');
});

test('groups of digits are one number if a visit has it, and otherwise several', async () => {
  const app = await startWithVisit();
  await fillIn(app, { loanAccountNo: '0012345678' });
  await shootAll(app, 'a');
  await fillIn(app, { loanAccountNo: '78/3456' }, 'other');
  for (const query of ['345678 411001', '5678 411001', '345678,411001', 'pune/345678', '3456 78'])
    expect(await found(app, query)).toEqual([VISIT]);
  expect(await found(app, '345678 411002')).toEqual([]);
});

test('accounts link as they are found', () => {
  expect(accountKey('(GL_77 81)')).toBe(accountKey('gl7781'));
  expect(accountKey('A/c No: GL7781')).toBe(accountKey('gl7781'));
  expect(accountKey('GL7781')).not.toBe(accountKey('GL7782'));
});

// Each row is one word, in the ways that it is written. No word is a part of another.
const WORDS = [
  ['José', 'JOSE', 'jose\u0301', 'ｊｏｓｅ'],
  ["D'Souza", 'D’SOUZA', 'dsouza', 'Dʼsouza'],
  ['\u0959ान', 'ख\u093cान', 'खान'],
  ['गाँधी', 'गांधी', 'गान्धी'],
  ['രാജൻ', 'രാജന്\u200d', 'രാജന്'],
  ['مُحَمَّد', 'محمد', 'محـمد'],
  ['علی', 'علي', 'عَلِيّ'],
  ['7781', '७७८१', '٧٧٨١', '77-81'],
];
const GAPS = ['', ' ', '  ', '\u00a0', '-', '_', '. ', ', ', ' – ', '/', ' (', ') ', '"', '\u200b', '।', '،'];

test('a name is found however each side writes it, and not with a word that it lacks', async () => {
  const app = await startWithVisit();
  const hand = fc.array(fc.nat(), { minLength: 8, maxLength: 8 });
  const write = (words: string[][], picks: number[]) =>
    words.map((ways, i) => GAPS[picks[i] % GAPS.length] + ways[picks[i + 4] % ways.length]).join('');
  const names = fc.shuffledSubarray(WORDS, { minLength: 2, maxLength: 4 });
  const property = fc.asyncProperty(names, hand, hand, async (words, stored, typed) => {
    await fillIn(app, { borrower: write(words.slice(1), stored) });
    expect(await found(app, write(words.slice(1), typed))).toEqual([VISIT]);
    expect(await found(app, write(words, typed))).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each(['M/s. S K Traders', 'a/c no. 345678', 'Account HL/0012-345678', 'XXXX XXXX5678'])(
  'a label or a mask does not keep %j from finding its visit',
  async (query) => {
    const app = await startWithVisit();
    await fillIn(app, { borrower: 'S. K. Traders', loanAccountNo: 'HL/0012-345678' });
    await fillIn(app, { borrower: 'Rao Mills', loanAccountNo: 'HL/0012-999999' }, 'other');
    expect(await found(app, query)).toEqual([VISIT]);
  },
);
