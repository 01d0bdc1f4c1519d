import isEqual from 'lodash/isEqual';
import { FIX_WAIT_MS, WEAK_ACCURACY_M } from '@/constants/limits';
import type { FixSituation } from '@/rules/camera/shutter';
import { NO_FIXES } from '@/rules/location/fixFreshness';
import { leadsToPhoto, shouldFollow, type Stage } from '@/rules/location/following';
import { hasClockNews } from '@/rules/location/visitTimes';
import { startClockWatch, verdictNow, withClockNow } from '@/services/shared/clock';
import { readClocks } from '@/services/shared/clockWatch';
import { bestEffort } from '@/services/shared/errorLog';
import { locationAccess } from '@/services/shared/permissions';
import type { VisitStore } from '@/services/storage/visitStore';
import type { LocationAccess } from '@/types/access.types';
import type { ClockSpan, ClockVerdict } from '@/types/clock.types';
import type { Clocks } from '@/types/place.types';
import type { VisitRecord } from '@/types/visit.types';
import { createObservable } from '@/utils/observable';
import { FixSearch } from './fixSearch';

// Polled, because Android says nothing when location is switched off.
const CHECK_INTERVAL_MS = 1_000;

export interface LivePosition extends FixSituation {
  access: LocationAccess;
  clock: ClockVerdict | null;
  /** The inspector has read that only approximate location is allowed. */
  isApproximateKnown: boolean;
}

/** What is remembered until the inspector leaves the visit. */
interface VisitMemory {
  visitId?: string;
  /** When the form or the camera was last in front. */
  lastNeeded?: Clocks;
  prompt?: 'shown' | 'declined';
  /** As the visit stores them. */
  clockSpans?: ClockSpan[];
  hasConsent?: boolean;
  isApproximateKnown?: boolean;
}

const isAllowed = (access: LocationAccess): boolean => access === 'granted' || access === 'approximate';

/** The one position of a visit, followed from its form through the camera and the review screens. */
export class Locator {
  private memory: VisitMemory = {};
  private stage: Stage = 'elsewhere';
  private isForeground = true;
  private access: LocationAccess = 'unasked';
  private history = NO_FIXES;
  private search: FixSearch | null = null;
  private timer?: ReturnType<typeof setInterval>;
  private isChecking = false;
  private readonly clock = startClockWatch();
  readonly position = createObservable(this.judge());

  constructor(private readonly visits: VisitStore) {}

  enter(stage: Stage, visitId?: string): void {
    this.change(() => {
      if (visitId !== this.memory.visitId) {
        this.stop();
        this.memory = { visitId };
      }
      // Without the permission nothing was searched for, so the camera's wait starts afresh.
      if (stage !== this.stage && !isAllowed(this.access)) this.endSearch();
      this.stage = stage;
    });
  }

  setForeground(isForeground: boolean): void {
    this.clock.setForeground(isForeground);
    this.change(() => (this.isForeground = isForeground));
  }

  /** Shows the system's question, once in a visit. */
  async askPermission(): Promise<void> {
    const { memory } = this;
    if (memory.prompt) return;
    memory.prompt = 'shown';
    const answer = await locationAccess(true);
    if (answer === 'refused' || answer === 'unasked') memory.prompt = 'declined';
    this.tick();
  }

  /** Holds until GPS has a good fix. Indoors, coarse ones come and go. */
  agreeToGoWithout(): void {
    this.memory.hasConsent = true;
    this.refresh();
  }

  acknowledgeApproximate(): void {
    this.memory.isApproximateKnown = true;
    this.refresh();
  }

  /** The position at this instant. The shutter must not go by the last render. */
  refresh(): LivePosition {
    const next = this.judge();
    if ((next.fix?.accuracyM ?? Infinity) <= WEAK_ACCURACY_M) this.memory.hasConsent = false;
    if (!isEqual(next, this.position.get())) this.position.set(next);
    return next;
  }

  private judge(): LivePosition {
    const { fix = null, msToWait = FIX_WAIT_MS } = this.search?.status() ?? {};
    const access = this.access === 'unasked' && this.memory.prompt === 'declined' ? 'refused' : this.access;
    return {
      access,
      fix,
      secondsToWait: access === 'refused' || access === 'off' ? 0 : Math.ceil(msToWait / 1000),
      hasConsent: !fix && this.memory.hasConsent === true,
      clock: verdictNow(this.memory.clockSpans ?? []),
      isApproximateKnown: this.memory.isApproximateKnown === true,
    };
  }

  private change(apply: () => unknown): void {
    if (this.isForeground && leadsToPhoto(this.stage)) this.memory.lastNeeded = readClocks();
    apply();
    this.tick();
  }

  private tick(): void {
    if (this.isForeground && shouldFollow(this.stage, this.memory.lastNeeded ?? null, readClocks())) {
      this.timer ??= setInterval(() => this.tick(), CHECK_INTERVAL_MS);
      this.search ??= this.newSearch();
      if (!this.isChecking) bestEffort('follow the position', this.check());
    } else {
      this.stop();
    }
    this.refresh();
  }

  private async check(): Promise<void> {
    const { memory } = this;
    this.isChecking = true;
    try {
      const [access, record] = await Promise.all([
        locationAccess(false),
        this.visits.read(memory.visitId ?? ''),
      ]);
      memory.clockSpans = record?.visit.clock.spans;
      if (record) this.keepClock(record);
      if (!this.search || memory !== this.memory) return;
      const isChanged = isAllowed(access) !== isAllowed(this.access);
      const isFinalized = record?.visit.status === 'finalized';
      this.access = access;
      if (isChanged || isFinalized) this.endSearch();
      this.search ??= this.newSearch();
      if (isAllowed(access) && !isFinalized) this.search.listen();
      this.refresh();
    } finally {
      this.isChecking = false;
    }
  }

  /** What was seen of the clock is stored at once, since the app may be closed before the next photo. */
  private keepClock({ visit }: VisitRecord): void {
    const update = (record: VisitRecord): VisitRecord =>
      hasClockNews(record.visit, this.clock.spans()) ? withClockNow(record) : record;
    if (hasClockNews(visit, this.clock.spans()))
      bestEffort("note the phone's clock", this.visits.edit(visit.id, update));
  }

  private newSearch(): FixSearch {
    return new FixSearch(this.history, (history) => {
      if (history.clock && history.clock !== this.history.clock) this.clock.hear(history.clock);
      this.history = history;
      const { clock } = this.position.get();
      if (!isEqual(this.refresh().clock, clock)) this.tick();
    });
  }

  private endSearch(): void {
    this.search?.stop();
    this.search = null;
  }

  private stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.endSearch();
  }
}
