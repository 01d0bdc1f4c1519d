import { isLinked } from '@/rules/visit/repeat';
import type { SentCopy } from '@/types/marks.types';
import type { PhotoKey } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';
import type { Database } from './database';

/** The id of the latest draft that repeats this visit. */
export async function findOpenRepeat(database: Database, visitId: string): Promise<string | undefined> {
  const drafts = await database((sql) =>
    sql.getAllAsync<Pick<Visit, 'id' | 'repeatedVisitId' | 'repeatedAccountNo' | 'loanAccountNo'>>(
      `SELECT id, repeatedVisitId, repeatedAccountNo, loanAccountNo FROM visits INDEXED BY repeat_visits
       WHERE repeatedVisitId = ? AND status = 'draft' ORDER BY seq DESC`,
      [visitId],
    ),
  );
  return drafts.find(isLinked)?.id;
}

/** The copies of a photo in later visits' reports. Those visits keep the record, since they never write to this one. */
export async function listLaterCopies(database: Database, { id, visitId }: PhotoKey): Promise<SentCopy[]> {
  const rows = await database((sql) =>
    sql.getAllAsync<{ hidden: string }>(
      `SELECT json_extract(value, '$.hidden') AS hidden
       FROM visits INDEXED BY repeat_visits, json_each(earlierPhotosPrinted)
       WHERE repeatedVisitId = ? AND json_extract(value, '$.photoId') = ?`,
      [visitId, id],
    ),
  );
  return rows.map(({ hidden }) => ({ way: 'laterReport', hidden: JSON.parse(hidden), pdfPath: null }));
}
