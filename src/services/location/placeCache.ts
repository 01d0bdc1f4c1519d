import { inTransaction, type Database } from '@/services/storage/database';
import { dropUnusedPlaces } from '@/services/storage/dropVisitRows';
import type { Place } from '@/types/place.types';

export function findCachedPlace(database: Database, key: string): Promise<Place | null> {
  return database((sql) =>
    sql.getFirstAsync<Place>('SELECT landmark, address FROM geoCache WHERE key = ?', [key]),
  );
}

/** If `mayBeOfDeletedVisit` when its turn comes, the place is judged as a deletion judges those before it. */
export function cachePlace(
  database: Database,
  key: string,
  place: Place,
  mayBeOfDeletedVisit: () => boolean,
): Promise<void> {
  const row = [key, place.landmark, place.address, new Date().toISOString()];
  return database(async (sql) => {
    const store = (): Promise<unknown> => sql.runAsync('REPLACE INTO geoCache VALUES (?, ?, ?, ?)', row);
    await (mayBeOfDeletedVisit()
      ? inTransaction(sql, () => store().then(() => dropUnusedPlaces(sql)))
      : store());
  });
}
