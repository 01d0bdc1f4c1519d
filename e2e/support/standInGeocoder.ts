import type { Place } from '@/types/place.types';

export interface GeocoderScript {
  answer: Place | null;
  delayMs: number;
  isFailing?: boolean;
  calls: [lat: number, lon: number][];
}

declare global {
  var geocoderScript: GeocoderScript;
}

globalThis.geocoderScript ??= {
  answer: { landmark: 'City Hall', address: '1 Main Rd, Pune 411001' },
  delayMs: 0,
  calls: [],
};

/** Takes the place of the phone's geocoder in the builds that tests and the demo drive. */
export async function askGeocoder(lat: number, lon: number): Promise<Place | null> {
  const { answer, delayMs, isFailing, calls } = globalThis.geocoderScript;
  calls.push([lat, lon]);
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (isFailing) throw new Error('Service not available');
  return answer;
}
