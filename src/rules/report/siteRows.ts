import difference from 'lodash/difference';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { distanceText, formatAccuracy, metresBetween, pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { realSpots } from '@/rules/location/spots';
import { isWeak, placeAndTimeWarnings } from '@/rules/review/photoWarnings';
import { positionText } from '@/rules/stamp/stampText';
import type { Photo } from '@/types/photo.types';
import type { LatLon } from '@/types/place.types';
import type { WarningKind } from '@/types/warning.types';

/** What speaks against a photo's place being the site, the gravest first. */
const AGAINST_THE_PLACE: WarningKind[] = ['mocked', 'far', 'unknownAccuracy', 'weak'];
const NOT_RECORDED = 'Not recorded';

type Row = [label: string, value: string];

interface Site {
  photo: Photo;
  point: LatLon;
  isFlagged: boolean;
}

const isFlaggedAmong = (photos: Photo[]) => (photo: Photo) => placeAndTimeWarnings(photo, photos).length > 0;

/** An unflagged photo, or else the one whose place is surest. Of equals, one with an address, then the most accurate. */
export function siteOf(photos: Photo[]): Site | null {
  const has = (warning: WarningKind) => (photo: Photo) =>
    placeAndTimeWarnings(photo, photos).some(({ kind }) => kind === warning);
  const isFlagged = isFlaggedAmong(photos);
  const [photo] = sortBy(photos.filter(pointOf), [
    isFlagged,
    ...AGAINST_THE_PLACE.map(has),
    lacksAddress,
    'accuracyM',
  ]);
  const point = photo && pointOf(photo);
  return point ? { photo, point, isFlagged: isFlagged(photo) } : null;
}

const slotsText = (photos: Photo[]): string =>
  `${photos.length === 1 ? 'photo' : 'photos'} ${photos.map(({ slot }) => slot).join(', ')}`;

/** Indoors every fix can name the same mast, wherever the photos were taken. */
function weakFixesText(placed: Photo[]): string {
  const accuracies = placed.map(({ accuracyM }) => accuracyM);
  const worst = max(accuracies.filter(isWeak));
  if (worst) return `, but by fixes as weak as ${formatAccuracy(worst)}`;
  return accuracies.includes(null) ? ', but by a fix of unknown accuracy' : '';
}

function spreadRows(photos: Photo[]): Row[] {
  const spots = realSpots(photos);
  if (spots.length < 2) return [];
  const metres = Math.max(1, ...spots.flatMap((a) => spots.map((b) => metresBetween(a, b))));
  const unplaced = photos.filter((photo) => realSpots([photo]).length === 0);
  const exception = unplaced.length > 0 ? `, not counting ${slotsText(unplaced)}` : '';
  const weakness = weakFixesText(difference(photos, unplaced));
  return [['Spread', `Photos lie within ${distanceText(metres)} of each other${exception}${weakness}`]];
}

/** The rows of the details table that sum up the photos. */
export function siteRows(photos: Photo[]): Row[] {
  const flagged = photos.filter(isFlaggedAmong(photos));
  const site = siteOf(photos);
  const source = site && `From photo ${site.photo.slot}${site.isFlagged ? ', which is flagged' : ''}`;
  return [
    ['Site address', site?.photo.address ?? NOT_RECORDED],
    ['Site coordinates', site ? `${positionText(site.photo)}\n${source}` : NOT_RECORDED],
    ['Photos', String(photos.length)],
    ...spreadRows(photos),
    ['Flagged photos', flagged.length > 0 ? `${flagged.length} (${slotsText(flagged)})` : 'None'],
  ];
}
