import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/types/geometry.types';
import { onItsSide } from '@/utils/size';

interface TurnedProps {
  /** The room that it takes on the screen. */
  size: Size;
  /** Quarter turns, clockwise. */
  turns: number;
  children: ReactNode;
}

/** Turns a picture within its box. Put it inside a zoom, whose gestures then keep the screen's directions. */
export function Turned({ size, turns, children }: TurnedProps): ReactNode {
  const upright = turns % 2 ? onItsSide(size) : size;
  const left = (size.width - upright.width) / 2;
  const top = (size.height - upright.height) / 2;
  const transform = [{ rotate: `${turns * 90}deg` }];
  return <View style={{ position: 'absolute', left, top, ...upright, transform }}>{children}</View>;
}
