import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** What a gesture's callbacks reach that is no worklet. The UI thread may only hand such a function back to React's. */
export function plainFunctionsIn(gestureId: string): string[] {
  const among = (values: object): string[] =>
    Object.entries(values)
      .filter(([name, value]) => typeof value === 'function' && name !== 'scheduleOnRN')
      .flatMap(([name, value]) => ('__workletHash' in value ? among(value.__closure) : [name]));
  return [...new Set(among((getByGestureTestId(gestureId) as any).handlers))].sort();
}
