import fc from 'fast-check';
import { clockWorld, DAY, HOUR, MINUTE } from './clockWorld';

const RIGHT = { isRight: true, mark: null };
const BY_GPS = { isRight: true, mark: 'GPS time' };
const UNSURE = { isRight: false, mark: 'clock may be wrong' };

async function withKnownError(aheadMs: number) {
  const world = await clockWorld(aheadMs);
  await world.fixes('gps');
  await world.photo();
  return world;
}

test('the start is corrected once, however many photos follow', async () => {
  const world = await withKnownError(-10 * MINUTE);
  for (const minutes of [6, 10]) await world.wait(minutes * MINUTE).then(() => world.photo());
  const { firstPage, marked } = await world.report();
  expect(firstPage).toContain('Visit started 06 Jan 2027 10:42:00');
  expect([marked, firstPage.includes('GPS showed that it was 10 min behind')]).toEqual([[], true]);
});

test("fixes that carry the phone's time do not undo a known error", async () => {
  const world = await withKnownError(2 * HOUR);
  await world.fixes('phone');
  await world.photo();
  await world.lock(15 * MINUTE);
  await world.fixes('phone');
  await world.photo();
  expect((await world.report()).times).toMatchObject({ 'photo 2': BY_GPS, 'photo 3': UNSURE });
});

test('a known error outlasts a restart indoors', async () => {
  const world = await withKnownError(-3 * DAY);
  await world.restart(MINUTE);
  await world.sign();
  const { times, marked, firstPage } = await world.report();
  expect(times).toEqual({ 'visit started': RIGHT, 'photo 1': BY_GPS, signed: UNSURE, generated: UNSURE });
  expect([marked, firstPage.includes('3 days behind')]).toEqual([['signed', 'generated'], true]);
});

test('a located photo from just before the error is known is flagged, and the right one is not', async () => {
  const world = await clockWorld(-3 * DAY);
  await world.photo();
  await world.fixes('gps');
  await world.photo();
  const { times, text } = await world.report();
  expect(times).toMatchObject({ 'photo 1': { mark: 'clock 3 days behind' }, 'photo 2': BY_GPS });
  expect(text.match(/Flagged: \w+ \w+ \w+/g)).toEqual(['Flagged: Time is 3']);
});

test('an indoor photo is flagged though no photo follows the warning, even across a restart', async () => {
  const world = await clockWorld(-3 * DAY);
  await world.photo(false);
  await world.fixes('gps');
  await world.restart(0);
  expect((await world.report()).text).toContain('Flagged: Time is 3 days behind');
});

test('the gap to a located photo is the true one', async () => {
  const world = await clockWorld(20 * MINUTE);
  await world.photo(false);
  await world.wait(15 * MINUTE);
  await world.fixes('gps');
  await world.photo();
  expect((await world.report()).text).toContain('Taken 15 min before photo 2');
});

test.each([
  [20, 15],
  [-20, 15],
  [-20, 20],
])('a clock %i min ahead is not trusted after %i min of sleep', async (ahead, slept) => {
  const world = await withKnownError(ahead * MINUTE);
  await world.lock(slept * MINUTE);
  await world.photo(false);
  const { times, text } = await world.report();
  expect([times['photo 2'], text.includes('Flagged: Time may be wrong')]).toEqual([UNSURE, true]);
});

test('a photo from before a sleep as long as the error is flagged, though fixes agreed with the clock', async () => {
  const world = await clockWorld(20 * MINUTE);
  await world.fixes('phone');
  await world.photo();
  await world.lock(20 * MINUTE);
  await world.fixes('gps');
  expect((await world.report()).times).toMatchObject({ 'visit started': UNSURE, 'photo 1': UNSURE });
});

test('a clock that is set, but not right, gives no GPS time until fixes measure it again', async () => {
  const world = await withKnownError(-3 * DAY);
  await world.setClock(-3 * DAY + 9 * HOUR);
  await world.photo(false);
  expect(world.verdict()).toMatchObject({ isSure: false });
  await world.fixes('gps');
  await world.photo();
  expect((await world.report()).times).toMatchObject({
    'photo 2': { mark: 'clock 3 days behind' },
    'photo 3': BY_GPS,
  });
});

