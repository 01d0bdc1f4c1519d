import { writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { reportHtml } from '@/rules/report/reportHtml';
import { NO_POSITION, samplePhoto, sampleVisit } from '../test/samples';
import { finalize, reviewOf, test } from './support/fixtures';
import { readPdf, type PdfPage } from './support/readPdf';
import { plainScene, type Colour } from './support/scenes';
import { drag } from './support/touch';

const SHOTS: [Colour, number, number][] = [
  ['red', 1536, 2048],
  ['green', 2048, 1536],
  ['blue', 2048, 400],
  ['yellow', 500, 2048],
  ['cyan', 900, 900],
  ['orange', 640, 480],
];
const MANY_LINES = Array.from({ length: 200 }, (_, line) => `L${line}`).join('\n');
const INDIAN = 'स्टॉक की जाँच पूरी हुई, क्षेत्र प्रबंधक। கிடங்கு சரிபார்க்கப்பட்டது, பேருந்து வீதி. ';
const squeezed = (pages: PdfPage[]) =>
  pages
    .map(({ text }) => text)
    .join('')
    .replace(/\s/g, '');

function expectSoundPages(pages: PdfPage[], colours: Colour[]) {
  for (const [index, { size, text }] of pages.entries()) {
    expect(size).toEqual([595, 842]);
    expect(text).toMatch(new RegExp(`\\S.*\\s${index + 1} of ${pages.length}$`, 's'));
  }
  const withPhotos = pages.map(({ photos }) => photos).filter(({ length }) => length > 0);
  expect([withPhotos.flat(), withPhotos.length]).toEqual([colours, Math.ceil(colours.length / 2)]);
}

for (const [count, remarks] of [
  [1, 'W'.repeat(1000)],
  [2, MANY_LINES],
  [5, `a${'\n'.repeat(998)}b`],
  [6, `<img src=x> & "q"`],
] as const) {
  test(`the phone's HTML for ${count} photos prints whole in Chromium`, async ({ page }, info) => {
    const shots = SHOTS.slice(0, count);
    const doubts = [NO_POSITION, { mocked: true }, { accuracyM: 72 }];
    const jpegs = await Promise.all(shots.map((shot) => plainScene(...shot)));
    const photos = shots.map(([, width, height], index) => ({
      photo: samplePhoto({
        slot: index + 1,
        caption: index % 2 ? 'M'.repeat(200) : INDIAN.repeat(2),
        ...doubts[index],
      }),
      source: `data:image/jpeg;base64,${jpegs[index].toString('base64')}`,
      width,
      height,
    }));
    const visit = sampleVisit({ remarks, activity: 'W'.repeat(80), signerName: 'W'.repeat(60) });
    await page.setContent(
      reportHtml({
        visit,
        photos,
        signature: 'M20 300L300 20L580 300',
        generated: { at: visit.createdAt, tzOffset: '+05:30' },
      }),
    );
    const overhang = await page
      .locator('text')
      .evaluateAll((lines: any[]) =>
        Math.max(...lines.map((line) => line.getBBox().x + line.getBBox().width)),
      );
    expect(overhang).toBeLessThan(575);

    const pdf = await page.pdf({ preferCSSPageSize: true });
    // A word drawn as boxes changes width once the right font is named.
    const boxed = await page.locator('text').evaluateAll((lines: any[]) =>
      lines
        .filter((line) => {
          const width = line.getComputedTextLength();
          line.style.fontFamily = 'Helvetica, Arial, "Noto Sans Devanagari", "Noto Sans Tamil", sans-serif';
          return Math.abs(line.getComputedTextLength() - width) > 3;
        })
        .map((line) => line.textContent),
    );
    expect(boxed).toEqual([]);
    writeFileSync(info.outputPath('report.pdf'), pdf);
    const pages = await readPdf(pdf);
    expectSoundPages(
      pages,
      shots.map(([colour]) => colour),
    );
    expect(squeezed(pages).replace(/\d{1}of\dRemarks\(continued\)/g, '')).toContain(
      remarks.replace(/\s/g, ''),
    );
    expect(squeezed(pages).match(/Flagged:\D{4}/g)).toEqual(
      ['Flagged:Nolo', 'Flagged:Mock', 'Flagged:Weak'].slice(0, count),
    );
    expect(pages.at(-1)!.hasSignature).toBe(true);
    expect(jpegs.every((jpeg) => pdf.includes(jpeg.subarray(-2000)))).toBe(true);
  });
}

test("the browser's PDF holds every line and script, and is downloaded with the photos", async ({
  app,
  page,
}, info) => {
  const remarks = `${INDIAN}\n${MANY_LINES}`;
  await app.startVisit({ Remarks: remarks, 'Inspector name': 'परीक्षण निरीक्षक' });
  for (const shot of SHOTS) await app.shoot(await plainScene(...shot));
  await app.review();
  await finalize(app);
  const names: string[] = [];
  page.on('download', (download) => names.push(download.suggestedFilename()));
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share')]);
  await download.saveAs(info.outputPath('report.pdf'));
  await app.tap('Save to storage');
  await expect
    .poll(() => names.map((name) => name.slice(-3)).sort())
    .toEqual([...Array(6).fill('jpg'), 'pdf', 'pdf']);

  const pages = await readPdf(await app.storedFile((await app.storedPaths(/pdf$/))[0]));
  expectSoundPages(
    pages,
    SHOTS.map(([colour]) => colour),
  );
  expect(squeezed(pages).replace(/\d{1}of\dRemarks\(continued\)/g, '')).toContain(remarks.replace(/\s/g, ''));
  expect(squeezed(pages)).toContain('Notsigned');
});

test('a signature is drawn by touch, kept by Save, and removed by Clear and by reopening', async ({
  app,
  page,
}) => {
  await reviewOf(app, 'red');
  await app.tap('Continue');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await expect(app.field('Signer name')).toHaveValue('Test Inspector');
  await page.waitForTimeout(400);
  const place = await pad.boundingBox();
  await drag(page, [
    [
      [30, 270],
      [320, 110],
    ],
  ]);
  expect(await pad.boundingBox()).toEqual(place);
  await app.tap('Save');
  await expect(app.text('Signature saved')).toBeVisible();
  await page.reload();
  await expect(pad).toHaveAccessibleName(/signed/);
  await app.tap('Clear');
  await expect.poll(() => app.storedPaths(/svg$/)).toEqual([]);

  await app.sign();
  await app.tap('Generate PDF', 'Reopen as draft');
  await expect(page.getByRole('dialog')).toContainText('signature will be cleared');
  await app.confirm('Reopen as draft');
  await app.tap('Next', 'Review', 'Continue', 'Generate PDF');
  await expect(app.button('Share')).toBeVisible();
  const reports = await Promise.all(
    (await app.storedPaths(/pdf$/)).map(async (name) => readPdf(await app.storedFile(name))),
  );
  expect(reports.map((pages) => pages[1].hasSignature)).toEqual([true, false]);
});
