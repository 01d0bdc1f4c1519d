import fc from 'fast-check';
import { samplePhoto, sampleVisit, spot } from '@test/samples';
import { siteCheck } from './sameSite';

// The truth is where each visit took place. An honest fix lands anywhere within its accuracy; a mocked one, anywhere.

const shot = fc.record({
  standing: fc.integer({ min: -45, max: 45 }),
  accuracyM: fc.constantFrom(3, 8, 40, 300, 2_300, null),
  error: fc.constantFrom(-1, 0, 1),
  mockedTo: fc.constantFrom(null, null, null, 0, 2_300),
});
const shots = fc.array(shot, { minLength: 1, maxLength: 6 });
const photosAt = (site: number, taken) =>
  taken.map(({ standing, accuracyM, error, mockedTo }) =>
    samplePhoto({
      ...spot(mockedTo ?? site + standing + error * (accuracyM ?? 50), 0, accuracyM),
      mocked: mockedTo !== null,
    }),
  );

test('a visit is called the same place, or elsewhere, only if it was, and always if its fixes are good', () => {
  const property = fc.property(shots, shots, fc.constantFrom(0, 2_300), (then, now, site) => {
    const started = { at: '2026-10-06T05:00:00.000Z', tzOffset: '+05:30' };
    const history = { repeated: { id: 'old', started, photos: photosAt(0, then) }, ofAccount: [] };
    const { outcome } = siteCheck({ visit: sampleVisit(), photos: photosAt(site, now), history })!;
    const real = (taken) => taken.filter(({ mockedTo }) => mockedTo === null);
    const worst = Math.max(...real([...then, ...now]).map(({ accuracyM }) => accuracyM ?? 50));
    const [truth, isKnowable] = site === 0 ? ['same', worst <= 3] : ['elsewhere', worst <= 300];
    if (real(now).length === 0) expect(outcome).toBe('noPlaceNow');
    else if (real(then).length === 0) expect(outcome).toBe('noPlaceThen');
    else expect(isKnowable ? [truth] : [truth, 'maybeSame']).toContain(outcome);
  });
  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
