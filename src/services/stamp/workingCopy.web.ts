import { layoutBand } from '@/rules/stamp/stampBand';
import { bestEffort } from '@/services/shared/errorLog';
import { loadFonts } from '@/services/shared/fonts';
import { newId } from '@/services/shared/ids';
import { storedFile } from '@/services/storage/files.web';
import { fontFamily } from '@/theme/metrics';
import type { BandLayout, WorkingCopy } from '@/types/stamp.types';
import { settled } from '@/utils/async';
import { createCanvas } from '@/utils/canvas';
import { WorkerLine } from './workerLine.web';

// view-shot redraws the page with html2canvas, which blocks it for half a second a photo. Here workers
// handle the photo, and the page paints only the band, with the fonts that the overlay has.

// One each, so that none of the three waits for another.
const [stamping, checking, shrinking] = [new WorkerLine(), new WorkerLine(), new WorkerLine()];

function paintBand(band: BandLayout): ImageBitmap {
  const pen = createCanvas(band.width, band.height);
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

export async function openWorkingCopy(originalPath: string): Promise<WorkingCopy> {
  const id = newId();
  const size = await stamping.ask('open', id, await storedFile(originalPath));
  return {
    async sample() {
      const quality = stamping.ask('takeOriginal', id).then((picture) => checking.ask('measure', picture));
      settled(quality);
      return { measure: () => quality };
    },
    // A browser decodes an original off the page's thread, at the size that it is drawn.
    cleanCopy: async () => null,
    async stamp(facts) {
      await bestEffort('load the fonts', loadFonts());
      const band = paintBand(layoutBand(facts, size));
      const [thumbnail, stamped] = await Promise.all([
        stamping.ask('drawBand', id, band).then((picture) => shrinking.ask('thumbnail', picture)),
        stamping.ask('encode', id),
      ]);
      return { stamped, thumbnail };
    },
    close: () => void bestEffort('close a photo', stamping.ask('close', id)),
  };
}
