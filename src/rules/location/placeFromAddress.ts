import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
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

const CODE = String.raw`\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b`;
const PLUS_CODE = new RegExp(`\\(${CODE}\\)|${CODE}`, 'g');
/** Latin, Arabic and Chinese commas, and the dash of the Gulf's addresses. */
const BETWEEN_PARTS = /(\s*[,،，、]\s*|\s+-\s+)/;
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

/** A part that held nothing but a plus code goes with its comma. */
function withoutPlusCodes(text: string): string {
  const pieces = tidyLine(text).split(BETWEEN_PARTS);
  return chunk(['', ...pieces], 2)
    .map(([comma, part = '']) => ({ comma, part: part.replace(PLUS_CODE, '').replace(/ +/g, ' ').trim() }))
    .filter(({ part }) => part !== '')
    .map(({ comma, part }, index) => (index === 0 ? part : comma + part))
    .join('');
}

const partsOf = (text: string): string[] => text.split(BETWEEN_PARTS).filter((_, index) => index % 2 === 0);

/** Says no more than the geocoder's own region and country, in whatever spelling. */
function isWide(address: string, found: GeocodedAddress): boolean {
  const wide = compact([found.region, found.country]);
  const isLocal = (part?: string | null): boolean => !!part && ![...wide, UNNAMED_ROAD].includes(part);
  const parts = partsOf(address).filter((part) => part !== UNNAMED_ROAD);
  const hasLocalField = [found.street, found.district, found.city, found.subregion, found.postalCode].some(
    isLocal,
  );
  return !parts.some(isLocal) || (!hasLocalField && parts.length <= wide.length);
}

export function placeFromAddress(answer: GeocodedAddress): Place | null {
  const found: GeocodedAddress = mapValues(answer, (text) => withoutPlusCodes(text ?? ''));
  const street = joined([found.streetNumber, found.street], ' ');
  // A town's name is not unique in its state, so the district (`subregion`) stays.
  const areas = [found.district, found.city, found.subregion];
  const region = joined([found.region, found.postalCode], ' ');
  const composed = joined([street, ...areas, region, found.country], ', ');
  const address = found.formattedAddress || composed;
  // `name` is often only a house number or a part of the address.
  const name = found.name ?? '';
  const streets = [street, found.street, joined([found.street, found.streetNumber], ' '), UNNAMED_ROAD];
  const isOwn = (text: string): boolean =>
    ![...streets, ...areas, found.region, found.country].includes(text);
  const isLandmark = !isDoorNumber(name) && isOwn(name) && partsOf(name).some(isOwn);
  if (address === '' || (isWide(address, found) && !isLandmark)) return null;
  return { landmark: isLandmark ? name : null, address };
}
