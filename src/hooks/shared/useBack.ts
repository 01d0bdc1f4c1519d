import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useKeys } from './useKeys';

/** Makes Android's Back and a keyboard's Escape do what the screen's own Back button does. */
export function useBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useKeys({ Escape: onBack });
  const handle = useEffectEvent((): boolean => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => listener.remove();
  }, [isFocused]);
}
