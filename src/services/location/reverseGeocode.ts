import { logFailure } from '@/services/shared/errorLog';
import type { Place } from '@/types/place.types';
import { withDeadline } from '@/utils/async';
import { askGeocoder } from './geocoder';

interface LookupOptions {
  timeoutMs: number;
  onFailure?: (failure: 'timeout' | 'error') => void;
}

/** Null on a timeout, an error or no result. The device's geocoder has no timeout of its own. */
export async function reverseGeocode(
  lat: number,
  lon: number,
  { timeoutMs, onFailure }: LookupOptions,
): Promise<Place | null> {
  const timeout = new Error('the address lookup timed out');
  const giveUp = new AbortController();
  try {
    return await withDeadline(askGeocoder(lat, lon, giveUp.signal), timeoutMs, timeout);
  } catch (error) {
    giveUp.abort();
    logFailure('look up an address', error);
    onFailure?.(error === timeout ? 'timeout' : 'error');
    return null;
  }
}
