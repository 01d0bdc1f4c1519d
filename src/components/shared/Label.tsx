import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { palette } from '@/theme/colors';

import { fontFamily, textSize } from '@/theme/metrics';

interface LabelProps extends TextProps {
  size?: number;
  bold?: boolean;
  color?: keyof typeof palette;
}

export function Label({ size = 15, bold, color = 'white', style, ...props }: LabelProps): ReactNode {
  const look = {
    fontFamily: fontFamily(bold),
    fontSize: textSize(size, props.maxFontSizeMultiplier ?? undefined),
    color: palette[color],
  };
  return <Text {...props} style={[look, style]} />;
}
