import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { folderUri, picker } from './phone/folderPicker';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedPaths } from './phone/state';
import { button, livePhotoRows, openCamera, relaunch, sees, sign, take, tap, wait } from './screens';

const onAndroid = Platform.OS === 'android' ? test : () => {};
const lose = (ending: string) =>
  phone.disk.delete(DOCUMENTS + storedPaths().find((path) => path.endsWith(ending)));
const pdfsIn = (folder: string) => [...phone.disk.keys()].filter((uri) => uri.startsWith(folderUri(folder)));

async function finalize({ isSigned = false } = {}) {
  picker().folder = folderUri('Documents');
  await openCamera();
  await take('a');
  await tap('Review', 'Continue');
  if (isSigned) sign();
  await tap('Generate PDF');
}

async function share(name: string | RegExp) {
  await tap(name);
  await wait(2_000);
  return phone.shared.at(-1)?.uri;
}

test.each([
  ['a refused gallery', { answers: { camera: 'granted', location: 'granted', gallery: 'denied' } }],
  ['a cancelled folder picker', { picksFolder: false }],
])('%s shows the banner, Share works, and Save to storage mends it', async (_, refusal) => {
  Object.assign(phone, refusal);
  await openCamera();
  await take('a');
  await tap('Review', 'Continue', 'Skip', 'Share');
  expect([sees(/Not everything was copied/), phone.shared.length]).toEqual([true, 1]);
  Object.assign(phone, { picksFolder: true, answers: { gallery: 'granted' } });
  await wait(2_000);
  await tap('Save to storage');
  expect([sees(/Not everything was copied/), phone.gallery.length]).toEqual([false, 1]);
});

test('no sheet or dialog can be opened while the copies may still prompt', async () => {
  await openCamera();
  await take('a');
  let closePicker = () => {};
  phone.pickerGate = new Promise((resolve) => (closePicker = resolve));
  await tap('Review', 'Continue', 'Skip');
  const actions = ['Share', 'Save to storage', 'Reopen as draft'];
  for (const name of actions) expect(button(name)).toBeDisabled();
  expect(sees(/Copying the photos/)).toBe(true);
  closePicker();
  await wait();
  for (const name of actions) expect(button(name)).toBeEnabled();
});

test('Back from the progress screen calls the report off, and unsaved strokes survive Back', async () => {
  await openCamera();
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 9_000));
  await take('a');
  await tap('Review', 'Continue');
  sign();
  await tap('Back', 'Continue');
  expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
  await tap('Generate PDF', 'Skip', 'Skip');
  expect(sees('Step 1 of 2: finishing the stamps')).toBe(true);
  await tap('Back');
  await wait(10_000);
  expect([rows('SELECT status FROM visits'), phone.printed]).toEqual([[{ status: 'draft' }], []]);
  await tap('Generate PDF', 'Save to storage');
  expect(sees(/The photos were added to the gallery earlier/)).toBe(true);
});

test('a damaged signature and a missing PDF are named', async () => {
  await openCamera();
  await take('a');
  await tap('Review', 'Continue');
  sign();
  phone.printMishap = 'noFile';
  await tap('Generate PDF');
  lose('.svg');
  phone.printMishap = null;
  await tap('Generate PDF');
  expect(sees(/signature is damaged/)).toBe(true);
  await tap('Back', 'Back', 'Continue');
  expect(sees(/signature could not be read/)).toBe(true);
  await tap('Skip', 'Back');
  lose('.pdf');
  await tap(/Finalized/, 'Share');
  expect([sees(/PDF file is missing/), phone.shared]).toEqual([true, []]);
});

test('the PDF and the photos are told apart, and a PDF that is still there is not copied again', async () => {
  phone.answers.gallery = 'denied';
  await finalize();
  await tap('Save to storage', 'Save to storage');
  expect(sees(/^The PDF is already in the folder Documents. For the photos, allow the gallery/)).toBe(true);
  expect([sees('PDF saved to the folder Documents'), sees('Photos not saved to the gallery')]).toEqual([
    true,
    true,
  ]);
  expect(pdfsIn('Documents')).toHaveLength(1);

  // Another file of the same name and size is no copy.
  const [copy] = pdfsIn('Documents');
  phone.disk.set(copy, new Uint8Array(phone.disk.get(copy)!.length));
  phone.answers.gallery = 'granted';
  await tap('Save to storage');
  expect([pdfsIn('Documents').length, sees(/and photos to the gallery/)]).toEqual([2, true]);
});

