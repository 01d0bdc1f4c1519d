import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

type Key = 'ArrowLeft' | 'ArrowRight' | 'Escape';

/** A browser's keyboard shortcuts for the screen in front. Text fields and dialogs keep their keys. */
export function useKeys(handlers: Partial<Record<Key, () => void>>): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key as Key];
    if (!handler || event.altKey || event.metaKey || document.querySelector('[aria-modal]')) return;
    const field = (event.target as Element).closest<HTMLElement>('input, textarea');
    if (!field) handler();
    else if (event.key === 'Escape') field.blur();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because text inputs stop their keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
