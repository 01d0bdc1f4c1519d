/** A stretch in which the phone's clock ran without a jump, and so was equally far off throughout. */
export interface ClockSpan {
  id: string;
  /** By the phone's clock. The gap from one span's end to the next one's start is the jump. */
  from: number;
  to: number;
  /** The app was hidden or closed before it, so a jump forward may have been the phone's sleep. */
  followsPause: boolean;
  /** How far the clock was ahead (behind if negative), if fixes with a time of their own showed that. */
  errorMs: number | null;
  /** Live fixes agreed with the clock. Alone that proves nothing, since they may carry the phone's time. */
  isAgreed: boolean;
}

/** The clock was `errorMs` off. Unless `isSure`, that was seen in another span, and may or may not have held. */
export interface ClockVerdict {
  errorMs: number;
  isSure: boolean;
}

export type VisitEvent = 'started' | 'signed' | 'generated';

/** What a visit keeps of the phone's clock. */
export interface ClockNotes {
  spans: ClockSpan[];
  /** What the phone's clock read. Events from before format 3 are absent. */
  events: Partial<Record<VisitEvent, { spanId: string; wall: number }>>;
}
