import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DOUBLE_TAP_MS, shieldTapAt } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For buttons that are meant to be tapped in quick succession. Others act once on a double tap. */
  repeatable?: boolean;
}

export function Tappable({ onPress, style, repeatable, disabled, ...props }: TappableProps): ReactNode {
  const pressedAt = useRef(-Infinity);
  const press = (event?: GestureResponderEvent): void => {
    if (!repeatable) {
      // A little shorter than the shield, so that a tap which gets past the shield always counts.
      if (performance.now() - pressedAt.current < DOUBLE_TAP_MS - 20) return;
      pressedAt.current = performance.now();
      if (event?.nativeEvent.pageX) shieldTapAt(event.nativeEvent.pageX, event.nativeEvent.pageY);
    }
    onPress();
  };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
