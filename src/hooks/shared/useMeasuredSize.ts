import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '@/types/geometry.types';

/**
 * A view's size once it is laid out, with the `onLayout` and the `ref` to give that view. Without the ref, the size
 * comes after the view's first frame.
 */
export function useMeasuredSize(): [
  size: Size | null,
  onLayout: (event: LayoutChangeEvent) => void,
  ref: (view: View | null) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const take = useCallback(({ width, height }: Size): void => {
    if (width > 0)
      setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  const ref = useCallback((view: View | null) => void (view && take(view.getBoundingClientRect())), [take]);
  return [size, ({ nativeEvent }) => take(nativeEvent.layout), ref];
}
