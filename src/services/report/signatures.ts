import { inkOf, isSigned, signatureSvg } from '@/rules/report/signature';
import { signatureHolds, signedContent, signerOf } from '@/rules/report/signedContent';
import { storedSigner } from '@/rules/report/signer';
import { signaturePathOf } from '@/rules/shared/paths';
import { UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import { currentMoment, withClockNow } from '@/services/shared/clock';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import type { StorageServices } from '@/services/storage/openStorage';
import type { VisitFolders } from '@/services/storage/visitFolders';
import { patchVisit, requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Visit, VisitRecord } from '@/types/visit.types';

/** Null if there is no signature, or its file is missing or damaged. */
export async function readSignature({ signaturePath }: Visit): Promise<string | null> {
  return signaturePath && inkOf((await files.readText(signaturePath)) ?? '');
}

/** The ink that signs `record`: empty if none does, and null if its file is missing or damaged. */
export async function heldInk(record: VisitRecord): Promise<string | null> {
  return signatureHolds(record) ? readSignature(record.visit) : '';
}

function signing(record: VisitRecord, signaturePath: string): Partial<Visit> {
  const { at, tzOffset } = currentMoment();
  return { signaturePath, signedContent: signedContent(record), signedAt: at, signedOffset: tzOffset };
}

/** Keeps the signatures of drafts. */
export class SignatureStore {
  constructor(
    private readonly visits: VisitStore,
    private readonly folders: VisitFolders,
  ) {}

  /** As `heldInk`, after any save that is under way. */
  read(visitId: string): Promise<string | null> {
    return this.folders.guard(visitId, heldInk);
  }

  /**
   * Stores what the pad shows: `ink` as SVG path data, and the signer's name if it was edited. An empty pad
   * does not erase a signature that no longer holds, since taking the change back must bring it back.
   */
  save(visitId: string, ink: string, typedSigner?: string): Promise<void> {
    return this.folders.guard(visitId, async (before) => {
      const isNew = isSigned(ink) && ink !== (await heldInk(before));
      const isCleared = !isSigned(ink) && signatureHolds(before);
      if (!isNew && !isCleared && typedSigner === undefined) return;

      const path = isNew ? signaturePathOf(visitId, newId()) : null;
      if (path) await files.write(path, signatureSvg(ink));
      await this.visits.edit(visitId, (record) => {
        requireDraft(record);
        const signer = storedSigner(record.visit, typedSigner ?? signerOf(record));
        const named = patchVisit(record, isCleared ? { ...UNSIGNED, ...signer } : signer);
        if (path) return withClockNow(patchVisit(named, signing(named, path)), 'signed');
        // Only a name that was typed beside the ink becomes the ink's.
        const isRenamed = isSigned(ink) && signatureHolds(named);
        return isRenamed ? patchVisit(named, { signedContent: signedContent(named) }) : named;
      });
    });
  }
}

/** The signature goes, since it must not sign changed content. The old PDF's file stays. */
export async function reopenVisit({ visits, folders }: StorageServices, visitId: string): Promise<void> {
  await visits.edit(visitId, (record) =>
    patchVisit(record, { status: 'draft', ...UNSIGNED, ...UNREPORTED, updatedAt: new Date().toISOString() }),
  );
  await folders.sweep(visitId);
}
