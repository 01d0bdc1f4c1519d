import fc from 'fast-check';
import { NO_POSITION, spot } from '@test/samples';
import { farDistances, metresFromSite, metresMoved, metresToFarPhotos } from './farRule';

const together = (count: number, east = 0, accuracyM = 8) =>
  Array.from({ length: count }, (_, index) => spot(east, 2 * index, accuracyM));
const GATE_AND_SHED = [...together(3), ...together(2, 130)];
const CORNERS = [spot(0, 0), spot(120, 0), spot(120, 120), spot(0, 120)];
const mocked = (place) => ({ ...place, mocked: true });
const farOnes = (places) => farDistances(places).flatMap((metres, index) => (metres === null ? [] : [index]));

test.each([
  ['five together, one 150 m off', [...together(5), spot(150, 0)], [5]],
  ['a gate and a shed', GATE_AND_SHED, []],
  ['the corners of a plot', CORNERS, []],
  ['the corners, with two more at one of them', [...CORNERS, ...together(2)], []],
  ['a gate, a shed and one 20 km away', [...GATE_AND_SHED, spot(20_000, 0)], [5]],
  ['the corners and one 20 km away', [...CORNERS, spot(0, 20_000)], [4]],
  ['the corners and one 400 m away', [...CORNERS, spot(520, 0)], [4]],
  ['two 20 km apart', [spot(0, 0), spot(20_000, 0)], [0, 1]],
  ['two pairs 5 km apart', [...together(2), ...together(2, 5_000)], [0, 1, 2, 3]],
  ['four and a pair 2 km away', [...together(4), ...together(2, 2_000)], [4, 5]],
  ['one accurate and two coarse', [spot(0, 0), ...together(2, 600, 900)], []],
  ['the same and one 20 km away', [spot(0, 0), ...together(2, 600, 900), spot(20_000, 0)], [3]],
  ['one accurate and two coarse that land further off', [spot(0, 0), ...together(2, 3_000, 1_200)], [1, 2]],
  ['five coarse and an accurate one 20 km away', [...together(5, 0, 150), spot(20_000, 0)], [5]],
  ['a coarse fix between two sites', [...together(3), spot(2_000, 0, 2_000), spot(4_000, 0)], [4]],
  ['a coarse fix beside a stray', [...together(4), spot(100, 0, 900), spot(150, 0)], [5]],
  ['two strays', [...together(4), spot(150, 0), spot(-450, 0)], [4, 5]],
  ['two strays on either side', [...together(4), spot(0, 300), spot(0, -300)], [4, 5]],
  ['two strays in a row', [...together(4), spot(450, 0), spot(900, 0)], [4, 5]],
  ['one within its own accuracy', [...together(3), spot(140, 0, 45)], []],
  ['a walk along a road', [0, 150, 300, 450, 600, 750].map((east) => spot(east, 0)), []],
  [
    'three together and a trail',
    [...together(3), ...[450, 900, 1_350].map((east) => spot(east, 0))],
    [3, 4, 5],
  ],
  ['two mocked and one real', [spot(0, 0), ...together(2, 5_000).map(mocked)], [1, 2]],
  ['a mocked one at the site', [spot(0, 0), mocked(spot(300, 0, 500))], []],
  ['only mocked ones', [spot(0, 0), spot(5_000, 0)].map(mocked), []],
  ['an unknown accuracy counts as 50 m', [...together(3), spot(150, 0, null), spot(-170, 0, null)], [4]],
  ['photos without location', [NO_POSITION, NO_POSITION, spot(0, 0)], []],
])('%s', (_, places, far) => expect(farOnes(places)).toEqual(far));

test('the distance is to the nearest photo of the site', () => {
  expect(metresFromSite(spot(16_700, 0), [spot(0, 0)])).toBeCloseTo(16_700, -1);
  expect(metresFromSite(spot(1_130, 0), GATE_AND_SHED)).toBeCloseTo(1_000, -1);
  expect(metresFromSite(spot(0, 0), [])).toBeNull();
});

test.each([
  ['before a far shot', [spot(0, 0)], 16_700, 16_700],
  ['after it', [spot(0, 0), spot(16_700, 0)], 16_700, 16_700],
  ['after two', [spot(0, 0), ...together(2, 16_700)], 16_700, 16_700],
  ['back at the site', [...together(3), spot(16_700, 0)], 0, 16_700],
  ['beside a stray', [...together(3), spot(300, 0)], 300, 300],
  ['at the shed', GATE_AND_SHED, 130, null],
  ['with a mocked photo elsewhere', [spot(0, 0), mocked(spot(16_700, 0))], 0, null],
])("the camera's warning %s", (_, photos, east, metres) =>
  expect(metresToFarPhotos(spot(east, 0), photos)).toEqual(metres && expect.closeTo(metres, -1)),
);

test('both accuracies count in a move', () => {
  expect(metresMoved(spot(0, 0, 500), spot(300, 0))).toBeNull();
  expect(metresMoved(spot(0, 0), spot(300, 0, 500))).toBeNull();
  expect(metresMoved(spot(0, 0), spot(300, 0))).toBeCloseTo(300, 0);
});

const onSite = fc
  .tuple(
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: 0, max: 300 }),
    fc.constantFrom(3, 8, 40, 72, 900),
  )
  .map(([east, north, accuracyM]) => spot(east, north, accuracyM));

test('on any site, a photo from 20 km away is far and changes nothing for the rest, in any order', () => {
  const property = fc.property(fc.array(onSite, { minLength: 2, maxLength: 5 }), (site) => {
    const before = farOnes(site);
    expect(before.length).toBeLessThan(site.length);
    expect(farOnes([...site, spot(20_000, 0)])).toEqual([...before, site.length]);
    expect(farDistances(site.toReversed())).toEqual(farDistances(site).reverse());
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
