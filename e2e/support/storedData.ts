import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { retried } from './retried';

// expo-sqlite keeps each database in a file of a random name, after a header that holds the real one.
const HEADER_BYTES = 4096;

export async function databaseFile(page: Page): Promise<Uint8Array> {
  const bytes = await page.evaluate(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of pool.values()) {
      const file = await (entry as FileSystemFileHandle).getFile();
      if ((await file.slice(0, 512).text()).includes('inspections.db\0'))
        return file.slice(headerBytes).bytes();
    }
    throw new Error('There is no database');
  }, HEADER_BYTES);
  return bytes;
}

export async function storedRows(page: Page, query: string): Promise<unknown[][]> {
  const { Database } = await initSqlJs();
  return retried(async () => new Database(await databaseFile(page)).exec(query)[0]?.values ?? []);
}

/** Cuts a stored file short, or with no `keptBytes` deletes it. */
export async function damage(page: Page, filePath: string, keptBytes?: number): Promise<void> {
  await page.evaluate(
    async ([names, size]) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const name = names.at(-1) ?? '';
      if (size === undefined) return folder.removeEntry(name);
      const stream = await (await folder.getFileHandle(name)).createWritable({ keepExistingData: true });
      await stream.truncate(size);
      await stream.close();
    },
    [filePath.split('/'), keptBytes] as const,
  );
}
