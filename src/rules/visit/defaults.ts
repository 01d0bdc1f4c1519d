import type { InspectorProfile } from '@/types/profile.types';
import type { Visit, VisitFields } from '@/types/visit.types';
import { BLANK_FIELDS, FIELD_NAMES, fieldProblem, tidyField } from './visitFields';

/** Each default in the profile, with the field that it fills. */
export const DEFAULT_FIELDS = [
  ['name', 'inspectorName'],
  ['pfNumber', 'pfNumber'],
  ['branchCode', 'branchCode'],
] as const;

/** What a repeat visit takes over. */
const REPEATED_FIELDS = ['activity', 'borrower', 'loanAccountNo', 'loanAmountText', 'loanType'] as const;

/** Settings keeps a default as it is typed, valid or not. Only valid ones fill a new visit. */
export function prefilledFields(profile: InspectorProfile, repeated?: Visit): VisitFields {
  const fields = { ...BLANK_FIELDS };
  for (const name of REPEATED_FIELDS) fields[name] = tidyField(name, repeated?.[name] ?? '');
  for (const [key, name] of DEFAULT_FIELDS) {
    if (!fieldProblem(name, profile[key])) fields[name] = tidyField(name, profile[key]);
  }
  return fields;
}

export function holdsNothingTyped(fields: VisitFields, prefilled: VisitFields): boolean {
  return FIELD_NAMES.every((name) => ['', prefilled[name]].includes(tidyField(name, fields[name])));
}

/** A visit's staff details, if all are valid and no default is saved. */
export function firstDefaults(
  profile: InspectorProfile,
  fields: VisitFields,
): Partial<InspectorProfile> | null {
  const isDue = DEFAULT_FIELDS.every(
    ([key, name]) => tidyField(name, profile[key]) === '' && !fieldProblem(name, fields[name]),
  );
  return isDue
    ? Object.fromEntries(DEFAULT_FIELDS.map(([key, name]) => [key, tidyField(name, fields[name])]))
    : null;
}

/** The valid staff details that have changed in the visit that set the defaults. */
export function correctedDefaults(
  profile: InspectorProfile,
  visitId: string,
  fields: VisitFields,
): Partial<InspectorProfile> | null {
  const corrections = DEFAULT_FIELDS.filter(([, name]) => !fieldProblem(name, fields[name]))
    .map(([key, name]) => [key, tidyField(name, fields[name])] as const)
    .filter(([key, value]) => value !== profile[key]);
  return profile.defaultsFrom === visitId && corrections.length > 0 ? Object.fromEntries(corrections) : null;
}
