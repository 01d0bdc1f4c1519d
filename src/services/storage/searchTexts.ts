import isEqual from 'lodash/isEqual';
import { accountKey } from '@/rules/visit/account';
import { FOLDING_VERSION, SEARCHED_FIELDS, searchText } from '@/rules/visit/search';
import type { Database, Sql } from './database';

// The search text and the account's key are derived from a visit, so they are kept up to date here and not by a migration.

const VISITS_AT_ONCE = 500;

const NEXT_VISITS = `
  SELECT seq, json_array(searchText, accountKey) AS stored, loanAccountNo, json_array(${SEARCHED_FIELDS.join()}) AS fields,
    (SELECT json_group_array(json_array(landmark, address)) FROM (
      SELECT landmark, address FROM photos WHERE visitId = visits.id AND slot > 0 ORDER BY slot)) AS places
  FROM visits WHERE seq < ? ORDER BY seq DESC LIMIT ${VISITS_AT_ONCE}`;

const STORE_TEXTS = `
  UPDATE visits SET searchText = json_extract(value, '$[1]'), accountKey = json_extract(value, '$[2]')
  FROM json_each(?) WHERE seq = json_extract(value, '$[0]')`;

/** Rewrites the texts that differ, of the next visits older than `seq`. Resolves to the last one read, if any. */
async function rewriteBefore(sql: Sql, seq: number): Promise<number | undefined> {
  const visits = await sql.getAllAsync<
    { seq: number } & Record<'stored' | 'loanAccountNo' | 'fields' | 'places', string>
  >(NEXT_VISITS, [seq]);
  const changed = visits.flatMap(({ seq, stored, loanAccountNo, fields, places }) => {
    const text = searchText([...JSON.parse(fields), ...JSON.parse(places).flat()]);
    const derived = [text, accountKey(loanAccountNo)];
    return isEqual(derived, JSON.parse(stored)) ? [] : [[seq, ...derived]];
  });
  if (changed.length > 0) await sql.runAsync(STORE_TEXTS, [JSON.stringify(changed)]);
  return visits.at(-1)?.seq;
}

/**
 * Writes the search texts anew if they were folded by another version, newest visit first, and lets other work
 * in between. The version is stored last, so the next start repeats what a kill or a full disk cut short.
 * Resolves to whether there was anything to do.
 */
export async function renewSearchTexts(database: Database): Promise<boolean> {
  const stored = await database((sql) =>
    sql.getFirstAsync<{ version: number }>('SELECT version FROM searchFolding'),
  );
  if (stored?.version === FOLDING_VERSION) return false;
  let next: number | undefined = Number.MAX_SAFE_INTEGER;
  while (next !== undefined) {
    const seq: number = next;
    next = await database((sql) => rewriteBefore(sql, seq));
  }
  await database((sql) => sql.runAsync('UPDATE searchFolding SET version = ?', [FOLDING_VERSION]));
  return true;
}
