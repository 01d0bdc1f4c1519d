import { logFailure } from '@/services/shared/errorLog';
import type { Photo } from '@/types/photo.types';
import type { DeletionTarget, PhotoPaths } from '@/types/storage.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { createObservable, type Observable, type Writable } from '@/utils/observable';
import { Refusal } from '@/utils/refusal';
import { inTransaction, type Database, type Sql } from './database';
import { dropVisitRows } from './dropVisitRows';
import { asksAnew, canDependOn, withHistory } from './history';
import { renewSearchTexts } from './searchTexts';
import { isDeletedId, selectLeastMissedPictures, selectRecord, writeChanges } from './visitRows';

/** Undefined while loading, null for a visit that does not exist, or the reason it could not be read. */
export type WatchedRecord = VisitRecord | null | undefined | Error;
type Change = (record: VisitRecord) => VisitRecord;

export const VISIT_GONE = 'This visit is no longer on this phone';

export function requireDraft({ visit }: VisitRecord): void {
  if (visit.status !== 'draft')
    throw new Refusal('This visit is finalized. Reopen it as a draft to change it.');
}

export function patchVisit(record: VisitRecord, changes: Partial<Visit>): VisitRecord {
  return { ...record, visit: { ...record.visit, ...changes } };
}

const isSame = (a: VisitRecord, b: VisitRecord): boolean =>
  a.visit === b.visit &&
  a.photos.length === b.photos.length &&
  a.photos.every((photo, i) => photo === b.photos[i]);

/** Every change to a visit or its photos is a pure function of its record, written in one transaction. */
export class VisitStore {
  /** Counts committed changes, for lists to refresh by. */
  readonly revision = createObservable(0);
  /** The photos of the visit that was last changed, around that change. */
  readonly lastChange = createObservable<{ before: Photo[]; after: Photo[] }>({ before: [], after: [] });
  /** Counts the visits deleted since the start. */
  deletions = 0;
  private deriving?: Promise<void>;
  private readonly watched = new Map<string, { state: Writable<WatchedRecord>; watchers: number }>();

  constructor(private readonly database: Database) {}

  /** The record stays in memory while it is watched, so the next screen opens without a query. */
  watch(visitId: string): Observable<WatchedRecord> {
    return {
      get: () => this.watched.get(visitId)?.state.get(),
      subscribe: (listener) => {
        const entry = this.watched.get(visitId) ?? this.startWatching(visitId);
        entry.watchers += 1;
        const unsubscribe = entry.state.subscribe(listener);
        listener();
        return () => {
          unsubscribe();
          entry.watchers -= 1;
          // A screen that replaces this one subscribes in the same tick.
          queueMicrotask(() => {
            if (entry.watchers === 0 && this.watched.get(visitId) === entry) this.watched.delete(visitId);
          });
        };
      },
    };
  }

  read(visitId: string): Promise<VisitRecord | null> {
    return this.database((sql) => this.current(sql, visitId));
  }

  async require(visitId: string): Promise<VisitRecord> {
    const record = await this.read(visitId);
    if (!record) throw new Refusal(VISIT_GONE);
    return record;
  }

  refreshLists(): void {
    this.revision.set(this.revision.get() + 1);
  }

  /** Resolves once every visit's search text and account key are up to date. After a failure it tries again. */
  ensureDerived(): Promise<void> {
    this.deriving ??= this.derive().catch((error) => {
      this.deriving = undefined;
      throw error;
    });
    return this.deriving;
  }

  private async derive(): Promise<void> {
    if (!(await renewSearchTexts(this.database))) return;
    this.refreshLists();
    await this.database(async (sql) => {
      for (const record of await this.withNewHistories(sql, () => true)) this.show(record.visit.id, record);
    });
  }

  wasDeleted(visitId: string): Promise<boolean> {
    return this.database((sql) => isDeletedId(sql, visitId));
  }

  leastMissedPictures(target: DeletionTarget): Promise<PhotoPaths[]> {
    return this.database((sql) => selectLeastMissedPictures(sql, target));
  }

  edit(visitId: string, change: Change): Promise<VisitRecord> {
    return this.apply(visitId, change, { showEarly: false });
  }

