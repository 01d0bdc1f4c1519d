import { captionsToOffer } from '@/rules/review/captions';
import { removePhoto, saveCaption } from '@/services/review/photoCommands';
import { listRecentCaptions } from '@/services/review/recentCaptions';
import type { Services } from '@/services/services.types';
import type { Database } from '@/services/storage/database';
import { eraseVisit } from '@/services/storage/erase';
import { fillIn, settle, shoot, startWithVisit, VISIT } from './field';
import { rows } from './phone/sqlite';
import { FIELDS, samplePhoto } from './samples';

async function visitWith(app: Services, visitId: string, ...captions: string[]) {
  await fillIn(app, FIELDS, visitId);
  for (const caption of captions) await shoot(app, caption, { visitId });
  await settle();
  const { photos } = await app.visits.require(visitId);
  for (const [index, photo] of photos.entries()) await saveCaption(app.visits, photo, () => captions[index]);
  return photos;
}

test("the latest visit's captions come first, in its order, and go with their photo or visit", async () => {
  const app = await startWithVisit();
  await visitWith(app, 'older', 'Gate', 'Shed');
  const [, meter] = await visitWith(app, 'newer', 'Front', 'Meter', ' ');
  expect(await listRecentCaptions(app.database, VISIT)).toEqual(['Front', 'Meter', 'Gate', 'Shed']);
  await removePhoto(app.visits, meter);
  await eraseVisit(app, 'older');
  expect(await listRecentCaptions(app.database, VISIT)).toEqual(['Front']);
});

test('photos are found through an index, for the latest visits only', async () => {
  await startWithVisit();
  let query = '';
  const recording: Database = (work) =>
    work({ getAllAsync: async (sql: string) => ((query = sql), []) } as any);
  await listRecentCaptions(recording, VISIT);
  const plan = rows(`EXPLAIN QUERY PLAN ${query}`).map(({ detail }) => detail);
  expect(plan).toContainEqual(expect.stringMatching(/^SEARCH photos USING INDEX photo_slots \(visitId=/));
});

test('each caption is offered once, and those that the visit has used come last', () => {
  const photos = [samplePhoto({ caption: 'front' }), samplePhoto()];
  expect(captionsToOffer(['Front', 'Meter', 'METER', 'Gate'], photos)).toEqual(['Meter', 'Gate', 'front']);
});
