import { FIX_WAIT_MS } from '@/constants/limits';
import { acceptFix, freshFix, NO_FIXES, type FixReport } from '@/rules/location/fixFreshness';
import { bestEffort } from '@/services/shared/errorLog';
import { locationAccess } from '@/services/shared/permissions';
import type { LocationAccess } from '@/types/access.types';
import type { Fix } from '@/types/place.types';
import { requestOneFix, streamFixes } from './position';

const CHECK_INTERVAL_MS = 1_000;
const SILENCE_MS = 15_000;

export interface LocatorState {
  access: LocationAccess;
  fix: Fix | null;
  /** No fix can come, or none has for 20 s. */
  hasGivenUp: boolean;
}

export const SEARCHING: LocatorState = { access: 'unasked', fix: null, hasGivenUp: false };

/**
 * Follows the position for one stretch in the foreground. The monotonic clock stops while a phone
 * sleeps, so a fix must never outlive the stretch that received it.
 */
export class Locator {
  private access: LocationAccess = 'unasked';
  private wasDeclined = false;
  private history = NO_FIXES;
  private lastFixedAt = performance.now();
  private lastHeardAt = performance.now();
  private stopStream: (() => void) | null = null;
  private isStopped = false;
  private isChecking = false;
  private readonly timer = setInterval(() => this.tick(), CHECK_INTERVAL_MS);

  constructor(
    private readonly onChange: (state: LocatorState) => void,
    mayAsk: boolean,
  ) {
    this.tick();
    if (mayAsk) bestEffort('ask for location', this.ask());
  }

  /** Judged at this instant, not at the last render. */
  currentFix(): Fix | null {
    return freshFix(this.history, performance.now());
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.timer);
    this.endStream();
    this.history = NO_FIXES;
  }

  private async ask(): Promise<void> {
    const answer = await locationAccess(true);
    this.wasDeclined = answer === 'refused' || answer === 'unasked';
    this.follow(answer);
  }

  // Polled, because Android says nothing when location is switched off.
  private tick(): void {
    this.publish();
    if (this.isChecking) return;
    this.isChecking = true;
    bestEffort(
      'read the location permission',
      locationAccess(false).then((access) => this.follow(access)),
    ).then(() => (this.isChecking = false));
  }

  private follow(access: LocationAccess): void {
    if (this.isStopped) return;
    this.access = access === 'unasked' && this.wasDeclined ? 'refused' : access;
    if (access === 'granted' || access === 'approximate') {
      this.stopStream ??= streamFixes(this.receive, () => this.endStream());
      if (performance.now() - this.lastHeardAt >= SILENCE_MS) {
        this.lastHeardAt = performance.now();
        requestOneFix(this.receive);
      }
    } else {
      this.endStream();
      this.history = NO_FIXES;
    }
    this.publish();
  }

  private readonly receive = (report: FixReport): void => {
    if (!this.stopStream) return;
    const before = this.history;
    this.history = acceptFix(before, report, { wall: Date.now(), monotonic: performance.now() });
    if (this.history.trusted !== before.trusted) this.lastHeardAt = performance.now();
    this.publish();
  };

  private endStream(): void {
    this.stopStream?.();
    this.stopStream = null;
  }

  private publish(): void {
    const fix = this.currentFix();
    if (fix) this.lastFixedAt = performance.now();
    const isBlocked = this.access === 'refused' || this.access === 'off';
    const hasWaited = performance.now() - this.lastFixedAt >= FIX_WAIT_MS;
    this.onChange({ access: this.access, fix, hasGivenUp: !fix && (isBlocked || hasWaited) });
  }
}
