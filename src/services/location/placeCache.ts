import type { Database } from '@/services/storage/database';
import type { Place } from '@/types/place.types';

export function findCachedPlace(database: Database, key: string): Promise<Place | null> {
  return database((sql) =>
    sql.getFirstAsync<Place>('SELECT landmark, address FROM geoCache WHERE key = ?', [key]),
  );
}

export async function cachePlace(database: Database, key: string, place: Place): Promise<void> {
  const row = [key, place.landmark, place.address, new Date().toISOString()];
  await database((sql) => sql.runAsync('REPLACE INTO geoCache VALUES (?, ?, ?, ?)', row));
}
