import { errorShown } from '@/rules/location/clockVerdict';
import { clockErrorText } from '@/rules/location/photoNotes';
import { isEventUnsure } from '@/rules/location/visitTimes';
import { formatMoment } from '@/rules/shared/time';
import { UNSURE_TIME_TEXT } from '@/rules/stamp/stampText';
import type { VisitEvent } from '@/types/clock.types';
import type { Moment } from '@/types/place.types';
import type { ReportContent } from '@/types/report.types';
import type { Visit } from '@/types/visit.types';

const EVENT_NAMES: Record<VisitEvent, string> = {
  started: 'visit started',
  signed: 'signed',
  generated: 'generated',
};

/** One of the visit's own times, marked if it is by a clock that may have been wrong. */
export function eventTimeText(visit: Visit, event: VisitEvent, moment: Moment): string {
  return formatMoment(moment) + (isEventUnsure(visit, event) ? ` (${UNSURE_TIME_TEXT})` : '');
}

/** Page 1's word on a wrong clock: which of the report's times are by it. No row if it touched none of them. */
export function clockRows({ visit, photos, signature }: ReportContent): [label: string, value: string][] {
  const events = (['started', 'signed', 'generated'] as const).filter(
    (event) => (event !== 'signed' || signature !== null) && isEventUnsure(visit, event),
  );
  const marked = [
    ...photos.filter(({ photo }) => photo.timeError).map(({ photo }) => `photo ${photo.slot}`),
    ...events.map((event) => EVENT_NAMES[event]),
  ];
  const errorMs = errorShown(visit.clock.spans);
  const isCorrected = photos.some(({ photo }) => photo.clockErrorMs !== null);
  if (errorMs === undefined || (marked.length === 0 && !isCorrected)) return [];
  const effect =
    marked.length > 0
      ? `These times are by that clock and may be wrong: ${marked.join(', ')}.`
      : 'No time in this report is by that clock.';
  return [["Phone's clock", `GPS showed that it was ${clockErrorText(errorMs)}. ${effect}`]];
}
