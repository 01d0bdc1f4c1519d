import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonProps extends TappableProps {
  label: string;
  kind?: 'main' | 'plain' | 'danger';
  icon?: IconName;
}

export function Button({ label, kind = 'plain', icon, style, ...props }: ButtonProps): ReactNode {
  const color = kind === 'danger' ? 'error' : 'white';
  return (
    <Tappable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} color={color} size={22} />}
      <Label bold size={16} color={color} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

interface SmallButtonProps extends TappableProps {
  label: string;
  color?: keyof typeof palette;
}

/** A lesser action in little width: the two words of its label go one above the other. */
export function SmallButton({ label, color, style, ...props }: SmallButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={[styles.small, style]}>
      <Label bold size={13} color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label.replace(' ', '\n')}
      </Label>
    </Tappable>
  );
}

/** Buttons of equal width, which stack when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  color?: keyof typeof palette;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={[styles.icon, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: '48%',
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  small: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  main: { backgroundColor: palette.teal, borderColor: palette.tealEdge },
  plain: { borderColor: palette.outline },
  danger: { borderColor: palette.error },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
