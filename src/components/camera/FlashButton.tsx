import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { announce } from '@/contexts/NoticeContext';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Flash } from '@/types/camera.types';

const LOOKS: Record<Flash, { text: string; icon: IconName }> = {
  off: { text: 'Flash off', icon: 'flash-off' },
  auto: { text: 'Flash auto', icon: 'flash-auto' },
  on: { text: 'Flash on', icon: 'flash-on' },
  torch: { text: 'Torch on', icon: 'flashlight-on' },
  screen: { text: 'Screen flash', icon: 'light-mode' },
};

interface FlashButtonProps {
  flash: Flash;
  /** Absent while the camera is not running. */
  choices?: Flash[];
  disabled: boolean;
  onChange: (flash: Flash) => void;
}

/** Says its state, and steps to the next. */
export function FlashButton({ flash, choices = [], disabled, onChange }: FlashButtonProps): ReactNode {
  const next = choices[choices.indexOf(flash) + 1] ?? 'off';
  const text = choices.length === 1 ? 'No flash' : LOOKS[flash].text;
  return (
    <Tappable
      repeatable
      aria-label={text}
      disabled={disabled || choices.length < 2}
      style={styles.button}
      onPress={() => {
        onChange(next);
        announce(LOOKS[next].text);
      }}
    >
      <Icon name={LOOKS[flash].icon} color="navy" size={22} />
      <Label size={12} color="navy" maxFontSizeMultiplier={1.2}>
        {text}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
