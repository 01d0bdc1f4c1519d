import { Platform } from 'react-native';
import { permissionResponse, phone } from './state';

export const Accuracy = { Balanced: 3, Highest: 5 };

const watchers = new Set<(value: object) => void>();
/** `answer` takes the place of the geocoder's usual one. */
export const gazetteer = { answer: null as object | null };

/** Hands a location of the test's own making to every watch. */
export const deliver = (location: object) => watchers.forEach((watcher) => watcher(location));

function permission(ask: boolean) {
  const details =
    Platform.OS === 'ios'
      ? { ios: { scope: 'whenInUse', accuracy: phone.isApproximate ? 'reduced' : 'full' } }
      : { android: { accuracy: phone.isApproximate ? 'coarse' : 'fine' } };
  return { ...permissionResponse('location', ask), ...details };
}

export const getForegroundPermissionsAsync = async () => permission(false);
export const requestForegroundPermissionsAsync = async () => permission(true);
export const hasServicesEnabledAsync = async () => phone.isLocationOn;

function requirePermission() {
  if (phone.permissions.location !== 'granted') throw new Error('Not authorized to use location services');
}

function location() {
  const { mocked = false, accuracy, ...point } = phone.position!;
  const unknown = Platform.OS === 'ios' ? -1 : 0;
  return {
    coords: { altitude: 0, altitudeAccuracy: unknown, accuracy: accuracy ?? 0, ...point },
    timestamp: Date.now() + phone.providerClockSkewMs,
    ...(Platform.OS === 'android' && { mocked }),
  };
}

export async function watchPositionAsync(
  options: any,
  onLocation: (value: object) => void,
  onError?: (reason: string) => void,
) {
  requirePermission();
  let last: unknown;
  const timer = setInterval(() => {
    if (!phone.isLocationOn && Platform.OS === 'ios') {
      clearInterval(timer);
      onError?.('Location services are disabled');
    }
    if (!phone.isLocationOn || !phone.position || phone.isWatchSilent) return;
    // Android's default distance filter says nothing to someone standing still.
    if (Platform.OS === 'android' && options.distanceInterval !== 0 && last === phone.position) return;
    last = phone.position;
    onLocation(location());
  }, 1000);
  watchers.add(onLocation);
  phone.watches += 1;
  return {
    remove() {
      clearInterval(timer);
      watchers.delete(onLocation);
      phone.watches -= 1;
    },
  };
}

export async function getCurrentPositionAsync() {
  requirePermission();
  if (!phone.position || !phone.isLocationOn) throw new Error('Current location is unavailable');
  return location();
}

/** The street number is the latitude's fourth decimal, so that each spot has an address of its own. */
export async function reverseGeocodeAsync({ latitude, longitude }: { latitude: number; longitude: number }) {
  phone.geocoderCalls.push([latitude, longitude]);
  if (phone.geocoderDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, phone.geocoderDelayMs));
  if (phone.geocoder === 'hang') {
    const late = new Promise<void>((resolve) => setTimeout(resolve, 9_000));
    if (Platform.OS === 'android') phone.moduleThread = late;
    await late;
  }
  if (phone.geocoder === 'fail' || !phone.isOnline) throw new Error('Service not available');
  if (phone.geocoder === 'nothing') return [];
  if (gazetteer.answer) return [gazetteer.answer];
  const streetNumber = latitude.toFixed(4).slice(-1);
  const formattedAddress = Platform.OS === 'android' ? `${streetNumber} Main Rd, Pune, 411001` : null;
  return [
    {
      name: 'City Hall',
      streetNumber,
      street: 'Main Rd',
      city: 'Pune',
      postalCode: '411001',
      formattedAddress,
    },
  ];
}
