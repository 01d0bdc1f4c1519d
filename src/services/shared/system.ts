import { reloadAppAsync } from 'expo';
import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { Refusal } from '@/utils/refusal';
import { bestEffort } from './errorLog';
import { newId } from './ids';

export function hapticTick(): void {
  // On Android an impact would wait for the thread that the geocoder blocks.
  if (Platform.OS === 'android')
    bestEffort('vibrate', performAndroidHapticsAsync(AndroidHaptics.Virtual_Key));
  else bestEffort('vibrate', impactAsync(ImpactFeedbackStyle.Light));
}

/** Returns the way to let it sleep again. */
export function keepScreenAwake(): () => void {
  const tag = newId();
  const held = activateKeepAwakeAsync(tag);
  bestEffort('keep the screen awake', held);
  // A browser grants its lock later, or not at all, and cannot release one that it does not hold.
  return () =>
    void bestEffort(
      'keep the screen awake',
      held.then(() => deactivateKeepAwake(tag)),
    );
}

export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'web') {
    throw new Refusal('In a browser, permissions are under the icon at the start of the address bar.');
  }
  await openSettings();
}

export function holdSplash(): void {
  bestEffort('hold the splash screen', SplashScreen.preventAutoHideAsync());
}

export function hideSplash(): void {
  SplashScreen.hide();
}

export function restartApp(): void {
  bestEffort('restart the app', reloadAppAsync());
}
