import type { LocationAccess } from './access.types';

export type WarningKind =
  | 'lost'
  | 'stampFailed'
  | 'unhidden'
  | 'dark'
  | 'blurred'
  | 'wrongTime'
  | 'unsureTime'
  | 'noLocation'
  | 'mocked'
  | 'far'
  | 'weak'
  | 'unknownAccuracy'
  | 'anotherDay'
  | 'noAddress';

export interface PhotoWarning {
  kind: WarningKind;
  /** Short enough for a tile. */
  text: string;
  advice: string;
  /** What the inspector can do about it now. */
  remedy: 'retake' | 'refresh' | 'mark' | null;
}

/** What the phone can do now. It changes a warning's advice and remedy, never whether there is one. */
export interface Circumstances {
  isOnline: boolean;
  isLookupOn?: boolean;
  locationAccess?: LocationAccess;
}
