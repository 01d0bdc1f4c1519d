import fc from 'fast-check';
import { formatAmount, readAmount } from './amount';

test.each([
  ['1,50,000', 150000],
  ['150,000.50', 150000.5],
  ['₹ 150000', 150000],
  ['Rs. 1,50,000/-', 150000],
  ['rs.500 only', 500],
  ['1 50 000 INR', 150000],
  ['1\u00a0500', 1500],
  ['१,५०,०००', 150000],
  ['௧௫௦.௫', 150.5],
  ['১২৩', 123],
  ['１２，０００', 12000],
  ['\u200e 0 ', 0],
  ['.5', 0.5],
  ['007.', 7],
  ['  ', null],
])('reads %s', (typed, value) => expect(readAmount(typed)).toEqual({ value }));

test.each([
  ['1,5', 'comma'],
  ['1,50', 'comma'],
  ['0,500', 'comma'],
  ['1.500,50', 'comma'],
  ['15 5', 'space'],
  ['1.500', '2 decimals'],
  ['1.50.000', 'decimal point'],
  ['-5', 'negative'],
  ['₹ -5', 'negative'],
  ['1.5 lakh', 'in digits'],
  ['1e5', 'in digits'],
  ['$100', 'in digits'],
  ['₹', 'in digits'],
  ['12345678901234', '13 digits'],
])('refuses %s', (typed, cause) =>
  expect(readAmount(typed)).toEqual({ value: null, problem: expect.stringContaining(cause) }),
);

test('shows Indian grouping', () => {
  expect([0, 999, 1000, 150000.5, 123456789].map(formatAmount)).toEqual([
    '0',
    '999',
    '1,000',
    '1,50,000.50',
    '12,34,56,789',
  ]);
});

test('any amount reads back from either grouping', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e15 - 1 }), (paise) => {
    const value = paise / 100;
    const typings = [formatAmount(value), value.toLocaleString('en-US'), value.toLocaleString('mr-IN')];
    expect(typings.map(readAmount)).toEqual(Array(3).fill({ value }));
  });
  fc.assert(property, { seed: 1 });
});
