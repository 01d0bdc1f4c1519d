import { expect } from '@playwright/test';
import { finalize, shootColours, test } from './support/fixtures';

test('on its side, a phone shows a long question whole, with both answers', async ({ app, page }) => {
  await app.startVisit({ 'Borrower or site': 'Ganesh Traders', 'Loan account number': '0012 3456' });
  await shootColours(app, 'red');
  await app.review();
  await finalize(app);
  await app.tap('Visit again', 'Save Draft');
  await page.setViewportSize({ width: 640, height: 360 });
  await app.button('Remove Ganesh Traders').nth(1).click();
  await expect(app.text('A draft repeats this visit')).toBeVisible();
  for (const part of [app.text('Delete this visit?'), app.button('Cancel'), app.button('Delete')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
});
