import type { Sql } from '@/services/storage/database';
import { NAMES } from './format3/names';
import { SIGNATURES } from './format3/signatures';

// SQL only, so that no later change to a rule can change what this migration stores.
const STEPS = [NAMES, SIGNATURES];

export async function toFormat3(sql: Sql): Promise<void> {
  for (const statements of STEPS) await sql.execAsync(statements);
}