onAndroid('guidance comes before the folder picker', async () => {
  picker().alertAnswer = 'dismiss';
  await finalize();
  expect([phone.folderPicks, sees('PDF not saved to storage')]).toEqual([0, true]);
  Object.assign(picker(), { alertAnswer: 'Choose folder', events: [] });
  await tap('Save to storage');
  expect(picker().events).toEqual([expect.stringMatching(/^alert: Pick Documents.*Download/), 'picker']);
});

onAndroid('the folder can be changed, and a cancelled change keeps the old one', async () => {
  await finalize();
  phone.picksFolder = false;
  await tap('Change folder', 'Save to storage');
  expect(sees(/already in the folder Documents/)).toBe(true);
  phone.picksFolder = true;
  picker().folder = folderUri('Documents/Site visits');
  await tap('Change folder');
  expect(sees(/^PDF saved to the folder Site visits,/)).toBe(true);
  await tap('Reopen as draft', 'Reopen as draft', 'Next', 'Review', 'Continue', 'Skip');
  expect([pdfsIn('Documents').length, pdfsIn('Documents/Site visits').length, phone.folderPicks]).toEqual([
    1, 2, 3,
  ]);
});

test('reopening says that a PDF was never saved, and the next report can share it', async () => {
  phone.picksFolder = false;
  await finalize();
  const first = await share('Share');
  expect(sees(/Earlier PDFs/)).toBe(false);
  await tap('Reopen as draft');
  expect(sees(/This PDF was never saved/)).toBe(true);
  phone.picksFolder = true;
  await tap('Reopen as draft', 'Next', 'Review', 'Continue', 'Skip');
  await tap(/^Earlier PDFs/);
  expect(await share(/^Share earlier PDF/)).toBe(first);
  expect(await share('Share')).not.toBe(first);
  await tap('Reopen as draft');
  expect([sees(/never saved/), sees(/Its copy in the folder Documents/)]).toEqual([false, true]);
});

test('a finalized visit whose signature file is lost keeps its preview and its PDF', async () => {
  await finalize({ isSigned: true });
  lose('.svg');
  await relaunch();
  await tap(/Finalized/);
  expect([sees(/signature’s file is missing/), sees(/sign again/i)]).toEqual([true, false]);
  expect(screen.getByLabelText('Report preview').props.source.html).toContain('Signed by');
  expect(await share('Share')).toMatch(/pdf$/);
});

test('the preview says so when the PDF was printed in an earlier layout', async () => {
  await finalize();
  expect(sees(/earlier version/)).toBe(false);
  rows('UPDATE visits SET reportLayout = 1');
  await relaunch();
  await tap(/Finalized/);
  expect(sees(/An earlier version made this PDF/)).toBe(true);
});

test('deleting the photo that stopped a signed report does not sign the rest', async () => {
  await openCamera();
  await take('a', 'b');
  await tap('Review', 'Continue');
  sign();
  const [{ originalPath, stampedPath }] = livePhotoRows();
  for (const path of [originalPath, stampedPath]) phone.disk.delete(DOCUMENTS + path);
  await tap('Generate PDF', 'Delete', 'Continue');
  expect(sees(/signature no longer holds/)).toBe(true);
});

test('a finalized visit that has lost a photo still shares its PDF, and says why there is no preview', async () => {
  await finalize();
  const [{ originalPath, stampedPath }] = livePhotoRows();
  for (const path of [originalPath, stampedPath]) phone.disk.delete(DOCUMENTS + path);
  await relaunch();
  await tap(/Finalized/);
  expect(sees(/preview cannot be shown/)).toBe(true);
  expect(await share('Share')).toMatch(/pdf$/);
});
