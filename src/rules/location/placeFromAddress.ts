import uniq from 'lodash/uniq';
import { tidyLine } from '@/rules/shared/typedText';
import type { Place } from '@/types/place.types';

type Part =
  | 'name'
  | 'streetNumber'
  | 'street'
  | 'district'
  | 'city'
  | 'subregion'
  | 'region'
  | 'postalCode'
  | 'country';
/** A phone geocoder's answer. Only Android fills `formattedAddress`. */
export type GeocodedAddress = Partial<Record<Part | 'formattedAddress', string | null>>;

const PLUS_CODE = /^[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b[,\s]*/;
const HOUSE_NUMBER =
  /^((h|house|plot|flat|shop|door|survey|no)\b[.\s]*)*([^a-z\u00c0-\uffff]|\b[a-z]\b|\d[a-z]\b)*$/i;

const joined = (parts: (string | null | undefined)[], separator: string): string =>
  uniq(parts.filter(Boolean)).join(separator);

export function placeFromAddress(found: GeocodedAddress): Place | null {
  const street = joined([found.streetNumber, found.street], ' ');
  const region = joined([found.region, found.postalCode], ' ');
  const composed = joined(
    [street, found.district, found.city ?? found.subregion, region, found.country],
    ', ',
  );
  const address = tidyLine(found.formattedAddress || composed).replace(PLUS_CODE, '');
  // `name` is often only a house number, a plus code or a part of the address.
  const name = tidyLine(found.name ?? '');
  const repeats = [
    street,
    found.street,
    joined([found.street, found.streetNumber], ' '),
    found.city,
    found.region,
    found.country,
    'Unnamed Road',
  ];
  const isLandmark = !PLUS_CODE.test(name) && !HOUSE_NUMBER.test(name) && !repeats.includes(name);
  return address === '' ? null : { landmark: isLandmark ? name : null, address };
}
