import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { palette } from '@/theme/colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof typeof palette;
}

export const Icon = memo(function Icon({ name, size = 24, color = 'white' }: IconProps): ReactNode {
  return <MaterialIcons name={name} size={size} color={palette[color]} aria-hidden />;
});
