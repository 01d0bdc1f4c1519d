import * as Location from 'expo-location';
import type { FixReport } from '@/rules/fixFreshness';

// Android's defaults report only after 25 m of movement, and open a settings dialog of their own.
const OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function reportOf({ coords, timestamp, mocked }: Location.LocationObject): FixReport {
  // Unknown accuracy is 0 on Android and negative on iOS, where the altitude is then made up too.
  const known = (accuracy: number | null): number | null =>
    accuracy !== null && accuracy > 0 ? accuracy : null;
  const hasAltitude = known(coords.altitudeAccuracy) !== null;
  return {
    timestamp,
    fix: {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: known(coords.accuracy),
      altitudeM: hasAltitude ? coords.altitude : null,
      mocked: mocked === true,
    },
  };
}

/** Returns the way to stop. `onEnded` tells that the stream died, as it does on iOS after any error. */
export function streamFixes(onFix: (report: FixReport) => void, onEnded: () => void): () => void {
  let isStopped = false;
  const end = (): void => void (isStopped || onEnded());
  const subscription = Location.watchPositionAsync(
    OPTIONS,
    (location) => isStopped || onFix(reportOf(location)),
    end,
  );
  subscription.catch(end);
  return () => {
    isStopped = true;
    subscription.then((started) => started.remove(), end);
  };
}

export async function singleFix(): Promise<FixReport> {
  return reportOf(await Location.getCurrentPositionAsync(OPTIONS));
}
