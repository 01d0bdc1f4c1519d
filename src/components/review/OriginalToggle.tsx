import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { switchedOn } from '@/components/shared/ToolRow';
import { TOUCH_TARGET } from '@/theme/metrics';

export function OriginalToggle({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  return (
    <Tappable repeatable {...switchedOn(isOn)} style={styles.toggle} onPress={() => onChange(!isOn)}>
      <Icon name={isOn ? 'check-box' : 'check-box-outline-blank'} size={20} color="detail" />
      <Label bold color="detail" maxFontSizeMultiplier={1.5}>
        Original
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
});
