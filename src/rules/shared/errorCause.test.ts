import fc from 'fast-check';
import { withoutPrivateText } from './errorCause';

test.each([
  'Error: the stamped image was cut off',
  'Error code 14: unable to open database file',
  'UNIQUE constraint failed: photos.visitId, photos.slot',
  'Caused by: java.io.IOException: write failed: ENOSPC (No space left on device)',
  'Cannot read property of undefined',
  'The operation could not be … (kCLErrorDomain error 8.)',
])('keeps %s', (message) => expect(withoutPrivateText(message)).toBe(message));

test.each([
  ['Unable to open file:///app/Visit_01234_20270106_1042.pdf now', 'Unable to open …'],
  ['No address for 18.5204, 73.8567', 'No address for …'],
  ['Invalid value "ramesh kumar" in row', 'Invalid value … in …'],
  ['Could not find Ramesh Kumar at 4 Main Rd', 'Could not … at …'],
  ['No such file: /storage/My ramesh kumar files/a.pdf', 'No such file: …'],
  ['bad गोदाम for SBIN0001234', 'bad … for …'],
])('strips %s', (message, kept) => expect(withoutPrivateText(message)).toBe(kept));

test('no digit, path or other script gets through', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(...'ab Z019./:@_"क') }), (message) => {
    expect(withoutPrivateText(message)).not.toMatch(/[\d/@क]/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
