import { NO_POSITION, samplePhoto, spot } from '@test/samples';
import { siteRows } from './siteRows';

const rowsOf = (...photos) =>
  Object.fromEntries(
    siteRows(photos.map((photo, i) => samplePhoto({ id: `${i}`, lineageId: `${i}`, slot: i + 1, ...photo }))),
  );

test.each([
  [[spot(0, 0), spot(245, 0), spot(490, 0)], 'Photos lie within 490 m of each other'],
  [[spot(0, 0), spot(0, 16_700)], 'Photos lie within 16.7 km of each other'],
  [
    [spot(0, 0), NO_POSITION, spot(30, 0), { ...spot(900, 0), mocked: true }],
    'Photos lie within 30 m of each other, not counting photos 2, 4',
  ],
  [
    [spot(0, 0, 1500), spot(0, 0, 1500), spot(0, 0)],
    'Photos lie within 1 m of each other, but by fixes as weak as ±1500 m',
  ],
  [
    [spot(0, 0), { ...spot(30, 0), accuracyM: null }, NO_POSITION],
    'Photos lie within 30 m of each other, not counting photo 3, but by a fix of unknown accuracy',
  ],
  [[spot(0, 0), NO_POSITION], undefined],
])('page 1 gives the spread of %j', (photos, spread) => expect(rowsOf(...photos).Spread).toBe(spread));

test('the site comes from an unflagged photo, though a flagged one is more accurate', () => {
  const anotherDay = { ...spot(0, 0, 3), capturedAt: '2027-01-02T05:00:00.000Z' };
  const rows = rowsOf(anotherDay, spot(5, 0, 20), spot(9, 0, 9));
  expect([rows['Site coordinates'], rows['Flagged photos']]).toEqual([
    expect.stringMatching(/From photo 3$/),
    '1 (photo 1)',
  ]);
});
