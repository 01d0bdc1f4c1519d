import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

/** Tells a screen reader whether a button is switched on. */
export const switchedOn = (isOn: boolean): object =>
  Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };

interface ToolProps extends TappableProps {
  label: string;
  icon: IconName;
  isIconTurned?: boolean;
  /** For a tool that stays on. */
  isOn?: boolean;
}

export function Tool({ label, icon, isIconTurned, isOn, ...props }: ToolProps): ReactNode {
  const color = isOn ? 'white' : 'navy';
  return (
    <Tappable
      {...(isOn !== undefined && switchedOn(isOn))}
      {...props}
      style={[styles.tool, isOn && styles.on]}
    >
      <View style={isIconTurned && styles.turned}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Label bold size={12} color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

/** An off-white row of labelled tools, which share its width and wrap under large text. */
export function ToolRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, backgroundColor: palette.paper },
  tool: {
    flexGrow: 1,
    // A thumb's width in the panel of a wide window.
    minWidth: '16.6%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 1,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  turned: { transform: [{ rotate: '90deg' }] },
  on: { backgroundColor: palette.navy },
  label: { textAlign: 'center' },
});
