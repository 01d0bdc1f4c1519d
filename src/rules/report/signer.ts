import { lengthProblem, tidyLine } from '@/rules/shared/typedText';
import { VISIT_FIELDS } from '@/rules/visit/visitFields';
import type { Visit } from '@/types/visit.types';

export function signerProblem(typed: string): string | null {
  const name = tidyLine(typed);
  if (name === '') return 'Signer name is required';
  return lengthProblem('Signer name', name, VISIT_FIELDS.inspectorName.max);
}

/** What a draft stores of the signer's field. Emptied, it follows the inspector again. */
export function storedSigner(visit: Visit, shown: string): Pick<Visit, 'signerName' | 'isSignerTyped'> {
  const signerName = tidyLine(shown) || visit.inspectorName;
  return { signerName, isSignerTyped: signerName !== visit.inspectorName };
}
