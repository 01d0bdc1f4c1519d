import type { Sql } from '@/services/storage/database';
import { NAMES } from './format3/names';

// SQL only, so that no later change to a rule can change what this migration stores.
const STEPS = [NAMES];

export async function toFormat3(sql: Sql): Promise<void> {
  for (const statements of STEPS) await sql.execAsync(statements);
}
