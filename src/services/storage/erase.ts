import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import { markErasing } from '@/rules/review/slots';
import { pdfsExposing } from '@/rules/stamp/sentCopies';
import { dropPhoto } from '@/services/camera/capture';
import type { Services } from '@/services/services.types';
import { logFailure } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import type { Photo, PhotoKey } from '@/types/photo.types';
import type { DeletionTarget } from '@/types/storage.types';
import type { VisitRecord } from '@/types/visit.types';
import { Refusal } from '@/utils/refusal';
import { inTransaction } from './database';
import { dropVisitRows } from './dropVisitRows';
import { despiteFullDisk } from './fullDisk';
import { earlierPdfs } from './pdfFiles';
import { holdReserve } from './reserve';
import { patchVisit, requireDraft } from './visitStore';

// Mark, then delete the files, then the rows: an original is erased only while a row says that the
// inspector asked for it, and the next start finishes whatever was interrupted.

const FINISHED_LATER = 'The app tries again at its next start.';

async function finishErasing(
  { visits }: Services,
  target: DeletionTarget,
  work: () => Promise<void>,
): Promise<void> {
  await despiteFullDisk(visits, target, work);
  await holdReserve();
}

/** Once the mark is stored the thing is gone from the app, so a later failure must not read as "not deleted". */
async function finishOrSay(message: string, finishing: Promise<unknown>): Promise<void> {
  await finishing.catch((error) => {
    logFailure('erase files', error);
    throw new Refusal(`${message} ${FINISHED_LATER}`);
  });
}

export function finishErasingPhoto(services: Services, photo: Photo): Promise<void> {
  return services.folders.guard(photo.visitId, () =>
    finishErasing(services, photo, () => dropPhoto(services, photo)),
  );
}

/** A photo's boxes go with its row, so the visit has to remember which PDFs they kept in. */
function withholdingPdfs(record: VisitRecord, pdfPaths: string[]): VisitRecord {
  const { visit, photos } = record;
  const exposing = photos.flatMap((photo) =>
    photo.state === 'erasing' ? pdfsExposing(photo, photos, pdfPaths) : [],
  );
  return exposing.length > 0
    ? patchVisit(record, { withheldPdfs: union(visit.withheldPdfs, exposing) })
    : record;
}

/** Marks those of `ids` that are still removed, if `isAllowed`. Resolves to the photos being erased. */
async function markPhotos(
  { visits }: Services,
  visitId: string,
  ids: string[],
  isAllowed: (record: VisitRecord) => boolean,
): Promise<Photo[]> {
  const pdfPaths = (await earlierPdfs((await visits.require(visitId)).visit)).map(({ path }) => path);
  const mark = (record: VisitRecord): VisitRecord =>
    isAllowed(record)
      ? withholdingPdfs({ ...record, photos: ids.reduce(markErasing, record.photos) }, pdfPaths)
      : record;
  const { photos } = await despiteFullDisk(visits, { visitId, id: ids[0] }, () => visits.edit(visitId, mark));
  return photos.filter(({ id, state }) => ids.includes(id) && state === 'erasing');
}

export async function erasePhoto(services: Services, { id, visitId }: PhotoKey): Promise<void> {
  const [photo] = await markPhotos(services, visitId, [id], (record) => {
    requireDraft(record);
    return true;
  });
  if (!photo) return;
  await finishOrSay('Photo deleted, but its files could not be erased.', finishErasingPhoto(services, photo));
}

/** Erases exactly the photos that the inspector was told of, where their visits are still finalized. */
export async function eraseRemovedPhotos(services: Services, keys: PhotoKey[]): Promise<number> {
  const marked: Photo[] = [];
  const isFinalized = ({ visit }: VisitRecord): boolean => visit.status === 'finalized';
  try {
    for (const [visitId, group] of Object.entries(groupBy(keys, 'visitId'))) {
      const photos = await markPhotos(
        services,
        visitId,
        group.map(({ id }) => id),
        isFinalized,
      );
      marked.push(...photos);
      for (const photo of photos) {
        await finishOrSay('Not all of their files could be erased.', finishErasingPhoto(services, photo));
      }
    }
  } catch (error) {
    throw new Refusal(
      `${marked.length} of ${keys.length} photos deleted. ${await describeFailure('go on', error)}`,
    );
  }
  return marked.length;
}

export async function finishErasingVisit(services: Services, visitId: string): Promise<void> {
  await services.folders.remove(visitId);
  await finishErasing(services, { visitId }, () =>
    services.database((sql) => inTransaction(sql, () => dropVisitRows(sql, visitId))),
  );
}

export async function eraseVisit(services: Services, visitId: string): Promise<void> {
  await despiteFullDisk(services.visits, { visitId }, () =>
    services.visits.edit(visitId, (record) => patchVisit(record, { status: 'erasing' })),
  );
  await finishOrSay(
    'Visit deleted, but not all of its data could be erased.',
    finishErasingVisit(services, visitId),
  );
}
