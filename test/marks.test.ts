import exifr from 'exifr';
import { signatureHolds } from '@/rules/report/signedContent';
import { progressText } from '@/rules/stamp/photoStatus';
import { qualityOf } from '@/rules/stamp/quality';
import { NO_MARKS } from '@/rules/stamp/marks';
import { alreadySentText } from '@/rules/stamp/sentCopies';
import { previewOf } from '@/services/report/reportPreview';
import { readSentCopies, sharePdf } from '@/services/report/sendOut';
import { reopenVisit } from '@/services/report/signatures';
import { removePhoto, restorePhoto } from '@/services/review/photoCommands';
import { saveMarks } from '@/services/review/saveMarks';
import { sharePhoto } from '@/services/review/sharePhoto';
import type { Services } from '@/services/services.types';
import { erasePhoto, eraseRemovedPhotos } from '@/services/storage/erase';
import type { Marks, Turns } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';
import { live, pass, restart, settle, shoot, shootAll, shown, startWithVisit, VISIT } from './field';
import { storeAsFormat } from './model/oldFormats';
import { imaging } from './phone/imagingState';
import { cutOff, hides, picturesIn } from './phone/picture';
import { rows } from './phone/sqlite';
import { cachedFiles, DOCUMENTS, phone, PICKED_FOLDER, storedBytes, storedPaths } from './phone/state';

const CARD = { x: 0.1, y: 0.15, width: 0.3, height: 0.1 };
const HIDDEN: Marks = { turns: 0, shapes: [{ kind: 'hide', ...CARD }] };
const CIRCLED: Marks = { turns: 0, shapes: [{ kind: 'circle', ...CARD }] };

async function visitWith(name = 'card') {
  const app = await startWithVisit();
  const [photo] = await shootAll(app, name);
  return { app, photo };
}

async function mark(app: Services, photo: Photo, marks: Marks) {
  await saveMarks(app, photo, marks);
  await settle();
  return (await live(app))[0];
}

const pdfOf = async (app: Services) => (await app.visits.require(VISIT)).visit.pdfPath!;
const sheet = (opening: Promise<void>) => Promise.all([opening, pass(2_000)]);
const sentHidden = () =>
  imaging()
    .sent.flatMap(picturesIn)
    .map((picture) => hides(picture, CARD));

