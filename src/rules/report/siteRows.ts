import sortBy from 'lodash/sortBy';
import { pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { placeAndTimeWarnings } from '@/rules/review/photoWarnings';
import { positionText } from '@/rules/stamp/stampText';
import type { Photo } from '@/types/photo.types';
import type { WarningKind } from '@/types/warning.types';

/** What speaks against a photo's place being the site, the gravest first. */
const DOUBTS: WarningKind[] = ['mocked', 'far', 'unknownAccuracy', 'weak'];
const NOT_RECORDED = 'Not recorded';

/** The located photo whose place is least in doubt. Of equals, one with an address, then the most accurate. */
function sitePhoto(photos: Photo[]): Photo | undefined {
  const has = (doubt: WarningKind) => (photo: Photo) =>
    placeAndTimeWarnings(photo, photos).some(({ kind }) => kind === doubt);
  return sortBy(photos.filter(pointOf), [...DOUBTS.map(has), lacksAddress, 'accuracyM'])[0];
}

function flaggedText(flagged: Photo[]): string {
  if (flagged.length === 0) return 'None';
  const slots = flagged.map(({ slot }) => slot).join(', ');
  return `${flagged.length} (${flagged.length === 1 ? 'photo' : 'photos'} ${slots})`;
}

/** The rows of the details table that sum up the photos. */
export function siteRows(photos: Photo[]): [label: string, value: string][] {
  const flagged = photos.filter((photo) => placeAndTimeWarnings(photo, photos).length > 0);
  const site = sitePhoto(photos);
  const source = site && `From photo ${site.slot}${flagged.includes(site) ? ', which is flagged' : ''}`;
  return [
    ['Site address', site?.address ?? NOT_RECORDED],
    ['Site coordinates', site ? `${positionText(site)}\n${source}` : NOT_RECORDED],
    ['Photos', String(photos.length)],
    ['Flagged photos', flaggedText(flagged)],
  ];
}
