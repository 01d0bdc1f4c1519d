import { clockErrorText } from '@/rules/location/photoNotes';
import type { ClockVerdict } from '@/types/clock.types';
import type { Photo, ShutterFacts } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';
import { otherDayOf } from './dayRule';

function clockWarning({ errorMs, isSure }: ClockVerdict): PhotoWarning {
  const error = clockErrorText(errorMs);
  return isSure
    ? {
        kind: 'wrongTime',
        text: `Time is ${error}`,
        advice: "It was taken before GPS showed that the phone's clock is wrong.",
        remedy: 'retake',
      }
    : {
        kind: 'unsureTime',
        text: 'Time may be wrong',
        advice: `GPS has shown the phone's clock ${error}, and could not check it for this photo.`,
        remedy: 'retake',
      };
}

/** What speaks against the time on `photo`, beside the visit's other photos. */
export function timeWarnings(photo: ShutterFacts, others: ShutterFacts[]): PhotoWarning[] {
  const warnings = photo.timeError ? [clockWarning(photo.timeError)] : [];
  const day = otherDayOf(photo, others);
  if (day === null) return warnings;
  const advice = `It was taken on ${day}, unlike the others.`;
  return [...warnings, { kind: 'anotherDay', text: 'Taken another day', advice, remedy: 'retake' }];
}

/** The camera's word on the clock now, and on those of the visit's live `photos` that Review flags for it. */
export function cameraClockText(clock: ClockVerdict | null, photos: Photo[]): string | null {
  if (!clock) return null;
  const error = clockErrorText(clock.errorMs);
  if (!clock.isSure)
    return `The phone's clock was ${error} and may still be. Photos are flagged while that is unsure.`;
  const slots = photos.filter(({ timeError }) => timeError).map(({ slot }) => slot);
  const flagged = slots.length > 1 ? `Photos ${slots.join(', ')} are` : `Photo ${slots[0]} is`;
  const earlier = slots.length > 0 ? ` ${flagged} flagged for the time.` : '';
  return `The phone's clock is wrong: ${error}. Photos get GPS time.${earlier}`;
}
