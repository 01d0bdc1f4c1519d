import type { FixReport } from '@/rules/location/fixFreshness';

// expo-location cancels its own watch whenever the browser numbers watches differently from it.

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

function reportOf({ coords, timestamp }: GeolocationPosition): FixReport {
  const { latitude: lat, longitude: lon, accuracy, altitude: altitudeM } = coords;
  return {
    timestamp,
    fix: { lat, lon, accuracyM: accuracy > 0 ? accuracy : null, altitudeM, mocked: false },
  };
}

export function streamFixes(onFix: (report: FixReport) => void, onEnded: () => void): () => void {
  const watchId = navigator.geolocation.watchPosition(
    (position) => onFix(reportOf(position)),
    (error) => error.code === error.PERMISSION_DENIED && onEnded(),
    OPTIONS,
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

export function requestOneFix(onFix: (report: FixReport) => void): void {
  navigator.geolocation.getCurrentPosition((position) => onFix(reportOf(position)), null, OPTIONS);
}
