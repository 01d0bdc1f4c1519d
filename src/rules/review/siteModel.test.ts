import fc from 'fast-check';
import { spot } from '@test/samples';
import { farDistances } from './farRule';

// The truth is where the inspector stood, in metres. An honest fix lands anywhere within its accuracy of that.

const metres = (max: number) => fc.integer({ min: -max, max });
const fixAt = (east: fc.Arbitrary<number>, north: fc.Arbitrary<number>, accuracies: (number | null)[]) =>
  fc
    .tuple(east, north, fc.constantFrom(...accuracies), fc.nat(359), fc.constantFrom(0, 0.5, 1))
    .map(([x, y, accuracyM, degrees, share]) => {
      const [radius, angle] = [accuracyM ?? 50, (degrees * Math.PI) / 180];
      const told = { x: x + share * radius * Math.cos(angle), y: y + share * radius * Math.sin(angle) };
      return { ...spot(told.x, told.y, accuracyM), mocked: false, told, radius };
    });
const GOOD = [3, 8, 8, 40, null];
const ANY = [...GOOD, 72, 100, 150, 900];
const alongARoad = (step: number) => fc.nat(5).map((count) => count * step);
const anyVisit = fc
  .constantFrom(60, 130, 290, 450, 600)
  .chain((step) => fc.array(fixAt(alongARoad(step), metres(60), ANY), { minLength: 2, maxLength: 6 }));
const faked = fc.array(fixAt(alongARoad(450), metres(60), ANY), { maxLength: 4 });

const isFar = (photos) => farDistances(photos).map((distance) => distance !== null);
const apart = ({ told: a }, { told: b }) => Math.hypot(a.x - b.x, a.y - b.y);
const check = (property) => fc.assert(property, { seed: 1, numRuns: 1_500 });

test('the order of the photos never matters', () => {
  const reordered = anyVisit.chain((photos) =>
    fc.tuple(fc.constant(photos), fc.shuffledSubarray(photos, { minLength: photos.length })),
  );
  check(
    fc.property(reordered, ([photos, shuffled]) => {
      const distances = farDistances(photos);
      expect(farDistances(shuffled)).toEqual(shuffled.map((photo) => distances[photos.indexOf(photo)]));
    }),
  );
});

test('mocked photos change nothing for the real ones', () => {
  check(
    fc.property(anyVisit, faked, (real, fakes) => {
      const mocked = fakes.map((photo) => ({ ...photo, mocked: true }));
      expect(farDistances([...real, ...mocked]).slice(0, real.length)).toEqual(farDistances(real));
    }),
  );
});

test('unflagged photos lie within 1 km of each other, and none has a far photo within 100 m', () => {
  check(
    fc.property(anyVisit, (photos) => {
      const far = isFar(photos);
      // Worse than 50 m is flagged as weak.
      const unflagged = photos.filter(({ radius }, index) => !far[index] && radius <= 50);
      for (const a of unflagged) {
        expect(photos.filter((b, index) => far[index] && apart(a, b) < 99.5)).toEqual([]);
        expect(unflagged.filter((b) => apart(a, b) - a.radius - b.radius > 1_000.5)).toEqual([]);
      }
    }),
  );
});

test('when most photos were truly taken at one house, exactly those from elsewhere are far', () => {
  const atHouse = fc.array(fixAt(metres(30), metres(30), GOOD), { minLength: 3, maxLength: 4 });
  const elsewhere = fc.array(fixAt(fc.constantFrom(1_300, 1_700, -20_000), metres(60), GOOD), {
    maxLength: 2,
  });
  check(
    fc.property(atHouse, elsewhere, (here, there) => {
      expect(isFar([...here, ...there])).toEqual([...here.map(() => false), ...there.map(() => true)]);
    }),
  );
});
