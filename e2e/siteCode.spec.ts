import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Browser } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { reportHtml } from '@/rules/report/reportHtml';
import { NO_POSITION, samplePhoto, sampleVisit } from '../test/samples';
import { finalize, reviewOf, test } from './support/fixtures';

const PDF_JS = readFileSync(path.join(path.dirname(require.resolve('unpdf')), 'pdfjs.mjs'), 'utf8');

/** What a scanner reads from page 1, printed at 100 dpi in black and white. */
async function scan(browser: Browser, pdf: Buffer) {
  const page = await browser.newPage();
  const png = await page.evaluate(
    async ([source, base64]) => {
      const { getDocument } = await import(
        URL.createObjectURL(new Blob([source], { type: 'text/javascript' }))
      );
      const sheet = await (await getDocument({ data: atob(base64) }).promise).getPage(1);
      const viewport = sheet.getViewport({ scale: 100 / 72 });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      await sheet.render({ canvas, viewport, intent: 'print' }).promise;
      return canvas.toDataURL().split(',')[1];
    },
    [PDF_JS, pdf.toString('base64')],
  );
  await page.close();
  const print = await sharp(Buffer.from(png, 'base64')).threshold().png().toBuffer();
  const { data, info } = await sharp(print).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("the browser's PDF has a code of the site that scans", async ({ app, browser }) => {
  await reviewOf(app, 'red');
  await finalize(app);
  const [pdf] = await app.storedPaths(/pdf$/);
  expect(await scan(browser, await app.storedFile(pdf))).toBe('geo:18.520400,73.856700');
});

for (const [name, shots, address] of [
  ['the longest address', [{ lat: -89.1234564, lon: -179.9999 }], 'geo:-89.123456,-179.999900'],
  [
    'the site, not the first photo',
    [
      { lat: 1, lon: 2, mocked: true },
      { lat: 0, lon: 32.5 },
    ],
    'geo:0.000000,32.500000',
  ],
  ['nothing without a place', [NO_POSITION], undefined],
] as const) {
  test(`the code in the phone's HTML gives ${name}`, async ({ page, browser }) => {
    const visit = sampleVisit();
    const photos = shots.map((shot, index) => ({
      photo: samplePhoto({ ...shot, slot: index + 1, lineageId: String(index) }),
      source: '',
      width: 400,
      height: 300,
    }));
    const generated = { at: visit.createdAt, tzOffset: '+05:30' };
    await page.setContent(reportHtml({ visit, photos, signature: null, generated }));
    expect(await scan(browser, await page.pdf({ preferCSSPageSize: true }))).toBe(address);
  });
}
