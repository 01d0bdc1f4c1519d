import { livePhotos } from '@/rules/review/slots';
import { previewOf } from '@/services/report/reportPreview';
import type { Services } from '@/services/services.types';
import { saveFields } from '@/services/visit/drafts';
import { fillIn, FIX, settle, shoot, startWithVisit, VISIT } from './field';
import { pictureIn } from './phone/picture';
import { FIELDS } from './samples';

export const [OLD, NEW] = [VISIT, 'visit-2'];
export const ACCOUNT = 'CC/0012-3456';

/** As Visit again and then Next. */
export async function startRepeat(app: Services, oldId: string, newId: string) {
  const { visit: repeated } = await app.visits.require(oldId);
  const { inspectorName, pfNumber, branchCode } = FIELDS;
  const typed = { inspectorName, pfNumber, branchCode };
  await saveFields(app, newId, () => ({ typed, isProvisional: false, repeated }));
}

export const photosOf = async (app: Services, visitId: string) =>
  livePhotos((await app.visits.require(visitId)).photos);

/** A finalized visit of "old-1" and so on, and a draft that repeats each photo as "new-1" and so on. */
export async function twoVisits(count = 2, fix = FIX) {
  const app = await startWithVisit();
  await fillIn(app, { loanAccountNo: ACCOUNT });
  for (let slot = 1; slot <= count; slot += 1) await shoot(app, `old-${slot}`);
  await app.reports.finalize(OLD);
  await startRepeat(app, OLD, NEW);
  for (const { slot, lineageId } of await photosOf(app, OLD)) {
    await shoot(app, `new-${slot}`, { visitId: NEW, pairedWith: lineageId, fix });
  }
  await settle();
  return app;
}

/** The pictures under "Then and now", in their order. */
export const pairPictures = (html: string) =>
  [...html.slice(html.search(/>Then and now<|$/)).matchAll(/base64,([^"]+)/g)].map(([, data]) =>
    pictureIn(Buffer.from(data, 'base64')),
  );
export const pairScenes = (html: string) => pairPictures(html).map(({ name }) => name);
export const previewHtml = async (app: Services, visitId: string) => (await previewOf(app, visitId)).html!;
