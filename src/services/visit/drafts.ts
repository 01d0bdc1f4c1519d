import { holdsNothingTyped, prefilledFields } from '@/rules/visit/defaults';
import { FIRST_VISIT, UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import { linkTo } from '@/rules/visit/repeat';
import { FIELD_NAMES, fieldsOf, storedFields } from '@/rules/visit/visitFields';
import { currentMoment, withClockNow } from '@/services/shared/clock';
import { bestEffort } from '@/services/shared/errorLog';
import type { StorageServices } from '@/services/storage/openStorage';
import { patchVisit, requireDraft } from '@/services/storage/visitStore';
import type { Visit, VisitFields } from '@/types/visit.types';

function newVisit(id: string, fields: VisitFields): Visit {
  const { at, tzOffset } = currentMoment();
  const times = { createdAt: at, createdOffset: tzOffset, updatedAt: at, clock: { spans: [], events: {} } };
  const visit: Visit = {
    id,
    status: 'draft',
    ...storedFields(fields),
    ...FIRST_VISIT,
    ...UNSIGNED,
    ...UNREPORTED,
    issuedPdfs: [],
    withheldPdfs: [],
    ...times,
  };
  return withClockNow({ visit, photos: [], history: undefined }, 'started').visit;
}

export interface FormEntries {
  /** Only these are written, so that a form never undoes what another one changed. */
  typed: Partial<VisitFields>;
  /** Stored only because of typing, and never saved on purpose. */
  isProvisional: boolean;
  /** For Visit again: the visit that a new one starts from. */
  repeated?: Visit;
}

/**
 * A provisional draft exists only while it holds something typed. `latest` is read when the write's turn
 * comes, so a burst of keystrokes costs few writes.
 */
export async function saveFields(
  { visits, profile }: StorageServices,
  visitId: string,
  latest: () => FormEntries,
): Promise<void> {
  const { repeated } = latest();
  const prefilled = prefilledFields(profile.get(), repeated);
  await visits.editOrCreate(
    visitId,
    (record) => {
      requireDraft(record);
      const { typed, isProvisional } = latest();
      const entered = { ...fieldsOf(record.visit), ...typed };
      if (isProvisional && record.photos.length === 0 && holdsNothingTyped(entered, prefilled)) return null;
      const fields = storedFields(entered);
      const isSame = FIELD_NAMES.every((name) => fields[name] === record.visit[name]);
      return isSame ? record : patchVisit(record, { ...fields, updatedAt: new Date().toISOString() });
    },
    () => ({ ...newVisit(visitId, prefilled), ...linkTo(repeated) }),
  );
  // The camera needs the account keys. A full disk may have held them up, and there is room again.
  bestEffort('renew the search texts', visits.ensureDerived());
}
