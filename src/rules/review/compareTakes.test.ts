import { NO_POSITION, samplePhoto, sampleVisit, spot } from '@test/samples';
import { compareTakes } from './compareTakes';
import { reviewWarnings } from './photoWarnings';
import { livePhotos, placePhoto } from './slots';
import { warningsIfKept } from './warningsIfKept';

const HERE = { ...spot(0, 0), brightness: 120, sharpness: 0.9 };
const BLURRED = { sharpness: 0 };
const DARK = { brightness: 3 };
const NOWHERE = { ...NO_POSITION, address: null };
const NEXT_DAY = { capturedAt: '2027-01-07T05:12:07.000Z' };
const SITE = [spot(0, 3), spot(3, 0)];

/** Photo 1 has just been retaken. */
function takesOf(before: object, after: object, others: object[] = SITE, failures = {}) {
  const previous = samplePhoto({ ...HERE, id: 'previous', state: 'removed', slot: null, ...before });
  const next = samplePhoto({ ...HERE, id: 'next', ...after });
  const rest = others.map((other, index) =>
    samplePhoto({
      ...HERE,
      id: `${index}`,
      lineageId: `${index}`,
      slot: index + 2,
      rank: index + 2,
      ...other,
    }),
  );
  return { previous, next, failures, record: { visit: sampleVisit(), photos: [previous, ...rest, next] } };
}

const linesOf = (...args: Parameters<typeof takesOf>) =>
  compareTakes(takesOf(...args)).map(({ verdict, text }) => `${verdict}: ${text}`);
const verdicts = (...args: Parameters<typeof takesOf>) =>
  linesOf(...args).filter((line) => !line.startsWith('note'));

test.each([
  [{}, spot(40, 0), []],
  [BLURRED, {}, ['better: Sharper', 'better: Clears “Looks blurred”']],
  [BLURRED, { brightness: null, sharpness: null }, []],
  [{}, BLURRED, ['worse: Looks blurred']],
  [BLURRED, BLURRED, ['still: Looks blurred, like the previous photo']],
  [BLURRED, DARK, ['worse: Too dark (before: Looks blurred)']],
  [spot(300, 0, 500), {}, ['better: Clears “Weak GPS ±500 m”']],
  [{ accuracyM: 90 }, { accuracyM: 72 }, ['still: Weak GPS ±72 m (before: Weak GPS ±90 m)']],
  [{ address: null }, NOWHERE, ['worse: No location (before: No address)']],
  [spot(20_003, 0), {}, ['better: Clears “20.0 km from others”']],
  [spot(803, 0), spot(803, 0, 900), ['worse: Weak GPS ±900 m (before: 800 m from others)']],
  [{}, spot(20_003, 0), ['worse: 20.0 km from others']],
  [{}, NEXT_DAY, ['worse: Taken another day']],
  [{ address: null }, { address: null, stampedPath: null }, []],
])('from %j to %j', (before, after, expected) => expect(verdicts(before, after)).toEqual(expected));

test("a visit's only photo is compared by both accuracies, and by its day", () => {
  expect(verdicts(spot(0, 0, 500), spot(300, 0), [])).toEqual(['better: Clears “Weak GPS ±500 m”']);
  expect(verdicts({}, spot(300, 0), [])).toEqual(['worse: The new photo was taken elsewhere, 300 m away']);
  expect(linesOf({}, NEXT_DAY, [])).toEqual([
    'note: The previous photo is of 06 Jan 2027. Taken 0 m from the previous photo.',
  ]);
});

test('what a take would do to the other photos is named', () => {
  expect(verdicts({}, NEXT_DAY, [{}, NEXT_DAY])).toEqual([
    'worse: Adds “Taken another day” to photo 2',
    'better: Clears “Taken another day” on photo 3',
  ]);
});

test('no difference is claimed only where sharpness could be judged', () => {
  expect(linesOf({}, {})).toEqual([expect.stringContaining('No clear difference found.')]);
  expect(linesOf({}, { sharpness: null })).toEqual([expect.stringMatching(/^note: Sharpness could not be/)]);
  expect(linesOf({}, { brightness: null, sharpness: null }).join()).not.toMatch(/Sharpness|difference/);
});

test('a missing file is named', () => {
  expect(verdicts({}, {}, SITE, { previous: 'lost' })).toEqual(['better: Clears “Photo file is missing”']);
});

describe('whatever is wrong with either take', () => {
  const FLAWS = [
    {},
    BLURRED,
    DARK,
    NOWHERE,
    NEXT_DAY,
    spot(11_000, 0),
    { accuracyM: 150 },
    { mocked: true },
    { address: null },
  ];
  const cases = [[], [{}], SITE, [{}, NEXT_DAY]].flatMap((others) =>
    FLAWS.flatMap((before) => FLAWS.map((after) => takesOf(before, after, others))),
  );
  const reviewAfterKeeping = (take, record) => {
    const kept = { ...record, photos: placePhoto(record.photos, take.id) };
    return livePhotos(kept.photos).map((photo) => reviewWarnings(photo, kept, { isOnline: true }));
  };

  test('the comparison names each warning by which Review would differ', () => {
    for (const takes of cases) {
      const [before, after] = [takes.previous, takes.next].map((take) =>
        reviewAfterKeeping(take, takes.record),
      );
      const said = compareTakes(takes)
        .map(({ text }) => text)
        .join();
      const onlyIn = (these, those) =>
        these.flatMap((warnings, index) =>
          warnings.filter(({ kind }) => those[index].every((other) => other.kind !== kind)),
        );
      for (const { text } of [...onlyIn(before, after), ...onlyIn(after, before)])
        expect(said).toContain(text);
    }
  });

  test('Removed shows the warnings that restoring would give', () => {
    for (const { previous, record } of cases) {
      const [restored] = reviewAfterKeeping(previous, record);
      expect(warningsIfKept(previous, record).map(({ text }) => text)).toEqual(
        restored.map(({ text }) => text),
      );
    }
  });
});

test.each([1500, null])('says nothing of the distance between two fixes of accuracy %p', (accuracyM) => {
  expect(linesOf({ accuracyM }, { accuracyM }).join()).not.toContain('from the previous photo');
});
