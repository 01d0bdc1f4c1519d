import type { Box } from '@/types/geometry.types';

/** What a fake JPEG shows, in place of pixels. */
export interface Picture {
  name: string;
  width: number;
  height: number;
  orientation?: number;
  /** The text of each band that was burned in. */
  bands?: string[];
  quality?: number;
  /** Quarter turns, clockwise. */
  turns?: number;
  /** What was drawn between the photo and its band, in shares of the picture. */
  boxes?: Box[];
  rings?: Box[];
}

const u16 = (value: number) => String.fromCharCode(value >> 8, value & 0xff);
const segment = (marker: string, body: string) => `\xff${marker}${u16(body.length + 2)}${body}`;

/** Has the segments of a real JPEG, and the picture in a comment. */
export function jpegOf(picture: Picture, scanBytes = 40): Uint8Array {
  const head = [
    `\xff\xd8${segment('\xe0', 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0')}`,
    segment('\xfe', Buffer.from(`<<${JSON.stringify(picture)}>>`).toString('latin1')),
    segment('\xc0', `\x08${u16(picture.height)}${u16(picture.width)}\x01\x01\x11\0`),
    segment('\xda', '\x01\x01\0\0\x3f\0'),
  ].join('');
  const bytes = new Uint8Array(head.length + scanBytes + 2).fill(0x55);
  bytes.set(Buffer.from(head, 'latin1'));
  bytes.set([0xff, 0xd9], bytes.length - 2);
  return bytes;
}

export const cutOff = (bytes: Uint8Array) => bytes.slice(0, -20);

export function pictureIn(bytes: Uint8Array | undefined): Picture {
  const json = bytes && /<<(\{".*\})>>/.exec(Buffer.from(bytes).toString())?.[1];
  if (!json) throw new Error('Could not load the image');
  return JSON.parse(json);
}

/** Each photo in a file that left the app: the JPEG itself, or those in a report. */
export function picturesIn(bytes: Uint8Array): Picture[] {
  if (bytes[0] === 0xff) return [pictureIn(bytes)];
  const inlined = Buffer.from(bytes)
    .toString()
    .matchAll(/jpeg;base64,([^"]+)/g);
  return [...inlined].map(([, data]) => pictureIn(Buffer.from(data, 'base64')));
}

export const covers = (outer: Box, inner: Box, slack = 1e-6) =>
  outer.x <= inner.x + slack &&
  outer.y <= inner.y + slack &&
  outer.x + outer.width >= inner.x + inner.width - slack &&
  outer.y + outer.height >= inner.y + inner.height - slack;

/** Where a part of the scene, in shares of the unturned photo, lies in a picture of it. */
export function whereIn({ turns = 0 }: Picture, { x, y, width, height }: Box): Box {
  const [right, below] = [1 - x - width, 1 - y - height];
  return [
    { x, y, width, height },
    { x: below, y: x, width: height, height: width },
    { x: right, y: below, width, height },
    { x: y, y: right, width: height, height: width },
  ][turns];
}

export const hides = (picture: Picture, part: Box) =>
  (picture.boxes ?? []).some((box) => covers(box, whereIn(picture, part)));
