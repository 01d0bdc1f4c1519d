import { wrapText } from './textFit';

test('every line of an Urdu paragraph runs right to left, also one that starts with a Latin word', () => {
  expect(wrapText('رقم SBI نے', 2.5)).toEqual(['رقم', 'SBI', 'نے'].map((line) => `\u202b${line}\u202c`));
  expect(wrapText('SBI رقم', 2.5)).toEqual(['SBI', 'رقم']);
});

test('a word wider than the line breaks between letters, never before a mark', () => {
  expect(wrapText('किकिकि', 1.6)).toEqual(['कि', 'कि', 'कि']);
});

test('groups of digits keep their order beside right-to-left text', () => {
  expect(wrapText('رقم 12-345 678', 99)).toEqual(['\u202bرقم \u202d12-345 678\u202c\u202c']);
  expect(wrapText('No. 12-345 678', 99)).toEqual(['No. 12-345 678']);
});
