import type { Size } from '@/types/geometry.types';

export interface ByteSource {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const TAIL_CHUNK = 4096;
// Holds all the headers of most files, since each read costs a browser a message to another process.
const HEAD_CHUNK = 1024;

export function sourceOf(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Searches backwards, because some cameras append padding or data of their own after the image. */
async function hasEndMarker(source: ByteSource, scanStart: number): Promise<boolean> {
  for (let end = source.size, span = TAIL_CHUNK; end > scanStart + 1; span *= 4) {
    const start = Math.max(scanStart, end - span);
    const chunk = await source.read(start, end - start);
    for (let at = chunk.indexOf(END_OF_IMAGE, 1); at > 0; at = chunk.indexOf(END_OF_IMAGE, at + 1)) {
      if (chunk[at - 1] === 0xff) return true;
    }
    end = start + 1;
  }
  return false;
}

/** The stored (unrotated) size of a whole JPEG, or null. Reads only its headers and its tail. */
export async function wholeJpegSize(source: ByteSource | null): Promise<Size | null> {
  if (!source) return null;
  let chunk = { start: 0, bytes: await source.read(0, Math.min(HEAD_CHUNK, source.size)) };
  if (chunk.bytes[0] !== 0xff || chunk.bytes[1] !== 0xd8) return null;
  let size: Size | null = null;
  for (let offset = 2; offset + 9 <= source.size;) {
    if (offset + 9 > chunk.start + chunk.bytes.length) {
      chunk = { start: offset, bytes: await source.read(offset, Math.min(HEAD_CHUNK, source.size - offset)) };
    }
    const bytes = chunk.bytes.subarray(offset - chunk.start);
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const marker = header.getUint8(1);
    if (header.getUint8(0) !== 0xff) return null;
    if (marker === START_OF_SCAN) return (await hasEndMarker(source, offset)) ? size : null;
    if (FRAME_MARKERS.includes(marker)) size = { height: header.getUint16(5), width: header.getUint16(7) };
    offset += marker === 0xff ? 1 : 2 + header.getUint16(2);
  }
  return null;
}
