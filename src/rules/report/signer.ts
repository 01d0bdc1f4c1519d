import { lengthProblem, tidyLine } from '@/rules/shared/typedText';
import { VISIT_FIELDS } from '@/rules/visit/visitFields';
import type { Visit } from '@/types/visit.types';

/** The inspector, under their present name, unless another was typed by hand. */
export function signerOf({ isSignerTyped, signerName, inspectorName }: Visit): string {
  return (isSignerTyped ? signerName : null) ?? inspectorName;
}

export function signerProblem(typed: string): string | null {
  const name = tidyLine(typed);
  if (name === '') return 'Signer name is required';
  return lengthProblem('Signer name', name, VISIT_FIELDS.inspectorName.max);
}

/** What a draft stores of the signer's field, or of one left untouched. Emptied, it follows the inspector again. */
export function storedSigner(visit: Visit, typed?: string): Pick<Visit, 'signerName' | 'isSignerTyped'> {
  if (typed === undefined) return { signerName: signerOf(visit), isSignerTyped: visit.isSignerTyped };
  const signerName = tidyLine(typed) || visit.inspectorName;
  return { signerName, isSignerTyped: signerName !== visit.inspectorName };
}
