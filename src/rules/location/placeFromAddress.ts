import uniq from 'lodash/uniq';
import { tidyLine } from '@/rules/shared/typedText';
import type { Place } from '@/types/place.types';
import { UNNAMED_ROAD } from './photoAddress';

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
/** Words that only say what a number counts: `D.No. 4-7-210`, `Gat No. 214`, `1st Floor`. */
const NUMBER_WORDS = new Set(
  `no nos num number house hno dno door plot flat shop survey sy sr cts gat gut khasra khata kh khewat milkat
  property min floor flr gr ground first second third fourth fifth basement upper lower room unit office gala suite apt
  apartment block wing building bldg tower ward sector phase lane gali part old new and st nd rd th
  नं नंबर क्र क्रमांक संख्या सं घर मकान प्लॉट फ्लॅट फ्लैट दुकान गट सर्वे सर्व्हे खसरा मजला मंजिल`.split(/\s+/),
);
// Punctuation, and the digits of Latin, Arabic and the Indian scripts, which Hermes has no class for.
const INDIC_DIGITS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];
const DIGITS = [0x30, 0x660, 0x6f0, ...INDIC_DIGITS].map((zero) => String.fromCharCode(zero, 0x2d, zero + 9));
const BETWEEN_WORDS = new RegExp(`[\\s!-/:-@[-\`{-~°º–—№${DIGITS.join('')}]+`);
/** Whatever word comes first, a name that ends this way is a number: `Holding No. 12/B`. */
const NUMBERED = new RegExp(`^\\S+[\\s.]+(no|number)[\\s.:-]*[${DIGITS.join('')}]\\S*$`, 'i');

/** Has no word of its own, only numbers, single letters and the words that go with them. */
function isDoorNumber(name: string): boolean {
  const words = name.toLowerCase().split(BETWEEN_WORDS);
  return NUMBERED.test(name) || words.every((word) => word.length <= 1 || NUMBER_WORDS.has(word));
}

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
    UNNAMED_ROAD,
  ];
  const isLandmark = !PLUS_CODE.test(name) && !isDoorNumber(name) && !repeats.includes(name);
  const wideParts = ['', found.region, found.country, UNNAMED_ROAD];
  const isWide = address.split(/\s*[,،]\s*|\s-\s/).every((part) => wideParts.includes(part));
  return address === '' || (isWide && !isLandmark) ? null : { landmark: isLandmark ? name : null, address };
}
