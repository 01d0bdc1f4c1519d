import { samplePhoto, sampleVisit } from '@test/samples';
import { withTrueStart } from './earlierTimes';

const PHOTO = samplePhoto({ capturedAt: '2027-01-06T05:10:00.000Z', clockErrorMs: -3 * 86_400_000 });

test.each([
  ['by the wrong clock', '2027-01-03T05:00:00.000Z', '2027-01-06T05:00:00.000Z'],
  ['by GPS time', '2027-01-06T05:00:00.000Z', '2027-01-06T05:00:00.000Z'],
  ['a week before', '2026-12-30T05:00:00.000Z', '2026-12-30T05:00:00.000Z'],
])('a visit that was dated %s starts when it really did', (_, createdAt, expected) => {
  const once = withTrueStart(sampleVisit({ createdAt }), PHOTO);
  expect([once.createdAt, withTrueStart(once, PHOTO).createdAt]).toEqual([expected, expected]);
});
