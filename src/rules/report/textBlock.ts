import { wrapText } from '@/rules/shared/textFit';
import { BODY, INK, type Mark, type TextLine } from './page';

const LINE_HEIGHT = 1.45;
// The printing engine picks the font, so lines keep some slack.
const SLACK = { regular: 1.04, bold: 1.12 };

/** Keeps the typed line breaks. Several empty lines count as one, so that no page comes out blank. */
export function wrapLines(paragraph: TextLine, width: number): TextLine[] {
  const maxEm = width / paragraph.size / (paragraph.bold ? SLACK.bold : SLACK.regular);
  return paragraph.text
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((typed) => (typed.trim() === '' ? [''] : wrapText(typed, maxEm)))
    .map((text) => ({ ...paragraph, text }));
}

export function heightOf(lines: TextLine[]): number {
  return lines.reduce((sum, { size }) => sum + size * LINE_HEIGHT, 0);
}

export function setLines(lines: TextLine[], x: number, top: number): Mark[] {
  return lines.map((line, index) => ({
    ...line,
    kind: 'text',
    x,
    y: top + heightOf(lines.slice(0, index)) + line.size * 1.05,
  }));
}

export function ruleAt(y: number, height = 0.6, color = INK.rule): Mark {
  return { kind: 'box', color, x: BODY.x, y, width: BODY.width, height };
}
