import { expect } from '@playwright/test';
import { DRAG_HOLD_MS } from '../src/constants/review';
import { expectColour, expectGrid, preview, reviewOf, test } from './support/fixtures';
import { centreOf, drag } from './support/touch';

test('Move earlier and Move later take the caption along, and last', async ({ app, page }) => {
  await reviewOf(app, 'red', 'green', 'blue');
  await app.tile(3).click();
  await app.fill({ Caption: 'Godown' });
  await app.tap('More', 'Move earlier', 'Move earlier');
  await expect(app.text('Photo 1 of 3')).toBeVisible();
  await expect(app.button('Move earlier')).toBeDisabled();
  await expectColour(preview(app), 'blue');
  await app.tap('Next photo', 'Move later', 'Back');
  await expectGrid(app, 'blue', 'green', 'red');
  await expect(app.tile(1)).toContainText('Godown');
  await page.reload();
  await expectGrid(app, 'blue', 'green', 'red');
});

test('a held tile is dragged to its place, by finger or mouse, and is not opened', async ({ app, page }) => {
  await reviewOf(app, 'red', 'green', 'blue', 'yellow');
  const [first, second, third, fourth] = await Promise.all(
    [1, 2, 3, 4].map((slot) => centreOf(app.tile(slot))),
  );
  const { width } = (await app.tile(1).boundingBox())!;
  const isLifted = (slot: number) => async () => {
    await page.waitForTimeout(DRAG_HOLD_MS);
    await expect.poll(async () => (await app.tile(slot).boundingBox())!.width).toBeGreaterThan(width + 4);
  };
  await drag(page, [[fourth, first]], 10, isLifted(4));
  await expectGrid(app, 'yellow', 'red', 'green', 'blue');

  await app.tile(2).hover();
  await page.mouse.move(...second);
  await page.mouse.down();
  await isLifted(2)();
  await page.mouse.move(...third, { steps: 10 });
  await expect.poll(() => centreOf(app.tile(3))).toEqual(second);
  await page.mouse.up();
  await expectGrid(app, 'yellow', 'green', 'red', 'blue');

  await page.reload();
  await expectGrid(app, 'yellow', 'green', 'red', 'blue');
  await app.tile(3).tap();
  await expectColour(preview(app), 'red');
});

test('a tile dropped on Add photo goes last', async ({ app, page }) => {
  await reviewOf(app, 'red', 'green', 'blue', 'yellow');
  const path = await Promise.all([centreOf(app.tile(1)), centreOf(app.button('Add photo'))]);
  await drag(page, [path], 10, () => page.waitForTimeout(2 * DRAG_HOLD_MS));
  await expectGrid(app, 'green', 'blue', 'yellow', 'red');
});

test('deleted photos go back to their old order, and Removed has the latest first', async ({ app, page }) => {
  await reviewOf(app, 'red', 'green', 'blue', 'yellow');
  await app.tile(3).click();
  await app.tap('Delete');
  await expect(app.text('Photo 3 of 3')).toBeVisible();
  await app.tap('Show photo 2', 'Delete', 'Back', 'Removed (2)');
  const cards = page.getByRole('button', { name: /Was photo/ });
  await expectColour(cards.first(), 'green', 0.16, 0.3);
  await expectColour(cards.last(), 'blue', 0.16, 0.3);
  await app.button('Restore').last().click();
  await expect(cards).toHaveCount(1);
  await app.tap('Restore', 'Back');
  await expectGrid(app, 'red', 'green', 'blue', 'yellow');
});