describe('the evidence', () => {
  test('the original, place, time and verdict stay, and each stamp is drawn from the original', async () => {
    const { app, photo } = await visitWith('blurred card');
    const [original, firstDecodes] = [storedBytes(photo.originalPath), imaging().decodes.splice(0).length];
    const exifOf = ({ stampedPath }: Photo) => exifr.parse(storedBytes(stampedPath), { reviveValues: false });
    const exif = await exifOf(photo);

    const marked = await mark(app, photo, { ...HIDDEN, turns: 1 });
    expect(imaging().decodes).toHaveLength(firstDecodes);
    expect(shown(marked.stampedPath)).toMatchObject({ turns: 1, bands: [expect.stringContaining('Marked')] });
    expect(await exifOf(marked)).toEqual({
      ...exif,
      ImageDescription: 'Marked',
      ExifImageWidth: 2048,
      ExifImageHeight: 1536,
    });
    expect([storedBytes(photo.originalPath), qualityOf(marked)]).toEqual([original, 'blurred']);
    expect([storedPaths().length, cachedFiles(), phone.heldImages]).toEqual([4, [], 0]);

    const plain = shown((await mark(app, photo, NO_MARKS)).stampedPath);
    expect([hides(plain, CARD), plain.bands!.length, plain.bands![0].includes('Marked')]).toEqual([
      false,
      1,
      false,
    ]);
  });

  test('a photo that is marked before its check is judged without its marks', async () => {
    const app = await startWithVisit();
    let release = () => {};
    phone.decodeGate = new Promise((resolve) => (release = resolve));
    const [photo] = await shootAll(app, 'card');
    await saveMarks(app, photo, { turns: 0, shapes: [{ kind: 'hide', x: 0, y: 0, width: 1, height: 1 }] });
    release();
    await settle();
    const [marked] = await live(app);
    expect([qualityOf(marked), hides(shown(marked.stampedPath), CARD), phone.fullSizeDecodes]).toEqual([
      null,
      true,
      1,
    ]);
  });

  test.each([
    [CIRCLED, [true, false, true]],
    [HIDDEN, [false, true, true]],
    [{ turns: 2, shapes: [...CIRCLED.shapes, ...HIDDEN.shapes] } as Marks, [true, true, true]],
    [{ turns: 1, shapes: [] } as Marks, [false, false, false]],
  ])('the report and the band name %j', async (marks, expected) => {
    const { app, photo } = await visitWith();
    const { stampedPath } = await mark(app, photo, marks);
    await app.reports.finalize(VISIT);
    const { html } = phone.printed[0];
    expect([
      html.includes('Circled by the inspector'),
      html.includes('Part hidden by the inspector'),
      shown(stampedPath).bands![0].includes('Marked'),
    ]).toEqual(expected);
  });

  test.each([HIDDEN, CIRCLED, { turns: 3, shapes: [] } as Marks])(
    '%j is part of what is signed',
    async (marks) => {
      const { app, photo } = await visitWith();
      await app.signatures.save(VISIT, 'M10 10l0.1 0L200 90');
      const holdsWith = async (now: Marks) => (
        await mark(app, photo, now),
        signatureHolds(await app.visits.require(VISIT))
      );
      expect([await holdsWith(marks), await holdsWith(NO_MARKS)]).toEqual([false, true]);
    },
  );

  test('a retake starts without marks, and Restore brings the old ones back', async () => {
    const { app, photo } = await visitWith();
    await mark(app, photo, HIDDEN);
    await shoot(app, 'again', { lineageId: photo.lineageId });
    expect((await live(app))[0].marks).toEqual(NO_MARKS);
    await restorePhoto(app.visits, photo);
    const [restored] = await live(await restart());
    expect([restored.marks, hides(shown(restored.stampedPath), CARD)]).toEqual([HIDDEN, true]);
  });

  test('a finalized visit takes no marks, in the service and in SQLite itself', async () => {
    const { app, photo } = await visitWith();
    await app.reports.finalize(VISIT);
    await expect(saveMarks(app, photo, HIDDEN)).rejects.toThrow('finalized');
    expect(() => rows("UPDATE photos SET marks = '{}'")).toThrow('finalized');
  });

  test('marks that cannot be drawn are refused, and the earlier ones stay', async () => {
    const { app, photo } = await visitWith();
    await mark(app, photo, HIDDEN);
    const [box] = HIDDEN.shapes;
    await expect(saveMarks(app, photo, { turns: 0, shapes: Array(13).fill(box) })).rejects.toThrow(
      'up to 12',
    );
    for (const broken of [{ width: NaN }, { x: 1.2 }, { height: 0 }]) {
      await expect(saveMarks(app, photo, { turns: 0, shapes: [{ ...box, ...broken }] })).rejects.toThrow(
        'no part',
      );
    }
    expect((await live(app))[0].marks).toEqual(HIDDEN);
  });

  test('old data opens with no marks, and keeps its stamps', async () => {
    const { photo } = await visitWith();
    await storeAsFormat(1);
    const app = await restart();
    await app.stamps.ensure(photo);
    expect(await live(app)).toMatchObject([{ marks: NO_MARKS, stampedPath: photo.stampedPath }]);
  });
});

