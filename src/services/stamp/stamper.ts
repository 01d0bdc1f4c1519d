import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { lacksAddress } from '@/rules/location/photoAddress';
import { keptPhoto } from '@/rules/review/slots';
import { newlyDue } from '@/rules/stamp/photoNeeds';
import type { AddressAnswer } from '@/services/location/addressBook';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import { requireDraft } from '@/services/storage/visitStore';
import type { PhotoKey, StampFailure } from '@/types/photo.types';
import { settled } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { PhotoLost, requireOriginal } from './photoFiles';
import { PhotoJob, storeAddress, type JobTools } from './photoJob';

const RETRY_DELAYS_MS = [1_000, 5_000, 30_000, 120_000];

/** By who waits for the photo. The highest goes first, and equals go in the order of asking. */
const PRIORITIES = { nobody: 0, screen: 1, export: 2 };

interface Entry {
  job: PhotoJob;
  priority: number;
  waiters: { resolve: () => void; reject: (error: unknown) => void }[];
  isWaitingForAddress: boolean;
  earlierFailures: number;
}

/** The one loop that checks and stamps photos, a step at a time. It wakes by itself when a row comes to need it. */
export class Stamper {
  /** By photo id, like the two maps. */
  readonly failures = createObservable<Record<string, StampFailure>>({});
  private readonly line = new Map<string, Entry>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  private isRunning = false;
  private shotEnded = Promise.resolve();

  constructor(private readonly tools: JobTools) {
    const { lastChange } = tools.visits;
    lastChange.subscribe(() => {
      const { before, after } = lastChange.get();
      for (const photo of newlyDue(before, after)) bestEffort('stamp a photo', this.ensure(photo));
    });
  }

  /** Resolves once the photo has a whole, up-to-date stamp, or is erased. A failure is also retried later. */
  ensure(key: PhotoKey, waiter: keyof typeof PRIORITIES = 'screen', earlierFailures = 0): Promise<void> {
    const entry = this.line.get(key.id) ?? this.join(key, earlierFailures);
    entry.priority = Math.max(entry.priority, PRIORITIES[waiter]);
    entry.job.lookAtFilesAgain();
    void this.run();
    return new Promise((resolve, reject) => entry.waiters.push({ resolve, reject }));
  }

  /** No step begins until `capture` has ended, so that the shutter never waits for one. */
  pauseFor<T>(capture: Promise<T>): Promise<T> {
    this.shotEnded = settled(capture);
    return capture;
  }

  /** Looks up the photo's stored position and, only if that finds an address, stamps it again. */
  async refreshAddress(key: PhotoKey): Promise<AddressAnswer['outcome']> {
    const record = await this.tools.visits.require(key.visitId);
    requireDraft(record);
    const photo = keptPhoto(record.photos, key.id);
    if (!photo) return 'nothing';
    if (photo.address !== null && !lacksAddress(photo)) return 'found';
    // Without it, a new address would leave the only stamp out of date for good.
    await requireOriginal(photo);
    const outcome = await storeAddress(this.tools, photo);
    if (outcome === 'found') await this.ensure(key);
    return outcome;
  }

  private join(key: PhotoKey, earlierFailures: number): Entry {
    const job = new PhotoJob(key, this.tools);
    // Android's geocoder blocks the thread that decodes, so there a lone photo is checked before its lookup.
    // Those behind it cannot wait, or each would sit out a hanging geocoder in turn.
    if (Platform.OS !== 'android' || this.line.size > 0) void settled(job.lookUp());
    const entry = { job, priority: 0, waiters: [], isWaitingForAddress: false, earlierFailures };
    this.line.set(key.id, entry);
    clearTimeout(this.retries.get(key.id));
    return entry;
  }

  private async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (;;) {
      await this.shotEnded;
      const ready = [...this.line.values()].filter(({ isWaitingForAddress }) => !isWaitingForAddress);
      const entry = maxBy(ready, 'priority');
      if (!entry) break;
      await this.advance(entry).catch((error) => this.fail(entry, error));
    }
    this.isRunning = false;
  }

  private async advance(entry: Entry): Promise<void> {
    const next = await entry.job.takeStep();
    if (next === 'done') this.finish(entry);
    if (next !== 'address') return;
    entry.isWaitingForAddress = true;
    const resume = (): void => {
      entry.isWaitingForAddress = false;
      void this.run();
    };
    entry.job.lookUp().then(resume, (error) => this.fail(entry, error));
  }

  private leave({ job }: Entry): void {
    job.close();
    this.line.delete(job.key.id);
  }

  private finish(entry: Entry): void {
    const { id } = entry.job.key;
    this.leave(entry);
    if (id in this.failures.get()) this.failures.set(omit(this.failures.get(), id));
    entry.waiters.forEach(({ resolve }) => resolve());
  }

  private async fail(entry: Entry, error: unknown): Promise<void> {
    const { key } = entry.job;
    // Erasing does not wait for a stamp in the making, which then fails for want of its original.
    const isErased = await entry.job.read().then(
      ({ photo }) => !photo,
      () => false,
    );
    if (isErased) return this.finish(entry);
    const failure =
      error instanceof PhotoLost ? 'lost' : { stampFailure: await describeFailure('stamp a photo', error) };
    this.leave(entry);
    this.failures.set({ ...this.failures.get(), [key.id]: failure });
    entry.waiters.forEach(({ reject }) => reject(error));

    const delay = RETRY_DELAYS_MS[entry.earlierFailures];
    if (failure === 'lost' || delay === undefined) return;
    const retry = (): unknown =>
      bestEffort('stamp a photo', this.ensure(key, 'nobody', entry.earlierFailures + 1));
    this.retries.set(key.id, setTimeout(retry, delay));
  }
}
