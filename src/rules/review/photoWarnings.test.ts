import { NO_POSITION, samplePhoto, sampleVisit, spot } from '@test/samples';
import { openWarningsText, reviewWarnings } from './photoWarnings';

const ONLINE = { isOnline: true };
const visitOf = (...changes: object[]) => ({
  visit: sampleVisit(),
  photos: changes.map((change, index) =>
    samplePhoto({ id: `${index}`, lineageId: `${index}`, slot: index + 1, ...spot(0, 0), ...change }),
  ),
});
const textsOf = (record) =>
  record.photos.map((photo) =>
    reviewWarnings(photo, record, ONLINE)
      .map(({ text }) => text)
      .join('; '),
  );
const at = (time: string) => ({ capturedAt: new Date(`2027-01-${time}:00+05:30`).toISOString() });

test('warnings come worst first, and 50 m is not yet weak', () => {
  const doubtful = { ...spot(900, 0, 50.2), mocked: true, address: null, brightness: 3, ...at('08T10:00') };
  expect(textsOf(visitOf({ accuracyM: 50 }, {}, doubtful, NO_POSITION, { accuracyM: null }))).toEqual([
    '',
    '',
    'Too dark; Mocked location; 900 m from others; Weak GPS ±51 m; Taken another day; No address',
    'No location',
    'Accuracy unknown',
  ]);
});

test.each([
  [['06T23:59', '07T00:00'], []],
  [['06T22:30', '06T23:40', '07T01:30'], []],
  [['06T06:00', '06T21:00'], []],
  [['06T18:00', '07T08:00'], [1]],
  [['06T10:00', '07T10:00', '07T10:05'], [0]],
])('of %j, those from another day are %j', (times, flagged) => {
  const texts = textsOf(visitOf(...times.map(at)));
  expect(texts.flatMap((text, index) => (text === 'Taken another day' ? [index] : []))).toEqual(flagged);
});

test.each([{ accuracyM: 72 }, NO_POSITION])('after a retake with %j, another is not advised', (signal) => {
  const [first, retake] = [samplePhoto(signal), samplePhoto({ ...signal, id: 'retake' })];
  const adviceOf = (photo, ...removed) => {
    const photos = [photo, ...removed.map((take) => ({ ...take, state: 'removed', slot: null }))];
    return reviewWarnings(photo, { visit: sampleVisit(), photos }, ONLINE)[0];
  };
  expect(adviceOf(first)).toMatchObject({ remedy: 'retake' });
  for (const warning of [adviceOf(retake, first), adviceOf(first, retake)]) {
    expect(warning).toMatchObject({ remedy: null, advice: expect.stringContaining('It can stay') });
  }
});

test('a photo stamped before the clock was found wrong is flagged, and the right one is not', () => {
  const indoors = {
    ...NO_POSITION,
    ...at('03T10:00'),
    timeError: { errorMs: -3 * 86_400_000, isSure: true },
  };
  const corrected = { ...at('06T10:02'), clockErrorMs: -3 * 86_400_000 };
  expect(textsOf(visitOf(indoors, indoors, corrected, { ...NO_POSITION, ...at('06T10:30') }))).toEqual([
    'Time is 3 days behind; No location',
    'Time is 3 days behind; No location',
    '',
    'No location',
  ]);
});

test('Refresh is advised only when it can work', () => {
  const record = visitOf({ address: null });
  const mentions = (lookup, visit = record.visit) => {
    const [{ text, advice, remedy }] = reviewWarnings(record.photos[0], { ...record, visit }, lookup);
    return /refresh/i.test(text + advice + remedy);
  };
  expect([
    mentions(ONLINE),
    mentions({ isOnline: false }),
    mentions({ isOnline: true, isLookupOn: false }),
    mentions(ONLINE, sampleVisit({ status: 'finalized' })),
  ]).toEqual([true, false, false, false]);
});

test('the open warnings are summed up, without those dismissed', () => {
  const dark = { brightness: 3 };
  expect(openWarningsText(visitOf({ address: null }, { address: null }, dark), { 0: 'lost' })).toBe(
    '2 photos have no address, 1 is missing its file, 1 is too dark',
  );
  expect(openWarningsText(visitOf({}, { ...dark, isQualityAccepted: true }), {})).toBeNull();
});

describe('the advice on a poor fix', () => {
  /** `takes` are photo 3's in the order taken, and the one at `liveAt` is in the visit. */
  const adviceOf = (takes: object[], liveAt: number, locationAccess?) => {
    const record = visitOf(
      {},
      {},
      ...takes.map((take, index) => ({
        ...take,
        lineageId: '2',
        ...(index === liveAt ? { slot: 3 } : { state: 'removed', slot: null }),
      })),
    );
    const [{ advice, remedy }] = reviewWarnings(record.photos[2 + liveAt], record, {
      ...ONLINE,
      locationAccess,
    });
    return `${advice} ${remedy}`;
  };
  const WEAK = { accuracyM: 150 };

  test.each([
    [[{}, WEAK], 1, 'The earlier take in Removed has a better fix, ±8 m. null'],
    [[{ accuracyM: 60 }, NO_POSITION], 1, 'The earlier take in Removed has a better fix, ±60 m. null'],
    [[{}, { mocked: true }], 1, 'The earlier take in Removed has a better fix, ±8 m. null'],
    [[WEAK, {}], 0, 'A later take in Removed has a better fix, ±8 m. null'],
    [[spot(11_000, 0), WEAK], 1, 'Retake it under open sky. retake'],
    [[{ mocked: true }, WEAK], 1, 'Retake it under open sky. retake'],
  ])('points to Removed only for a better take of the site: %j', (takes, liveAt, expected) =>
    expect(adviceOf(takes, liveAt)).toBe(expected),
  );

  test.each([
    ['refused', NO_POSITION, 'Location access is denied. Allow it in system settings, then retake. null'],
    ['off', WEAK, 'Location is switched off. Switch it on, then retake. null'],
    ['approximate', WEAK, 'Allow precise location in system settings, then retake. null'],
    ['granted', NO_POSITION, 'Retake it once GPS has a fix. retake'],
  ])('with location %s is what can be done now', (access, take, expected) =>
    expect(adviceOf([take], 0, access)).toBe(expected),
  );
});
