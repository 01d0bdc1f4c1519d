import { formatForFileName, formatMoment, momentOf, offsetInZone } from './time';

const instant = new Date('2026-12-31T20:12:07.900Z');

test.each([
  ['Asia/Kolkata', '01 Jan 2027 01:42:07 +05:30', '20270101_0142'],
  ['Asia/Kathmandu', '01 Jan 2027 01:57:07 +05:45', '20270101_0157'],
  ['Asia/Dubai', '01 Jan 2027 00:12:07 +04:00', '20270101_0012'],
  ['Pacific/Chatham', '01 Jan 2027 09:57:07 +13:45', '20270101_0957'],
  ['America/St_Johns', '31 Dec 2026 16:42:07 -03:30', '20261231_1642'],
  ['GMT-0330', '31 Dec 2026 16:42:07 -03:30', '20261231_1642'],
  ['UTC', '31 Dec 2026 20:12:07 +00:00', '20261231_2012'],
])('shows a moment in %s', (zone, text, fileName) => {
  const moment = momentOf(instant, offsetInZone(instant, zone));
  expect([formatMoment(moment), formatForFileName(moment)]).toEqual([text, fileName]);
});

test('finds the offset of a zone that is a day behind', () => {
  expect(offsetInZone(new Date('2027-01-01T02:00:00Z'), 'Pacific/Marquesas')).toBe(-570);
});
