import type { Fix } from '@/types/place.types';

export type ShutterState = 'full' | 'noCamera' | 'waiting' | 'starting' | 'needsConsent' | 'ready';

export interface CameraSituation {
  /** The visit has all its photos, and this is no retake. */
  isFull: boolean;
  camera: 'unusable' | 'starting' | 'running';
}

export interface FixSituation {
  fix: Fix | null;
  /** Seconds until going without location is offered. 0 once it is, or when no fix can come. */
  secondsToWait: number;
  /** The inspector has agreed to photos without location, and there has been no good fix since. */
  hasConsent: boolean;
}

export function shutterState({ isFull, camera }: CameraSituation, position: FixSituation): ShutterState {
  const mayStamp = position.fix !== null || position.hasConsent;
  if (isFull) return 'full';
  if (camera === 'unusable') return 'noCamera';
  if (!mayStamp && position.secondsToWait > 0) return 'waiting';
  if (camera === 'starting') return 'starting';
  return mayStamp ? 'ready' : 'needsConsent';
}

/** Whether a press leads to a photo, at once or after the question. */
export function takesPress(state: ShutterState): state is 'ready' | 'needsConsent' {
  return state === 'ready' || state === 'needsConsent';
}
