import { wrapText } from './textFit';

test('every line of an Urdu paragraph runs right to left, also one that starts with a Latin word', () => {
  expect(wrapText('رقم SBI نے', 2.5)).toEqual(['رقم', 'SBI', 'نے'].map((line) => `\u202b${line}\u202c`));
});

test.each([
  ['RHMA 7788 طريق الملك فهد، الرياض 12271', '\u202b'],
  ['B-12 شارع النيل', '\u202b'],
  ['K5 רחוב הרצל', '\u202b'],
  ['مسجد Road, Camp, Pune 411001', '\u202a'],
  ['SBI رقم', '\u202a'],
  ['رقم SBI', '\u202b'],
])('every line of %j runs the way of most of its letters', (text, opening) => {
  for (const line of [...wrapText(text, 99), ...wrapText(text, 5)]) expect(line[0]).toBe(opening);
});

test('a word wider than the line breaks between letters, never before a mark', () => {
  expect(wrapText('किकिकि', 1.6)).toEqual(['कि', 'कि', 'कि']);
});

test('groups of digits keep their order beside right-to-left text', () => {
  expect(wrapText('رقم 12-345 678', 99)).toEqual(['\u202bرقم \u202d12-345 678\u202c\u202c']);
  expect(wrapText('No. 12-345 678', 99)).toEqual(['No. 12-345 678']);
});
