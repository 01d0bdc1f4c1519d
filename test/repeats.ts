import type { Services } from '@/services/services.types';
import { saveFields } from '@/services/visit/drafts';
import { FIELDS } from './samples';

/** As Visit again and then Next. */
export async function startRepeat(app: Services, oldId: string, newId: string) {
  const { visit: repeated } = await app.visits.require(oldId);
  const { inspectorName, pfNumber, branchCode } = FIELDS;
  const typed = { inspectorName, pfNumber, branchCode };
  await saveFields(app, newId, () => ({ typed, isProvisional: false, repeated }));
}