  /**
   * For the form, whose visit may not exist yet and then starts from `create`. A `change` to null withdraws a
   * visit that has no files. That is no deletion: its id can be used again.
   */
  editOrCreate(
    visitId: string,
    change: (record: VisitRecord) => VisitRecord | null,
    create: () => Visit,
  ): Promise<void> {
    return this.database(async (sql) => {
      const before = await this.current(sql, visitId);
      if (!before && (await isDeletedId(sql, visitId))) throw new Refusal(VISIT_GONE);
      await this.commit(
        sql,
        visitId,
        before,
        change(before ?? { visit: create(), photos: [], history: undefined }),
      );
    });
  }

  /** For the app's own bookkeeping, which a finalized visit needs too. */
  updatePhotoRows(visitId: string, change: (photos: Photo[]) => Photo[]): Promise<VisitRecord> {
    return this.edit(visitId, (record) => ({ ...record, photos: change(record.photos) }));
  }

  /** For the inspector's changes. They show at once, and are taken back if the write fails. */
  changeDraftPhotos(visitId: string, change: (photos: Photo[]) => Photo[]): Promise<VisitRecord> {
    const arrange: Change = (record) => {
      requireDraft(record);
      return { ...record, photos: change(record.photos) };
    };
    return this.apply(visitId, arrange, { showEarly: true });
  }

  private apply(
    visitId: string,
    change: Change,
    { showEarly }: { showEarly: boolean },
  ): Promise<VisitRecord> {
    return this.database(async (sql) => {
      const before = await this.current(sql, visitId);
      if (!before) throw new Refusal(VISIT_GONE);
      const after = change(before);
      if (isSame(before, after)) return before;
      if (showEarly) this.show(visitId, after);
      await this.commit(sql, visitId, before, after);
      return after;
    });
  }

  private async commit(
    sql: Sql,
    visitId: string,
    before: VisitRecord | null,
    after: VisitRecord | null,
  ): Promise<void> {
    if (after === before) return;
    let [stored, others] = [after, [] as VisitRecord[]];
    try {
      await inTransaction(sql, async () => {
        await (after ? writeChanges(sql, before, after) : dropVisitRows(sql, visitId));
        if (after && asksAnew(before?.visit, after.visit)) stored = await withHistory(sql, after);
        others = await this.withNewHistories(sql, (visit) => canDependOn(visit, visitId));
      });
    } catch (error) {
      this.show(visitId, before);
      throw error;
    }
    const isDeleted = after?.visit.status === 'erasing';
    if (isDeleted) this.deletions += 1;
    this.show(visitId, isDeleted ? null : stored);
    for (const other of others) this.show(other.visit.id, other);
    this.lastChange.set({ before: before?.photos ?? [], after: after?.photos ?? [] });
    this.refreshLists();
  }

  /** The watched records that `isConcerned` picks, as they are now. */
  private withNewHistories(sql: Sql, isConcerned: (visit: Visit) => boolean): Promise<VisitRecord[]> {
    const records = [...this.watched.values()].map(({ state }) => state.get());
    return Promise.all(
      records.flatMap((record) =>
        record && !(record instanceof Error) && isConcerned(record.visit) ? withHistory(sql, record) : [],
      ),
    );
  }

  private startWatching(visitId: string): { state: Writable<WatchedRecord>; watchers: number } {
    const entry = { state: createObservable<WatchedRecord>(undefined), watchers: 0 };
    this.watched.set(visitId, entry);
    this.database(async (sql) => entry.state.set(await this.current(sql, visitId))).catch((error) => {
      logFailure('read a visit', error);
      entry.state.set(error);
    });
    return entry;
  }

  private async current(sql: Sql, visitId: string): Promise<VisitRecord | null> {
    const known = this.watched.get(visitId)?.state.get();
    if (known !== undefined && !(known instanceof Error)) return known;
    const record = await selectRecord(sql, visitId);
    return record && withHistory(sql, record);
  }

  private show(visitId: string, record: VisitRecord | null): void {
    this.watched.get(visitId)?.state.set(record);
  }
}
