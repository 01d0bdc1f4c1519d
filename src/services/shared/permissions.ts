import { Camera, CameraView } from 'expo-camera';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Access, CameraAccess, LocationAccess } from '@/types/access.types';

export function accessOf({ status }: { status: string }): Access {
  if (status === 'granted') return 'granted';
  return status === 'denied' ? 'refused' : 'unasked';
}

let lastCameraAccess: Access = 'unasked';

/** Lets the camera open again without waiting for the system's answer. */
export const wasCameraGranted = (): boolean => lastCameraAccess === 'granted';

export async function cameraAccess(ask: boolean): Promise<CameraAccess> {
  // Phones report a missing camera only when the view mounts.
  if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'missing';
  const current = await Camera.getCameraPermissionsAsync();
  lastCameraAccess = accessOf(
    ask && !current.granted ? await Camera.requestCameraPermissionsAsync() : current,
  );
  return lastCameraAccess;
}

export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  let permission = await Location.getForegroundPermissionsAsync();
  if (ask && !permission.granted) permission = await Location.requestForegroundPermissionsAsync();
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return permission.granted && isApproximate ? 'approximate' : accessOf(permission);
}
