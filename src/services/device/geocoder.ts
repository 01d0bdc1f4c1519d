import { reverseGeocodeAsync } from 'expo-location';
import { placeFromAddress } from '@/rules/placeFromAddress';
import type { Place } from '@/types/place.types';

/** The app's only use of the network. A browser has no geocoder, and answers with nothing. */
export async function askGeocoder(lat: number, lon: number): Promise<Place | null> {
  const [found] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
  return found ? placeFromAddress(found) : null;
}
