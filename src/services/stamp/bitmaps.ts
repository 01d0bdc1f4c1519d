import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { wholeJpegSize } from '@/rules/stamp/jpeg';
import { byteSourceOf } from '@/services/storage/files';
import type { Box, Size } from '@/types/geometry.types';

// Phones only. A bitmap lives in native memory until it is released.

export type Bitmap = ImageRef;

async function render(
  source: string | Bitmap,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<Bitmap> {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Upright, whatever the file's orientation. */
export const decoded = (uri: string): Promise<Bitmap> => render(uri);

export const resized = (bitmap: Bitmap, steps: Size[]): Promise<Bitmap> =>
  render(bitmap, (context) => steps.forEach((size) => context.resize(size)));

export const turned = (bitmap: Bitmap, turns: number): Promise<Bitmap> =>
  render(bitmap, (context) => context.rotate(90 * turns));

export const cropped = (bitmap: Bitmap, { x, y, width, height }: Box): Promise<Bitmap> =>
  render(bitmap, (context) => context.crop({ originX: x, originY: y, width, height }));

/** Lends a bitmap to `work`, and then releases it. */
export async function withBitmap<T>(made: Promise<Bitmap>, work: (bitmap: Bitmap) => Promise<T>): Promise<T> {
  const bitmap = await made;
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
  }
}

/** A whole JPEG in the cache, for the caller to delete or move. */
export async function jpegFileOf(bitmap: Bitmap, compress: number): Promise<File> {
  const file = new File((await bitmap.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
  // Android reports success after a failed encode, and would draw the half that it wrote.
  if (await wholeJpegSize(byteSourceOf(file))) return file;
  file.delete();
  throw new Error('the resized photo was cut off');
}

/** For small pictures. */
export async function jpegBytesOf(bitmap: Bitmap, compress: number): Promise<Uint8Array<ArrayBuffer>> {
  const file = await jpegFileOf(bitmap, compress);
  try {
    return new Uint8Array(file.bytesSync());
  } finally {
    file.delete();
  }
}
