import { releaseProxy, transfer } from 'comlink';
import { turnedSize } from '@/rules/stamp/marks';
import { layoutBand } from '@/rules/stamp/stampBand';
import { bestEffort } from '@/services/shared/errorLog';
import { loadFonts } from '@/services/shared/fonts';
import { storedFile } from '@/services/storage/files.web';
import { fontFamily } from '@/theme/metrics';
import type { BandLayout, WorkingCopy } from '@/types/stamp.types';
import { settled } from '@/utils/async';
import { createCanvas } from '@/utils/canvas';
import { inMainWorker, inSideWorker } from './workers.web';

// view-shot redraws the page with html2canvas, which blocks it for half a second a photo. Here workers
// handle the photo, and the page paints only the band, with the fonts that the overlay has.

const handedOver = (bitmap: ImageBitmap): ImageBitmap => transfer(bitmap, [bitmap]);

function paintBand(band: BandLayout): ImageBitmap {
  const context = createCanvas(band.width, band.height);
  for (const shape of band.shapes) {
    context.fillStyle = shape.color;
    context.beginPath();
    if (shape.kind === 'box') context.rect(shape.x, shape.y, shape.width, shape.height);
    else context.arc(shape.x, shape.y, shape.radius, 0, 2 * Math.PI);
    context.fill();
  }
  context.textBaseline = 'middle';
  context.textRendering = 'geometricPrecision';
  for (const { text, x, y, width, height, fontSize, bold, color, align } of band.texts) {
    context.font = `${fontSize}px ${fontFamily(bold)}`;
    context.fillStyle = color;
    context.textAlign = align;
    context.fillText(text, align === 'center' ? x + width / 2 : x, y + height / 2, width);
  }
  return context.canvas.transferToImageBitmap();
}

export async function openWorkingCopy(originalPath: string): Promise<WorkingCopy> {
  const file = await storedFile(originalPath);
  const photo = await inMainWorker((work) => work.open(file));
  const size = await photo.size;
  return {
    async sample() {
      const quality = inSideWorker(async (work) => work.measure(handedOver(await photo.takeOriginal())));
      settled(quality);
      return { measure: () => quality };
    },
    // A browser decodes an original off the page's thread, at the size that it is drawn.
    cleanCopy: async () => null,
    async stamp(facts) {
      await bestEffort('load the fonts', loadFonts());
      const band = paintBand(layoutBand(facts, turnedSize(size, facts.marks.turns)));
      // The worker takes its calls in order, so `draw` has painted the boxes before `encode` begins.
      const [thumbnail, stamped] = await Promise.all([
        inSideWorker(async (work) =>
          work.thumbnail(handedOver(await photo.draw(facts.marks, handedOver(band)))),
        ),
        photo.encode(),
      ]);
      return { stamped, thumbnail };
    },
    close: () =>
      void bestEffort(
        'close a photo',
        photo.close().finally(() => photo[releaseProxy]()),
      ),
  };
}
