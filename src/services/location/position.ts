import * as Location from 'expo-location';
import type { FixReport } from '@/rules/location/fixFreshness';
import { bestEffort } from '@/services/shared/errorLog';

// Android's defaults report only after 25 m of movement, and open a settings dialog of their own.
const OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function passOn(
  { coords, timestamp, mocked }: Location.LocationObject,
  onFix: (report: FixReport) => void,
): void {
  // On iOS a negative accuracy marks its value as invalid. On Android 0 means unknown.
  if ((coords.accuracy ?? 0) < 0) return;
  const altitudeM = (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null;
  const point = { lat: coords.latitude, lon: coords.longitude };
  onFix({
    timestamp,
    fix: { ...point, accuracyM: coords.accuracy || null, altitudeM, mocked: mocked === true },
  });
}

/** Returns the way to stop. `onEnded` tells that the stream died, as it does on iOS after any error. */
export function streamFixes(onFix: (report: FixReport) => void, onEnded: () => void): () => void {
  let isStopped = false;
  const end = (): void => void (isStopped || onEnded());
  const subscription = Location.watchPositionAsync(
    OPTIONS,
    (location) => isStopped || passOn(location, onFix),
    end,
  );
  subscription.catch(end);
  return () => {
    isStopped = true;
    subscription.then((started) => started.remove(), end);
  };
}

export function requestOneFix(onFix: (report: FixReport) => void): void {
  bestEffort(
    'get a single fix',
    Location.getCurrentPositionAsync(OPTIONS).then((location) => passOn(location, onFix)),
  );
}
