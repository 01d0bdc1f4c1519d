import { refreshSummary } from './refreshSummary';

const summary = (...misses: (string | null)[]) =>
  refreshSummary(misses.map((miss, index) => ({ slot: index + 1, miss })));

test('photos that still have no address are named, by reason', () => {
  expect(summary(null)).toBe('Address added.');
  expect(summary(null, null)).toBe('Address added to 2 of 2 photos.');
  expect(summary('None.', null, 'Failed.', 'None.', 'None.')).toBe(
    'Address added to 1 of 5 photos. Photos 1, 4 and 5: None. Photo 3: Failed.',
  );
});
