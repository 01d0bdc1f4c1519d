import type { SQLiteBindValue } from 'expo-sqlite';
import mapValues from 'lodash/mapValues';
import { accountKey } from '@/rules/visit/account';
import { searchTextOf } from '@/rules/visit/search';
import type { Photo } from '@/types/photo.types';
import type { DeletionTarget, PhotoPaths } from '@/types/storage.types';
import type { VisitRecord } from '@/types/visit.types';
import { PHOTO_COLUMNS, VISIT_COLUMNS, type Columns } from './columns';
import type { Sql } from './database';

function fromRow<Row>(columns: Columns<Row>, row: Record<string, unknown>): Row {
  return mapValues(columns, (kind, name) => {
    const value = row[name];
    if (kind === 'json') return value === null ? null : JSON.parse(value as string);
    return kind === 'flag' ? Boolean(value) : value;
  }) as Row;
}

const toStored = (value: unknown): SQLiteBindValue =>
  value !== null && typeof value === 'object' ? JSON.stringify(value) : (value as SQLiteBindValue);

export async function selectRecord(sql: Sql, visitId: string): Promise<VisitRecord | null> {
  const [visit, photos] = await Promise.all([
    sql.getFirstAsync<Record<string, unknown>>("SELECT * FROM visits WHERE id = ? AND status != 'erasing'", [
      visitId,
    ]),
    sql.getAllAsync<Record<string, unknown>>('SELECT * FROM photos WHERE visitId = ? ORDER BY seq', [
      visitId,
    ]),
  ]);
  return (
    visit && {
      visit: fromRow(VISIT_COLUMNS, visit),
      photos: photos.map((row) => fromRow(PHOTO_COLUMNS, row)),
      history: undefined,
    }
  );
}

export async function isDeletedId(sql: Sql, visitId: string): Promise<boolean> {
  return (await sql.getFirstAsync('SELECT 1 FROM deletedVisits WHERE id = ?', [visitId])) !== null;
}

// Their thumbnails alone outweigh the reserve.
const MAX_PICTURED_PHOTOS = 500;

/** Those of `target` come first, then its visit's, then removed ones. A report's come last. */
export function selectLeastMissedPictures(sql: Sql, { visitId, id }: DeletionTarget): Promise<PhotoPaths[]> {
  return sql.getAllAsync<PhotoPaths>(
    `SELECT originalPath, cleanPath, stampedPath, thumbPath FROM photos JOIN visits ON visits.id = visitId
     ORDER BY photos.id IS NOT ?, visitId != ?, state = 'live', status = 'finalized', photos.seq DESC LIMIT ?`,
    [id ?? null, visitId, MAX_PICTURED_PHOTOS],
  );
}

const placeholders = (count: number): string => Array(count).fill('?').join();

async function upsert<Row>(sql: Sql, table: string, fields: Columns<Row>, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(fields);
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => `(${placeholders(columns.length)})`).join()}
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    rows.flatMap((row) => columns.map((column) => toStored(row[column as keyof Row]))),
  );
}

/** Writes what differs between two versions of a record. Call it inside a transaction. */
export async function writeChanges(sql: Sql, before: VisitRecord | null, after: VisitRecord): Promise<void> {
  const forIds = async (statement: string, photos: Photo[]): Promise<void> => {
    if (photos.length === 0) return;
    const ids = photos.map(({ id }) => id);
    await sql.runAsync(`${statement} WHERE id IN (${placeholders(ids.length)})`, ids);
  };
  const earlier = before?.photos ?? [];
  const now = new Map(after.photos.map((photo) => [photo.id, photo]));
  await upsert(sql, 'visits', VISIT_COLUMNS, after.visit === before?.visit ? [] : [after.visit]);
  await forIds(
    'DELETE FROM photos',
    earlier.filter(({ id }) => !now.has(id)),
  );
  // SQLite checks uniqueness row by row, so photos leave their slots before any takes a new one.
  await forIds(
    "UPDATE photos SET state = 'removed', slot = NULL",
    earlier.filter(({ id, slot }) => slot !== null && now.get(id)?.slot !== slot),
  );
  await upsert(
    sql,
    'photos',
    PHOTO_COLUMNS,
    after.photos.filter((photo) => !earlier.includes(photo)),
  );

  const text = searchTextOf(after);
  const { id, loanAccountNo } = after.visit;
  if (
    text !== (before ? searchTextOf(before) : '') ||
    loanAccountNo !== (before?.visit.loanAccountNo ?? null)
  ) {
    const key = accountKey(loanAccountNo);
    await sql.runAsync('UPDATE visits SET searchText = ?, accountKey = ? WHERE id = ?', [text, key, id]);
  }
}
