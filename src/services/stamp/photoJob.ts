import { pointOf } from '@/rules/location/coordinates';
import { keptPhoto } from '@/rules/review/slots';
import { isStampCurrent, needsOf, withStampInputs, type PhotoNeed } from '@/rules/stamp/photoNeeds';
import type { AddressAnswer, AddressBook } from '@/services/location/addressBook';
import { bestEffort } from '@/services/shared/errorLog';
import type { VisitFolders } from '@/services/storage/visitFolders';
import type { VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey } from '@/types/photo.types';
import type { WorkingCopy } from '@/types/stamp.types';
import { settled } from '@/utils/async';
import { isWholeJpeg, requireOriginal, type PhotoFiles } from './photoFiles';
import type { QualityChecker } from './qualityChecker';
import { openWorkingCopy } from './workingCopy';

export interface JobTools {
  visits: VisitStore;
  folders: VisitFolders;
  addresses: AddressBook;
  photoFiles: PhotoFiles;
  checks: QualityChecker;
}

/** Without a find, the photo keeps the address that it has, such as the one shown at the shutter. */
export async function storeAddress(
  { visits, addresses }: JobTools,
  photo: Photo,
): Promise<AddressAnswer['outcome']> {
  const point = pointOf(photo);
  if (!point) return 'nothing';
  const answer = await addresses.find(point);
  if (answer.outcome === 'found') {
    const found = { ...answer.place, addressSource: answer.source };
    await visits.updatePhotoRows(photo.visitId, (photos) => withStampInputs(photos, photo.id, found));
  }
  return answer.outcome;
}

/** One photo's way to a stamp, in steps. Each step is whatever its row needs at that moment. */
export class PhotoJob {
  private hasLookedAtFiles = false;
  private damagedStamp: string | null = null;
  /** A check or a lookup is tried once, whatever it finds. */
  private readonly tried = new Set<PhotoNeed>();
  private lookup?: Promise<unknown>;
  /** Kept from the check to the stamp, so that the original is decoded once. */
  private copy?: WorkingCopy;

  constructor(
    readonly key: PhotoKey,
    private readonly tools: JobTools,
  ) {}

  /** After 'address', no step is due until `lookUp` has ended. */
  async takeStep(): Promise<'more' | 'address' | 'done'> {
    const { photo, needs } = await this.read();
    if (!photo) return 'done';
    if (!this.hasLookedAtFiles) await this.lookAtFiles(photo);
    else if (needs[0] === 'check') await this.check(photo, needs.includes('stamp'));
    else if (needs[0] === 'address') return 'address';
    else if (needs[0] === 'stamp') await this.stamp(photo);
    else {
      if (needs[0] === 'sweep') void this.tools.folders.sweep(photo.visitId);
      return 'done';
    }
    return 'more';
  }

  /** Finds the address of a photo that needs one. It is no step, so a hanging geocoder holds up no other photo. */
  lookUp(): Promise<unknown> {
    return (this.lookup ??= this.read().then(async ({ photo, needs }) => {
      if (photo && needs.includes('address')) await storeAddress(this.tools, photo);
      this.tried.add('address');
    }));
  }

  lookAtFilesAgain(): void {
    this.hasLookedAtFiles = false;
  }

  close(): void {
    this.copy?.close();
    this.copy = undefined;
  }

  async read(): Promise<{ photo?: Photo; needs: PhotoNeed[] }> {
    const record = await this.tools.visits.read(this.key.visitId);
    const photo = keptPhoto(record?.photos ?? [], this.key.id);
    if (!photo) return { needs: [] };
    const needs = needsOf(photo, record?.visit.status === 'draft', photo.stampedPath === this.damagedStamp);
    return { photo, needs: needs.filter((need) => !this.tried.has(need)) };
  }

  private async lookAtFiles(photo: Photo): Promise<void> {
    this.hasLookedAtFiles = true;
    if (!(await isWholeJpeg(photo.cleanPath))) await this.tools.photoFiles.forget(photo, 'cleanPath');
    // One that is out of date is drawn anew, whole or not.
    if (!isStampCurrent(photo)) return;
    const [hasStamp, hasThumbnail] = await Promise.all([photo.stampedPath, photo.thumbPath].map(isWholeJpeg));
    // A thumbnail is made only with a stamp, and is not worth a photo whose original is lost.
    if (!hasStamp || (!hasThumbnail && (await isWholeJpeg(photo.originalPath)))) {
      this.damagedStamp = photo.stampedPath;
    } else if (!hasThumbnail) await this.tools.photoFiles.forget(photo, 'thumbPath');
  }

  private async check(photo: Photo, isStampDue: boolean): Promise<void> {
    this.tried.add('check');
    // An original that cannot be opened then fails the stamp, which is retried, and not just the check.
    if (isStampDue) await this.open(photo);
    await this.tools.checks.start(photo, async () => (await this.open(photo)).sample());
    if (isStampDue) await this.keepCleanCopy(photo);
  }

  private async stamp(photo: Photo): Promise<void> {
    const copy = await this.open(photo);
    await this.keepCleanCopy(photo);
    const images = await copy.stamp(photo).finally(() => this.close());
    await this.tools.photoFiles.addStamp(photo, images);
  }

  private async open(photo: Photo): Promise<WorkingCopy> {
    if (this.copy) return this.copy;
    // Side by side, to save time. A decoder alone would draw the part that a cut-off file has.
    const [isWhole, opened] = [requireOriginal(photo), openWorkingCopy(photo.originalPath)];
    await Promise.all([settled(isWhole), settled(opened.then((copy) => (this.copy = copy)))]);
    await isWhole;
    return opened;
  }

  /** A failure here costs the stamp nothing. */
  private async keepCleanCopy(photo: Photo): Promise<void> {
    if (photo.cleanPath !== null || !this.copy) return;
    const kept = this.copy
      .cleanCopy()
      .then((uri) => (uri ? this.tools.photoFiles.addCleanCopy(photo, uri) : undefined));
    await bestEffort('keep a clean copy', kept);
  }
}
