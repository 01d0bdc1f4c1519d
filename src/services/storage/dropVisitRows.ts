import type { Sql } from './database';

const LAT = "CAST(substr(key, 1, instr(key, ',') - 1) AS REAL)";
const LON = "CAST(substr(key, instr(key, ',') + 1) AS REAL)";
const within = (degrees: number): string =>
  `lat BETWEEN ${LAT} - ${degrees} AND ${LAT} + ${degrees} AND abs(lon - ${LON}) <= ${degrees}`;

// The cache also holds spots that the camera only passed, so it is judged by what is left: an entry stays
// if a photo lies in its cell, or has its address within about 50 m.
const UNUSED_PLACES = `DELETE FROM geoCache WHERE NOT EXISTS (
  SELECT 1 FROM photos WHERE ${within(0.0005)} AND (photos.address = geoCache.address OR ${within(0.000051)}))`;

const UNUSED_ACTIVITIES = 'DELETE FROM recentActivities WHERE label NOT IN (SELECT activity FROM visits)';

export const dropUnusedPlaces = (sql: Sql): Promise<void> => sql.execAsync(UNUSED_PLACES);

/** Drops a visit's rows, with all that no other visit uses. Call it inside a transaction. */
export async function dropVisitRows(sql: Sql, visitId: string): Promise<void> {
  await sql.runAsync('DELETE FROM visits WHERE id = ?', [visitId]);
  await sql.execAsync(`${UNUSED_PLACES}; ${UNUSED_ACTIVITIES}`);
}
