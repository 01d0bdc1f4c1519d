import chunk from 'lodash/chunk';
import { positionFlags } from '@/rules/review/photoFlags';
import { isRightToLeft } from '@/rules/shared/textFit';
import { positionText, timeText } from '@/rules/stamp/stampText';
import type { Box } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import type { ReportContent, ReportPhoto } from '@/types/report.types';
import { containIn } from '@/utils/size';
import { BODY, INK, type Mark, type Sheet, type TextLine } from './page';
import { SIGNATURE_BOX } from './signature';
import { heightOf, ruleAt, setLines, wrapLines } from './textBlock';

const GAP = 12;
const SIDE_TEXT_WIDTH = 235;
const SIGNATURE_HEIGHT = 92;

function photoText(photo: Photo, size: number): TextLine[] {
  const plain = (text: string | null): TextLine[] => (text ? [{ text, size, color: INK.text }] : []);
  const flags = positionFlags(photo).map(({ text }) => text);
  return [
    {
      text: [`Photo ${photo.slot}`, photo.caption]
        .filter(Boolean)
        .join(isRightToLeft(photo.caption ?? '') ? ':\n' : ': '),
      size: size * 1.1,
      bold: true,
      color: INK.heading,
    },
    ...flags.map((text) => ({ text: `Flagged: ${text}`, size, bold: true, color: INK.flag })),
    ...plain(positionText(photo)),
    ...plain(photo.landmark),
    ...plain(photo.address ?? 'Address not available'),
    ...plain(timeText(photo)),
  ];
}

/** The text goes beside an upright photo and below a wide one, and shrinks if it is very long. */
function photoBlock({ photo, source, ...shape }: ReportPhoto, frame: Box): Mark[] {
  const isBeside = shape.height > shape.width;
  const textWidth = isBeside ? SIDE_TEXT_WIDTH : frame.width;
  for (let size = 10; ; size *= 0.92) {
    const lines = photoText(photo, size).flatMap((paragraph) => wrapLines(paragraph, textWidth));
    if (heightOf(lines) > (isBeside ? frame.height : frame.height * 0.45)) continue;
    const room = isBeside
      ? { width: frame.width - textWidth - GAP, height: frame.height }
      : { width: frame.width, height: frame.height - heightOf(lines) - GAP / 2 };
    const fitted = containIn(shape, room);
    const text = isBeside
      ? setLines(lines, frame.x + fitted.width + GAP, frame.y)
      : setLines(lines, frame.x, frame.y + fitted.height + GAP / 2);
    return [{ kind: 'photo', source, x: frame.x, y: frame.y, ...fitted }, ...text];
  }
}

function signatureBlock({ signature, visit }: ReportContent, top: number): Mark[] {
  const caption = { text: signature ? 'Signed by' : 'Not signed', size: 10, color: INK.muted };
  if (!signature) return [ruleAt(top), ...setLines([caption], BODY.x, top + GAP)];
  const scale = (SIGNATURE_HEIGHT - GAP / 2) / SIGNATURE_BOX.height;
  const textX = BODY.x + SIGNATURE_BOX.width * scale + GAP;
  const name = { text: visit.signerName ?? '', size: 11, bold: true, color: INK.heading };
  return [
    ruleAt(top),
    { kind: 'ink', path: signature, x: BODY.x, y: top + GAP / 2, scale },
    ...setLines([caption, ...wrapLines(name, BODY.x + BODY.width - textX)], textX, top + GAP),
  ];
}

/** Two photos to a sheet. The signature shares the last one, so it never stands on a page alone. */
export function photoSheets(content: ReportContent): Sheet[] {
  return chunk(content.photos, 2).map((pair, index, pairs) => {
    const isLast = index === pairs.length - 1;
    const reserved = isLast && pair.length === 2 ? (content.signature ? SIGNATURE_HEIGHT : 2 * GAP) + GAP : 0;
    const height = (BODY.height - reserved - GAP) / 2;
    const topOf = (position: number): number => BODY.y + position * (height + GAP);
    return [
      ...pair.flatMap((photo, position) => photoBlock(photo, { ...BODY, y: topOf(position), height })),
      ...(isLast ? signatureBlock(content, topOf(pair.length)) : []),
    ];
  });
}
