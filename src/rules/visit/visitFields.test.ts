import { FIELDS } from '@test/samples';
import { fieldProblem, storedFields } from './visitFields';

test.each([
  ['inspectorName', ' \u200b ', 'is required'],
  ['inspectorName', ' 𝒜 ', 'at least 2'],
  ['inspectorName', 'அ'.repeat(61), 'at most 60 characters; this has 61'],
  ['pfNumber', 'A-12', 'only letters'],
  ['pfNumber', '1'.repeat(21), 'at most 20'],
  ['branchCode', '12 34', 'no spaces'],
  ['branchCode', '1'.repeat(13), 'at most 12'],
  ['activity', 'x'.repeat(81), 'at most 80'],
  ['remarks', 'x'.repeat(1001), 'at most 1000'],
] as const)('%s refuses %j', (name, typed, cause) => expect(fieldProblem(name, typed)).toContain(cause));

test('lengths are code points after trimming', () => {
  expect(fieldProblem('remarks', ` ${'😀'.repeat(1000)}\r\n`)).toBeNull();
});

test('a draft stores tidy values and keeps leading zeros', () => {
  const typed = {
    inspectorName: '\u202a राम\tकुमार ',
    pfNumber: '००७Ａ',
    loanAccountNo: ' 0012 ',
    loanAmountText: '₹150000',
    remarks: 'a\r\nb\n',
  };
  expect(storedFields({ ...FIELDS, ...typed })).toEqual({
    ...FIELDS,
    inspectorName: 'राम कुमार',
    pfNumber: '007A',
    loanAccountNo: '0012',
    loanAmountText: '1,50,000',
    loanAmount: 150000,
    loanType: null,
    remarks: 'a\nb',
  });
});

test('codes and account numbers lose what is invisible, and their digits cannot be reordered', () => {
  expect(fieldProblem('pfNumber', '0012345\u200c')).toBeNull();
  const accountOf = (loanAccountNo: string) => storedFields({ ...FIELDS, loanAccountNo }).loanAccountNo;
  expect(['12\u202e345678\u202c90', '١٢ ٣٤', '\u200d'].map(accountOf)).toEqual(['1234567890', '12 34', null]);
});
