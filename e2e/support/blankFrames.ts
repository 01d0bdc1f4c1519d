import type { Locator } from '@playwright/test';

/** Waits for a picture in `target`, then counts the frames that are drawn with none there. */
export async function watchBlankFrames(target: Locator): Promise<() => Promise<number>> {
  const seen = await target.evaluateHandle(async (element) => {
    const hasPicture = (): boolean =>
      element.isConnected &&
      [...element.querySelectorAll('img')].some((image) => image.complete && image.naturalWidth > 0);
    while (!hasPicture()) await new Promise(requestAnimationFrame);
    const frames = { blank: 0 };
    const watch = (): void => {
      if (!hasPicture()) frames.blank += 1;
      requestAnimationFrame(watch);
    };
    watch();
    return frames;
  });
  return () => seen.evaluate(({ blank }) => blank);
}
