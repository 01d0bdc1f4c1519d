import fc from 'fast-check';
import { FIX_MAX_AGE_MS } from '@/constants/limits';
import { Locator } from '@/services/location/locator';
import { currentMoment } from '@/services/shared/clock';
import { startWithVisit, VISIT } from './field';
import { deliver } from './phone/location';
import { phone } from './phone/state';

// Random streams for the position service, judged against what really happened.

const MINUTE = 60_000;
const accuracy = fc.constantFrom(0, 4, 15, 60, 1200);
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('fixes'), count: fc.integer({ min: 1, max: 5 }), accuracy }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('silence'), ms: fc.integer({ min: 1, max: 40_000 }) }),
  },
  fc.record({ kind: fc.constant('replay'), from: fc.nat(), count: fc.integer({ min: 1, max: 4 }) }),
  fc.record({ kind: fc.constantFrom('cached', 'placeholder'), accuracy }),
  fc.record({
    kind: fc.constant('setClock'),
    aheadMs: fc.constantFrom(0, -20, 20, -4320, -5e6).map((m) => m * MINUTE),
  }),
  fc.record({ kind: fc.constant('sleep'), ms: fc.constantFrom(0, 3_000, 40_000, 60 * MINUTE) }),
);

test('no stamp has a fix older than 30 s or never reported, or a false GPS time', async () => {
  const { visits } = await startWithVisit();
  Object.assign(phone, { position: null, permissions: { location: 'granted' } });
  const seen = { fixes: 0, corrections: 0 };

  const property = fc.asyncProperty(
    fc.boolean(),
    fc.array(step, { minLength: 20, maxLength: 40 }),
    async (hasOwnClock, steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(new Date('2027-01-06T05:12:00Z'));
      const locator = new Locator(visits);
      const reports: { coords: Record<string, number>; timestamp: number; takenAt: number }[] = [];
      let aheadMs = 0;
      const trueTime = () => Date.now() - aheadMs;

      const check = () => {
        const { fix } = locator.refresh();
        const { at, clockErrorMs } = currentMoment();
        expect(Date.parse(at)).toBe(clockErrorMs === null ? Date.now() : trueTime());
        seen.corrections += Number(clockErrorMs !== null);
        if (!fix) return;
        seen.fixes += 1;
        const source = reports.find(
          ({ coords }) => coords.latitude === fix.lat && coords.longitude === fix.lon,
        );
        expect(source!.coords.accuracy).toBeLessThanOrEqual(fix.accuracyM ?? 0);
        expect(trueTime() - source!.takenAt).toBeLessThanOrEqual(FIX_MAX_AGE_MS);
      };
      const pass = async (ms: number) => {
        await jest.advanceTimersByTimeAsync(ms);
        check();
      };
      const report = (metres: number, ageMs: number) => {
        const coords = {
          latitude: 1 + ((reports.length * 37) % 800) / 10,
          longitude: reports.length / 10,
          accuracy: metres,
        };
        const takenAt = trueTime() - ageMs;
        reports.push({ coords, takenAt, timestamp: hasOwnClock ? takenAt : takenAt + aheadMs });
        deliver(reports.at(-1)!);
      };

      locator.enter('camera', VISIT);
      await pass(0);
      for (const next of steps) {
        if (next.kind === 'fixes') {
          for (let left = next.count; left > 0; left -= 1)
            await pass(1_000).then(() => report(next.accuracy, 0));
        } else if (next.kind === 'silence') {
          await pass(next.ms);
        } else if (next.kind === 'replay') {
          for (const old of reports.slice(next.from % (reports.length || 1)).slice(0, next.count))
            await pass(1_000).then(() => deliver(old));
        } else if (next.kind === 'cached') {
          // Of differing ages: old fixes that keep in step with the clock cannot be told from live ones.
          report(next.accuracy, FIX_MAX_AGE_MS + 1 + reports.length * 2_500);
        } else if (next.kind === 'placeholder') {
          deliver({ coords: { latitude: 0, longitude: 0, accuracy: next.accuracy }, timestamp: Date.now() });
        } else if (next.kind === 'setClock') {
          jest.setSystemTime(trueTime() + next.aheadMs);
          aheadMs = next.aheadMs;
        } else if (next.kind === 'sleep') {
          locator.setForeground(false);
          // The monotonic clock stands still meanwhile.
          jest.setSystemTime(Date.now() + next.ms);
          locator.setForeground(true);
        }
        await pass(0);
      }
      locator.enter('elsewhere');
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 150 });
  expect(seen.fixes).toBeGreaterThan(1_000);
  expect(seen.corrections).toBeGreaterThan(100);
});
