import { PixelRatio, Platform, type ViewStyle } from 'react-native';
import type { Box } from '@/types/geometry.types';
import { palette } from './colors';
import { FONT_NAMES, SCRIPT_FONTS } from './fonts';

export const TOUCH_TARGET = 48;
export const GUTTER = 12;
export const RADIUS = 8;
/** What a notice may cover of Preview's photo, which keeps 55% of a 640 px screen beneath it. */
export const SLIM_NOTICE_HEIGHT = 34;

export function fontFamily(isBold = false): string {
  const name = isBold ? FONT_NAMES.bold : FONT_NAMES.regular;
  return Platform.OS === 'web' ? `${name}, ${SCRIPT_FONTS}, sans-serif` : name;
}

/** In a browser, rem follows the user's text size as points do on a phone. */
export function textSize(points: number, maxScale = 10): number {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number)
    : points;
}

/** How much the user has enlarged text. */
export function textScale(): number {
  return Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : PixelRatio.getFontScale();
}

/** A width that must grow with the text inside it. */
export function textWidth(points: number): number {
  return Platform.OS === 'web' ? textSize(points) : points * PixelRatio.getFontScale();
}

/** Keeps lines of text readable in a window of any width. */
export const columnStyle: ViewStyle = { width: '100%', maxWidth: 600, alignSelf: 'center' };

/** Out of sight, but there for a screen reader. */
export const onlyReadStyle = { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } as const;

export function placedAt({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export const cardStyle: ViewStyle = {
  backgroundColor: palette.card,
  borderColor: palette.cardEdge,
  borderWidth: 1,
  borderRadius: RADIUS,
};

/** A card that lies over the camera's picture. */
export const overlayCardStyle: ViewStyle = {
  marginHorizontal: GUTTER - 4,
  marginTop: 6,
  borderRadius: RADIUS,
  backgroundColor: palette.navy,
};
