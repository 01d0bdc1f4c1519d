import { bestEffort } from '@/services/shared/errorLog';
import { newId } from '@/services/shared/ids';
import { Refusal } from '@/utils/refusal';

// Long enough for the page before a reload to let go.
const HANDOVER_MS = 2_000;
// As in expo-sqlite's AccessHandlePoolVFS.
const POOL_FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;

let claim: Promise<void> | null = null;

function holdLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('inspections', { signal: AbortSignal.timeout(HANDOVER_MS) }, holdUntilClosed)
      .catch(() => {
        claim = null;
        reject(new Refusal('The app is already open in another tab. Close that tab, then try again.'));
      });
  });
}

/**
 * expo-sqlite fills its pool of files only when the pool is empty, so an interrupted first launch leaves it
 * short for good, with no file for the journal. It takes any empty file as a free one.
 */
async function completeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const names: string[] = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 0) return;
  for (let size = names.length; size < POOL_SIZE; size += 1) {
    await pool.getFileHandle(newId(), { create: true });
  }
}

async function prepareStorage(): Promise<void> {
  if (!window.isSecureContext) {
    throw new Refusal(
      'A browser allows the camera and storage only on https or localhost. Open the app there.',
    );
  }
  bestEffort('ask for persistent storage', navigator.storage.persist());
  await holdLock();
  await bestEffort('complete the database’s file pool', completeFilePool());
}

/** Only one tab can hold the database, and it does until it closes. A refused claim can be made again. */
export function claimStorage(): Promise<void> {
  return (claim ??= prepareStorage());
}

/** Whether the browser may erase the visits when the disk runs low. */
export async function isStorageEvictable(): Promise<boolean> {
  return !(await navigator.storage.persisted());
}
