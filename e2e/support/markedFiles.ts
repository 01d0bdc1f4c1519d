import { readFile } from 'node:fs/promises';
import { expect, type Download } from '@playwright/test';
import sharp, { type OutputInfo } from 'sharp';
import { extractImages, getDocumentProxy } from 'unpdf';
import type { Box } from '../../src/types/geometry.types';
import type { Inspector } from './inspector';
import './readPdf';
import { COLOURS, nameOfColour, quarteredScene } from './scenes';

/** Where the magenta card lies in `cardScene`, and a box and a circle for it, in shares. */
export const CARD: Box = { x: 0.26, y: 0.27, width: 0.16, height: 0.1 };
export const OVER_CARD: Box = { x: 0.23, y: 0.24, width: 0.22, height: 0.16 };
export const CIRCLE: Box = { x: 0.54, y: 0.52, width: 0.2, height: 0.2 };

/** `quarteredScene`, with something to hide in its red quarter. */
export async function cardScene(width: number, height: number): Promise<Buffer> {
  const [r, g, b] = COLOURS.magenta;
  const card = { width: Math.round(CARD.width * width), height: Math.round(CARD.height * height) };
  const input = { create: { ...card, channels: 3 as const, background: { r, g, b } } };
  return sharp(await quarteredScene(width, height).png().toBuffer())
    .composite([{ input, left: Math.round(CARD.x * width), top: Math.round(CARD.y * height) }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** On the Mark screen, with the photo unturned. */
export async function drawShape(app: Inspector, tool: 'Circle' | 'Hide', box: Box): Promise<void> {
  await app.tap(tool);
  const canvas = app.page.getByTestId('mark-canvas');
  await canvas.hover();
  const { x, y, width, height } = (await canvas.boundingBox()) as Box;
  await app.page.mouse.move(x + box.x * width, y + box.y * height);
  await app.page.mouse.down();
  await app.page.mouse.move(x + (box.x + box.width) * width, y + (box.y + box.height) * height, { steps: 8 });
  await app.page.mouse.up();
}

export interface SentFile {
  name: string;
  bytes: Buffer;
}

/** The next `count` downloads that `act` starts. Headless Chromium has no share sheet, so sharing downloads too. */
export async function downloadsOf(
  app: Inspector,
  count: number,
  act: () => Promise<void>,
): Promise<SentFile[]> {
  const downloads: Download[] = [];
  const note = (download: Download): unknown => downloads.push(download);
  app.page.on('download', note);
  await act();
  await expect.poll(() => downloads.length, { timeout: 30_000 }).toBe(count);
  app.page.off('download', note);
  return Promise.all(
    downloads.map(async (file) => ({
      name: file.suggestedFilename(),
      bytes: await readFile(await file.path()),
    })),
  );
}

/** A JPEG itself, or the photos in a PDF. */
export async function photosIn({ name, bytes }: SentFile): Promise<Buffer[]> {
  if (!name.endsWith('.pdf')) return [bytes];
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const photos: Buffer[] = [];
  for (let page = 1; page <= pdf.numPages; page += 1) {
    for (const { data, width, height, channels } of await extractImages(pdf, page)) {
      if (channels === 3)
        photos.push(await sharp(data, { raw: { width, height, channels } }).png().toBuffer());
    }
  }
  return photos;
}

export interface Seen {
  cardPixels: number;
  isCardBlack: boolean;
  /** The colours inside the circle and of the quarter beside the card, which tell turns and mirrors apart. */
  landmarks: string[];
  /** Whether the circle's left edge has the dark of its outline, on yellow. */
  hasRing: boolean;
  isBandAtBottom: boolean;
}

/** What a stamp of `cardScene` shows once sharp has turned it back by `turns`. */
export async function lookAt(stamp: Buffer, turns: number): Promise<Seen> {
  const raw = (degrees: number): Promise<{ data: Buffer; info: OutputInfo }> =>
    sharp(stamp).rotate(degrees).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const [asSent, upright] = await Promise.all([raw(0), raw(-90 * turns)]);
  const pixel = ({ data, info }: typeof upright, x: number, y: number): Buffer => {
    const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return data.subarray(at, at + 3);
  };
  const peak = (x: number, y: number, image = upright): number => Math.max(...pixel(image, x, y));
  const steps = Array.from({ length: 41 }, (_, step) => step / 40);
  let cardPixels = 0;
  for (let at = 0; at < asSent.data.length; at += 3) {
    const [red = 0, green = 0, blue = 0] = asSent.data.subarray(at, at + 3);
    cardPixels += Number(red > 180 && green < 80 && blue > 170);
  }
  return {
    cardPixels,
    isCardBlack: steps.every((x) =>
      steps.every((y) => peak(CARD.x + x * CARD.width, CARD.y + y * CARD.height) < 10),
    ),
    landmarks: [pixel(upright, 0.64, 0.62), pixel(upright, 0.64, 0.3)].map(nameOfColour),
    hasRing: steps.some((step) => peak(CIRCLE.x - 0.02 + 0.04 * step, 0.62) < 90),
    isBandAtBottom: [0.002, 0.998].every((x) => peak(x, 0.99, asSent) < 120 && peak(x, 0.01, asSent) > 160),
  };
}
