import assert from 'node:assert/strict';
import { livePhotos, removedPhotos } from '@/rules/review/slots';
import { qualityOf } from '@/rules/stamp/quality';
import { sharePdf } from '@/services/report/sendOut';
import { reopenVisit } from '@/services/report/signatures';
import { removePhoto, restorePhoto, saveCaption, shiftPhoto } from '@/services/review/photoCommands';
import { saveMarks } from '@/services/review/saveMarks';
import { sharePhoto } from '@/services/review/sharePhoto';
import type { Services } from '@/services/services.types';
import { erasePhoto, eraseRemovedPhotos } from '@/services/storage/erase';
import { earlierPdfs } from '@/services/storage/pdfFiles';
import { listRemovedOfFinalized } from '@/services/storage/queries';
import type { Marks } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';
import { fillIn, FIX, newPhone, pass, settle, shoot, shown, VISIT } from '../field';
import { createStarter, newRuntime } from '../phone/runtime';
import { collectUnusedWrappers, rows } from '../phone/sqlite';
import { DOCUMENTS, phone, storedPaths } from '../phone/state';
import { FIELDS } from '../samples';
import { arm, count, newTally, PhotoLost, storedOriginals, type Fault, type Tally } from './faults';
import { HiddenParts, marksFor, UNMARKED } from './hidden';
import { captioned, EMPTY, erased, lineageOf, moved, placed, setAside, viewOf, type Model } from './model';
import { storeAsFormat } from './oldFormats';

// The real services on real SQLite, beside the model.

/** Each action, with about the number of storage steps that it takes. */
export const STEPS = {
  capture: 34,
  retake: 35,
  retakeAgain: 39,
  delete: 4,
  restore: 4,
  move: 4,
  caption: 3,
  refresh: 19,
  check: 12,
  mark: 19,
  share: 19,
  sign: 6,
  erase: 12,
  eraseRemoved: 60,
  fromFormat1: 30,
  fromFormat2: 22,
};

export interface Turn {
  kind: keyof typeof STEPS;
  pick: number;
  /** Stamps and checks wait, so that the next actions overtake them. */
  holdsStamps?: boolean;
  /** Android recreates the Activity just before. */
  remounts?: boolean;
  fault?: Fault;
  /** The start after the fault is killed too, at this step. */
  restartKilledAt?: number;
}

interface Plan {
  work: () => Promise<unknown>;
  /** Null if the app must refuse. */
  after: Model | null;
  /** A new photo, and the model just before it was shot. */
  shot?: { name: string; before: Model };
}

const mount = createStarter();

export class Run {
  private app!: Services;
  private model = EMPTY;
  private readonly hidden = new HiddenParts();
  private readonly damaged: Photo[] = [];
  private shots = 0;
  private releaseStamps = () => {};
  private readonly latitudes: Record<string, number> = {};

  private constructor(private readonly tally: Tally) {}

  static async begin(tally = newTally()) {
    await newPhone();
    const run = new Run(tally);
    await run.launch();
    await fillIn(run.app, FIELDS);
    return run;
  }

  private async launch() {
    newRuntime();
    const startup = await mount();
    if ('failure' in startup) throw new Error(startup.failure);
    this.app = startup.services;
    await settle();
  }

  private async kill() {
    phone.isKilled = true;
    this.releaseStamps();
    await settle();
    jest.clearAllTimers();
    Object.assign(phone, { isKilled: false, fault: null, freeBytes: 8e9 });
  }

  private shot(before: Model, lineage: string | undefined, pick: number, lineageId?: string): Plan {
    this.shots += 1;
    const name = `${lineage ?? `p${this.shots}`}-${this.shots}${['', '', ' blurred', ' dark'][pick % 4]}`;
    const fix = { ...FIX, lat: (this.latitudes[name] = 18 + this.shots / 1e4) };
    phone.isOnline = pick % 3 === 0;
    return {
      work: () => shoot(this.app, name, { fix, lineageId }),
      after: placed(before, name),
      shot: { name, before },
    };
  }

