import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useObservable } from '@/hooks/shared/useObservable';
import { createObservable } from '@/utils/observable';

/** How far the second tap of a double tap can land from the first: just over half a touch target. */
const REACH = 28;

/** A press by keyboard or screen reader has no place. */
interface Press {
  button: object;
  x: number;
  y: number;
}

const recentPress = createObservable<Press | null>(null);

function remember(press: Press): void {
  recentPress.set(press);
  setTimeout(() => recentPress.get() === press && recentPress.set(null), DOUBLE_TAP_MS);
}

/** Notes a press, unless it is the second half of a double tap that came before the shield was up. */
export function isFirstPress(press: Press): boolean {
  const recent = recentPress.get();
  if (recent?.button === press.button && Math.hypot(press.x - recent.x, press.y - recent.y) < REACH)
    return false;
  remember(press);
  return true;
}

/** Takes the rest of a run of quick taps, which would otherwise hit whatever the first one revealed. */
export function TapShield(): ReactNode {
  const press = useObservable(recentPress);
  if (!press?.x) return null;
  const area = { left: press.x - REACH, top: press.y - REACH, width: 2 * REACH, height: 2 * REACH };
  return (
    <View
      style={{ position: 'absolute', ...area }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => remember({ ...press })}
    />
  );
}
