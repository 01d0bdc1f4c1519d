import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createQueue, settled } from '@/utils/async';
import { Refusal } from '@/utils/refusal';
import { withReserve } from './reserve';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

/**
 * Lends the one connection to one task at a time. expo-sqlite's own transactions either roll each
 * other back or open a second connection, on which foreign keys are off.
 */
export type Database = <T>(task: (sql: Sql) => Promise<T>) => Promise<T>;

export type Migration = (sql: Sql) => Promise<unknown>;

export async function inTransaction(sql: Sql, work: () => Promise<unknown>): Promise<void> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await settled(sql.execAsync('ROLLBACK'));
    throw error;
  }
}

export async function migrate(sql: Sql, migrations: readonly Migration[]): Promise<void> {
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Refusal('Your visits were saved by a newer version of this app. Update the app to open them.');
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(sql, async () => {
      await migration(sql);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openDatabase(migrations: readonly Migration[]): Promise<Database> {
  // On Android, a start that is tried again would otherwise share a connection that closes with the first.
  const sql = await openDatabaseAsync('inspections.db', { useNewConnection: true });
  // secure_delete: a deleted visit's loan details do not linger in free pages.
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  // An update must open on a full phone too, or nothing could be deleted from it.
  await withReserve(() => migrate(sql, migrations));
  const queue = createQueue();
  return (task) => queue(() => task(sql));
}
