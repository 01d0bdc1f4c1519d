import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { createObservable } from '@/utils/observable';

export const DOUBLE_TAP_MS = 400;
const REACH = 28;

const lastTap = createObservable<{ x: number; y: number } | null>(null);

export function shieldTapAt(x: number, y: number): void {
  const tap = { x, y };
  lastTap.set(tap);
  setTimeout(() => lastTap.get() === tap && lastTap.set(null), DOUBLE_TAP_MS);
}

/** Takes the second half of a double tap, which would otherwise hit whatever the first one revealed. */
export function TapShield(): ReactNode {
  const tap = useObservable(lastTap);
  if (!tap) return null;
  const area = { left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH };
  return <View style={{ position: 'absolute', ...area }} onStartShouldSetResponder={() => true} />;
}
