import { Platform } from 'react-native';
import { pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { wholeJpegSize } from '@/rules/stamp/jpeg';
import type { AddressAnswer, AddressBook } from '@/services/location/addressBook';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import { files } from '@/services/storage/files';
import { requireDraft, type VisitStore } from '@/services/storage/visitStore';
import type { Photo, PhotoKey, StampFailure } from '@/types/photo.types';
import type { Sample, WorkingCopy } from '@/types/stamp.types';
import { createQueue, settled, withDeadline } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { keptPhoto, type PhotoFiles } from './photoFiles';
import type { QualityChecker } from './qualityChecker';
import type { RightOfWay } from './rightOfWay';
import { openWorkingCopy } from './workingCopy';

const RETRY_DELAYS_MS = [1_000, 5_000, 30_000, 120_000];
// Android's geocoder blocks the manipulator's thread, so the check takes its sample first. The lookup waits no
// longer than this, or a run of photos would each sit out a hanging geocoder in turn.
const HEAD_START_MS = 2_000;

async function headStartFor(work: Promise<unknown>): Promise<void> {
  if (Platform.OS === 'android') await settled(withDeadline(work, HEAD_START_MS, new Error('still at work')));
}

class PhotoLost extends Error {
  constructor() {
    super('its files are missing or damaged');
  }
}

async function isWhole(path: string | null): Promise<boolean> {
  return path !== null && (await wholeJpegSize(await files.open(path))) !== null;
}

/** Without a find, the photo keeps the address that it has, such as the one shown at the shutter. */
function addressChanges(answer: AddressAnswer | null): Partial<Photo> {
  return answer?.outcome === 'found'
    ? { ...answer.place, addressSource: answer.source, galleryAssetId: null }
    : {};
}

/** Makes and remakes stamped images from originals, in the background, and starts each photo's check. */
export class Stamper {
  /** By photo id. */
  readonly failures = createObservable<Record<string, StampFailure>>({});
  private readonly jobs = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  // One decoded original in memory, and one photo on the stage.
  private readonly decoding = createQueue();
  private readonly drawing = createQueue();

  constructor(
    private readonly visits: VisitStore,
    private readonly photoFiles: PhotoFiles,
    private readonly addresses: AddressBook,
    private readonly checks: QualityChecker,
    private readonly rightOfWay: RightOfWay,
  ) {}

  /** Resolves once the photo has a whole stamped image, making one if need be. A failure is retried. */
  async ensure(key: PhotoKey, attempt = 0): Promise<void> {
    try {
      await this.inTurn(key, (photo, isDraft) => this.repair(photo, isDraft));
      const { [key.id]: solved, ...others } = this.failures.get();
      if (solved) this.failures.set(others);
    } catch (error) {
      if (await this.isErased(key)) return;
      const failure =
        error instanceof PhotoLost ? 'lost' : { stampFailure: await describeFailure('stamp a photo', error) };
      this.failures.set({ ...this.failures.get(), [key.id]: failure });
      if (failure !== 'lost') this.retryLater(key, attempt);
      throw error;
    }
  }

  /** As `ensure`, but a whole stamped image is enough: the report needs no other file. */
  async ensurePrintable(key: PhotoKey): Promise<void> {
    if (!(await this.inTurn(key, ({ stampedPath }) => isWhole(stampedPath)))) await this.ensure(key);
  }

  /** Looks up the photo's stored position and, only if that finds an address, stamps it again. */
  async refreshAddress(key: PhotoKey): Promise<AddressAnswer['outcome']> {
    requireDraft(await this.visits.require(key.visitId));
    const outcome = await this.inTurn(key, async (photo, isDraft) => {
      if (photo.address !== null && !lacksAddress(photo)) return 'found';
      const answer = await this.addressOf(photo);
      if (answer?.outcome === 'found') await this.stamp(photo, isDraft, async () => answer);
      return answer?.outcome;
    });
    return outcome ?? 'nothing';
  }

  /** Jobs on one photo follow each other. Those on different photos wait for addresses side by side. */
  private inTurn<T>(
    key: PhotoKey,
    job: (photo: Photo, isDraft: boolean) => Promise<T>,
  ): Promise<T | undefined> {
    const result = (this.jobs.get(key.id) ?? Promise.resolve()).then(async () => {
      const record = await this.visits.read(key.visitId);
      const photo = keptPhoto(record, key);
      return photo && job(photo, record?.visit.status === 'draft');
    });
    const done: Promise<void> = settled(result).then(() => {
      if (this.jobs.get(key.id) === done) this.jobs.delete(key.id);
    });
    this.jobs.set(key.id, done);
    return result;
  }

  /** Erasing does not wait for a stamp in the making, which then fails for want of its original. */
  private isErased(key: PhotoKey): Promise<boolean> {
    return this.visits.read(key.visitId).then(
      (record) => !keptPhoto(record, key),
      () => false,
    );
  }

  private retryLater(key: PhotoKey, attempt: number): void {
    const delay = RETRY_DELAYS_MS[attempt];
    if (delay === undefined) return;
    clearTimeout(this.retries.get(key.id));
    this.retries.set(
      key.id,
      setTimeout(() => bestEffort('stamp a photo', this.ensure(key, attempt + 1)), delay),
    );
  }

  private async addressOf(photo: Photo): Promise<AddressAnswer | null> {
    const point = pointOf(photo);
    return point && this.addresses.find(point);
  }

  private async repair(stored: Photo, isDraft: boolean): Promise<void> {
    const [hasStamp, hasThumbnail, hasCleanCopy] = await Promise.all(
      [stored.stampedPath, stored.thumbPath, stored.cleanPath].map(isWhole),
    );
    const photo = hasCleanCopy ? stored : await this.forget(stored, 'cleanPath');
    if (!hasStamp || (!hasThumbnail && (await isWhole(photo.originalPath)))) {
      return this.stamp(photo, isDraft, async () =>
        photo.stampedPath === null ? this.addressOf(photo) : null,
      );
    }
    if (!hasThumbnail) await this.forget(photo, 'thumbPath');
    if (isDraft) void this.checks.start(photo, () => this.sampleAlone(photo));
    await this.photoFiles.sweep(photo);
  }

  /** Lets go of a damaged file, so that screens show a larger picture instead. */
  private async forget(photo: Photo, file: 'cleanPath' | 'thumbPath'): Promise<Photo> {
    if (photo[file] !== null) await this.photoFiles.patch(photo, { [file]: null, needsSweep: true });
    return { ...photo, [file]: null };
  }

  private open({ originalPath }: Photo): Promise<WorkingCopy> {
    return this.decoding(async () => {
      const opened = openWorkingCopy(originalPath);
      settled(opened);
      try {
        // A decoder would draw the part that a cut-off file has.
        if (!(await isWhole(originalPath))) throw new PhotoLost();
      } catch (error) {
        await settled(opened.then((copy) => copy.close()));
        throw error;
      }
      return opened;
    });
  }

  private async sampleAlone(photo: Photo): Promise<Sample> {
    const copy = await this.open(photo);
    return copy.sample().finally(copy.close);
  }

  private async stamp(
    photo: Photo,
    isDraft: boolean,
    findAddress: () => Promise<AddressAnswer | null>,
  ): Promise<void> {
    const opened = this.open(photo);
    const prepared = opened.then((copy) => this.prepare(photo, copy, isDraft));
    const answer = headStartFor(prepared).then(findAddress);
    settled(prepared);
    settled(answer);
    const copy = await opened;
    try {
      await prepared;
      const address = addressChanges(await answer);
      await this.rightOfWay.give();
      const images = await this.drawing(() => copy.stamp({ ...photo, ...address }));
      await this.photoFiles.addStamp(photo, images, address);
    } finally {
      copy.close();
      await this.photoFiles.sweep(photo);
    }
  }

  /** What needs no address. A failure here costs the stamp nothing. */
  private async prepare(photo: Photo, copy: WorkingCopy, isDraft: boolean): Promise<void> {
    await this.rightOfWay.give();
    if (isDraft) await this.checks.start(photo, copy.sample);
    if (photo.cleanPath !== null) return;
    const kept = copy.cleanCopy().then((uri) => (uri ? this.photoFiles.addCleanCopy(photo, uri) : undefined));
    await bestEffort('keep a clean copy', kept);
  }
}
