import { FORMAT_1 } from '@/services/storage/migrations/format1';
import { resetDatabase, rows, runScript } from '../phone/sqlite';
import { DOCUMENTS, phone } from '../phone/state';

/** Rewrites what is stored as release 0.1.0 would have stored it. */
export async function storeAsFormat1() {
  const tables = { visits: rows('SELECT * FROM visits'), photos: rows('SELECT * FROM photos') };
  for (const { cleanPath } of tables.photos) phone.disk.delete(DOCUMENTS + cleanPath);
  await resetDatabase();
  runScript(`${FORMAT_1}; PRAGMA user_version = 1`);
  for (const [table, stored] of Object.entries(tables)) {
    const names = rows(`PRAGMA table_info(${table})`).map(({ name }) => name);
    const insert = `INSERT INTO ${table} VALUES (${names.map(() => '?')})`;
    for (const row of stored)
      rows(
        insert,
        names.map((name) => row[name]),
      );
  }
}
