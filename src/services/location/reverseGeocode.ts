import type { Place } from '@/types/place.types';
import { withDeadline } from '@/utils/async';
import { askGeocoder } from './geocoder';

/** Null on a timeout, an error or no result. The device's geocoder has no timeout of its own. */
export async function reverseGeocode(
  lat: number,
  lon: number,
  { timeoutMs, onTimeout }: { timeoutMs: number; onTimeout?: () => void },
): Promise<Place | null> {
  const timeout = new Error('the address lookup timed out');
  const giveUp = new AbortController();
  try {
    return await withDeadline(askGeocoder(lat, lon, giveUp.signal), timeoutMs, timeout);
  } catch (error) {
    giveUp.abort();
    if (error === timeout) onTimeout?.();
    return null;
  }
}
