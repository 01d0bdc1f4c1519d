import fc from 'fast-check';
import { signerOf } from '@/rules/report/signedContent';
import { removePhoto, restorePhoto, saveCaption, shiftPhoto } from '@/services/review/photoCommands';
import { fillIn, newPhone, restart, settle, shootAll, startWithVisit, VISIT } from './field';
import { phone } from './phone/state';

// The truth is kept beside the app: what the inspector has done, and what stood there when the pen was lifted.

const step = fc.record({
  act: fc.constantFrom(
    ...(['sign', 'sign', 'type', 'type', 'caption', 'caption', 'remarks', 'remarks'] as const),
    ...(['swap', 'deleteOrRestore', 'refresh', 'restart', 'clear'] as const),
  ),
  name: fc.constantFrom(undefined, 'Test Inspector', 'Branch Manager', 'Field Officer'),
});

async function playAndPrint(steps: { act: string; name?: string }[]) {
  await newPhone();
  phone.isOnline = false;
  let app = await startWithVisit();
  const [first, second] = await shootAll(app, 'a', 'b');
  phone.isOnline = true;

  const now = { caption: '', remarks: '', isSwapped: false, isDeleted: false, hasAddress: false };
  let signed: { ink: string; name: string; content: string } | undefined;
  const content = () => JSON.stringify(now);
  const inkOnPad = () => (signed?.content === content() ? signed.ink : '');

  for (const [index, { act, name }] of steps.entries()) {
    const shownName = name ?? signerOf(await app.visits.require(VISIT));
    expect(await app.signatures.read(VISIT)).toBe(inkOnPad());
    if (act === 'sign') {
      signed = { ink: `M10 10l0.1 0L200 ${100 + index}`, name: shownName, content: content() };
      await app.signatures.save(VISIT, signed.ink, name);
    } else if (act === 'type') {
      if (inkOnPad() && name) signed!.name = name;
      await app.signatures.save(VISIT, inkOnPad(), name);
    } else if (act === 'clear') {
      if (inkOnPad()) signed = undefined;
      await app.signatures.save(VISIT, '');
    } else if (act === 'caption') {
      await saveCaption(app.visits, first, () => (now.caption = now.caption ? '' : 'Gate'));
    } else if (act === 'remarks') {
      await fillIn(app, { remarks: (now.remarks = now.remarks ? '' : 'Seen') });
    } else if (act === 'swap' && !now.isDeleted) {
      await shiftPhoto(app.visits, first, (now.isSwapped = !now.isSwapped) ? 1 : -1);
    } else if (act === 'deleteOrRestore' && !now.isSwapped) {
      await ((now.isDeleted = !now.isDeleted) ? removePhoto : restorePhoto)(app.visits, second);
    } else if (act === 'refresh') {
      now.hasAddress = (await app.stamps.refreshAddress(first)) === 'found';
    } else if (act === 'restart') app = await restart();
    await settle();
  }

  await app.reports.finalize(VISIT);
  const hasLapsed = signed !== undefined && !inkOnPad();
  expect(phone.printed).toHaveLength(hasLapsed ? 0 : 1);
  if (hasLapsed) await app.reports.finalize(VISIT, 'unsigned');
  const { html } = phone.printed[0];
  expect({
    ink: / d="(M10 10[^"]+)"/.exec(html)?.[1],
    name: />Signed by<.*?>([^<>\n]+)</s.exec(html)?.[1],
  }).toEqual(inkOnPad() ? { ink: signed!.ink, name: signed!.name } : {});
}

test('ink is printed exactly when the content is what was signed, and under the name that stood beside it', async () => {
  const story = fc.array(step, { minLength: 2, maxLength: 7 });
  const property = fc.asyncProperty(step, story, (opening, steps) =>
    playAndPrint([{ ...opening, act: 'sign' }, ...steps, ...steps.filter(({ act }) => act !== 'sign')]),
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
