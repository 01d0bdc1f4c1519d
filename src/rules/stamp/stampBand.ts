import { placeKey, pointOf } from '@/rules/location/coordinates';
import { emWidth, wrapText } from '@/rules/shared/textFit';
import { palette } from '@/theme/colors';
import type { Box, Size } from '@/types/geometry.types';
import type { StampFacts } from '@/types/photo.types';
import type { LatLon } from '@/types/place.types';
import type { BandLayout, BandShape, BandText } from '@/types/stamp.types';
import { isMarked, MARKED_TEXT } from './marks';
import { MOCKED_TEXT, positionText, timeText } from './stampText';

export const BAND_SHARE = 0.22;
// Room for the marks above and below Indian scripts.
const LINE_HEIGHT = 1.34;
const BOLD_WIDENING = 1.06;
const GRID_CELLS = 5;

type Line = Pick<BandText, 'text' | 'fontSize' | 'bold' | 'color'>;

const heightOf = (lines: Line[]): number => lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT, 0);

function gridMap(point: LatLon, { x, y, width: side }: Box): { shapes: BandShape[]; label: BandText } {
  const stroke = side / 90;
  const labelBox = { x, y: y + side * 0.84, width: side, height: side * 0.16 };
  const grid = Array.from({ length: GRID_CELLS - 1 }, (_, index): BandShape[] => {
    const offset = ((index + 1) * side) / GRID_CELLS - stroke / 2;
    return [
      { kind: 'box', color: palette.detail, x: x + offset, y, width: stroke, height: side * 0.8 },
      { kind: 'box', color: palette.detail, x, y: y + offset, width: side, height: stroke },
    ];
  });
  const dot = (color: string, share: number): BandShape => {
    return { kind: 'dot', color, x: x + side / 2, y: y + side * 0.4, radius: side * share };
  };
  const text = placeKey(point).replace(',', ', ');
  return {
    shapes: [
      { kind: 'box', color: palette.paper, x, y, width: side, height: side },
      ...grid.flat(),
      dot(palette.detail, 0.17),
      dot(palette.white, 0.1),
      dot(palette.marker, 0.075),
    ],
    label: {
      ...labelBox,
      text,
      fontSize: Math.min(side * 0.11, (side * 0.96) / emWidth(text)),
      bold: false,
      color: palette.navy,
      align: 'center',
    },
  };
}

/** Wraps the landmark and address, shrinking them until all of both fit in `room`. */
function placeLines(facts: StampFacts, room: Size, largest: number): Line[] {
  for (let fontSize = largest; ; fontSize *= 0.94) {
    const wrap = (text: string | null, bold: boolean): Line[] =>
      wrapText(text ?? '', room.width / fontSize / (bold ? BOLD_WIDENING : 1)).map((line) => {
        return { text: line, fontSize, bold, color: palette.white };
      });
    const lines = [...wrap(facts.landmark, true), ...wrap(facts.address, false)];
    if (heightOf(lines) <= room.height) return lines;
  }
}

function textLines(facts: StampFacts, room: Size): Line[] {
  const isLocated = pointOf(facts) !== null;
  const evidence = [
    ...(facts.mocked ? [{ text: MOCKED_TEXT, bold: true, color: palette.warning }] : []),
    ...(isMarked(facts.marks) ? [{ text: MARKED_TEXT, bold: true, color: palette.warning }] : []),
    { text: positionText(facts), bold: !isLocated, color: isLocated ? palette.white : palette.warning },
    { text: timeText(facts), bold: false, color: palette.white },
  ];
  const widest = Math.max(...evidence.map(({ text }) => emWidth(text)));
  const fontSize = Math.min(room.width / widest, room.height / (evidence.length + 2.4) / LINE_HEIGHT);
  const fixed = evidence.map((line) => ({ ...line, fontSize }));
  const place = placeLines(facts, { width: room.width, height: room.height - heightOf(fixed) }, fontSize);
  return [...place, ...fixed];
}

/** The one layout behind the camera's overlay and the burned image. It scales with `image`. */
export function layoutBand(facts: StampFacts, image: Size): BandLayout {
  const { width } = image;
  const height = Math.max(1, Math.round(image.height * BAND_SHARE));
  const margin = Math.min(height * 0.07, width * 0.02);
  const point = facts.showMap ? pointOf(facts) : null;
  const side = Math.min(height - 2 * margin, width * 0.25);
  const map = point && gridMap(point, { x: margin, y: (height - side) / 2, width: side, height: side });
  const x = map ? side + 2.3 * margin : 1.5 * margin;
  const room = { width: width - x - margin, height: height - margin };

  const lines = textLines(facts, room);
  const texts = lines.map((line, index): BandText => {
    const y = (height - heightOf(lines)) / 2 + heightOf(lines.slice(0, index));
    return { ...line, x, y, width: room.width, height: heightOf([line]), align: 'left' };
  });
  return {
    width,
    height,
    shapes: [{ kind: 'box', color: palette.band, x: 0, y: 0, width, height }, ...(map?.shapes ?? [])],
    texts: map ? [...texts, map.label] : texts,
  };
}
