import { expect } from '@playwright/test';
import { finalize, reviewOf, test } from './support/fixtures';

test("on its side, a phone gives the report's pages its whole height, with the rest beside them", async ({
  app,
  page,
}) => {
  await reviewOf(app, 'red');
  await finalize(app);
  await page.setViewportSize({ width: 640, height: 360 });
  const pagesHeight = async () => (await page.getByTitle('Report preview').boundingBox())!.height;
  await expect.poll(pagesHeight).toBeGreaterThan(330);
  const buttons = ['Zoom in', 'Reopen as draft', 'Save to storage', 'Visit again', 'Share'];
  const parts = [app.text('This report is not signed'), ...buttons.map((name) => app.button(name))];
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });

  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  expect(await pagesHeight()).toBeGreaterThan(330);
  await expect(app.button('Share')).toBeInViewport({ ratio: 0.99 });
  for (const part of parts) {
    await part.scrollIntoViewIfNeeded();
    await expect(part).toBeInViewport({ ratio: 0.95 });
  }
});
