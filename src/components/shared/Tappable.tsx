import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isFirstPress } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPointerDown'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For buttons that are meant to be tapped in quick succession. Others act once on a double tap. */
  repeatable?: boolean;
}

const isClickByTouch = (event?: GestureResponderEvent): boolean =>
  event?.type === 'click' && 'pointerType' in event.nativeEvent && event.nativeEvent.pointerType === 'touch';

export function Tappable({ onPress, style, repeatable, disabled, ...props }: TappableProps): ReactNode {
  const button = useRef(null);
  const wasLandedOn = useRef(false);
  const press = (event?: GestureResponderEvent): void => {
    // A phone gives a touch to what the finger landed on. A browser clicks whatever is under it when it
    // lifts, which can be the Delete of a dialog that this very touch opened.
    if (isClickByTouch(event) && !wasLandedOn.current) return;
    wasLandedOn.current = false;
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    if (repeatable || isFirstPress({ button, x, y })) onPress();
  };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPointerDown={() => void (wasLandedOn.current = true)}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
