import { COUNTRIES, INDIAN_STATES } from '@/constants/regionNames';
import type { StampFacts } from '@/types/photo.types';
import type { Place } from '@/types/place.types';
import { pointOf } from './coordinates';

export const UNNAMED_ROAD = 'Unnamed Road';

/** Names only a country or a state. It goes by the text, which is all that the cache and a photo keep. */
export function isVague({ landmark, address }: Place): boolean {
  const parts = address.split(/\s*,\s*/).filter((part) => part !== UNNAMED_ROAD);
  if (landmark !== null && !parts.includes(landmark)) return false;
  const [first = '', second = ''] = parts;
  // India's states are known by name or code, so anything else there is a town or a village.
  const mayBeState = second === 'India' ? /^[A-Z]{2}$/.test(first) : !/\d/.test(first);
  const isStateOfCountry = parts.length === 2 && COUNTRIES.has(second) && mayBeState;
  return isStateOfCountry || parts.every((part) => COUNTRIES.has(part) || INDIAN_STATES.has(part));
}

export function lacksAddress(photo: StampFacts): boolean {
  const { landmark, address } = photo;
  return pointOf(photo) !== null && (address === null || isVague({ landmark, address }));
}
