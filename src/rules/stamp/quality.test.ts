import fc from 'fast-check';
import { compareQuality, qualityWarning, qualityOf } from './quality';

const take = (brightness: number | null, sharpness: number | null) => ({ brightness, sharpness });

test('darkness comes before blur, and a plain or unchecked photo raises nothing', () => {
  const takes = [take(120, 0.7), take(120, 0.2), take(10, 0.2), take(120, null), take(null, null)];
  expect(takes.map(qualityOf)).toEqual([null, 'blurred', 'dark', null, null]);
});

test('a dismissed hint is no flag', () => {
  const flags = [false, true].map((isQualityAccepted) =>
    qualityWarning({ ...take(120, 0.2), isQualityAccepted }),
  );
  expect(flags).toMatchObject([{ text: 'Looks blurred', remedy: 'retake' }, null]);
});

test.each([
  [take(120, 0.2), take(125, 0.7), { sharpness: 'better', light: null }],
  [take(120, 0.68), take(150, 0.7), { sharpness: null, light: null }],
  [take(120, 0.7), take(10, 0.1), { sharpness: null, light: 'worse' }],
  [take(35, 0.7), take(110, 0.7), { sharpness: null, light: 'better' }],
  [take(4, null), take(8, null), { sharpness: null, light: null }],
  [take(null, null), take(120, 0.7), { sharpness: null, light: null }],
])('from %j to %j', (previous, next, changes) => {
  expect(compareQuality(previous, next)).toEqual(changes);
});

test('swapping two takes swaps better and worse', () => {
  const takes = fc.record({
    brightness: fc.option(fc.nat(255)),
    sharpness: fc.option(fc.nat(100).map((n) => n / 100)),
  });
  const opposite = (change: string | null) => change && (change === 'better' ? 'worse' : 'better');
  const property = fc.property(takes, takes, (a, b) => {
    expect(Object.values(compareQuality(b, a))).toEqual(Object.values(compareQuality(a, b)).map(opposite));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
