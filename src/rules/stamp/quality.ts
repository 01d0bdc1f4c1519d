import type { Photo, PhotoQuality } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';

const DARK_BELOW = 26;
const BLURRED_BELOW = 0.345;
// Two takes of one scene differ this much by framing alone.
const SHARPNESS_MARGIN = 0.08;
const LIGHT_RATIO = 1.5;
const WELL_LIT = 80;

export type QualityWarningKind = 'blurred' | 'dark';
export type QualityChange = 'better' | 'worse' | null;

const WARNINGS = {
  blurred: {
    kind: 'blurred',
    text: 'Looks blurred',
    advice: 'Hold still and retake it.',
    remedy: 'retake',
  },
  dark: {
    kind: 'dark',
    text: 'Too dark',
    advice: 'Retake it with more light.',
    remedy: 'retake',
  },
} as const;

/** Darkness comes first: it hides the detail that sharpness is judged by. */
export function qualityOf({ brightness, sharpness }: PhotoQuality): QualityWarningKind | null {
  if (brightness !== null && brightness < DARK_BELOW) return 'dark';
  return sharpness !== null && sharpness < BLURRED_BELOW ? 'blurred' : null;
}

export function qualityWarning(photo: PhotoQuality & Pick<Photo, 'isQualityAccepted'>): PhotoWarning | null {
  const warning = photo.isQualityAccepted ? null : qualityOf(photo);
  return warning && WARNINGS[warning];
}

const changeOf = (from: number, to: number): QualityChange => (to > from ? 'better' : 'worse');

function sharpnessChange(previous: PhotoQuality, next: PhotoQuality): QualityChange {
  const [from, to, warnings] = [previous.sharpness, next.sharpness, [previous, next].map(qualityOf)];
  if (from === null || to === null || warnings.includes('dark')) return null;
  return warnings[0] !== warnings[1] || Math.abs(to - from) > SHARPNESS_MARGIN ? changeOf(from, to) : null;
}

function lightChange({ brightness: from }: PhotoQuality, { brightness: to }: PhotoQuality): QualityChange {
  if (from === null || to === null) return null;
  const [dimmer, brighter] = [Math.min(from, to), Math.max(from, to)];
  const crossesLimit = dimmer < DARK_BELOW && brighter >= DARK_BELOW;
  const isMarked = brighter > LIGHT_RATIO * Math.max(dimmer, DARK_BELOW / 2) && dimmer < WELL_LIT;
  return crossesLimit || isMarked ? changeOf(from, to) : null;
}

/** How `next` differs from `previous`. Null where they are alike, or one cannot be judged. */
export function compareQuality(
  previous: PhotoQuality,
  next: PhotoQuality,
): { sharpness: QualityChange; light: QualityChange } {
  return { sharpness: sharpnessChange(previous, next), light: lightChange(previous, next) };
}