  private async plan({ kind, pick }: Turn): Promise<Plan | undefined> {
    const { app, model } = this;
    const { photos } = await app.visits.require(VISIT);
    const photoOf = (name: string) => photos.find(({ lat }) => lat === this.latitudes[name])!;
    const pool =
      kind === 'restore' || kind === 'erase' || kind === 'retakeAgain' ? model.removed : model.live;
    const name = pool[pick % pool.length];
    if (kind === 'capture') return this.shot(model, undefined, pick);
    if (kind === 'fromFormat1') return this.migration(1);
    if (kind === 'fromFormat2') return this.migration(2);
    if (!name) return;
    const photo = photoOf(name);

    switch (kind) {
      case 'retake':
        return this.shot(model, lineageOf(name), pick, photo.lineageId);
      case 'retakeAgain': {
        const rejected = placed(model, name);
        if (!rejected) return;
        const again = this.shot(rejected, lineageOf(name), pick, photo.lineageId);
        return { ...again, work: () => restorePhoto(app.visits, photo).then(again.work) };
      }
      case 'delete':
        return { work: () => removePhoto(app.visits, photo), after: setAside(model, name) };
      case 'restore':
        return { work: () => restorePhoto(app.visits, photo), after: placed(model, name) };
      case 'move': {
        const places = [-2, -1, 1, 1, 3][pick % 5];
        return { work: () => shiftPhoto(app.visits, photo, places), after: moved(model, name, places) };
      }
      case 'caption':
        return {
          work: () => saveCaption(app.visits, photo, () => ` caption ${pick} `),
          after: captioned(model, name, `caption ${pick}`),
        };
      case 'refresh':
        phone.isOnline = true;
        return { work: async () => void app.stamps.refreshAddress(photo).catch(() => {}), after: model };
      case 'mark':
        return { work: () => this.mark(photo, marksFor(pick)), after: model };
      case 'share':
        return { work: () => this.share(photo, pick % 2 === 0), after: model };
      case 'check':
        this.releaseStamps();
        return { work: () => this.checkAll(), after: model };
      case 'sign':
        this.releaseStamps();
        return {
          work: () => app.signatures.save(VISIT, `M10 10l0.1 0L200 ${90 + pick}`, 'Test Signer'),
          after: model,
        };
      case 'erase':
        this.releaseStamps();
        return { work: () => erasePhoto(app, photo), after: erased(model, [name]) };
      case 'eraseRemoved':
        this.releaseStamps();
        return { work: () => this.eraseAllRemoved(), after: erased(model, model.removed) };
    }
  }

  private mark(photo: Photo, marks: Marks) {
    return this.hidden.whileMarking(shown(photo.originalPath).name, marks, saveMarks(this.app, photo, marks));
  }

  /** Sends the photo and every earlier PDF, while any held stamp is still in the making. */
  private async share(photo: Photo, damagesStamp: boolean) {
    if (damagesStamp && phone.disk.delete(DOCUMENTS + photo.stampedPath)) this.damaged.push(photo);
    const sheet = async (opening: Promise<void>) => {
      const outcome = Promise.allSettled([opening]);
      await settle();
      this.releaseStamps();
      await pass(2_000);
      return (await outcome)[0];
    };
    const shared = await sheet(sharePhoto(this.app, photo));
    for (const { path } of await earlierPdfs((await this.app.visits.require(VISIT)).visit)) {
      await sheet(sharePdf(this.app.visits, VISIT, path));
    }
    if (shared.status === 'rejected') throw shared.reason;
  }

  private async checkAll() {
    const { photos } = await this.app.visits.require(VISIT);
    for (const photo of livePhotos(photos)) await this.app.stamps.ensure(photo);
  }

  private async eraseAllRemoved() {
    await this.app.reports.finalize(VISIT, 'unsigned');
    assert.equal((await this.app.visits.require(VISIT)).visit.status, 'finalized');
    await eraseRemovedPhotos(this.app, await listRemovedOfFinalized(this.app.database));
    await reopenVisit(this.app, VISIT);
  }

  private async migration(format: 1 | 2): Promise<Plan> {
    // Neither format has marks.
    for (const photo of (await this.app.visits.require(VISIT)).photos) await this.mark(photo, UNMARKED);
    await this.finish();
    await this.kill();
    await storeAsFormat(format);
    this.hidden.forgetMarks();
    if (format === 1) this.model = this.modelInFormat1();
    return { work: () => this.launch(), after: this.model };
  }

  /** It keeps no order of removal, and only the slot that a removed photo last had. */
  private modelInFormat1(): Model {
    const stored = rows('SELECT lat, slot, formerSlot FROM photos ORDER BY seq');
    const takes = stored.map((row) => ({
      ...row,
      name: Object.keys(this.latitudes).find((name) => this.latitudes[name] === row.lat)!,
    }));
    const placeOf = (lineage: string) => {
      const own = takes.filter(({ name }) => lineageOf(name) === lineage);
      const former = own.flatMap(({ formerSlot }) => formerSlot ?? []);
      return own.find(({ slot }) => slot)?.slot ?? (former.length > 0 ? Math.max(...former) - 0.5 : 7);
    };
    const order = [...new Set(takes.map(({ name }) => lineageOf(name)))].sort(
      (a, b) => placeOf(a) - placeOf(b),
    );
    return {
      ...this.model,
      order,
      removed: takes
        .filter(({ slot }) => !slot)
        .map(({ name }) => name)
        .reverse(),
    };
  }

