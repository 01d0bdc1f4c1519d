import { acceptFix, freshFix, NO_FIXES } from './fixFreshness';

const WALL = 1_800_000_000_000;
const HOUR = 3600;

/** Each report is [seconds of arrival, seconds of its timestamp]. Gives the index of the fix in force. */
function inForce(reports: number[][], atSecond: number) {
  const history = reports.reduce((earlier, [arrival, stamp], lat) => {
    const fix = { lat, lon: 1, accuracyM: 5, altitudeM: null, mocked: false };
    return acceptFix(
      earlier,
      { fix, timestamp: WALL + stamp * 1000 },
      { wall: WALL + arrival * 1000, monotonic: arrival * 1000 },
    );
  }, NO_FIXES);
  return freshFix(history, atSecond * 1000)?.lat ?? null;
}

test.each([
  ['a fresh fix lasts 30 s', [[0, 0]], 30, 0],
  ['and no longer', [[0, 0]], 30.1, null],
  ['a first fix has only the rest of its 30 s', [[0, -25]], 6, null],
  [
    'a repeated fix does not get younger',
    [
      [0, 0],
      [20, 0],
    ],
    31,
    null,
  ],
  ['a cached fix is not trusted', [[0, -HOUR]], 0, null],
  [
    'nor are two of them replayed together',
    [
      [0, -HOUR],
      [0.005, 1 - HOUR],
    ],
    1,
    null,
  ],
  [
    'the live fix after it is',
    [
      [0, -HOUR],
      [1, 1],
    ],
    1,
    1,
  ],
  [
    'a cached fix does not displace a live one',
    [
      [0, 0],
      [1, -20],
    ],
    1,
    0,
  ],
  [
    'a clock that is ahead costs two seconds',
    [
      [0, -HOUR],
      [1, 1 - HOUR],
      [2, 2 - HOUR],
    ],
    32,
    2,
  ],
  [
    'so does one that is behind',
    [
      [0, HOUR],
      [1, 1 + HOUR],
      [2, 2 + HOUR],
    ],
    2,
    2,
  ],
])('%s', (_, reports, second, expected) => expect(inForce(reports, second)).toBe(expected));
