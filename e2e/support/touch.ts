import type { Page } from '@playwright/test';

type Point = [x: number, y: number];
type Finger = [from: Point, to: Point];

/** Real touch input: all fingers land, move together in steps, and lift. */
export async function drag(page: Page, fingers: Finger[], steps = 10): Promise<void> {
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
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

export async function doubleTap(page: Page, [x, y]: Point): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const tap = (): Promise<unknown> =>
    Promise.all([
      input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
      input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ]);
  // The second tap does not wait for the first to be answered, which a busy machine does too late.
  await Promise.all([tap(), page.waitForTimeout(60).then(tap)]);
  await input.detach();
}
