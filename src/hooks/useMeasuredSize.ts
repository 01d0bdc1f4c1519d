import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '@/types/geometry.types';

type Measuring = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/** Spread the second result on a view to learn its size, already before the first paint. */
export function useMeasuredSize(): [Size | null, Measuring] {
  const [size, setSize] = useState<Size | null>(null);
  const ref = useRef<View>(null);
  const update = ({ width, height }: Size): void => {
    if (width > 0)
      setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  };
  useLayoutEffect(() => {
    if (ref.current?.offsetWidth)
      update({ width: ref.current.offsetWidth, height: ref.current.offsetHeight });
  }, []);
  return [size, { ref, onLayout: (event) => update(event.nativeEvent.layout) }];
}
