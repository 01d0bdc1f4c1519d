import { isVague } from './photoAddress';

test.each(['India', 'Maharashtra', 'MH, India', 'Unnamed Road, Goa, India'])('%s is vague', (address) =>
  expect(isVague({ landmark: null, address })).toBe(true),
);

test.each([
  'Kasba Peth, Pune',
  'Wadgaon, India',
  'Kumasi, Ghana',
  'Orchard Road, Singapore',
  'Wagholi, Maharashtra, India',
  'Goa 403001, India',
  '中国北京市东城区东长安街',
])('%s is not', (address) => expect(isVague({ landmark: null, address })).toBe(false));

test('a landmark of its own makes it a place', () => {
  expect(isVague({ landmark: 'Tadoba Reserve', address: 'Maharashtra, India' })).toBe(false);
  expect(isVague({ landmark: 'Maharashtra', address: 'Maharashtra, India' })).toBe(true);
});
