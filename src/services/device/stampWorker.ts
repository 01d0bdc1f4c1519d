import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { layoutBand } from '@/rules/stampBand';
import { fontFamily } from '@/theme/fonts';
import type { StampFacts } from '@/types/photo.types';
import type { BandLayout, StampedImages } from '@/types/stamp.types';
import { shrinkToEdge } from '@/utils/size';

// The browser's stamping thread; see stampRenderer.web.ts.

export type StampRequest =
  { fontUrls: [family: string, url: string][] } | { original: Blob; facts: StampFacts };
export type StampReply = StampedImages | { failure: string };
type Pen = OffscreenCanvasRenderingContext2D;

let fontsLoaded: Promise<unknown> = Promise.resolve();

function loadFont([family, url]: [string, string]): Promise<FontFace> {
  const face = new FontFace(family, `url("${url}")`);
  (self as unknown as { fonts: FontFaceSet }).fonts.add(face);
  return face.load();
}

function shrunkCopy(source: ImageBitmap | OffscreenCanvas, edge: number): Pen {
  const { width, height } = shrinkToEdge(source, edge);
  const pen = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!pen) throw new Error('there is not enough memory');
  pen.imageSmoothingQuality = source.width > 2 * width ? 'medium' : 'low';
  pen.drawImage(source, 0, 0, width, height);
  return pen;
}

function paintBand(pen: Pen, band: BandLayout): void {
  pen.translate(0, band.top);
  for (const shape of band.shapes) {
    pen.fillStyle = shape.color;
    pen.beginPath();
    if (shape.kind === 'box') pen.rect(shape.x, shape.y, shape.width, shape.height);
    else pen.arc(shape.x, shape.y, shape.radius, 0, 2 * Math.PI);
    pen.fill();
  }
  pen.textBaseline = 'middle';
  for (const { text, x, y, width, height, fontSize, bold, color, align } of band.texts) {
    pen.font = `${fontSize}px ${bold ? fontFamily.bold : fontFamily.regular}, serif`;
    pen.fillStyle = color;
    pen.textAlign = align;
    pen.fillText(text, align === 'center' ? x + width / 2 : x, y + height / 2, width);
  }
}

async function jpegOf({ canvas }: Pen): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function stamp(original: Blob, facts: StampFacts): Promise<StampedImages> {
  const [bitmap] = await Promise.all([createImageBitmap(original), fontsLoaded]);
  const photo = shrunkCopy(bitmap, STAMPED_EDGE_PX);
  bitmap.close();
  paintBand(photo, layoutBand(facts, photo.canvas));
  const [stamped, thumbnail] = await Promise.all([
    jpegOf(photo),
    jpegOf(shrunkCopy(photo.canvas, THUMBNAIL_EDGE_PX)),
  ]);
  return { stamped, thumbnail };
}

self.onmessage = async ({ data }: MessageEvent<StampRequest>) => {
  if ('fontUrls' in data) {
    fontsLoaded = Promise.allSettled(data.fontUrls.map(loadFont));
    return;
  }
  const reply = await stamp(data.original, data.facts).catch((error: Error) => ({ failure: error.message }));
  self.postMessage(reply satisfies StampReply);
};
