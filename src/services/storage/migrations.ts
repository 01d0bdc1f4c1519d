import type { Migration } from './database';
import { FORMAT_1 } from './migrations/format1';
import { toFormat2 } from './migrations/format2';
import { toFormat3 } from './migrations/format3';

/**
 * Migration n takes the database from `user_version` n - 1 to n, in one transaction. Add to the end; a
 * released migration is never edited.
 */
export const MIGRATIONS: readonly Migration[] = [(sql) => sql.execAsync(FORMAT_1), toFormat2, toFormat3];
