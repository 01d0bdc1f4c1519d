import { inkOf, isSigned, signatureSvg } from '@/rules/report/signature';
import { signaturePathOf, visitFolder } from '@/rules/shared/paths';

import { tidyLine } from '@/rules/shared/typedText';
import { FIELD_NAMES, storedFields } from '@/rules/visit/visitFields';
import type { Visit, VisitFields } from '@/types/visit.types';
import { bestEffort } from '@/utils/async';
import { currentMoment } from '@/services/shared/clock';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import { removeStrays } from '@/services/storage/removeStrays';
import { requireDraft, patchVisit, type VisitStore } from '@/services/storage/visitStore';

const UNSIGNED = { signaturePath: null, signerName: null };
const UNREPORTED = {
  pdfPath: null,
  pdfCopied: false,
  copiesDue: false,
  finalizedAt: null,
  finalizedOffset: null,
};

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

function sweepSignatures({ id, signaturePath }: Visit): Promise<void> {
  return removeStrays(visitFolder(id), (path) => path.endsWith('.svg') && path !== signaturePath);
}

/** `ink` is SVG path data; none means no signature. Do not overlap two calls. */
export async function saveSignature(
  visits: VisitStore,
  visitId: string,
  ink: string,
  signer: string,
): Promise<void> {
  const signaturePath = isSigned(ink) ? signaturePathOf(visitId, newId()) : null;
  if (signaturePath) await files.write(signaturePath, signatureSvg(ink));
  const { visit } = await visits.edit(visitId, (record) => {
    requireDraft(record);
    return patchVisit(record, signaturePath ? { signaturePath, signerName: tidyLine(signer) } : UNSIGNED);
  });
  await bestEffort(sweepSignatures(visit));
}

export async function readSignature({ signaturePath }: Visit): Promise<string | null> {
  return signaturePath && inkOf((await files.readText(signaturePath)) ?? '');
}

/** The signature goes, since it must not sign changed content. The old PDF's file stays. */
export async function reopenVisit(visits: VisitStore, visitId: string): Promise<void> {
  const { visit } = await visits.edit(visitId, (record) =>
    patchVisit(record, { status: 'draft', ...UNSIGNED, ...UNREPORTED, updatedAt: new Date().toISOString() }),
  );
  await bestEffort(sweepSignatures(visit));
}
