import { lengthOf, lengthProblem, tidyCode, tidyLine, tidyLines } from '@/rules/shared/typedText';
import type { Visit, VisitFields } from '@/types/visit.types';
import { formatAmount, MAX_AMOUNT_LENGTH, readAmount } from './amount';

export type FieldName = keyof VisitFields;

interface FieldRule {
  label: string;
  /** A reference is a code that may hold spaces and symbols. */
  kind: 'line' | 'lines' | 'code' | 'reference' | 'amount';
  min: number;
  max: number;
}

/** In the order of the form and the report. */
export const VISIT_FIELDS: Record<FieldName, FieldRule> = {
  inspectorName: { label: 'Inspector name', kind: 'line', min: 2, max: 60 },
  pfNumber: { label: 'PF number', kind: 'code', min: 1, max: 20 },
  branchCode: { label: 'Branch code', kind: 'code', min: 1, max: 12 },
  activity: { label: 'Activity', kind: 'line', min: 1, max: 80 },
  borrower: { label: 'Borrower or site', kind: 'line', min: 0, max: 80 },
  loanAccountNo: { label: 'Loan account number', kind: 'reference', min: 0, max: 40 },
  loanAmountText: { label: 'Loan amount', kind: 'amount', min: 0, max: MAX_AMOUNT_LENGTH },
  loanType: { label: 'Loan type', kind: 'line', min: 0, max: 60 },
  remarks: { label: 'Remarks', kind: 'lines', min: 0, max: 1000 },
};
export const FIELD_NAMES = Object.keys(VISIT_FIELDS) as FieldName[];

function eachField<T>(valueOf: (name: FieldName) => T): Record<FieldName, T> {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, valueOf(name)])) as Record<FieldName, T>;
}

export const BLANK_FIELDS: VisitFields = eachField(() => '');

export function tidyField(name: FieldName, typed: string): string {
  switch (VISIT_FIELDS[name].kind) {
    case 'code':
    case 'reference':
      return tidyCode(typed);
    case 'lines':
      return tidyLines(typed);
    case 'line':
      return tidyLine(typed);
    case 'amount': {
      const { value } = readAmount(typed);
      return value === null ? tidyLine(typed) : formatAmount(value);
    }
  }
}

export function fieldProblem(name: FieldName, typed: string): string | null {
  const { label, kind, min, max } = VISIT_FIELDS[name];
  const text = tidyField(name, typed);
  if (text === '') return min > 0 ? `${label} is required` : null;
  if (lengthOf(text) < min) return `${label} needs at least ${min} characters`;
  const tooLong = lengthProblem(label, text, max);
  if (tooLong) return tooLong;
  if (kind === 'code' && !/^[a-z\d]+$/i.test(text)) {
    return `${label} takes only letters A–Z and digits, with no spaces or symbols`;
  }
  return kind === 'amount' ? (readAmount(text).problem ?? null) : null;
}

/** Typing on cannot mend this problem, so it shows at once. */
export function overflowProblem(name: FieldName, typed: string): string | null {
  const { label, max } = VISIT_FIELDS[name];
  return typed.length > max ? lengthProblem(label, tidyField(name, typed), max) : null;
}

export function firstInvalidField(fields: VisitFields): FieldName | undefined {
  return FIELD_NAMES.find((name) => fieldProblem(name, fields[name]) !== null);
}

export function firstProblem(fields: VisitFields): string | null {
  const invalid = firstInvalidField(fields);
  return invalid ? fieldProblem(invalid, fields[invalid]) : null;
}

export function fieldsOf(visit: Visit): VisitFields {
  return eachField((name) => visit[name] ?? '');
}

/** What a draft stores. Invalid text is kept too, so that nothing typed is lost. */
export function storedFields(typed: VisitFields): Pick<Visit, FieldName | 'loanAmount'> {
  const tidy = eachField((name) => tidyField(name, typed[name]));
  return {
    ...tidy,
    loanAccountNo: tidy.loanAccountNo || null,
    loanType: tidy.loanType || null,
    loanAmount: readAmount(tidy.loanAmountText).value,
  };
}
