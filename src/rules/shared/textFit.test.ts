import { wrapText } from './textFit';

test('every line of an Urdu paragraph runs right to left, also one that starts with a Latin word', () => {
  expect(wrapText('رقم SBI نے', 2.5)).toEqual(['رقم', 'SBI', 'نے'].map((line) => `\u202b${line}\u202c`));
  expect(wrapText('SBI رقم', 2.5)).toEqual(['SBI', 'رقم']);
});

test('a word wider than the line breaks between letters, never before a mark', () => {
  expect(wrapText('किकिकि', 1.6)).toEqual(['कि', 'कि', 'कि']);
});
