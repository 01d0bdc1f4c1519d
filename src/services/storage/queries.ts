import { searchPhrase, searchReadings, termOpenings } from '@/rules/visit/search';
import type { PhotoKey } from '@/types/photo.types';
import type { Visit, VisitSummary } from '@/types/visit.types';
import type { Database } from './database';

// A card shows only the start, and a draft of 0.2.0 can hold a megabyte, which would take minutes to lay out.
const NAMES = ['activity', 'borrower', 'loanAccountNo']
  .map((name) => `substr(${name}, 1, 100) AS ${name}`)
  .join();
const RECENT_ACTIVITY_COUNT = 6;
const HOLDS = "instr(replace(searchText, ' ', ''), ?)";
const HOLDS_ONE_OF = 'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value))';

function listMatching(
  database: Database,
  limit: number,
  terms: string[],
  phrase: string | null,
): Promise<VisitSummary[]> {
  const ofEachTerm = (condition: string): string => `${condition} AND `.repeat(terms.length) + 'TRUE';
  return database((sql) =>
    sql.getAllAsync<VisitSummary>(
      `SELECT id, status, ${NAMES}, createdAt, createdOffset,
         (SELECT count(slot) FROM photos WHERE visitId = visits.id) AS photoCount,
         (SELECT address FROM photos WHERE visitId = visits.id AND slot > 0 AND address IS NOT NULL
          ORDER BY slot LIMIT 1) AS firstAddress,
         (SELECT count(*) FROM visits AS later INDEXED BY repeat_visits
          WHERE later.repeatedVisitId = visits.id AND later.earlierPhotosPrinted != '[]'
            AND later.status != 'erasing') AS laterReportCount
       FROM visits INDEXED BY visit_search
       WHERE ${ofEachTerm(HOLDS)} AND (${ofEachTerm(HOLDS_ONE_OF)} OR ${HOLDS})
         AND status != 'erasing' ORDER BY seq DESC LIMIT ?`,
      [...terms, ...terms.map((term) => JSON.stringify(termOpenings(term))), phrase, limit],
    ),
  );
}

/** Newest first. `query` is text as typed, never SQL or a pattern. */
export async function listVisits(database: Database, limit: number, query = ''): Promise<VisitSummary[]> {
  for (const terms of searchReadings(query)) {
    const found = await listMatching(database, limit, terms, searchPhrase(query));
    if (found.length > 0) return found;
  }
  return [];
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

export function listRemovedOfFinalized(database: Database): Promise<PhotoKey[]> {
  return database((sql) =>
    sql.getAllAsync<PhotoKey>(
      `SELECT photos.id, visitId FROM photos JOIN visits ON visits.id = visitId
       WHERE state = 'removed' AND status = 'finalized'`,
    ),
  );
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
