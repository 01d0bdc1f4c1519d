import sum from 'lodash/sum';
import { LOW_SPACE_WARNING_BYTES } from '@/constants/limits';
import { folderOf, nameOf } from '@/rules/shared/paths';
import { createQueue } from '@/utils/async';
import type { FileStore } from './files.types';

// The origin private file system, where expo-sqlite keeps the database too.

const PROBE = 'scratch/room';
const betweenProbes = createQueue();
const objectUrls = new Map<string, string>();
// Each step down a path is a message to another process.
const folders = new Map<string, FileSystemDirectoryHandle>();

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = folders.get(path);
  if (known) return known;
  const parent = await (path.includes('/')
    ? folderAt(folderOf(path), create)
    : navigator.storage.getDirectory());
  const folder = await parent.getDirectoryHandle(nameOf(path), { create });
  folders.set(path, folder);
  return folder;
}

export async function storedFile(path: string): Promise<File> {
  const folder = await folderAt(folderOf(path));
  return (await folder.getFileHandle(nameOf(path))).getFile();
}

async function writeNow(path: string, content: FileSystemWriteChunkType): Promise<void> {
  const folder = await folderAt(folderOf(path), true);
  const stream = await (await folder.getFileHandle(nameOf(path), { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

/** A probe holds the room that it tries, so a write that failed beside one gets a second go after it. */
function write(path: string, content: FileSystemWriteChunkType): Promise<void> {
  return writeNow(path, content).catch(() => betweenProbes(() => writeNow(path, content)));
}

/** Tried out, because browsers report a made-up quota. */
function hasFreeSpace(size: number): Promise<boolean> {
  return betweenProbes(() =>
    writeNow(PROBE, { type: 'truncate', size })
      .then(
        () => true,
        () => false,
      )
      .finally(() => remove(PROBE)),
  );
}

async function remove(path: string): Promise<void> {
  const isRemoved = (known: string): boolean => known === path || known.startsWith(`${path}/`);
  for (const [known, url] of objectUrls) {
    if (!isRemoved(known)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(known);
  }
  await folderAt(folderOf(path))
    .then((folder) => folder.removeEntry(nameOf(path), { recursive: true }))
    .catch(nullIfMissing)
    .finally(() => [...folders.keys()].filter(isRemoved).forEach((known) => folders.delete(known)));
}

async function uri(path: string): Promise<string> {
  const file = await storedFile(path);
  const url = objectUrls.get(path) ?? URL.createObjectURL(file);
  objectUrls.set(path, url);
  return url;
}

async function sizeOfEntry(entry: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<number> {
  if (entry.kind === 'file') return (await entry.getFile()).size;
  return sum(await Promise.all((await Array.fromAsync(entry.values())).map(sizeUnlessGone)));
}

const sizeUnlessGone = async (entry: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<number> =>
  (await sizeOfEntry(entry).catch(nullIfMissing)) ?? 0;

export const files: FileStore = {
  async adopt(sourceUri, path) {
    await write(path, await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
  },
  discard: async (sourceUri) => URL.revokeObjectURL(sourceUri),
  // They end with the page.
  discardAll: async () => undefined,
  write,
  async open(path) {
    const file = await storedFile(path).catch(nullIfMissing);
    if (!file) return null;
    const read = async (offset: number, length: number): Promise<Uint8Array> =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    return { size: file.size, read };
  },
  readText: (path) => storedFile(path).then((file) => file.text(), nullIfMissing),
  async list(folder) {
    const names = folderAt(folder).then((handle) => Array.fromAsync(handle.keys()));
    return (await names.catch(nullIfMissing)) ?? [];
  },
  remove,
  removeFolder: remove,
  uri,
  knownUri: (path) => objectUrls.get(path),
  htmlSource: uri,
  sizeOf: async (folder) => (await folderAt(folder).then(sizeOfEntry).catch(nullIfMissing)) ?? 0,
  async space() {
    const { usage = 0, quota = 0 } = await navigator.storage.estimate();
    return {
      usedBytes: usage,
      freeBytes: (await hasFreeSpace(LOW_SPACE_WARNING_BYTES)) ? quota - usage : 'low',
    };
  },
  hasFreeSpace,
};