test.each([
  ['in sight of the app', -3 * DAY, (world) => world.setClock(0)],
  ['back, in the system settings', 2 * HOUR, (world) => world.lock(0, 0)],
  ['forward there, as fixes confirm', -3 * DAY, (world) => world.lock(0, 0).then(() => world.fixes('gps'))],
  ['while the app is closed', -3 * DAY, (world) => world.restart(MINUTE, 0).then(() => world.fixes('gps'))],
])('a clock that is put right %s raises no more flags', async (_, aheadMs, putRight) => {
  const world = await withKnownError(aheadMs);
  await putRight(world);
  await world.lock(HOUR);
  await world.restart(HOUR);
  await world.photo();
  await world.sign();
  const { times, marked } = await world.report();
  expect([times, marked]).toMatchObject([{ 'photo 2': RIGHT, signed: RIGHT, generated: RIGHT }, []]);
});

test('a photo from before a right clock was set wrong is not flagged', async () => {
  const world = await clockWorld(0);
  await world.photo();
  await world.lock(0, -DAY);
  await world.fixes('gps');
  await world.photo();
  const { times, marked } = await world.report();
  expect([times, marked]).toMatchObject([
    { 'visit started': RIGHT, 'photo 1': RIGHT, 'photo 2': BY_GPS },
    [],
  ]);
});

// No pause is as long as an error, or as the difference of two: nothing could tell that from a correction.
const error = fc.constantFrom(0, 0, -10 * MINUTE, 20 * MINUTE, 2 * HOUR, -3 * DAY, -3652 * DAY);
const pause = fc.constantFrom(0, 40_000, 47 * MINUTE, 9 * HOUR);
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('fixes'), carrying: fc.constantFrom('gps', 'phone') }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('photo'), isLocated: fc.boolean() }) },
  fc.record({ kind: fc.constant('wait'), ms: fc.integer({ min: 0, max: 40_000 }) }),
  fc.record({ kind: fc.constantFrom('lock', 'restart'), ms: pause }),
  fc.record({ kind: fc.constant('set'), to: error, where: fc.constantFrom('inSight', 'lock', 'restart') }),
);

test('once a fix has shown the clock to be wrong, each time in the report is right or marked', async () => {
  const seen = { corrected: 0, marked: 0, unmarked: 0 };
  const visit = async (firstError: number, steps: any[], last: any[]) => {
    const world = await clockWorld(firstError);
    let [photos, wasShown, wasRight] = [0, false, firstError === 0];
    let wasSetUnseen = false;
    const take = async (next) => {
      if (next.kind === 'fixes') {
        wasShown ||= next.carrying === 'gps' && world.aheadMs() !== 0;
        await world.fixes(next.carrying);
      } else if (next.kind === 'photo') {
        if ((photos += 1) <= 6) await world.photo(next.isLocated);
      } else if (next.kind === 'set') {
        // Set forward behind the app's back, a clock looks exactly as if the phone had slept. So that happens
        // only to one that is never right, or as its last correction.
        const isUnseen = next.where !== 'inSight' && next.to > world.aheadMs();
        if (isUnseen ? wasRight : wasSetUnseen && (wasRight || next.to === 0)) return;
        wasRight ||= next.to === 0;
        wasSetUnseen ||= isUnseen;
        await (next.where === 'inSight' ? world.setClock(next.to) : world[next.where](0, next.to));
      } else {
        await world[next.kind](next.ms);
      }
    };
    for (const next of [...steps, { kind: 'photo', isLocated: true }]) await take(next);
    await world.sign();
    for (const next of last) if (next.kind !== 'photo') await take(next);

    const { times, marked } = await world.report();
    for (const [name, { isRight, mark }] of Object.entries(times)) {
      const isMarked = mark !== null && mark !== 'GPS time';
      expect({ name, isMarked }).toEqual({ name, isMarked: marked.includes(name) });
      if (mark === 'GPS time' || (wasShown && !isMarked))
        expect({ name, isRight }).toEqual({ name, isRight: true });
      if (!wasShown) expect(mark).toBeNull();
      else seen[isMarked ? 'marked' : mark ? 'corrected' : 'unmarked'] += 1;
    }
  };
  const steps = (maxLength: number) => fc.array(step, { maxLength, size: 'max' });
  await fc.assert(fc.asyncProperty(error, steps(14), steps(3), visit), {
    seed: 15,
    numRuns: 100,
  });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
