import { NO_POSITION, samplePhoto } from '@test/samples';
import { compareTakes, reviewFlags } from './photoFlags';

const north = (metres: number, accuracyM = 5) => samplePhoto({ lat: 18 + metres / 111_195, accuracyM });
const flagsOf = (...photos: ReturnType<typeof samplePhoto>[]) =>
  photos.map((photo) =>
    reviewFlags(photo, photos, true)
      .map(({ text }) => text)
      .join('; '),
  );

test('far is over 100 m, beyond its accuracy, from where most photos are', () => {
  expect(flagsOf(north(0), north(5), north(10), north(145))).toEqual(['', '', '', '140 m from others']);
  expect(flagsOf(north(0), north(0), north(140, 45))).toEqual(['', '', '']);
  expect(flagsOf(north(0), north(0), north(2500), samplePhoto(NO_POSITION))).toEqual([
    '',
    '',
    '2.5 km from others',
    'No location',
  ]);
});

test('with no majority nothing is far', () => {
  expect(flagsOf(north(0), north(500))).toEqual(['', '']);
  expect(flagsOf(north(0), north(0), north(500), north(500))).toEqual(['', '', '', '']);
});

test('flags come worst first, and 50 m is not yet weak', () => {
  const doubtful = {
    ...north(900, 50.2),
    mocked: true,
    address: null,
    capturedAt: '2027-01-06T18:31:00.000Z',
  };
  expect(flagsOf(north(0, 50), north(0), doubtful)).toEqual([
    '',
    '',
    'Mocked location; Weak GPS ±51 m; 900 m from others; Taken another day; No address – refresh',
  ]);
});

test('a retake is warned about if it lost its location or moved', () => {
  expect(compareTakes(north(0), north(40))).toEqual({ distanceM: expect.closeTo(40, 0), warning: null });
  expect(compareTakes(north(0), north(141)).warning).toContain('elsewhere, 141 m');
  expect(compareTakes(north(0), samplePhoto(NO_POSITION)).warning).toContain('no location');
  expect(compareTakes(samplePhoto(NO_POSITION), north(0)).warning).toBeNull();
});
