import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { issuedPdfText } from '@/rules/report/revisions';
import { reopenVisit } from '@/services/report/signatures';
import { files } from '@/services/storage/files';
import { readIssuedPdfs } from '@/services/storage/pdfFiles';
import { newPhone, pass, restart, shootAll, startWithVisit, VISIT } from './field';
import { storeAsFormat } from './model/oldFormats';
import { rows } from './phone/sqlite';
import { phone, storedBytes } from './phone/state';
import { openCamera, relaunch, sees, sign, take, tap, wait } from './screens';

const INK = 'M10 10l0.1 0L200 90';
const visitOf = async (app) => (await app.visits.require(VISIT)).visit;
const listed = async (app) => (await readIssuedPdfs(await visitOf(app))).earlier.map(issuedPdfText);
const pdfText = async (app) => Buffer.from(storedBytes((await visitOf(app)).pdfPath)).toString();
const minuteIn = (pdf: string) => /Generated (\d\d \w{3} \d{4} \d\d:\d\d)/.exec(pdf)![1];
const revisionsIn = (pdf: string) => pdf.match(/Revision \d+[^<]*/g) ?? [];

test('each finished report is the next revision, whatever was called off, failed or killed between', async () => {
  const attempt = fc.record({
    isSigned: fc.boolean(),
    end: fc.constantFrom('none', 'none', 'calledOff', 'fail', 'kill'),
    step: fc.nat(12),
    // The clock can be set back, too.
    minutes: fc.integer({ min: -2, max: 2 }),
  });
  const property = fc.asyncProperty(fc.array(attempt, { minLength: 2, maxLength: 5 }), async (attempts) => {
    await newPhone();
    let app = await startWithVisit();
    await shootAll(app, 'a');
    const truth: { minute: string; isSigned: boolean }[] = [];
    for (const { isSigned, end, step, minutes } of attempts) {
      jest.setSystemTime(Date.now() + minutes * 60_000);
      await app.signatures.save(VISIT, isSigned ? INK : '');
      if (end === 'fail' || end === 'kill') phone.fault = { kind: end, at: phone.steps.length + step };
      const finalizing = app.reports.finalize(VISIT);
      if (end === 'calledOff') app.reports.callOff(VISIT);
      await finalizing;
      app = await restart();
      if ((await visitOf(app)).status === 'finalized') {
        const pdf = await pdfText(app);
        const name = `Revision ${truth.length + 1}`;
        const onTwoPages = [`${name}, replacing the report dated ${truth.at(-1)?.minute}`, name, name];
        expect(revisionsIn(pdf)).toEqual(truth.length > 0 ? onTwoPages : []);
        truth.push({ minute: minuteIn(pdf), isSigned: pdf.includes('Signed by') });
        await reopenVisit(app, VISIT);
      }
      expect(await listed(app)).toEqual(
        truth.map(
          (pdf, i) => `Revision ${i + 1} · ${pdf.minute} · ${pdf.isSigned ? 'Signed' : 'Not signed'}`,
        ),
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("an earlier version's PDFs count, and only what is known of them is said", async () => {
  let app = await startWithVisit();
  await shootAll(app, 'a');
  await app.signatures.save(VISIT, INK);
  await app.reports.finalize(VISIT);
  const minute = minuteIn(await pdfText(app));
  const write = (name: string) =>
    files.write(`visits/${VISIT}/${name}.pdf`, `%PDF-1.4${' '.repeat(40)}%%EOF`);
  await write('report_a/Visit_9_20250302_1400');
  await write('report_b/Visit_9_20250302_1400');
  await write('report_c/Visit_ZZ_20250301_0905');
  // A finalized visit takes no photo rows.
  rows("UPDATE visits SET status = 'draft'");
  await storeAsFormat(1);
  rows("UPDATE visits SET status = 'finalized'");
  app = await restart();
  await reopenVisit(app, VISIT);
  const earlier = [
    'Revision 1 · 01 Mar 2025 09:05',
    '02 Mar 2025 14:00',
    '02 Mar 2025 14:00',
    `Revision 4 · ${minute} · Signed`,
  ];
  expect(await listed(app)).toEqual(earlier);

  await pass(120_000);
  await app.reports.finalize(VISIT);
  expect(revisionsIn(await pdfText(app))[0]).toBe(`Revision 5, replacing the report dated ${minute}`);
  await files.removeFolder(`visits/${VISIT}/report_c`);
  expect(await listed(app)).toEqual(earlier.slice(1));
});

test('earlier PDFs take one row, open latest first, and can be shared from the reopened draft', async () => {
  await openCamera();
  await take('a');
  await tap('Review', 'Continue');
  sign();
  await tap('Generate PDF');
  expect(sees(/not signed/)).toBe(false);
  await tap('Share');
  await wait(2_000);
  await tap('Reopen as draft', 'Reopen as draft', 'Next', 'Review', 'Continue', 'Skip');
  expect(sees('This report is not signed.')).toBe(true);
  expect(screen.getByLabelText('Report preview').props.source.html).toContain('Revision 2, replacing');

  await tap('Reopen as draft', 'Reopen as draft');
  await relaunch();
  await tap(/Draft/);
  expect(sees(/^Revision/)).toBe(false);
  await tap(/^Earlier PDFs \(2\)/);
  expect(screen.getAllByText(/^Revision/).map(({ props }) => props.children)).toEqual([
    expect.stringMatching(/^Revision 2 · .* · Not signed$/),
    expect.stringMatching(/^Revision 1 · .* · Signed$/),
  ]);
  await tap(/^Share earlier PDF: Revision 1/);
  expect(phone.shared[1].uri).toBe(phone.shared[0].uri);
});
