import {
  acceptFix,
  afterPause,
  freshFix,
  msLeftToWait,
  type FixHistory,
  type FixReport,
} from '@/rules/location/fixFreshness';
import { readClocks } from '@/services/shared/clockWatch';
import type { Fix } from '@/types/place.types';
import { requestOneFix, streamFixes } from './position';

const SILENCE_MS = 15_000;

/** Listens to the receiver for one stretch in the foreground. */
export class FixSearch {
  private history: FixHistory;
  private readonly startedAt = performance.now();
  private lastHeardAt = this.startedAt;
  private stopStream: (() => void) | null = null;

  constructor(
    earlier: FixHistory,
    private readonly onHeard: (history: FixHistory) => void,
  ) {
    this.history = afterPause(earlier);
  }

  /** The fix at this instant, and how much of the wait for one is left. */
  status(): { fix: Fix | null; msToWait: number } {
    const now = performance.now();
    return { fix: freshFix(this.history, now), msToWait: msLeftToWait(this.history, this.startedAt, now) };
  }

  /** Call regularly: it restarts a stream that died, and backs up a silent one with single fixes. */
  listen(): void {
    this.stopStream ??= streamFixes(this.receive, () => this.stop());
    if (performance.now() - this.lastHeardAt < SILENCE_MS) return;
    this.lastHeardAt = performance.now();
    requestOneFix(this.receive);
  }

  stop(): void {
    this.stopStream?.();
    this.stopStream = null;
  }

  private readonly receive = (report: FixReport): void => {
    if (!this.stopStream) return;
    const before = this.history;
    this.history = acceptFix(before, report, readClocks());
    if (this.history.trusted !== before.trusted) this.lastHeardAt = performance.now();
    this.onHeard(this.history);
  };
}
