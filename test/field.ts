import { livePhotos } from '@/rules/review/slots';
import { layoutMarks } from '@/rules/stamp/marks';
import { stageScene } from '@/services/stamp/stampStage';
import { saveFields } from '@/services/visit/drafts';
import { capturePhoto, type Shot } from '@/services/camera/capture';
import type { Services } from '@/services/services.types';
import { startServices } from '@/services/start';
import { sensorFile } from './phone/camera';
import { pictureIn } from './phone/picture';
import { resetDatabase } from './phone/sqlite';
import { phone, resetPhone, storedBytes } from './phone/state';
import { FIELDS } from './samples';

// Work in the field, done on the real services without screens.

export const VISIT = 'visit-1';
export const FIX = { lat: 18.5204, lon: 73.8567, accuracyM: 8, altitudeM: null, mocked: false };

// Stands in for the stage, which stampStage.test.tsx and the screens' tests mount.
stageScene.subscribe(() => {
  const scene = stageScene.get();
  if (!scene) return;
  const boxes = layoutMarks(scene.marks, scene.pixels)
    .filter(({ kind }) => kind === 'box')
    .map(({ x, y, width, height }) => {
      const { width: across, height: down } = scene.pixels;
      return { x: x / across, y: y / down, width: width / across, height: height / down };
    });
  const bandText = scene.band.texts.map(({ text }) => text).join('|');
  const drawing = { imageUri: scene.imageUri, bandText, ...(boxes.length > 0 && { boxes }) };
  scene.onDrawn({ props: { style: scene.size, collapsable: false }, drawing } as any);
});

/** Lets all background work that waits for no timer run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export async function pass(ms: number) {
  await settle();
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

export async function newPhone() {
  jest.clearAllTimers();
  resetPhone();
  await resetDatabase();
}

export const fillIn = (app: Services, typed: object, visitId = VISIT) =>
  saveFields(app, visitId, () => ({ typed, isProvisional: false }));

export async function startWithVisit() {
  const app = await startServices();
  await fillIn(app, FIELDS);
  return app;
}

export async function restart() {
  phone.isKilled = true;
  await settle();
  jest.clearAllTimers();
  Object.assign(phone, { isKilled: false, fault: null });
  const app = await startServices();
  await settle();
  return app;
}

export function shoot(app: Services, name: string, shot: Partial<Shot> = {}) {
  phone.scene = { ...phone.scene, name };
  return capturePhoto(app, { visitId: VISIT, fix: FIX, takePicture: sensorFile, ...shot });
}

export async function shootAll(app: Services, ...names: string[]) {
  for (const name of names) await shoot(app, name);
  await settle();
  return live(app);
}

export const live = async (app: Services) => livePhotos((await app.visits.require(VISIT)).photos);
export const shown = (path: string | null) => pictureIn(storedBytes(path));

/** Runs `scenario` once for each storage step that it takes, with that step killed, and again failed. */
export async function atEveryStep(scenario: (arm: () => void, kind: 'kill' | 'fail') => Promise<void>) {
  for (const kind of ['kill', 'fail'] as const) {
    for (let step = 0, wasHit = true; wasHit; step += 1) {
      await newPhone();
      let at = Infinity;
      const arm = () => void (phone.fault = { kind, at: (at = phone.steps.length + step) });
      await scenario(arm, kind);
      wasHit = phone.steps.length > at;
      if (step === 0) expect(wasHit).toBe(true);
    }
  }
}
