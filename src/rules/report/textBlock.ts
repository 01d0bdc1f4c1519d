import { wrapText } from '@/rules/shared/textFit';
import { tidyLines } from '@/rules/shared/typedText';
import type { Size } from '@/types/geometry.types';
import { BODY, INK, type Drawing, type TextLine } from './page';

const LINE_HEIGHT = 1.4;
// The printing engine picks the font, so lines keep some slack.
const SLACK = { regular: 1.04, bold: 1.12 };

/**
 * Keeps the typed line breaks. Several empty lines count as one, so that no page comes out blank. The text is
 * tidied here too, since format 1 stored invisible characters, and addresses come as they are.
 */
export function wrapLines(paragraph: TextLine, width: number): TextLine[] {
  const maxEm = width / paragraph.size / (paragraph.bold ? SLACK.bold : SLACK.regular);
  return tidyLines(paragraph.text)
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((typed) => (typed.trim() === '' ? [''] : wrapText(typed, maxEm)))
    .map((text) => ({ ...paragraph, text }));
}

export function heightOf(lines: TextLine[]): number {
  return lines.reduce((sum, { size }) => sum + size * LINE_HEIGHT, 0);
}

/** Wraps the paragraphs, in smaller type if they would not fit otherwise. Nothing is cut. */
export function fitLines(paragraphs: TextLine[], room: Size): TextLine[] {
  const lines = paragraphs.flatMap((paragraph) => wrapLines(paragraph, room.width));
  if (heightOf(lines) <= room.height) return lines;
  return fitLines(
    paragraphs.map((paragraph) => ({ ...paragraph, size: paragraph.size * 0.92 })),
    room,
  );
}

export function setLines(lines: TextLine[], x: number, top: number): Drawing[] {
  return lines.map((line, index) => ({
    ...line,
    kind: 'text',
    x,
    y: top + heightOf(lines.slice(0, index)) + line.size * 1.05,
  }));
}

export function ruleAt(y: number, height = 0.6, color = INK.rule): Drawing {
  return { kind: 'box', color, x: BODY.x, y, width: BODY.width, height };
}
