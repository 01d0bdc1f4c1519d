import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { bestEffort } from '@/utils/async';
import { Refusal } from '@/utils/refusal';

export function hapticTick(): void {
  bestEffort(impactAsync(ImpactFeedbackStyle.Light));
}

export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'web') {
    throw new Refusal('In a browser, permissions are under the icon at the start of the address bar.');
  }
  await openSettings();
}

export function holdSplash(): void {
  bestEffort(SplashScreen.preventAutoHideAsync());
}

export function hideSplash(): void {
  SplashScreen.hide();
}

export function restartApp(): void {
  bestEffort(reloadAppAsync());
}
