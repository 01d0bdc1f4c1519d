import type { Database } from '@/services/storage/database';

// Only so many visits are read, so the query costs the same however many there are.
const RECENT_VISIT_COUNT = 100;

/** The captions of the latest visits but this one. They are read from the visits, so they go with them. */
export async function listRecentCaptions(database: Database, exceptVisitId: string): Promise<string[]> {
  const rows = await database((sql) =>
    sql.getAllAsync<{ caption: string }>(
      `SELECT caption
       FROM (SELECT id, seq FROM visits WHERE status != 'erasing' AND id != ? ORDER BY seq DESC LIMIT ?) AS recent
       CROSS JOIN photos ON photos.visitId = recent.id AND slot > 0
       WHERE caption IS NOT NULL
       ORDER BY recent.seq DESC, slot`,
      [exceptVisitId, RECENT_VISIT_COUNT],
    ),
  );
  return rows.map(({ caption }) => caption);
}
