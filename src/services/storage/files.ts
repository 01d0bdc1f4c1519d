import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import sumBy from 'lodash/sumBy';
import { visitFolder, VISITS_FOLDER } from '@/rules/shared/paths';
import type { ByteSource } from '@/rules/stamp/jpeg';
import { withDeadline } from '@/utils/async';
import { createPacer } from '@/utils/pacer';
import type { FileStore } from './files.types';

const LIBRARY_CACHES = ['Camera', 'ImageManipulator', 'Print'];
// On Android the answer queues behind the geocoder.
const FREE_SPACE_TIMEOUT_MS = 1_500;

const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

function sizeOf(folder: string): number {
  const directory = folderAt(folder);
  return directory.exists ? (directory.size ?? 0) : 0;
}

/** A visit at a time, since totalling a folder blocks the screen. */
async function usedBytes(): Promise<number> {
  const others = Paths.document.list().filter(({ name }) => name !== VISITS_FOLDER);
  let bytes = sumBy(others, ({ size }) => size ?? 0);
  const pace = createPacer();
  for (const name of await files.list(VISITS_FOLDER)) {
    bytes += sizeOf(visitFolder(name));
    await pace();
  }
  return bytes;
}

/** `Paths.availableDiskSpace` counts blocks that Android keeps for itself, and not what iOS would purge. */
const freeBytes = (): Promise<number> =>
  withDeadline(getFreeDiskStorageAsync(), FREE_SPACE_TIMEOUT_MS, new Error('the phone did not answer'));

function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function byteSourceOf(file: File): ByteSource | null {
  return file.exists
    ? { size: file.size, read: async (offset, length) => readRange(file, offset, length) }
    : null;
}

export const files: FileStore = {
  // A rename. On Android the async `move` queues behind the geocoder, which blocks Expo's one module thread.
  adopt: async (sourceUri, path) => new File(sourceUri).moveSync(newFileAt(path)),
  discard: async (sourceUri) => removeEntry(new File(sourceUri)),
  discardAll: async () => LIBRARY_CACHES.forEach((name) => removeEntry(new Directory(Paths.cache, name))),
  write: async (path, content) => newFileAt(path).write(content),
  open: async (path) => byteSourceOf(fileAt(path)),
  readText: async (path) => (fileAt(path).exists ? fileAt(path).text() : null),
  async list(folder) {
    const directory = folderAt(folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  remove: async (path) => removeEntry(fileAt(path)),
  removeFolder: async (folder) => removeEntry(folderAt(folder)),
  uri: async (path) => fileAt(path).uri,
  knownUri: (path) => fileAt(path).uri,
  // The print engines cannot read the app's files.
  htmlSource: async (path) => `data:image/jpeg;base64,${await fileAt(path).base64()}`,
  sizeOf: async (folder) => sizeOf(folder),
  space: async () => ({ usedBytes: await usedBytes(), freeBytes: await freeBytes() }),
  hasFreeSpace: async (bytes) => (await freeBytes()) >= bytes,
};
