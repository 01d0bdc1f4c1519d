import fc from 'fast-check';
import { metresBetween } from '@/rules/location/coordinates';
import { Locator } from '@/services/location/locator';
import { startWithVisit, VISIT } from './field';
import { deliver } from './phone/location';
import { phone } from './phone/state';
import { spot } from './samples';

// An inspector walks and rides about, and a receiver reports honestly. The truth is where they really are.

const WALKING = 1.5;
const leg = fc.record({
  seconds: fc.integer({ min: 1, max: 35 }),
  speed: fc.constantFrom(0, 0.8, WALKING, WALKING, 15),
  heading: fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
  /** Null for silence. */
  accuracy: fc.constantFrom(null, 4, 12, 65, 65, 2_000),
  secondsBetweenFixes: fc.constantFrom(1, 1, 5),
  /** How much of its accuracy a fix is off by. */
  offBy: fc.constantFrom(0, 0.5, 0.99),
  offHeading: fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
  hasOwnClock: fc.boolean(),
  startsWithPause: fc.constantFrom(false, false, false, true),
});

test('the stamped circle holds an inspector on foot, and no later fix lies outside its fix', async () => {
  const { visits } = await startWithVisit();
  Object.assign(phone, { position: null, permissions: { location: 'granted' } });
  const seen = { onFoot: 0, aged: 0, riding: 0 };

  const walk = async (aheadMs: number, legs: any[]) => {
    jest.clearAllTimers();
    jest.setSystemTime(Date.UTC(2027, 0, 6) + aheadMs);
    const locator = new Locator(visits);
    const sent: { lat: number; lon: number; accuracyM: number; second: number; isHeeded: boolean }[] = [];
    let [east, north, second, lastRide] = [0, 0, 0, -Infinity];
    locator.enter('camera', VISIT);

    for (const { seconds, speed, heading, accuracy, offBy, offHeading, ...receiver } of legs) {
      if (receiver.startsWithPause) [false, true].forEach((isShown) => locator.setForeground(isShown));
      for (let step = 0; step < seconds; step += 1) {
        await jest.advanceTimersByTimeAsync(1_000);
        second += 1;
        east += speed * Math.sin(heading);
        north += speed * Math.cos(heading);
        if (speed > WALKING) lastRide = second;
        if (accuracy !== null && step % receiver.secondsBetweenFixes === 0) {
          const off = accuracy * offBy;
          const point = spot(east + off * Math.sin(offHeading), north + off * Math.cos(offHeading));
          // Tells the fixes of someone standing still apart.
          const lat = point.lat + second * 1e-12;
          // Until they have kept in step for two seconds, fixes by another clock look like cached ones.
          const isHeeded = aheadMs === 0 || !receiver.hasOwnClock || step >= 2;
          sent.push({ lat, lon: point.lon, accuracyM: accuracy, second, isHeeded });
          const timestamp = Date.now() - (receiver.hasOwnClock ? aheadMs : 0);
          deliver({ coords: { latitude: lat, longitude: point.lon, accuracy }, timestamp });
        }

        const { fix } = locator.refresh();
        if (!fix) continue;
        const source = sent.findLast(({ lat }) => lat === fix.lat)!;
        if (second - source.second <= 3) expect(fix.accuracyM).toBe(source.accuracyM);
        else seen.aged += 1;
        const contradicting = sent.filter(
          (later) =>
            later.isHeeded &&
            later.second > source.second &&
            metresBetween(later, source) > later.accuracyM + source.accuracyM,
        );
        expect(contradicting).toEqual([]);
        const isOnFoot = lastRide <= source.second;
        if (isOnFoot) expect(metresBetween(fix, spot(east, north))).toBeLessThanOrEqual(fix.accuracyM! + 5);
        seen[isOnFoot ? 'onFoot' : 'riding'] += 1;
      }
    }
    locator.enter('elsewhere');
  };

  const clocks = fc.constantFrom(0, 0, 2 * 3600_000, -3 * 86_400_000);
  await fc.assert(fc.asyncProperty(clocks, fc.array(leg, { minLength: 3, maxLength: 7 }), walk), {
    seed: 15,
    numRuns: 120,
  });
  expect(Math.min(seen.onFoot, seen.aged, seen.riding)).toBeGreaterThan(200);
});
