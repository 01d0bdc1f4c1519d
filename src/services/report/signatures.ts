import { inkOf, isSigned, signatureSvg } from '@/rules/report/signature';
import { signatureHolds, signedContent, signerOf } from '@/rules/report/signedContent';
import { storedSigner } from '@/rules/report/signer';
import { signaturePathOf, visitFolder } from '@/rules/shared/paths';
import { UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import { currentMoment } from '@/services/shared/clock';
import { bestEffort } from '@/services/shared/errorLog';
import { newId } from '@/services/shared/ids';
import { files } from '@/services/storage/files';
import { removeStrays } from '@/services/storage/removeStrays';
import { patchVisit, requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { createQueue } from '@/utils/async';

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

/** Keeps the signatures of drafts. Calls take turns, so that no sweep meets a file that is being saved. */
export class SignatureStore {
  private readonly inOrder = createQueue();

  constructor(private readonly visits: VisitStore) {}

  /** As `heldInk`, after any save that is under way. */
  read(visitId: string): Promise<string | null> {
    return this.inOrder(async () => heldInk(await this.visits.require(visitId)));
  }

  /**
   * Stores what the pad shows: `ink` as SVG path data, and the signer's name if it was edited. An empty pad
   * does not erase a signature that no longer holds, since taking the change back must bring it back.
   */
  save(visitId: string, ink: string, typedSigner?: string): Promise<void> {
    return this.inOrder(async () => {
      const before = await this.visits.require(visitId);
      const isNew = isSigned(ink) && ink !== (await heldInk(before));
      const isCleared = !isSigned(ink) && signatureHolds(before);
      if (!isNew && !isCleared && typedSigner === undefined) return;

      const path = isNew ? signaturePathOf(visitId, newId()) : null;
      try {
        if (path) await files.write(path, signatureSvg(ink));
        await this.visits.edit(visitId, (record) => {
          requireDraft(record);
          const signer = storedSigner(record.visit, typedSigner ?? signerOf(record));
          const named = patchVisit(record, isCleared ? { ...UNSIGNED, ...signer } : signer);
          if (path) return patchVisit(named, signing(named, path));
          // Only a name that was typed beside the ink becomes the ink's.
          const isRenamed = isSigned(ink) && signatureHolds(named);
          return isRenamed ? patchVisit(named, { signedContent: signedContent(named) }) : named;
        });
      } finally {
        this.sweep(visitId);
      }
    });
  }

  /** Deletes the files that the visit does not point to. Never rejects. */
  sweep(visitId: string): Promise<void> {
    const removeUnused = async (): Promise<void> => {
      const record = await this.visits.read(visitId);
      const isUnused = (path: string): boolean =>
        path.endsWith('.svg') && path !== record?.visit.signaturePath;
      if (record) await removeStrays(visitFolder(visitId), isUnused);
    };
    return bestEffort('sweep signatures', this.inOrder(removeUnused));
  }
}

/** The signature goes, since it must not sign changed content. The old PDF's file stays. */
export async function reopenVisit(visits: VisitStore, visitId: string): Promise<void> {
  const { signaturePath } = (await visits.require(visitId)).visit;
  await visits.edit(visitId, (record) =>
    patchVisit(record, { status: 'draft', ...UNSIGNED, ...UNREPORTED, updatedAt: new Date().toISOString() }),
  );
  if (signaturePath) await bestEffort('remove a signature', files.remove(signaturePath));
}
