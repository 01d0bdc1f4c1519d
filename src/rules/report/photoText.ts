import compact from 'lodash/compact';
import { pointOf } from '@/rules/location/coordinates';
import { clockNote, nearestLocatedNote } from '@/rules/location/photoNotes';
import { placeAndTimeWarnings } from '@/rules/review/photoWarnings';
import { isRightToLeft } from '@/rules/shared/textFit';
import { hidesSomething, shapesOf } from '@/rules/stamp/marks';
import { positionText, timeText } from '@/rules/stamp/stampText';
import type { Photo } from '@/types/photo.types';
import { INK, type TextLine } from './page';

const SIZE = 9.5;

export const markNotes = ({ marks }: Photo): string[] =>
  compact([
    shapesOf(marks, 'circle').length > 0 && 'Circled by the inspector',
    hidesSomething(marks) && 'Part hidden by the inspector',
  ]);

/**
 * What the report says of one of the visit's photos. Warnings of blur and darkness are for the inspector alone.
 * In a wide column, short facts share a line, which leaves the height to the photo.
 */
export function photoText(photo: Photo, visitPhotos: Photo[], isWide: boolean): TextLine[] {
  const line = (...facts: (string | null | false)[]): string => compact(facts).join(isWide ? ' · ' : '\n');
  const title = compact([`Photo ${photo.slot}`, photo.caption]);
  const flags = line(...placeAndTimeWarnings(photo, visitPhotos).map(({ text }) => `Flagged: ${text}`));
  const nearest = nearestLocatedNote(photo, visitPhotos);
  // Without a location, the flag has said all there is to say of the place.
  const facts = pointOf(photo)
    ? [
        line(photo.landmark, photo.address ?? 'Address not available'),
        line(positionText(photo), timeText(photo)),
      ]
    : [line(timeText(photo), nearest && `Taken ${nearest}`)];
  return [
    {
      text: title.join(isRightToLeft(photo.caption ?? '') ? ':\n' : ': '),
      size: SIZE * 1.1,
      bold: true,
      color: INK.heading,
    },
    { text: flags, size: SIZE, bold: true, color: INK.flag },
    { text: line(...markNotes(photo)), size: SIZE, bold: true, color: INK.text },
    ...compact([...facts, clockNote(photo)]).map((text) => ({ text, size: SIZE, color: INK.text })),
  ].filter(({ text }) => text !== '');
}
