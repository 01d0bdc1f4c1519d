import { SCRIPT_FONTS } from '@/theme/fonts';
import type { Box, Size } from '@/types/geometry.types';

/** Stored with each PDF. Raise it with any change to what is printed: the preview of older ones then says so. */
export const REPORT_LAYOUT = 3;

export const A4_POINTS: Size = { width: 595, height: 842 };
/** A little short of A4: a sheet one millimetre too tall would spill onto a blank page. */
export const SHEET: Size = { width: A4_POINTS.width, height: 826 };
/** Where content goes, above the footer. */
export const BODY: Box = { x: 40, y: 30, width: 515, height: 756 };

export const REPORT_FONTS = `Helvetica, Arial, ${SCRIPT_FONTS}, sans-serif`;

export const INK = {
  text: '#111111',
  heading: '#023047',
  muted: '#555555',
  flag: '#B01212',
  rule: '#B8C4CA',
  shade: '#EEF3F5',
};

export interface TextLine {
  text: string;
  size: number;
  bold?: boolean;
  color: string;
}

/** One thing drawn on a sheet, in points. A text's `y` is its baseline. Ink is stroked, and a shape filled. */
export type Drawing =
  | ({ kind: 'text'; x: number; y: number } & TextLine)
  | ({ kind: 'box'; color: string } & Box)
  | ({ kind: 'photo'; source: string } & Box)
  | { kind: 'ink' | 'shape'; path: string; x: number; y: number; scale: number };

export type Sheet = Drawing[];
