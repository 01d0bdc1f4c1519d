import { reverseGeocodeAsync } from 'expo-location';
import { Platform } from 'react-native';
import { placeFromAddress } from '@/rules/location/placeFromAddress';
import type { Place } from '@/types/place.types';
import { createQueue, type Queue } from '@/utils/async';

// Android's geocoder blocks the one thread that runs Expo's async calls, so a backlog of lookups there
// would stall stamping and GPS too. They wait here instead, where they can be called off.
const inTurn: Queue = Platform.OS === 'android' ? createQueue() : (task) => task();

/** The app's only use of the network. A browser has no geocoder, and answers with nothing. */
export function askGeocoder(lat: number, lon: number, signal: AbortSignal): Promise<Place | null> {
  return inTurn(async () => {
    const [found] = signal.aborted ? [] : await reverseGeocodeAsync({ latitude: lat, longitude: lon });
    return found ? placeFromAddress(found) : null;
  });
}
