import type { Page } from '@playwright/test';

export interface PaintedLine {
  text: string;
  font: string;
  width: number;
  room?: number;
}

/** From now on, notes each line of text that is painted into a stamp. */
export async function watchPaintedText(page: Page): Promise<() => Promise<PaintedLine[]>> {
  const lines = await page.evaluateHandle(() => {
    const painted: PaintedLine[] = [];
    const { fillText } = OffscreenCanvasRenderingContext2D.prototype;
    OffscreenCanvasRenderingContext2D.prototype.fillText = function (text, x, y, room) {
      painted.push({ text, font: this.font, width: this.measureText(text).width, room });
      fillText.call(this, text, x, y, room);
    };
    return painted;
  });
  return () => lines.evaluate((painted) => painted.splice(0));
}
