/** What a fake JPEG shows, in place of pixels. */
export interface Picture {
  name: string;
  width: number;
  height: number;
  orientation?: number;
  /** The text of each band that was burned in. */
  bands?: string[];
  quality?: number;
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
