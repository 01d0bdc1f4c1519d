import fc from 'fast-check';
import { deletePhoto } from '@/rules/review/slots';
import { listVisits } from '@/services/storage/queries';
import { fillIn, shootAll, startWithVisit, VISIT } from './field';
import { FIELDS } from './samples';

const VISITS = {
  ramesh: { borrower: 'Ramesh Kumar & Sons', loanAccountNo: '0012 3456 78' },
  jose: { borrower: 'JOSÉ D’Souza', loanAccountNo: 'SB 3456-0012' },
  hindi: { borrower: 'श्री गणेश ट्रेडर्स', activity: 'गोदाम निरीक्षण', loanAccountNo: '९९८८' },
  greek: { borrower: 'ΟΔΥΣΣΕΑΣ Иванов' },
  signs: { activity: "100% a_b x'); DROP TABLE visits;--" },
};

async function finder() {
  const app = await startWithVisit();
  for (const [id, fields] of Object.entries(VISITS)) await fillIn(app, { ...FIELDS, ...fields }, id);
  const find = async (query: string) => (await listVisits(app.database, 9, query)).map(({ id }) => id);
  return { app, find };
}

test.each([
  ['  RAMESH ', ['ramesh']],
  ['kumar ramesh', ['ramesh']],
  ['0012345678', ['ramesh']],
  ['001 234', ['ramesh']],
  ['sb34560012', ['jose']],
  ['3456', ['jose', 'ramesh']],
  ["josé d'souza", ['jose']],
  ['jose dsouza', ['jose']],
  ['s.b/3456', ['jose']],
  ['गणेश', ['hindi']],
  ['गोदाम\u200c', ['hindi']],
  ['9988', ['hindi']],
  ['००१२ ३४५६', ['ramesh']],
  ['οδυσ ИВАН', ['greek']],
  ['%', ['signs']],
  ['_', ['signs']],
  ["'); drop", ['signs']],
  ['sons0012', []],
  ['Test Inspector', []],
])('%j finds %j', async (query, ids) => expect(await (await finder()).find(query)).toEqual(ids));

test("a visit is found by its live photos' addresses, and by its fields as they are now", async () => {
  const { app, find } = await finder();
  const [photo] = await shootAll(app, 'a');
  expect([await find('main rd 411 001'), await find('city hall')]).toEqual([[VISIT], [VISIT]]);
  await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, photo.id));
  await fillIn(app, { ...FIELDS, borrower: 'Suresh' }, 'ramesh');
  expect([await find('main rd'), await find('ramesh'), await find('suresh')]).toEqual([[], [], ['ramesh']]);
});

test('any part of a value finds it, in either case', async () => {
  const { app, find } = await finder();
  const value = fc.string({ unit: fc.constantFrom(...'aZéßσς 01-२क'), minLength: 1 });
  const property = fc.asyncProperty(value, fc.nat(9), fc.nat(9), async (text, from, length) => {
    const part = text.slice(from, from + length).replace(/^[ -]+|[ -]+$/g, '');
    await fillIn(app, { borrower: text });
    expect(await find(part.toUpperCase())).toContain(VISIT);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
