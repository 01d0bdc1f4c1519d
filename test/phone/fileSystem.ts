import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { behindThePicker, picker } from './folderPicker';
import { CACHE, DOCUMENTS, lacksRoomFor, phone, requireAlive, storageStep } from './state';

export const FileMode = { ReadOnly: 'r' };

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    requireAlive();
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
    if (!/^(file|content):\/\//.test(this.uri)) throw new Error(`URI is not absolute: ${this.uri}`);
  }
  get name() {
    return decodeURIComponent(this.uri).replace(/\/$/, '').split('/').pop()!;
  }
  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ''));
  }
}

export class Directory extends Entry {
  constructor(...parts: (string | Entry)[]) {
    super(...parts);
    this.uri += '/';
  }
  static async pickDirectoryAsync(initialUri?: string) {
    phone.folderPicks += 1;
    picker().events.push('picker');
    await behindThePicker(initialUri);
    if (phone.picksFolder) {
      phone.folders.add(picker().folder);
      return new Directory(picker().folder);
    }
    throw new Error(
      `${Platform.OS === 'ios' ? 'File picking' : 'The file picker'} was cancelled by the user`,
    );
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  get size() {
    const inside = [...phone.disk].filter(([uri]) => uri.startsWith(this.uri));
    return this.exists ? inside.reduce((total, [, bytes]) => total + bytes.length, 0) : null;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists || (!intermediates && !this.parentDirectory.exists)) throw new Error('Unable to create');
    this.parentDirectory.create({ intermediates, idempotent: true });
    storageStep('create folder');
    phone.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('path does not exist');
    const isChild = (uri: string) =>
      uri.startsWith(this.uri) && /^[^/]+\/?$/.test(uri.slice(this.uri.length));
    return [
      ...[...phone.disk.keys()].filter(isChild).map((uri) => new File(uri)),
      ...[...phone.folders].filter(isChild).map((uri) => new Directory(uri)),
    ];
  }
  delete() {
    if (!this.exists) throw new Error('path does not exist');
    for (const entry of this.list()) entry.delete();
    storageStep('delete folder');
    phone.folders.delete(this.uri);
  }
  /** iOS refuses a taken name; Android's document providers number it. */
  createFile(name: string, _mimeType: string) {
    let file = new File(this, name);
    if (file.exists && Platform.OS === 'ios') throw new Error('File already exists');
    for (let n = 1; file.exists; n += 1) file = new File(this, name.replace(/\.\w+$/, ` (${n})$&`));
    file.write('');
    return file;
  }
}

export class File extends Entry {
  get exists() {
    return phone.disk.has(this.uri);
  }
  get size() {
    return phone.disk.get(this.uri)?.length ?? 0;
  }
  get md5() {
    return this.exists ? createHash('md5').update(this.read()).digest('hex') : null;
  }
  private read(offset = 0, length = Infinity) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    const bytes = phone.disk.get(this.uri)!.slice(offset, offset + length);
    if (this.name === 'original.jpg') phone.bytesReadFromOriginals += bytes.length;
    return bytes;
  }
  bytesSync() {
    return this.read();
  }
  async bytes() {
    await phone.moduleThread;
    return this.read();
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }
  open() {
    const handle = { offset: 0, readBytes: (length: number) => this.read(handle.offset, length), close() {} };
    return handle;
  }
  write(content: string | Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error('No such folder');
    if (this.size > 0) throw new Error(`The app must never overwrite ${this.uri}`);
    const bytes = new Uint8Array(Buffer.from(content));
    if (lacksRoomFor(bytes.length)) throw new Error('Unable to write to a file');
    storageStep('write file', () => phone.disk.set(this.uri, bytes.slice(0, bytes.length / 2)));
    phone.disk.set(this.uri, bytes);
  }
  moveSync(target: File) {
    if (!this.exists || target.exists || !target.parentDirectory.exists) throw new Error('Unable to move');
    storageStep('move file');
    phone.disk.set(target.uri, phone.disk.get(this.uri)!);
    phone.disk.delete(this.uri);
    this.uri = target.uri;
  }
  async move(target: File) {
    await phone.moduleThread;
    this.moveSync(target);
  }
  delete() {
    if (!this.exists) throw new Error('path does not exist');
    storageStep('delete file');
    phone.disk.delete(this.uri);
  }
}

export const Paths = {
  get document() {
    return new Directory(DOCUMENTS);
  },
  get cache() {
    return new Directory(CACHE);
  },
  /** Android counts the blocks that only the system may use. iOS leaves out what it would purge for the app. */
  get availableDiskSpace() {
    return Platform.OS === 'android' ? phone.freeBytes + 134e6 : Math.min(phone.freeBytes, 50e6);
  },
};

/** From `expo-file-system/legacy`. */
export async function getFreeDiskStorageAsync() {
  await phone.moduleThread;
  return phone.freeBytes;
}
