import { INDIA_AND_ITS_STATES } from '@/constants/regionNames';
import type { StampFacts } from '@/types/photo.types';
import type { Place } from '@/types/place.types';
import { pointOf } from './coordinates';

export const UNNAMED_ROAD = 'Unnamed Road';

/**
 * Names only India or one of its states, as release 0.1.0 could store. It goes by the text, which is all that
 * is kept. A geocoder's answer is judged by its fields, in `placeFromAddress`.
 */
export function isVague({ landmark, address }: Place): boolean {
  const parts = address.replace(/^[A-Z]{2}(?=, India$)/, 'India').split(/\s*,\s*/);
  const isWide = (part: string): boolean => part === UNNAMED_ROAD || INDIA_AND_ITS_STATES.includes(part);
  return parts.every(isWide) && (landmark === null || parts.includes(landmark));
}

export function lacksAddress(photo: StampFacts): boolean {
  const { landmark, address } = photo;
  return pointOf(photo) !== null && (address === null || isVague({ landmark, address }));
}
