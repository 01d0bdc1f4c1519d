import { inkOf, isSigned, signatureSvg } from '@/rules/report/signature';
import { signedContent } from '@/rules/report/signedContent';
import { signaturePathOf, visitFolder } from '@/rules/shared/paths';
import { tidyLine } from '@/rules/shared/typedText';
import { UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import { bestEffort } from '@/services/shared/errorLog';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import { removeStrays } from '@/services/storage/removeStrays';
import { patchVisit, requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Visit } from '@/types/visit.types';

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
    return patchVisit(
      record,
      signaturePath
        ? { signaturePath, signerName: tidyLine(signer), signedContent: signedContent(record) }
        : UNSIGNED,
    );
  });
  await bestEffort('sweep signatures', sweepSignatures(visit));
}

export async function readSignature({ signaturePath }: Visit): Promise<string | null> {
  return signaturePath && inkOf((await files.readText(signaturePath)) ?? '');
}

/** The signature goes, since it must not sign changed content. The old PDF's file stays. */
export async function reopenVisit(visits: VisitStore, visitId: string): Promise<void> {
  const { visit } = await visits.edit(visitId, (record) =>
    patchVisit(record, { status: 'draft', ...UNSIGNED, ...UNREPORTED, updatedAt: new Date().toISOString() }),
  );
  await bestEffort('sweep signatures', sweepSignatures(visit));
}
