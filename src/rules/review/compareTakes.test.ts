import { NO_POSITION, samplePhoto, spot } from '@test/samples';
import { compareTakes } from './compareTakes';

const HERE = { ...spot(0, 0), brightness: 120, sharpness: 0.9 };
const BLURRED = { sharpness: 0 };
const SITE = [spot(0, 3), spot(3, 0)].map((place) => samplePhoto(place));

function verdicts(before: object, after: object, others = SITE, lostIds: string[] = []) {
  const previous = samplePhoto({ ...HERE, id: 'previous', ...before });
  const next = samplePhoto({ ...HERE, id: 'next', ...after });
  return compareTakes({ previous, next, others, lostIds }).map(({ verdict, text }) => `${verdict}: ${text}`);
}

test.each([
  [{}, spot(40, 0), []],
  [BLURRED, {}, ['better: Sharper']],
  [{}, BLURRED, ['worse: Looks blurred']],
  [BLURRED, BLURRED, ['still: Looks blurred, like the previous photo']],
  [{ brightness: 3 }, {}, ['better: Brighter']],
  [{}, { brightness: 3 }, ['worse: Too dark']],
  [spot(300, 0, 500), {}, ['better: Better GPS: ±8 m, was ±500 m']],
  [{}, { accuracyM: 72 }, ['worse: Weaker GPS: ±72 m, was ±8 m']],
  [{}, { ...NO_POSITION, address: null }, ['worse: The new photo has no location']],
  [{ ...NO_POSITION, address: null }, {}, ['better: Now has a location, ±8 m', 'better: Now has an address']],
  [spot(20_000, 0), {}, ['better: Back at the site, with the other photos']],
  [spot(800, 0), spot(800, 0, 900), ['worse: Weaker GPS: ±900 m, was ±8 m']],
  [spot(800, 0), { mocked: true }, ['worse: Mocked location']],
  [{}, spot(20_000, 0), ['worse: The new photo was taken elsewhere, 20.0 km away']],
  [spot(20_000, 0), spot(5_003, 0), ['still: Still 5.0 km from others']],
  [BLURRED, { address: null }, ['worse: Has no address yet', 'better: Sharper']],
  [{}, { address: null, stampedPath: null }, []],
])('from %j to %j', (before, after, expected) => expect(verdicts(before, after)).toEqual(expected));

test("a visit's only photo is compared by both accuracies", () => {
  expect(verdicts(spot(0, 0, 500), spot(300, 0), [])).toEqual(['better: Better GPS: ±8 m, was ±500 m']);
  expect(verdicts({}, spot(300, 0), [])).toEqual(['worse: The new photo was taken elsewhere, 300 m away']);
});

test('a missing file is named', () => {
  expect(verdicts({}, {}, SITE, ['previous'])).toEqual(['better: The previous photo’s file is missing']);
});
