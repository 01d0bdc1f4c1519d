import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { logFailure, readErrorLog } from '@/services/shared/errorLog';

async function logged(error: unknown) {
  logFailure('save', error);
  return (await readErrorLog()).at(-1)!.split(' | ').at(-1);
}

test("the error's kind and code, which a library sets, are kept", async () => {
  const error = Object.assign(new RangeError('no such file'), { code: 'ERR_FILE_NOT_FOUND' });
  expect(await logged(error)).toBe('RangeError ERR_FILE_NOT_FOUND: no such file');
});

test('the log is the same whoever is named in a message, however the name is spelt or placed', async () => {
  const names = [
    'ramesh kumar',
    'de souza',
    'r.kumar',
    'McDonald',
    'RAM_LAL',
    "o'neil",
    'गोदाम',
    '4110',
    'anna-maria',
  ];
  const around = fc.constantFrom(
    '',
    ' ',
    '/',
    '"',
    'file:///a/my ',
    ' files/a.pdf',
    'branch code ',
    'error ',
    ': ',
  );
  const name = fc.constantFrom(...names);
  const property = fc.asyncProperty(around, around, name, name, async (before, after, one, other) => {
    const about = (who: string) => logged(new Error(`Unable to open ${before}${who}${after} (No such file)`));
    expect(await about(one)).toBe(await about(other));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a line that an earlier release stored loses its names too', async () => {
  const start = '2027-01-05T10:00:00.000Z | app 0.2.0 | android 34 | save the PDF | ';
  await AsyncStorage.setItem('errorLog', `${start}TypeError ERR_FILE: Unable to open … ramesh kumar …`);
  expect(await readErrorLog()).toEqual([`${start}TypeError ERR_FILE: Unable to open …`]);
});

test('a long failure that repeats keeps one line', async () => {
  const error = new Error('unsupported '.repeat(9) + 'unavailable in '.repeat(20));
  for (let time = 0; time < 3; time += 1) await logged(error);
  expect((await readErrorLog()).filter((line) => line.includes('unavailable in'))).toHaveLength(1);
});