  /** Resolves to whether the turn's fault really happened. */
  async perform(turn: Turn): Promise<boolean> {
    if (turn.remounts) {
      this.app = (await mount()).services;
      collectUnusedWrappers();
      this.tally.remounts += 1;
    }
    if (turn.holdsStamps) {
      this.releaseStamps();
      phone.decodeGate = new Promise((resolve) => (this.releaseStamps = resolve));
    }
    await settle();
    const plan = await this.plan(turn);
    if (!plan) return false;

    const { fault } = turn;
    const wasHit = fault ? arm(fault) : () => false;
    const failure = await plan.work().then(
      () => null,
      (error) => error,
    );
    await settle();
    this.hidden.verifySent();
    const [isHit, isKilled] = [wasHit(), phone.isKilled];
    if (!isHit) {
      Object.assign(phone, { fault: null, freeBytes: 8e9 });
      if (failure && plan.after) throw failure;
      assert.equal(failure !== null, plan.after === null, 'a seventh photo must be refused');
      await this.match([plan.after ?? this.model]);
      if (turn.kind === 'check') this.verifyChecks(true);
      return false;
    }

    count(this.tally, fault!.kind, turn.kind);
    if (fault!.kind === 'full' && turn.kind === 'erase') assert.ifError(failure);
    await this.recover(
      failure ? this.interrupted(plan, isKilled && turn.kind === 'capture') : [plan.after!],
      turn.restartKilledAt,
    );
    return true;
  }

  private interrupted({ after, shot }: Plan, mayJoin: boolean): Model[] {
    if (!shot) return after ? [this.model, after] : [this.model];
    if (!storedOriginals().includes(shot.name)) return [this.model, shot.before];
    // A stored original must survive. Only a killed first take joins the visit unseen.
    const aside = setAside(shot.before, shot.name);
    return mayJoin ? [after!] : [aside];
  }

  private async match(allowed: Model[]) {
    const originals = storedOriginals();
    const isKeptBy =
      (name: string) =>
      ({ live, removed }: Model) =>
        live.includes(name) || removed.includes(name);
    const lost = Object.keys(this.latitudes).filter(
      (name) => allowed.every(isKeptBy(name)) && !originals.includes(name),
    );
    if (lost.length > 0) throw new PhotoLost(lost);

    const { photos } = await this.app.visits.require(VISIT);
    const entry = ({ originalPath, caption }: (typeof photos)[0]) => [shown(originalPath).name, caption];
    const actual = JSON.stringify([
      livePhotos(photos).map((photo) => [photo.slot, ...entry(photo)]),
      removedPhotos(photos).map(entry),
    ]);
    const matching = allowed.find((model) => viewOf(model) === actual);
    assert.ok(matching, `The visit holds\n${actual}\nand not one of\n${allowed.map(viewOf).join('\n')}`);
    this.model = matching;
  }

  private verifyChecks(mustBeDone: boolean) {
    for (const row of rows('SELECT * FROM photos WHERE slot')) {
      const expected = / (\w+)$/.exec(shown(row.originalPath).name)?.[1] ?? null;
      if (row.brightness !== null || mustBeDone) assert.equal(qualityOf(row as any), expected);
    }
  }

  /** Restarts, and checks the order, the captions, every stamp and every file. */
  private async recover(allowed: Model[], killedAt?: number) {
    await this.kill();
    if (killedAt !== undefined) {
      const wasHit = arm({ kind: 'kill', at: killedAt });
      await this.launch().catch(settle);
      if (wasHit()) count(this.tally, 'kill', 'restart');
      await this.kill();
    }
    await this.launch();
    if (rows('SELECT status FROM visits')[0].status === 'finalized') await reopenVisit(this.app, VISIT);
    await this.match(allowed);
    this.verifyChecks(false);
    // As opening Review does: nothing in a row says that its file was damaged.
    for (const photo of this.damaged.splice(0)) await this.app.stamps.ensure(photo);
    await settle();
    this.hidden.verifySent();
    this.hidden.verifyStored();

    await this.app.folders.sweepOnce(VISIT);
    const [{ signaturePath }] = rows('SELECT signaturePath FROM visits');
    assert.equal(
      storedPaths()
        .filter((path) => path.endsWith('.svg'))
        .join(),
      signaturePath ?? '',
    );

    const stored = rows('SELECT * FROM photos');
    assert.equal(
      storedPaths()
        .filter((path) => path.endsWith('.jpg'))
        .sort()
        .join('\n'),
      stored
        .flatMap((row) => [row.originalPath, row.cleanPath ?? [], row.stampedPath, row.thumbPath].flat())
        .sort()
        .join('\n'),
    );
    for (const { originalPath, stampedPath, lat, address } of stored) {
      const { name, bands } = shown(stampedPath);
      assert.equal(
        [name, lat, bands!.length].join(),
        [shown(originalPath).name, this.latitudes[name], 1].join(),
      );
      assert.ok(bands![0].includes(`${lat.toFixed(6)}° N`));
      assert.equal(
        /\d Main Rd/.exec(bands![0])?.[0],
        address ? `${lat.toFixed(4).slice(-1)} Main Rd` : undefined,
      );
    }
  }

  finish = () => this.recover([this.model]);
}
