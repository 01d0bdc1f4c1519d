import sum from 'lodash/sum';
import { livePhotos } from '@/rules/review/slots';
import { pairsOf } from '@/rules/visit/repeat';
import { bestEffort, logFailure } from '@/services/shared/errorLog';
import { isDiskFull } from '@/services/shared/failures';
import { currentStamp, StampRefusal, type StampSource } from '@/services/stamp/currentStamp';
import { smallCopyOf } from '@/services/stamp/smallCopy';
import { files } from '@/services/storage/files';
import type { Photo } from '@/types/photo.types';
import type { SmallCopy } from '@/types/report.types';
import type { VisitRecord } from '@/types/visit.types';

/** Over 220 dpi at the size that it is printed. */
const EDGE_PX = 800;
const MIN_EDGE_PX = 160;
/** Of the bytes of the visit's own photos. Both sides are copied, since no print engine promises to store a photo once. */
const SHARE_OF_PDF = 0.55;

export interface PairCopy {
  /** Null if its file cannot be read. The other visit's loss must not block this one's report. */
  earlier: SmallCopy | null;
  now: SmallCopy;
}

async function copyWithin(path: string, maxBytes: number, edge = EDGE_PX): Promise<SmallCopy> {
  const copy = await smallCopyOf(path, edge);
  const reached = Math.max(copy.width, copy.height);
  if (copy.bytes.length <= maxBytes || reached <= MIN_EDGE_PX) return copy;
  copy.release();
  const smaller = Math.floor(0.9 * reached * Math.sqrt(maxBytes / copy.bytes.length));
  return copyWithin(path, maxBytes, Math.max(MIN_EDGE_PX, smaller));
}

async function unlessForSpace(error: unknown): Promise<null> {
  if (error instanceof StampRefusal ? error.isForLackOfSpace : await isDiskFull(error)) throw error;
  logFailure('read an earlier photo', error);
  return null;
}

/** The pictures of "Then and now". The latest are kept, so that they can be made while the inspector signs. */
export class PairCopies {
  private readonly kept = new Map<string, Promise<SmallCopy>>();

  constructor(private readonly source: StampSource) {}

  /** In the order of `pairsOf`, and always of the photos' up-to-date stamps. */
  async of(record: VisitRecord): Promise<PairCopy[]> {
    const pairs = pairsOf(record);
    if (pairs.length === 0) return [];
    const pathOf = async (photo: Photo): Promise<string> =>
      (await currentStamp(this.source, photo)).stampedPath;
    const sizeOf = async (photo: Photo): Promise<number> =>
      (await files.open(await pathOf(photo)))?.size ?? 0;
    const ownBytes = sum(await Promise.all(livePhotos(record.photos).map(sizeOf)));
    const maxBytes = (SHARE_OF_PDF * ownBytes) / (2 * pairs.length);
    const copyOf = async (photo: Photo): Promise<SmallCopy> => this.keptCopy(await pathOf(photo), maxBytes);
    return Promise.all(
      pairs.map(async (pair) => {
        const [earlier, now] = await Promise.all([
          copyOf(pair.earlier).catch(unlessForSpace),
          copyOf(pair.now),
        ]);
        return { earlier, now };
      }),
    );
  }

  release(): void {
    for (const copy of this.kept.values())
      bestEffort(
        'let go of a copy',
        copy.then(({ release }) => release()),
      );
    this.kept.clear();
  }

  private keptCopy(path: string, maxBytes: number): Promise<SmallCopy> {
    const key = `${path} ${maxBytes}`;
    const copy = this.kept.get(key) ?? copyWithin(path, maxBytes);
    this.kept.set(key, copy);
    copy.catch(() => this.kept.delete(key));
    return copy;
  }
}
