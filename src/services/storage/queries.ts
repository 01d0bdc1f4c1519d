import type { Visit, VisitSummary } from '@/types/visit.types';
import type { Database } from './database';

const RECENT_ACTIVITY_COUNT = 6;

export function listVisits(database: Database, limit: number): Promise<VisitSummary[]> {
  return database((sql) =>
    sql.getAllAsync<VisitSummary>(
      `SELECT id, status, activity, branchCode, createdAt, createdOffset,
         (SELECT count(slot) FROM photos WHERE visitId = visits.id) AS photoCount,
         (SELECT address FROM photos WHERE visitId = visits.id AND slot > 0 AND address IS NOT NULL
          ORDER BY slot LIMIT 1) AS firstAddress
       FROM visits WHERE status != 'erasing' ORDER BY seq DESC LIMIT ?`,
      [limit],
    ),
  );
}

/** The conditions repeat those of the partial indexes, so this costs the same for any number of visits. */
export function listUnfinishedVisits(database: Database): Promise<Pick<Visit, 'id' | 'status'>[]> {
  return database((sql) =>
    sql.getAllAsync<Pick<Visit, 'id' | 'status'>>(
      `SELECT id, status FROM visits WHERE id IN (
         SELECT id FROM visits INDEXED BY unfinished_visits WHERE status = 'erasing' OR copiesDue
         UNION ALL
         SELECT visitId FROM photos INDEXED BY unfinished_photos
         WHERE state IN ('pending', 'erasing') OR stampedPath IS NULL OR needsSweep)`,
    ),
  );
}

export async function dropErasedVisit(database: Database, visitId: string): Promise<void> {
  await database((sql) => sql.runAsync("DELETE FROM visits WHERE id = ? AND status = 'erasing'", [visitId]));
}

export async function listRecentActivities(database: Database): Promise<string[]> {
  const rows = await database((sql) =>
    sql.getAllAsync<{ label: string }>('SELECT label FROM recentActivities ORDER BY rowid DESC LIMIT ?', [
      RECENT_ACTIVITY_COUNT,
    ]),
  );
  return rows.map(({ label }) => label);
}

export async function rememberActivity(database: Database, label: string): Promise<void> {
  await database((sql) =>
    sql.runAsync('REPLACE INTO recentActivities VALUES (?, ?)', [label, new Date().toISOString()]),
  );
}
