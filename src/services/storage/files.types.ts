import type { ByteSource } from '@/rules/stamp/jpeg';

export interface Space {
  /** The app's files and database. */
  usedBytes: number;
  /** A browser only estimates plenty, and of less it can only say that it is under the warning's limit. */
  freeBytes: number | 'low';
}

/** App-private files, by relative path. Folders are created as needed. */
export interface FileStore {
  /** Takes over a file that a device library produced. */
  adopt: (sourceUri: string, path: string) => Promise<void>;
  /** Deletes such a file, if it was not taken over. */
  discard: (sourceUri: string) => Promise<void>;
  /** Deletes all such files. Only for the start, when none is in use. */
  discardAll: () => Promise<void>;
  write: (path: string, content: Uint8Array<ArrayBuffer> | string) => Promise<void>;
  /** Null if there is no such file. */
  open: (path: string) => Promise<ByteSource | null>;
  readText: (path: string) => Promise<string | null>;
  /** Names of the folder's entries; none if there is no such folder. */
  list: (folder: string) => Promise<string[]>;
  /** These two accept what is already gone. */
  remove: (path: string) => Promise<void>;
  removeFolder: (folder: string) => Promise<void>;
  /** For an image view. */
  uri: (path: string) => Promise<string>;
  /** The same, if it is known without waiting. */
  knownUri: (path: string) => string | undefined;
  /** A JPEG as the report's HTML can load it. */
  htmlSource: (path: string) => Promise<string>;
  /** Bytes under a folder, at any depth; 0 if there is no such folder. */
  sizeOf: (folder: string) => Promise<number>;
  space: () => Promise<Space>;
  hasFreeSpace: (bytes: number) => Promise<boolean>;
}
