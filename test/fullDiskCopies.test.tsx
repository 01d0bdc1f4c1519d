import { screen } from '@testing-library/react-native';
import { Asset } from 'expo-media-library';
import * as sqlite from './phone/sqlite';
import { phone, PICKED_FOLDER } from './phone/state';
import { fill, openCamera, relaunch, sees, take, tap, wait } from './screens';

const POINTER = /Erase removed photos, in Settings/;
const savedPdfs = () => [...phone.disk.keys()].filter((uri) => uri.startsWith(PICKED_FOLDER));

/** A finalized visit of three photos, none of them copied yet. */
async function uncopiedReport() {
  Object.assign(phone, { picksFolder: false, answers: { ...phone.answers, gallery: 'denied' } });
  await openCamera();
  await take('a', 'b', 'c');
  await tap('Review', 'Continue', 'Skip');
  Object.assign(phone, { picksFolder: true, answers: { ...phone.answers, gallery: 'granted' } });
}

test('"saved" is said once', async () => {
  await uncopiedReport();
  expect(screen.getAllByText(/saved/)).toHaveLength(1);
  await tap('Save to storage');
  expect(screen.getAllByText(/saved/)).toEqual([
    screen.getByText(/^PDF saved to the folder .+, and photos to the gallery$/),
  ]);
});

test('copies are made and told truly when the app cannot note them, and are not made twice', async () => {
  await uncopiedReport();
  for (const table of ['visits', 'photos']) {
    sqlite.runScript(
      `CREATE TRIGGER full_${table} BEFORE UPDATE ON ${table} BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
  }
  await tap('Save to storage');
  expect([phone.gallery.length, savedPdfs().length]).toEqual([3, 1]);
  expect([sees(/Could not|not saved/), sees(/^PDF saved .* and photos/)]).toEqual([false, true]);
  await tap('Save to storage');
  expect([phone.gallery.length, savedPdfs().length]).toEqual([3, 1]);
});

test('a full disk still notes the photos that the gallery took', async () => {
  await uncopiedReport();
  phone.freeBytes = 0;
  await tap('Save to storage');
  expect(sqlite.rows('SELECT count(galleryAssetId) AS n FROM photos')).toEqual([{ n: 3 }]);
});

test('a photo that cannot be copied costs no other its copy', async () => {
  await uncopiedReport();
  jest.spyOn(Asset, 'create').mockRejectedValueOnce(new Error('No space left'));
  await tap('Save to storage');
  expect([phone.gallery.length, savedPdfs().length]).toEqual([2, 1]);
  expect([
    sees('Could not save photo 1 – free up space'),
    sees('2 of 3 photos saved to the gallery'),
  ]).toEqual([true, true]);
});

test.each([true, false])(
  'low space points to Erase removed photos if that frees something: %s',
  async (has) => {
    await openCamera();
    await take('a', 'b');
    if (has) {
      await tap('Review', /^Photo 1/, 'Delete', 'Back');
    } else await tap('Review');
    await tap('Continue', 'Skip', 'Back', 'New Visit');
    await fill({ Activity: 'Second visit' });
    await tap('Next');
    await wait(1_000);
    await take('c');
    await tap('Review', 'Continue');
    phone.freeBytes = 100;
    await tap('Skip');
    expect([sees('Could not create report – free up space'), sees(POINTER)]).toEqual([true, has]);
    await relaunch();
    await wait(2_000);
    expect([sees(/Storage is almost full/), sees(POINTER)]).toEqual([true, has]);
  },
);