describe('what is hidden stays hidden', () => {
  test.each([0, 1, 2, 3] as Turns[])('every way out, straight after Done with %i turns', async (turns) => {
    const { app, photo } = await visitWith();
    phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 1_000));
    await saveMarks(app, photo, { ...HIDDEN, turns });
    expect(progressText((await live(app))[0], undefined)).toBe('Stamping…');
    await Promise.all([sharePhoto(app, photo), app.reports.finalize(VISIT), pass(3_000)]);
    await sheet(sharePdf(app.visits, VISIT, await pdfOf(app)));

    const inFolder = [...phone.disk].filter(([uri]) => uri.startsWith(PICKED_FOLDER));
    imaging().sent.push(
      ...inFolder.map(([, bytes]) => bytes),
      Buffer.from((await previewOf(app, VISIT)).html!),
    );
    // Share photo, the print, the gallery, the shared PDF, the folder and the preview.
    expect(sentHidden()).toEqual(Array(6).fill(true));
  });

  test.each([
    ['a full disk', () => (phone.freeBytes = 0), 'free up space'],
    [
      'a capture without the boxes',
      () => imaging().captureMishaps.push(...Array(9).fill('marks')),
      'without a box',
    ],
    ['boxes that cannot be examined', () => (imaging().undecodable = 'blank'), 'marker was not found'],
    [
      'a lost original',
      (photo: Photo) => phone.disk.delete(DOCUMENTS + photo.originalPath),
      'missing or damaged',
    ],
  ])('with %s, all is refused with the reason', async (_, spoil, reason) => {
    const { app, photo } = await visitWith();
    await saveMarks(app, photo, HIDDEN);
    spoil(photo);
    await expect(sharePhoto(app, photo)).rejects.toThrow(
      new RegExp(`^Photo 1 could not be stamped: .*${reason}`),
    );
    await app.reports.finalize(VISIT);
    expect(app.reports.progress.get()[VISIT]).toMatchObject({ message: expect.stringContaining(reason) });
    expect(imaging().sent).toEqual([]);
  });

  test('a capture without a box that lies under the band is found out too', async () => {
    const { app, photo } = await visitWith();
    const low = { x: 0.5, y: 0.85, width: 0.3, height: 0.05 };
    imaging().captureMishaps.push('marks');
    expect((await mark(app, photo, { turns: 0, shapes: [{ kind: 'hide', ...low }] })).stampedPath).toBe(
      photo.stampedPath,
    );
    await pass(1_000);
    expect(hides(shown((await live(app))[0].stampedPath), low)).toBe(true);
  });

  test('after Refresh address, and when a damaged stamp is rebuilt', async () => {
    phone.isOnline = false;
    const { app, photo } = await visitWith();
    await mark(app, photo, HIDDEN);
    phone.isOnline = true;
    await app.stamps.refreshAddress(photo);
    await app.reports.finalize(VISIT);
    const [{ stampedPath }] = await live(app);
    phone.disk.set(DOCUMENTS + stampedPath, cutOff(storedBytes(stampedPath)));
    await sheet(sharePhoto(app, photo));
    expect(sentHidden()).toEqual([true, true, true]);
  });

  test('a preview whose stamp cannot be rebuilt shows no other picture', async () => {
    const { app, photo } = await visitWith();
    const { stampedPath } = await mark(app, photo, HIDDEN);
    await app.reports.finalize(VISIT);
    phone.disk.delete(DOCUMENTS + stampedPath);
    phone.encodesToSpoil = Infinity;
    expect(await previewOf(app, VISIT)).toEqual({
      html: null,
      caveats: [expect.stringContaining('Photo 1 could not be stamped')],
    });
  });

  test('a box that is added while Share photo is under way is in the file', async () => {
    const { app, photo } = await visitWith();
    const noting = jest.spyOn(app.visits, 'updatePhotoRows').mockImplementationOnce(async (...args) => {
      noting.mockRestore();
      await saveMarks(app, photo, HIDDEN);
      return app.visits.updatePhotoRows(...args);
    });
    await sheet(sharePhoto(app, photo));
    expect(sentHidden()).toEqual([true]);
  });

  test("a reopened draft's photo goes to the gallery again, with its box", async () => {
    const { app, photo } = await visitWith();
    await app.reports.finalize(VISIT);
    await reopenVisit(app, VISIT);
    await saveMarks(app, photo, HIDDEN);
    await app.reports.finalize(VISIT);
    expect(phone.gallery.flatMap(picturesIn).map((picture) => hides(picture, CARD))).toEqual([false, true]);
  });

  test('a box that is added while the report prints leaves a draft', async () => {
    const { app, photo } = await visitWith();
    const edit = jest.spyOn(app.folders, 'guard').mockImplementationOnce(async (...args) => {
      edit.mockRestore();
      await saveMarks(app, photo, HIDDEN);
      return app.folders.guard(...args);
    });
    await app.reports.finalize(VISIT);
    await settle();
    expect([await pdfOf(app), phone.gallery, storedPaths().length]).toEqual([null, [], 4]);
  });

  test.each(['this version', 'an old version'])(
    'an earlier PDF of %s stays in once it shows what is hidden',
    async (version) => {
      let { app, photo } = await visitWith();
      await app.reports.finalize(VISIT);
      const path = await pdfOf(app);
      await reopenVisit(app, VISIT);
      if (version === 'an old version') app = await storeAsFormat(1).then(restart);
      const share = () => sheet(sharePdf(app.visits, VISIT, path));

      await mark(app, photo, CIRCLED);
      await share();
      await mark(app, photo, HIDDEN);
      await expect(share()).rejects.toThrow('shows a part of photo 1 that you have hidden since');
      await app.reports.finalize(VISIT);
      await sheet(sharePdf(app.visits, VISIT, await pdfOf(app)));
      await reopenVisit(app, VISIT);
      await removePhoto(app.visits, photo);
      await expect(share()).rejects.toThrow('a removed photo');
      expect([phone.shared.length, storedPaths().includes(path)]).toEqual([2, true]);
    },
  );

  test.each([
    ['Delete forever', 3],
    ['Delete forever', 2],
    ['Erase removed photos', 3],
    ['Erase removed photos', 1],
  ] as const)('%s does not let out a PDF of format %i that shows what the take hid', async (way, format) => {
    let { app, photo } = await visitWith();
    await app.reports.finalize(VISIT);
    const unmarked = await pdfOf(app);
    await reopenVisit(app, VISIT);
    if (format !== 3) app = await storeAsFormat(format).then(restart);
    await mark(app, photo, HIDDEN);
    await app.reports.finalize(VISIT);
    const marked = await pdfOf(app);
    await reopenVisit(app, VISIT);
    await shoot(app, 'desk', { lineageId: photo.lineageId });
    if (way === 'Delete forever') await erasePhoto(app, photo);
    else await app.reports.finalize(VISIT).then(() => eraseRemovedPhotos(app, [photo]));

    const { visits } = await restart();
    await expect(sheet(sharePdf(visits, VISIT, unmarked))).rejects.toThrow('a part of a deleted photo');
    await sheet(sharePdf(visits, VISIT, marked));
    expect(phone.shared.map(({ uri }) => uri)).toEqual([DOCUMENTS + marked]);
  });
});

test('a photo that was shared on a full disk is known to have gone out', async () => {
  const { app, photo } = await visitWith();
  phone.freeBytes = 0;
  await sheet(sharePhoto(app, photo));
  expect(alreadySentText(await readSentCopies(app.visits, photo), HIDDEN)).toContain('by Share photo');
});

test('a new box is told where the photo has already gone without it', async () => {
  const { app, photo } = await visitWith();
  const said = async (marks: Marks) => alreadySentText(await readSentCopies(app.visits, photo), marks);
  const wider: Marks = { turns: 1, shapes: [{ kind: 'hide', ...CARD, width: 0.4 }] };
  expect(await said(HIDDEN)).toBeNull();

  await mark(app, photo, HIDDEN);
  await sheet(sharePhoto(app, photo));
  expect([await said({ ...HIDDEN, turns: 1 }), await said(wider)]).toEqual([
    null,
    expect.stringMatching(/: by Share photo\./),
  ]);

  await mark(app, photo, NO_MARKS);
  await app.reports.finalize(VISIT);
  await reopenVisit(app, VISIT);
  expect([await said(CIRCLED), await said(HIDDEN)]).toEqual([
    null,
    expect.stringMatching(/: in an earlier PDF, to the gallery\./),
  ]);
});
