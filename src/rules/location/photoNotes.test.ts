import { NO_POSITION, samplePhoto } from '@test/samples';
import { clockNote, nearestLocatedNote } from './photoNotes';

const DAY = 86_400_000;
const at = (seconds: number) => ({ capturedAt: new Date(1.8e12 + seconds * 1000).toISOString() });
const inside = (seconds: number) => samplePhoto({ ...NO_POSITION, ...at(seconds) });
const LOCATED = [samplePhoto({ ...at(0), slot: 2 }), samplePhoto({ ...at(1000), slot: 5 })];

test.each([
  [55, '55 s after photo 2'],
  [820, '3 min before photo 5'],
  [2800, '30 min after photo 5'],
  [2801, null],
])('a photo without location at %i s: %s', (seconds, note) =>
  expect(nearestLocatedNote(inside(seconds), [...LOCATED, inside(seconds)])).toBe(note),
);

test('a located photo needs no note, and a mocked one vouches for none', () => {
  expect(nearestLocatedNote(LOCATED[0], LOCATED)).toBeNull();
  expect(nearestLocatedNote(inside(5), [samplePhoto({ ...at(0), mocked: true })])).toBeNull();
});

test('the gap is between true times, and is not given where one is unknown', () => {
  const door = samplePhoto({ ...at(0), clockErrorMs: -3 * DAY });
  const early = (isSure) => ({ ...inside(55 - (3 * DAY) / 1000), timeError: { errorMs: -3 * DAY, isSure } });
  expect(nearestLocatedNote(early(true), [door])).toBe('55 s after photo 1');
  expect(nearestLocatedNote({ ...early(false), ...at(55) }, [door])).toBeNull();
});

test.each([
  [null, null],
  [-3 * DAY, "The phone's clock was 3 days behind"],
  [360_000, "The phone's clock was 6 min ahead"],
  [5.5 * 3600_000, "The phone's clock was 5 h 30 min ahead"],
  [-3652 * DAY, "The phone's clock was 10 years behind"],
])('a clock error of %s ms', (clockErrorMs, note) =>
  expect(clockNote(samplePhoto({ clockErrorMs }))).toBe(note),
);
