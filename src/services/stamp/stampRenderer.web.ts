import { layoutBand } from '@/rules/stamp/stampBand';
import { bestEffort } from '@/services/shared/errorLog';
import { loadFonts } from '@/services/shared/fonts';
import { storedFile } from '@/services/storage/files.web';
import { fontFamily } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { StampFacts } from '@/types/photo.types';
import type { BandLayout, StampedImages } from '@/types/stamp.types';
import { createPen } from '@/utils/canvas';
import type { StampReply, StampRequest } from './stampWorker';

// view-shot redraws the page with html2canvas, which blocks it for half a second a photo. Here a worker
// handles the photo, and the page paints only the band, with the fonts that the overlay has.

function startWorker(): Worker {
  const started = new Worker(new URL('./stampWorker', window.location.href));
  started.addEventListener('error', () => (worker = null));
  return started;
}

// Started with the page, so that stamping still works once the connection is gone.
let worker: Worker | null = startWorker();

function paintBand(band: BandLayout): ImageBitmap {
  const pen = createPen(band.width, band.height);
  for (const shape of band.shapes) {
    pen.fillStyle = shape.color;
    pen.beginPath();
    if (shape.kind === 'box') pen.rect(shape.x, shape.y, shape.width, shape.height);
    else pen.arc(shape.x, shape.y, shape.radius, 0, 2 * Math.PI);
    pen.fill();
  }
  pen.textBaseline = 'middle';
  pen.textRendering = 'geometricPrecision';
  for (const { text, x, y, width, height, fontSize, bold, color, align } of band.texts) {
    pen.font = `${fontSize}px ${fontFamily(bold)}`;
    pen.fillStyle = color;
    pen.textAlign = align;
    pen.fillText(text, align === 'center' ? x + width / 2 : x, y + height / 2, width);
  }
  return pen.canvas.transferToImageBitmap();
}

function ask<Reply>(request: StampRequest, transfer: Transferable[] = []): Promise<Reply> {
  const painter = (worker ??= startWorker());
  return new Promise((resolve, reject) => {
    painter.onerror = () => reject(new Error('the stamping worker stopped'));
    painter.onmessage = ({ data }: MessageEvent<StampReply>) =>
      'failure' in data ? reject(new Error(data.failure)) : resolve(data as Reply);
    painter.postMessage(request, transfer);
  });
}

export async function renderStamp(originalPath: string, facts: StampFacts): Promise<StampedImages> {
  const [size] = await Promise.all([
    ask<Size>({ original: await storedFile(originalPath) }),
    bestEffort('load the fonts', loadFonts()),
  ]);
  const band = paintBand(layoutBand(facts, size));
  return ask<StampedImages>({ band }, [band]);
}
