import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { drawablePart } from '@/rules/shared/typedText';

/** A browser lays a paste out before it tells of it. One too large to draw goes straight to `onChangeText`. */
export function useHugePaste(
  input: RefObject<TextInput | null>,
  onChangeText?: (text: string) => void,
): void {
  const divert = useEffectEvent((event: InputEvent): void => {
    const { data } = event;
    if (!data || drawablePart(data) === data) return;
    event.preventDefault();
    const { value, selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
    onChangeText?.(value.slice(0, selectionStart) + data + value.slice(selectionEnd));
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = input.current as unknown as HTMLElement;
    const listener = (event: InputEvent): void => divert(event);
    element.addEventListener('beforeinput', listener);
    return () => element.removeEventListener('beforeinput', listener);
  }, [input]);
}
