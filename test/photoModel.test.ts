import fc from 'fast-check';
import { captionLineage, deletePhoto, livePhotos, placePhoto, removedPhotos } from '@/rules/review/slots';
import { erasePhoto } from '@/services/storage/erase';
import type { Services } from '@/services/services.types';
import { atEveryStep, FIX, newPhone, restart, settle, shoot, shown, startWithVisit, VISIT } from './field';
import { rows } from './phone/sqlite';
import { phone, storedPaths } from './phone/state';

// The real services on real SQLite, beside a model in which a photo is just its scene's name:
// "b2" is the third take of lineage "b".

interface Model {
  live: string[];
  /** With the position that each returns to. */
  removed: Record<string, number>;
  captions: Record<string, string>;
}

const KINDS = ['capture', 'delete', 'undo', 'restore', 'retake', 'caption', 'refresh', 'erase'] as const;
interface Action {
  kind: (typeof KINDS)[number];
  pick: number;
}

const END = 6;
const lineage = (name: string) => name[0];

function placed(model: Model, name: string): Model {
  const { [name]: position = END, ...removed } = model.removed;
  const current = model.live.find((other) => lineage(other) === lineage(name));
  if (current) {
    const live = model.live.map((other) => (other === current ? name : other));
    return { ...model, live, removed: { ...removed, [current]: live.indexOf(name) } };
  }
  return model.live.length < 6 ? { ...model, removed, live: model.live.toSpliced(position, 0, name) } : model;
}

class Run {
  model: Model = { live: [], removed: {}, captions: {} };
  private shots = 0;
  private lastDeleted = '';
  private releaseStamps = () => {};
  private readonly latitudes: Record<string, number> = {};

  constructor(public app: Services) {}

  holdStamps() {
    this.releaseStamps();
    phone.decodeGate = new Promise((resolve) => (this.releaseStamps = resolve));
  }

  /** What the action does on the services, what the model expects, and any new photo's name. */
  private async plan({ kind, pick }: Action): Promise<[() => Promise<unknown>, Model, string?] | undefined> {
    const { app, model } = this;
    const { photos } = await app.visits.require(VISIT);
    const pool = ['restore', 'erase'].includes(kind) ? Object.keys(model.removed) : model.live;
    const name = kind === 'undo' ? this.lastDeleted : pool[pick % pool.length];
    const photo = photos.find(({ lat, state }) => lat === this.latitudes[name] && state !== 'erasing')!;
    const arrange = (change: Parameters<typeof app.visits.changeDraftPhotos>[1]) => () =>
      app.visits.changeDraftPhotos(VISIT, change);
    if (kind !== 'capture' && !photo) return;
    switch (kind) {
      case 'capture':
      case 'retake': {
        this.shots += 1;
        const scene = `${kind === 'retake' ? lineage(name) : String.fromCharCode(96 + this.shots)}${this.shots}`;
        const fix = { ...FIX, lat: (this.latitudes[scene] = 18 + this.shots / 1e4) };
        const lineageId = kind === 'retake' ? photo.lineageId : undefined;
        phone.isOnline = pick % 2 === 0;
        return [() => shoot(app, scene, { fix, lineageId }), placed(model, scene), scene];
      }
      case 'delete': {
        this.lastDeleted = name;
        const removed = { ...model.removed, [name]: model.live.indexOf(name) };
        const live = model.live.filter((other) => other !== name);
        return [arrange((all) => deletePhoto(all, photo.id)), { ...model, live, removed }];
      }
      case 'undo':
      case 'restore':
        return [
          arrange((all) => placePhoto(all, photo.id)),
          name in model.removed ? placed(model, name) : model,
        ];
      case 'caption': {
        const captions = { ...model.captions, [lineage(name)]: `caption ${pick}` };
        return [
          arrange((all) => captionLineage(all, photo.lineageId, ` caption ${pick} `)),
          { ...model, captions },
        ];
      }
      case 'refresh':
        phone.isOnline = true;
        return [async () => void app.stamps.refreshAddress(photo).catch(() => {}), model];
      case 'erase': {
        const { [name]: _, ...removed } = model.removed;
        this.releaseStamps();
        return [() => erasePhoto(app, photo), { ...model, removed }];
      }
    }
  }

