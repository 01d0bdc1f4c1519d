import { Platform, type ViewStyle } from 'react-native';
import { palette } from './colors';

export const TOUCH_TARGET = 48;
export const GUTTER = 12;
export const RADIUS = 8;

/** In a browser, rem follows the user's text size as points do on a phone. */
export function textSize(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

export const cardStyle: ViewStyle = {
  backgroundColor: palette.card,
  borderColor: palette.cardEdge,
  borderWidth: 1,
  borderRadius: RADIUS,
};
