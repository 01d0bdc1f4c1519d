import { samplePhoto, spot } from '@test/samples';
import { siteCode } from './siteCode';

const codeOf = (...places: object[]) =>
  siteCode(places.map((place, i) => samplePhoto({ id: `${i}`, lineageId: `${i}`, slot: i + 1, ...place })));
const captionOf = (drawings) => drawings.flatMap(({ text }) => text ?? []).join(' ');
const GOOD = spot(0, 0, 8);

test.each([[{ ...spot(30, 0, 3), mocked: true }], [spot(30, 0, 900)], [spot(30, 0, null)]])(
  'the code gives %j only for want of a better place, and then as flagged',
  (doubtful) => {
    expect(captionOf(codeOf(doubtful))).toBe('Scan for the site (flagged)');
    expect(codeOf(doubtful, GOOD)).toEqual(codeOf(GOOD));
  },
);

test('a far photo is not the site, however accurate', () => {
  const code = codeOf(spot(2_300, 0, 3), GOOD, GOOD);
  expect([code, captionOf(code)]).toEqual([codeOf(GOOD), 'Scan for the site']);
});
