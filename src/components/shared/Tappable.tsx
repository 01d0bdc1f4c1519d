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

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For buttons that are meant to be tapped in quick succession. Others act once on a double tap. */
  repeatable?: boolean;
}

export function Tappable({ onPress, style, repeatable, disabled, ...props }: TappableProps): ReactNode {
  const button = useRef(null);
  const press = (event?: GestureResponderEvent): void => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    if (repeatable || isFirstPress({ button, x, y })) onPress();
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
