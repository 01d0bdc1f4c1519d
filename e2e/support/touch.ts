import type { Locator, Page } from '@playwright/test';
import { holdTimers } from './holdTimers';

// The zoom library gives a tap up after this long.
const TAP_MS = 250;

type Point = [x: number, y: number];
type Finger = [from: Point, to: Point];

/** Real touch input: all fingers land, move together in steps, and lift. They `rest` at both ends. */
export async function drag(
  page: Page,
  fingers: Finger[],
  steps = 10,
  rest?: () => Promise<void>,
): Promise<void> {
  const input = await page.context().newCDPSession(page);
  for (let step = 0; step <= steps; step += 1) {
    const share = step / (steps || 1);
    const touchPoints = fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    if (step === 0 || step === steps) await rest?.();
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

export async function centreOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return [Math.round(x + width / 2), Math.round(y + height / 2)];
}

export async function doubleTap(page: Page, [x, y]: Point): Promise<void> {
  const release = await holdTimers(page, TAP_MS);
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(60);
  await page.touchscreen.tap(x, y);
  await release();
}
