import { expect, type Locator } from '@playwright/test';
import { finalize } from './fixtures';
import type { Inspector } from './inspector';

export const earlierTiles = ({ page }: Inspector): Locator => page.getByTestId('earlier-tile');
export const repeatCard = ({ page }: Inspector): Locator => page.getByTestId('repeat-card');

/** From Review: captions the photos in order and finalizes, which ends on the report. */
export async function captionAndFinalize(app: Inspector, ...captions: string[]): Promise<void> {
  await app.tile(1).click();
  for (const [index, caption] of captions.entries()) {
    if (index > 0) await app.tap('Next photo');
    await expect(app.text(`Photo ${index + 1} of`)).toBeVisible();
    await app.fill({ Caption: caption });
  }
  await app.tap('Back');
  await finalize(app);
}
