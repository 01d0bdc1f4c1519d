import compact from 'lodash/compact';
import { distanceText } from '@/rules/location/coordinates';
import { formatDay } from '@/rules/shared/time';
import { UNSURE_TIME_TEXT } from '@/rules/stamp/stampText';
import type { SiteCheck } from '@/types/repeat.types';
import type { ReportContent } from '@/types/report.types';

const UNCHECKED = 'The distance could not be checked';

const distanceFrom = ({ metres, isLatest }: { metres: number; isLatest: boolean }): string =>
  `${distanceText(metres)} from ${isLatest ? 'the last' : 'that'} visit`;

function findingOf(check: SiteCheck): string {
  switch (check.outcome) {
    case 'deleted':
      return `${UNCHECKED}: the last visit was deleted`;
    case 'noPlaceNow':
      return `${UNCHECKED}: no photo of this visit has a real location`;
    case 'noPlaceThen':
      return `${UNCHECKED}: no photo of that visit has a real location`;
    case 'elsewhere':
      return `Elsewhere: ${distanceFrom(check)}`;
    case 'maybeSame':
      return `${distanceFrom(check)}. It may be the same place, given the accuracy of the photos.`;
    case 'same':
      return `Same place: ${distanceFrom(check)}`;
  }
}

/** Page 1's row on the last visit. A first visit has none. */
export function lastVisitRows({ history }: ReportContent): [label: string, value: string, isFlag: boolean][] {
  if (!history) return [];
  const { check, isOutsideSignature } = history;
  const day =
    check.outcome !== 'deleted' &&
    formatDay(check.started) +
      (check.isStartUnsure ? ` (${UNSURE_TIME_TEXT})` : '') +
      (check.isLatest ? '' : ' (a visit to this account, but not its latest)');
  const lines = compact([day, findingOf(check), isOutsideSignature && 'This check was added after signing.']);
  return [['Last visit', lines.join('\n'), check.outcome === 'elsewhere']];
}
