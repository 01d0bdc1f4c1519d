import { isLinked } from '@/rules/visit/repeat';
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
