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
  ['\u200c\u00ad', null],
  ['₹\u200e1,50,000', 150000],
  ['150\u00ad000', 150000],
  ['Rs.1,50,000/- Only.', 150000],
  ['150000/–', 150000],
  ['INR: 1,50,000.00 / = only', 150000],
  ['रु. १५००/- मात्र', 1500],
  ['₹.5000', 5000],
  ['₹.50', 50],
  ['Rs.50', 50],
  ['₹0.50', 0.5],
  ['150000,50', 150000.5],
  ['1500,5', 1500.5],
  ['1\u202f50\u202f000,50', 150000.5],
  ['5 lakh', 500000],
  ['2.5 cr', 25000000],
  ['Rs. 1.1 Lacs only', 110000],
  ['₹12.345L', 1234500],
  ['1,200 Cr.', 12000000000],
  ['२ करोड़', 20000000],
  ['50k', 50000],
  ['Rs.5 lakh', 500000],
  ['Rs. .5 lakh', 50000],
  ['₹ 0.75 crore', 7500000],
  ['₹. 5 lakh', 500000],
  ['Rs .5000', 5000],
  ['Rs .1,50,000', 150000],
])('reads %s', (typed, value) => expect(readAmount(typed)).toEqual({ value }));

test.each([
  ['Rs .5 lakh', 'Write 0.5 or 5'],
  ['₹ .75 crore', 'Write 0.75 or 75'],
  ['₹.5 lakh', 'Write 0.5 or 5'],
  ['INR.5L', 'Write 0.5 or 5'],
  ['रुपये.5 लाख', 'Write 0.5 or 5'],
  ['Rs .50', 'Write 0.50 or 50'],
  ['1,5', 'comma'],
  ['1,50', 'comma'],
  ['0,500', 'comma'],
  ['1.500,50', 'comma'],
  ['15 5', 'space'],
  ['1.500', '2 decimals'],
  ['1.50.000', 'decimal point'],
  ['-5', 'negative'],
  ['₹ -5', 'negative'],
  ['150,50', 'comma'],
  ['1,50,00', 'comma'],
  ['1,5 lakh', 'comma'],
  ['12\v50', 'space'],
  ['—5', 'negative'],
  ['500-', 'in digits'],
  ['lakh', 'in digits'],
  ['1 crore 20 lakh', 'one number'],
  ['5-6 lakh', 'one number'],
  ['1.23456789 lakh', '2 decimals'],
  ['1,50,000.00 Cr', 'credit'],
  ['9999999 crore', '13 digits'],
  ['1e5', 'in digits'],
  ['$100', 'in digits'],
  ['₹', 'in digits'],
  ['12345678901234', '13 digits'],
])('refuses %s', (typed, cause) => {
  expect(readAmount(typed)).toEqual({ value: null, problem: expect.stringContaining(cause) });
  // The keypad has only digits and a point.
  expect(readAmount(typed).problem).not.toMatch(/\d,\d|\d (lakh|cr)|write “/i);
});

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

test('an amount reads the same however it is dressed', () => {
  const openings = fc.constantFrom(
    '',
    '₹',
    '₹ ',
    '₹.',
    'Rs',
    'Rs.',
    'RS. ',
    'INR ',
    'Rupees ',
    '\u202a₹\u200e',
  );
  const closings = fc.constantFrom(
    '',
    '/-',
    ' /–',
    '/—',
    '/=',
    '/- Only.',
    ' only',
    ' Rs.',
    '\u200c',
    '\r\n',
  );
  const property = fc.property(fc.nat(1e11), openings, closings, (paise, opening, closing) => {
    const value = paise / 100;
    const typings = [formatAmount(value), value.toFixed(2)];
    if (value >= 1000) typings.push(value.toFixed(2).replace('.', ','));
    for (const typed of typings) expect(readAmount(opening + typed + closing)).toEqual({ value });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('lakhs and crores are exact', () => {
  const property = fc.property(fc.nat(99_999), (hundredths) => {
    const typed = (hundredths / 100).toFixed(2);
    expect(readAmount(`${typed} lakh`).value).toBe(hundredths * 1_000);
    expect(readAmount(`${typed}cr`).value).toBe(hundredths * 100_000);
  });
  fc.assert(property, { seed: 1 });
});

test('a megabyte is refused for its length', () => {
  expect(readAmount(`1${' '.repeat(1e6)}x`).problem).toContain('at most 40 characters');
});
