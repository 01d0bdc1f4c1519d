import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/types/geometry.types';

/** A view's size once it is laid out, and the `onLayout` to give that view. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    if (width > 0 && (size?.width !== width || size.height !== height)) setSize({ width, height });
  };
  return [size, onLayout];
}
