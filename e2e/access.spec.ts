import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { tour } from './support/tour';

test('axe finds no violation on any screen, and every target is at least 48 px', async ({ app, page }) => {
  const check = async (screen: string) => {
    await page.waitForTimeout(500);
    const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
    expect.soft(violations.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`)).toEqual([]);
    const small = await page
      .getByRole('button')
      .evaluateAll((buttons) =>
        buttons
          .filter((button: any) => Math.min(button.offsetWidth, button.offsetHeight) < 48)
          .map((button) => button.outerHTML),
      );
    expect.soft(small).toEqual([]);
  };
  await tour(app, check);
  await app.tap('Remove Stock inspection');
  await check('dialog');
});

test('with 200% text and reduced motion, every screen works and nothing sticks out', async ({
  app,
  page,
}, info) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(app.text('New Visit')).toHaveCSS('font-size', '32px');
  await tour(app, async (screen, landmark) => {
    await expect(app.button(landmark).first()).toBeInViewport({ ratio: 1 });
    const outside = await page
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
          .map((text) => text.textContent),
      );
    expect.soft(outside, screen).toEqual([]);
    await page.screenshot({ path: info.outputPath(`${screen}.png`) });
  });
});
