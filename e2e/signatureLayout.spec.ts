import { expect } from '@playwright/test';
import { reviewOf, test } from './support/fixtures';

test('on its side, a phone shows the whole pad, and beside it why the signature is gone', async ({
  app,
  page,
}) => {
  await reviewOf(app, 'red');
  await app.tap('Continue');
  await app.sign();
  await app.tap('Save', 'Back');
  await app.tile(1).click();
  await app.fill({ Caption: 'Gate' });
  await app.tap('Back', 'Continue');
  await page.setViewportSize({ width: 640, height: 360 });
  const pad = page.getByTestId('signature-pad');
  for (const part of [pad, app.text('The signature no longer holds'), app.button('Save')])
    await expect(part).toBeInViewport({ ratio: 0.99 });

  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(pad).toBeInViewport({ ratio: 0.99 });
});
