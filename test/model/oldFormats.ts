import { MIGRATIONS } from '@/services/storage/migrations';
import { openDatabaseAsync, resetDatabase, rows, runScript } from '../phone/sqlite';
import { DOCUMENTS, phone } from '../phone/state';

function withOldColumns(row: Record<string, any>): Record<string, unknown> {
  const signed = JSON.parse(row.signedContent ?? 'null');
  const photos = signed?.photos.map(({ id, caption }) => [id, caption]);
  return {
    ...row,
    isHintDismissed: row.isQualityAccepted,
    signedContent: signed && JSON.stringify({ fields: signed.fields, photos }),
  };
}

/** Rewrites what is stored as release 0.1.0 or 0.2.0 would have stored it. */
export async function storeAsFormat(format: 1 | 2) {
  const tables = { visits: rows('SELECT * FROM visits'), photos: rows('SELECT * FROM photos') };
  if (format === 1) for (const { cleanPath } of tables.photos) phone.disk.delete(DOCUMENTS + cleanPath);
  await resetDatabase();
  const sql = await openDatabaseAsync('', { useNewConnection: true });
  for (const migrate of MIGRATIONS.slice(0, format)) await migrate(sql);
  runScript(`PRAGMA user_version = ${format}`);
  for (const [table, stored] of Object.entries(tables)) {
    const names = rows(`PRAGMA table_info(${table})`).map(({ name }) => name);
    const insert = `INSERT INTO ${table} VALUES (${names.map(() => '?')})`;
    for (const row of stored.map(withOldColumns))
      rows(
        insert,
        names.map((name) => row[name]),
      );
  }
}
