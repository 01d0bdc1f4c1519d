import fc from 'fast-check';
import { NO_POSITION, samplePhoto, spot } from '@test/samples';
import { awayText } from './repeatOrder';

test('no distance is given to someone who stands where the photo was taken', () => {
  const fixOfOneSpot = fc
    .tuple(
      fc.integer({ min: 3, max: 300 }),
      fc.integer({ min: 0, max: 99 }),
      fc.integer({ min: 0, max: 359 }),
    )
    .map(([accuracy, percent, degrees]) => {
      const [off, angle] = [(accuracy * percent) / 100, (degrees * Math.PI) / 180];
      return samplePhoto(spot(off * Math.cos(angle), off * Math.sin(angle), accuracy));
    });
  fc.assert(
    fc.property(fixOfOneSpot, fixOfOneSpot, (then, now) => awayText(then, now) === null),
    { seed: 1 },
  );
});

test.each([
  [{}, spot(30, 0), 'Taken 30 m away'],
  [{}, spot(2_300, 0, 150), 'Taken 2.3 km away'],
  [{}, spot(30, 0, 40), null],
  [{}, { ...spot(300, 0), mocked: true }, null],
  [{ mocked: true }, spot(300, 0), null],
  [NO_POSITION, spot(300, 0), null],
])('a photo with %j, seen from %j', (then, now, expected) =>
  expect(awayText(samplePhoto({ ...spot(0, 0), ...then }), samplePhoto(now))).toBe(expected),
);
