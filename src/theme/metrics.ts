import { Platform, type ViewStyle } from 'react-native';
import { palette } from './colors';

export const TOUCH_TARGET = 48;
export const GUTTER = 12;
export const RADIUS = 8;

/** In a browser, rem follows the user's text size as points do on a phone. */
export function textSize(points: number, maxScale = 10): number {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number)
    : points;
}

export const cardStyle: ViewStyle = {
  backgroundColor: palette.card,
  borderColor: palette.cardEdge,
  borderWidth: 1,
  borderRadius: RADIUS,
};
