import { hemispheres, pointOf, splitAngle } from '@/rules/location/coordinates';
import { captureMoment, wallClock } from '@/rules/shared/time';
import type { Size } from '@/types/geometry.types';
import type { ShutterFacts, StampFacts } from '@/types/photo.types';
import { isMarked, MARKED_TEXT } from './marks';
import { MOCKED_TEXT, timeMark } from './stampText';

// The maintained EXIF libraries only read, and the old writers loop over the whole image in JavaScript.

interface Value {
  type: number;
  count: number;
  bytes: number[];
}
/** By tag. Integer keys enumerate in ascending order, which is the order EXIF requires. */
type Directory = Partial<Record<number, Value>>;

const APP0 = 0xe0;
const APP1 = 0xe1;
const TICKS_PER_SECOND = 100_000;

const u16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const u32 = (value: number): number[] => [...u16(value >>> 16), ...u16(value)];
const codes = (text: string): number[] => Array.from(text, (character) => character.charCodeAt(0));

const byte = (...bytes: number[]): Value => ({ type: 1, count: bytes.length, bytes });
const ascii = (text: string): Value => ({ type: 2, count: text.length + 1, bytes: [...codes(text), 0] });
const short = (value: number): Value => ({ type: 3, count: 1, bytes: u16(value) });
const long = (value: number): Value => ({ type: 4, count: 1, bytes: u32(value) });
const raw = (bytes: number[]): Value => ({ type: 7, count: bytes.length, bytes });
const rational = (...pairs: [number, number][]): Value => {
  return { type: 5, count: pairs.length, bytes: pairs.flat().flatMap(u32) };
};
const metres = (value: number): Value => rational([Math.round(Math.abs(value) * 100), 100]);

function angle(value: number): Value {
  const [degrees, minutes, ticks] = splitAngle(value, TICKS_PER_SECOND);
  return rational([degrees, 1], [minutes, 1], [ticks, TICKS_PER_SECOND]);
}

function encode(directory: Directory, start: number): number[] {
  const entries = Object.entries(directory) as [string, Value][];
  const dataStart = start + 2 + entries.length * 12 + 4;
  const data: number[] = [];
  const table = entries.flatMap(([tag, { type, count, bytes }]) => {
    const head = [...u16(Number(tag)), ...u16(type), ...u32(count)];
    if (bytes.length <= 4) return [...head, ...[...bytes, 0, 0, 0].slice(0, 4)];
    const pointer = u32(dataStart + data.length);
    data.push(...bytes, ...(bytes.length % 2 ? [0] : []));
    return [...head, ...pointer];
  });
  return [...u16(entries.length), ...table, ...u32(0), ...data];
}

function gpsDirectory(facts: ShutterFacts): Directory | null {
  const point = pointOf(facts);
  if (!point) return null;
  const [northSouth, eastWest] = hemispheres(point);
  const { altitudeM, accuracyM } = facts;
  return {
    0x00: byte(2, 3, 0, 0), // GPSVersionID
    0x01: ascii(northSouth),
    0x02: angle(point.lat),
    0x03: ascii(eastWest),
    0x04: angle(point.lon),
    ...(altitudeM !== null && { 0x05: byte(altitudeM < 0 ? 1 : 0), 0x06: metres(altitudeM) }),
    ...(accuracyM !== null && { 0x1f: metres(Math.ceil(accuracyM)) }), // GPSHPositioningError
  };
}

type ExifFacts = Omit<StampFacts, 'landmark' | 'address'>;

function exifSegment(facts: ExifFacts, size: Size): number[] {
  const { day, time } = wallClock(captureMoment(facts));
  const photo: Directory = {
    0x9000: raw(codes('0232')), // ExifVersion
    0x9003: ascii(`${day.replace(/-/g, ':')} ${time}`), // DateTimeOriginal
    0x9011: ascii(facts.tzOffset), // OffsetTimeOriginal
    0x9101: raw([1, 2, 3, 0]), // ComponentsConfiguration
    0xa000: raw(codes('0100')), // FlashpixVersion
    0xa001: short(1), // ColorSpace
    0xa002: long(size.width),
    0xa003: long(size.height),
  };
  const gps = gpsDirectory(facts);
  const notes = [facts.mocked && MOCKED_TEXT, timeMark(facts), isMarked(facts.marks) && MARKED_TEXT].filter(
    Boolean,
  );
  const root = (photoAt: number, gpsAt: number): Directory => ({
    ...(notes.length > 0 && { 0x010e: ascii(notes.join(', ')) }), // ImageDescription
    0x0112: short(1), // Orientation
    0x011a: rational([72, 1]), // XResolution
    0x011b: rational([72, 1]), // YResolution
    0x0128: short(2), // ResolutionUnit
    0x0213: short(1), // YCbCrPositioning
    0x8769: long(photoAt),
    ...(gps && { 0x8825: long(gpsAt) }),
  });
  const header = [...codes('MM'), ...u16(42), ...u32(8)];
  const photoAt = header.length + encode(root(0, 0), 0).length;
  const photoBytes = encode(photo, photoAt);
  const gpsAt = photoAt + photoBytes.length;
  const tiff = [...header, ...encode(root(photoAt, gpsAt), header.length), ...photoBytes];
  const body = [...codes('Exif\0\0'), ...tiff, ...(gps ? encode(gps, gpsAt) : [])];
  return [0xff, APP1, ...u16(body.length + 2), ...body];
}

/** Gives a whole JPEG the stamp's place and time, in place of any EXIF that its encoder wrote. */
export function withExif(jpeg: Uint8Array, facts: ExifFacts, size: Size): Uint8Array<ArrayBuffer> {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  const skip = (from: number, marker: number): number =>
    jpeg[from + 1] === marker ? skip(from + 2 + view.getUint16(from + 2), marker) : from;
  const headEnd = skip(2, APP0);
  const rest = jpeg.subarray(skip(headEnd, APP1));
  const segment = exifSegment(facts, size);
  const result = new Uint8Array(headEnd + segment.length + rest.length);
  result.set(jpeg.subarray(0, headEnd));
  result.set(segment, headEnd);
  result.set(rest, headEnd + segment.length);
  return result;
}
