import { isKept } from '@/rules/review/slots';
import { photoFolder, visitFolder } from '@/rules/shared/paths';
import { isStampCurrent } from '@/rules/stamp/photoNeeds';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { files } from './files';
import { otherReportFolders } from './pdfFiles';
import type { VisitStore } from './visitStore';

async function removeStrays(folder: string, isStray: (path: string) => boolean): Promise<void> {
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  for (const path of paths.filter(isStray)) await files.remove(path);
}

/** A photo whose stamp is still to come keeps `needsSweep`, by which the next start would find it. */
function afterSweeping({ visit, photos, history }: VisitRecord, swept: Photo[]): VisitRecord {
  const isDone = (photo: Photo): boolean => swept.some(({ id }) => id === photo.id) && isStampCurrent(photo);
  return {
    history,
    visit: visit.pendingPdfPath ? { ...visit, pendingPdfPath: null } : visit,
    photos: photos.map((photo) => (isDone(photo) ? { ...photo, needsSweep: false } : photo)),
  };
}

/**
 * Deletes the pictures, signatures and unfinished reports that a visit's rows do not point to. It never takes
 * an original or an earlier report. Only `VisitFolders` calls it.
 */
export async function sweep(visits: VisitStore, visitId: string): Promise<void> {
  const record = await visits.read(visitId);
  if (!record) return;
  const { visit } = record;
  const photos = record.photos.filter((photo) => photo.needsSweep && isKept(photo));
  for (const photo of photos) {
    const wanted = [photo.originalPath, photo.cleanPath, photo.stampedPath, photo.thumbPath];
    await removeStrays(photoFolder(photo), (path) => !wanted.includes(path));
  }
  await removeStrays(visitFolder(visitId), (path) => path.endsWith('.svg') && path !== visit.signaturePath);
  for (const { folder, pdf } of await otherReportFolders(visit)) if (!pdf) await files.removeFolder(folder);
  if (visit.pendingPdfPath || photos.some(isStampCurrent)) {
    await visits.edit(visitId, (now) => afterSweeping(now, photos));
  }
}
