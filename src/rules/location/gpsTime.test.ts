import { clockErrorOf } from './gpsTime';

const GPS = Date.UTC(2027, 0, 6);
const [MINUTE, DAY] = [60_000, 86_400_000];

test.each([
  ['3 days behind, after 20 minutes of sleep', -3 * DAY, 20 * MINUTE, -3 * DAY],
  ['3 days ahead, after 20 minutes of sleep', 3 * DAY, 20 * MINUTE, 3 * DAY],
  ['3 days behind, then corrected', -3 * DAY, 3 * DAY, null],
  ['3 days ahead, then corrected', 3 * DAY, -3 * DAY, null],
  ['10 years behind, then set forward a year', -3650 * DAY, 365 * DAY, null],
  ['10 minutes behind, then 9 minutes on', -10 * MINUTE, 9 * MINUTE, null],
  ['4 minutes behind', -4 * MINUTE, 0, null],
])('a clock that is %s', (_, error, jump, expected) => {
  const reading = { timestamp: GPS, wall: GPS + error, monotonic: 0 };
  expect(clockErrorOf(reading, { wall: reading.wall + MINUTE + jump, monotonic: MINUTE })).toBe(expected);
});
