import { UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import { FIELD_NAMES, storedFields } from '@/rules/visit/visitFields';
import { currentMoment } from '@/services/shared/clock';
import { patchVisit, requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Visit, VisitFields } from '@/types/visit.types';

function newVisit(id: string, fields: VisitFields): Visit {
  const { at, tzOffset } = currentMoment();
  const times = { createdAt: at, createdOffset: tzOffset, updatedAt: at };
  return { id, status: 'draft', ...storedFields(fields), ...UNSIGNED, ...UNREPORTED, ...times };
}

/** `latest` is read when the write's turn comes, so a burst of keystrokes costs few writes. */
export async function saveFields(
  visits: VisitStore,
  visitId: string,
  latest: () => VisitFields,
): Promise<void> {
  await visits.edit(
    visitId,
    (record) => {
      requireDraft(record);
      const fields = storedFields(latest());
      const isSame = FIELD_NAMES.every((name) => fields[name] === record.visit[name]);
      return isSame ? record : patchVisit(record, { ...fields, updatedAt: new Date().toISOString() });
    },
    () => newVisit(visitId, latest()),
  );
}
