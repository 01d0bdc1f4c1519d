import type { Photo, PhotoKey } from '@/types/photo.types';
import type { Moment } from '@/types/place.types';
import type { Visit } from '@/types/visit.types';
import { captureMoment, formatForFileName } from './time';

// Relative, because the app's folder moves between iOS updates. Each `version` makes a new name:
// no file is ever overwritten, and no image cache can show an old one.

export const VISITS_FOLDER = 'visits';
export const visitFolder = (visitId: string): string => `${VISITS_FOLDER}/${visitId}`;
export const photoFolder = (photo: PhotoKey): string => `${visitFolder(photo.visitId)}/${photo.id}`;
export const originalPathOf = (photo: PhotoKey): string => `${photoFolder(photo)}/original.jpg`;
export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));
export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

const tagOf = (version: string): string => version.slice(-8);

export const cleanPathOf = (photo: PhotoKey, version: string): string =>
  `${photoFolder(photo)}/clean_${tagOf(version)}.jpg`;

export function stampPaths(photo: Photo, version: string): { stampedPath: string; thumbPath: string } {
  const tag = tagOf(version);
  return {
    // The gallery shows this name.
    stampedPath: `${photoFolder(photo)}/Photo_${formatForFileName(captureMoment(photo))}_${tag}.jpg`,
    thumbPath: `${photoFolder(photo)}/thumb_${tag}.jpg`,
  };
}

export function signaturePathOf(visitId: string, version: string): string {
  return `${visitFolder(visitId)}/signature_${version}.svg`;
}

/** A folder of its own lets two reports of one minute both keep the specified name. */
export function reportPathOf(visit: Visit, generated: Moment, version: string): string {
  return `${visitFolder(visit.id)}/report_${version}/Visit_${visit.branchCode}_${formatForFileName(generated)}.pdf`;
}

/** The earlier photo of a report's pair. It comes and goes with the PDF's folder. */
export const pairCopyPathOf = (pdfPath: string, index: number): string =>
  `${folderOf(pdfPath)}/then_${index + 1}.jpg`;

/** The smallest picture without the band that fills a screen. */
export const cleanImageOf = (photo: Photo): string => photo.cleanPath ?? photo.originalPath;
/** What will print; until the stamp is made, the photo without it. */
export const largeImageOf = (photo: Photo): string => photo.stampedPath ?? cleanImageOf(photo);
/** The smallest picture made from the original so far. For where decoding the original would hold up the shutter. */
export const madeImageOf = (photo: Photo): string | null =>
  photo.thumbPath ?? photo.stampedPath ?? photo.cleanPath;
export const smallImageOf = (photo: Photo): string => madeImageOf(photo) ?? photo.originalPath;
