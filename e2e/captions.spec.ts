import { expect } from '@playwright/test';
import { expectColour, preview, reviewOf, test } from './support/fixtures';
import type { Colour } from './support/scenes';
import { storedRows } from './support/storedData';

const COLOURS: Colour[] = ['red', 'green', 'blue', 'yellow', 'cyan', 'orange'];
const CAPTIONS = ['Front of the shop', 'Name board', 'Stock in the godown', 'मुख्य द्वार', 'Meter', 'Borrower'];

test("the keyboard's Next goes from caption to caption, and the next visit's six take eight taps", async ({
  app,
  page,
}) => {
  await reviewOf(app, ...COLOURS);
  await expect(app.tile(1)).toContainText('Add caption');
  await app.tile(1).click();
  await app.field('Caption').click();
  for (const [index, caption] of CAPTIONS.entries()) {
    await expectColour(preview(app), COLOURS[index]);
    await expect(app.field('Caption')).toBeFocused();
    await page.keyboard.insertText(caption);
    await page.keyboard.press('Enter');
  }
  await expect(app.field('Caption')).not.toBeFocused();
  await app.tap('Back');
  await expect(app.tile(6)).toContainText(CAPTIONS[5]);

  // A caption shows before it is stored.
  await expect
    .poll(() => storedRows(page, 'SELECT caption FROM photos'))
    .toEqual(CAPTIONS.map((text) => [text]));
  await page.goto(app.url);
  await reviewOf(app, ...COLOURS);
  await app.tile(1).click();
  for (const [index, caption] of CAPTIONS.entries()) {
    await expectColour(preview(app), COLOURS[index]);
    await expect(app.button(caption)).toBeInViewport({ ratio: 1 });
    await app.tap(caption);
  }
  await app.tap('Back');
  for (const [index, caption] of CAPTIONS.entries()) await expect(app.tile(index + 1)).toContainText(caption);
});

test('a long paste is answered with what was saved of it, and a huge one is refused', async ({ app }) => {
  await reviewOf(app, 'red');
  await app.tile(1).click();
  await app.fill({ Caption: 'word '.repeat(200) });
  await expect(app.text('Only the first 200 are saved')).toBeVisible();
  await app.fill({ Caption: 'other '.repeat(200_000) });
  await expect(app.text('at most 200 characters, so that text was not added')).toBeVisible();
  await app.tap('Back');
  await app.tile(1).click();
  await expect(app.field('Caption')).toHaveValue('word '.repeat(40).trim());
});