  async perform(action: Action) {
    const plan = await this.plan(action).catch(() => undefined);
    if (!plan) return void (phone.isKilled && (await this.recover([this.model])));
    const [work, after, scene] = plan;
    const before = this.model;
    const succeeded = await work().then(
      () => true,
      () => false,
    );
    await settle();
    const wasHit = phone.fault !== null && phone.steps.length > phone.fault.at;
    if (!wasHit) {
      expect(succeeded).toBe(
        after !== before || !['capture', 'restore', 'undo'].includes(action.kind) || !this.isAtLimit(action),
      );
      return this.match([after]);
    }
    const isStored = storedPaths().some(
      (path) => path.endsWith('original.jpg') && shown(path).name === scene,
    );
    const salvaged = { ...before, removed: { ...before.removed, [scene!]: END } };
    // A stored original must survive, but only a killed first take may still join the visit.
    const interrupted = !isStored
      ? [before, after]
      : [phone.isKilled && action.kind === 'capture' ? after : salvaged];
    await this.recover(succeeded ? [after] : interrupted);
  }

  private isAtLimit({ kind }: Action) {
    return this.model.live.length === 6 && !(kind === 'undo' && this.model.live.includes(this.lastDeleted));
  }

  private async match(allowed: Model[]) {
    const { photos } = await this.app.visits.require(VISIT);
    const nameOf = ({ originalPath }: { originalPath: string }) => shown(originalPath).name;
    const kept = [...livePhotos(photos), ...removedPhotos(photos)];
    const actual = JSON.stringify([
      livePhotos(photos).map((photo) => [photo.slot, nameOf(photo)]),
      kept.map((photo) => [nameOf(photo), photo.caption]).sort(),
    ]);
    const expected = allowed.map(({ live, removed, captions }) =>
      JSON.stringify([
        live.map((name, index) => [index + 1, name]),
        [...live, ...Object.keys(removed)].map((name) => [name, captions[lineage(name)] ?? null]).sort(),
      ]),
    );
    expect(expected).toContain(actual);
    this.model = allowed[expected.indexOf(actual)];
  }

  /** Restarts, and checks the slots, the captions, every stamp and every file. */
  async recover(allowed: Model[]) {
    phone.isKilled = true;
    this.releaseStamps();
    this.app = await restart();
    await this.match(allowed);
    const stored = rows('SELECT * FROM photos');
    expect(storedPaths().sort()).toEqual(
      stored.flatMap((row) => [row.originalPath, row.stampedPath, row.thumbPath]).sort(),
    );
    for (const { originalPath, stampedPath, lat, address } of stored) {
      const { name, bands } = shown(stampedPath);
      expect([name, lat, bands!.length]).toEqual([shown(originalPath).name, this.latitudes[name], 1]);
      expect(bands![0]).toContain(`${lat.toFixed(6)}° N`);
      expect(/\d Main Rd/.exec(bands![0])?.[0]).toBe(
        address ? `${lat.toFixed(4).slice(-1)} Main Rd` : undefined,
      );
    }
  }
}

const turn = fc.record({
  kind: fc.constantFrom(...KINDS, 'capture', 'capture', 'retake', 'delete'),
  pick: fc.nat(11),
  holdsStamps: fc.constantFrom(false, false, true),
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom('kill', 'fail'), after: fc.nat(22) }) },
  ),
});

test('random sequences with kills, failed writes and stamps in progress match the model', async () => {
  const property = fc.asyncProperty(
    fc.nat(6),
    fc.array(turn, { minLength: 4, maxLength: 12 }),
    async (opening, turns) => {
      await newPhone();
      const run = new Run(await startWithVisit());
      for (let pick = 0; pick < opening; pick += 1) await run.perform({ kind: 'capture', pick });
      for (const { holdsStamps, fault, ...action } of turns) {
        if (holdsStamps) run.holdStamps();
        await settle();
        if (phone.fault && phone.steps.length > phone.fault.at) await run.recover([run.model]);
        if (fault) phone.fault = { kind: fault.kind, at: phone.steps.length + fault.after };
        await run.perform(action);
      }
      await run.recover([run.model]);
    },
  );
  // Half of the 2,000 sequences under each platform's preset.
  await fc.assert(property, { seed: process.env.EXPO_OS === 'ios' ? 1 : 2, numRuns: 1000 });
}, 600_000);

test.each(KINDS)('%s survives a kill or a failed write at every storage step', (kind) =>
  atEveryStep(async (arm) => {
    const run = new Run(await startWithVisit());
    for (const opening of ['capture', 'capture', 'capture', 'caption', 'retake', 'delete'] as const) {
      await run.perform({ kind: opening, pick: 1 });
    }
    arm();
    await run.perform({ kind, pick: 0 });
    await run.recover([run.model]);
  }),
);
