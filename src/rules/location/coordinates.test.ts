import fc from 'fast-check';
import { formatCoordinates, metresBetween, placeKey } from './coordinates';

test.each([
  [18.5204, 73.8567, '18.520400° N, 73.856700° E', `18°31'13.4"N 73°51'24.1"E`],
  [-33.8568, -70.6483, '33.856800° S, 70.648300° W', `33°51'24.5"S 70°38'53.9"W`],
  [0, 0, '0.000000° N, 0.000000° E', `0°00'00.0"N 0°00'00.0"E`],
  [9.9999999, -179.9999999, '10.000000° N, 180.000000° W', `10°00'00.0"N 180°00'00.0"W`],
])('formats %s, %s', (lat, lon, decimal, dms) => {
  expect([formatCoordinates({ lat, lon }, 'decimal'), formatCoordinates({ lat, lon }, 'dms')]).toEqual([
    decimal,
    dms,
  ]);
});

test('DMS never shows 60 and stays within its rounding', () => {
  const property = fc.property(fc.double({ min: 0, max: 90, noNaN: true }), (lat) => {
    const [degrees, minutes, seconds] = formatCoordinates({ lat, lon: 0 }, 'dms')
      .match(/[\d.]+/g)!
      .map(Number);
    expect(Math.max(minutes, seconds)).toBeLessThan(60);
    expect(Math.abs(degrees * 3600 + minutes * 60 + seconds - lat * 3600)).toBeLessThan(0.0501);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('distances and keys work across the date line and the equator', () => {
  expect(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
  expect(placeKey({ lat: -0.00001, lon: 73.85674 })).toBe('0.0000,73.8567');
});
