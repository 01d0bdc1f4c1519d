import { withReading } from '@/rules/location/clockSpans';
import { clockJump, type ClockReading } from '@/rules/location/gpsTime';
import type { ClockSpan } from '@/types/clock.types';
import type { Clocks } from '@/types/place.types';
import { newId } from './ids';

/** Drift and naps up to this leave a measured error good enough. */
const LEAST_JUMP_MS = 60_000;

export const readClocks = (): Clocks => ({ wall: Date.now(), monotonic: performance.now() });

function spanFrom({ wall }: Clocks, followsPause: boolean): ClockSpan {
  return { id: newId(), from: wall, to: wall, followsPause, errorMs: null, isAgreed: false };
}

/** Cuts the app's run into spans, at each jump of the phone's clock. */
export class ClockWatch {
  private spanStart = readClocks();
  private lastLook = this.spanStart;
  private ended: ClockSpan[] = [];
  private current = spanFrom(this.spanStart, true);
  private isForeground = true;

  /** Oldest first. The last is the current one, and reaches up to now. */
  spans(): ClockSpan[] {
    const current = this.look();
    return [...this.ended, current];
  }

  /** Takes the reading of a live fix that has just arrived. */
  hear(reading: ClockReading): void {
    this.current = withReading(this.look(), reading);
  }

  setForeground(isForeground: boolean): void {
    this.look();
    this.isForeground = isForeground;
  }

  /** The current span. */
  look(): ClockSpan {
    const now = readClocks();
    if (Math.abs(clockJump(this.spanStart, now)) > LEAST_JUMP_MS) {
      this.ended.push({ ...this.current, to: now.wall - clockJump(this.lastLook, now) });
      this.current = spanFrom(now, !this.isForeground);
      this.spanStart = now;
    }
    this.lastLook = now;
    return (this.current = { ...this.current, to: now.wall });
  }
}
