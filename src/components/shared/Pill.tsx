import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { palette } from '@/theme/colors';
import { Label } from './Label';

export type Tone = 'good' | 'warning' | 'error' | 'detail' | 'white';

export function Pill({ tone, style, ...props }: TextProps & { tone: Tone }): ReactNode {
  return (
    <Label
      bold
      size={13}
      color={tone}
      {...props}
      style={[styles.pill, { borderColor: palette[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    backgroundColor: palette.navy,
    borderWidth: 1,
    borderRadius: 5,
    paddingHorizontal: 7,
    paddingVertical: 2,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
