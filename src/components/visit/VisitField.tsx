import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Field, type FieldProps } from '@/components/shared/Field';
import { VISIT_FIELDS, type FieldName } from '@/rules/visit/visitFields';

const CODE: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };
// Phones have no such state as a browser's, so their screen readers get a hint.
const REQUIRED = { 'aria-required': true, accessibilityHint: 'Required' };
const KEYPADS: Partial<Record<FieldName, TextInputProps>> = {
  inspectorName: { autoCapitalize: 'words', autoCorrect: false },
  pfNumber: CODE,
  branchCode: CODE,
  loanAccountNo: CODE,
  loanAmountText: { inputMode: 'decimal' },
  remarks: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline' },
};

/** One of the form's fields, with its label and keypad. Settings shares the first three. */
export function VisitField({
  name,
  isRequired = VISIT_FIELDS[name].min > 0,
  ...props
}: Omit<FieldProps, 'label' | 'limit'> & { name: FieldName; isRequired?: boolean }): ReactNode {
  const { label, min, max } = VISIT_FIELDS[name];
  return (
    <Field
      label={label}
      limit={max}
      note={min === 0 ? 'optional' : undefined}
      {...(isRequired && REQUIRED)}
      {...props}
      {...KEYPADS[name]}
    />
  );
}
