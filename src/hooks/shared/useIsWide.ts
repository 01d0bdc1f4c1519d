import { useWindowDimensions } from 'react-native';

/** A phone on its side has at least this. An upright one has less, also when a keyboard makes its window low. */
const LEAST_WIDTH = 560;

/** Whether controls belong beside a photo: a browser turns with the phone, and tablets ignore the portrait lock. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LEAST_WIDTH && width > height;
}
