import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import { formatDay } from '@/rules/shared/time';
import type { Box } from '@/types/geometry.types';
import type { PairSide, ReportContent, ReportPair } from '@/types/report.types';
import { containIn } from '@/utils/size';
import { BODY, INK, type Drawing, type Sheet, type TextLine } from './page';
import { signatureBlock, signatureHeight } from './signatureBlock';
import { fitLines, heightOf, ruleAt, setLines } from './textBlock';

const PAIRS_A_SHEET = 3;
const HEADING: TextLine = { text: 'Then and now', size: 15, bold: true, color: INK.heading };
const HEADING_HEIGHT = 28;
const GAP = 8;
const TEXT_GAP = 4;
const SIZE = 9.5;
const COLUMN_WIDTH = (BODY.width - GAP) / 2;
const MAX_TEXT_BELOW = 70;
const MIN_TEXT_BESIDE = 88;
const MAX_ROW_HEIGHT = 270;
const NO_PICTURE = 'The file of this photo could not be read.';

function textOf({ title, taken, caption, notes, flags, picture }: PairSide, between: string): TextLine[] {
  const plain = { size: SIZE, color: INK.text };
  return [
    { ...plain, text: `${title}${between}${formatDay(taken)}`, bold: true, color: INK.heading },
    ...compact([caption, ...notes, !picture && NO_PICTURE]).map((text) => ({ ...plain, text })),
    ...compact([flags.join(', ')]).map((text) => ({
      ...plain,
      text: `Flagged: ${text}`,
      bold: true,
      color: INK.flag,
    })),
  ];
}

const isUpright = ({ picture }: PairSide): boolean => picture !== null && picture.height > picture.width;
const linesBelow = (side: PairSide): TextLine[] =>
  fitLines(textOf(side, ' · '), { width: COLUMN_WIDTH, height: MAX_TEXT_BELOW });

/** The text goes below a wide photo, and on the outer side of an upright one, so that the two photos touch. */
function sideDrawings(side: PairSide, cell: Box, textHeight: number): Drawing[] {
  const { picture } = side;
  const isLeft = cell.x === BODY.x;
  if (!picture) return setLines(linesBelow(side), cell.x, cell.y);
  const room = isUpright(side)
    ? { width: cell.width - MIN_TEXT_BESIDE - TEXT_GAP, height: cell.height }
    : { width: cell.width, height: cell.height - textHeight - TEXT_GAP };
  const size = containIn(picture, room);
  const x = isLeft ? cell.x + cell.width - size.width : cell.x;
  const photo: Drawing = { kind: 'photo', source: picture.source, x, y: cell.y, ...size };
  if (!isUpright(side))
    return [photo, ...setLines(linesBelow(side), cell.x, cell.y + size.height + TEXT_GAP)];
  const beside = { width: cell.width - size.width - TEXT_GAP, height: cell.height };
  return [
    photo,
    ...setLines(fitLines(textOf(side, '\n'), beside), isLeft ? cell.x : x + size.width + TEXT_GAP, cell.y),
  ];
}

function pairDrawings({ earlier, now }: ReportPair, y: number, height: number): Drawing[] {
  // The same for both, so that two wide photos come out equally large.
  const textHeight = Math.max(
    ...[earlier, now].map((side) => (isUpright(side) ? 0 : heightOf(linesBelow(side)))),
  );
  return [earlier, now].flatMap((side, column) =>
    sideDrawings(
      side,
      { x: BODY.x + column * (COLUMN_WIDTH + GAP), y, width: COLUMN_WIDTH, height },
      textHeight,
    ),
  );
}

/** Each pair side by side. The signature shares the last sheet. */
export function pairSheets(content: ReportContent): Sheet[] {
  return chunk(content.history?.pairs ?? [], PAIRS_A_SHEET).map((pairs, index, sheets) => {
    const isLast = index === sheets.length - 1;
    const room = BODY.height - HEADING_HEIGHT - (isLast ? signatureHeight(content) : 0);
    const rowHeight = Math.min(MAX_ROW_HEIGHT, room / pairs.length);
    const topOf = (row: number): number => BODY.y + HEADING_HEIGHT + row * rowHeight;
    return [
      ...setLines([HEADING], BODY.x, BODY.y),
      ruleAt(topOf(0) - GAP + 1),
      ...pairs.flatMap((pair, row) => pairDrawings(pair, topOf(row), rowHeight - GAP)),
      ...(isLast ? signatureBlock(content, topOf(pairs.length)) : []),
    ];
  });
}
