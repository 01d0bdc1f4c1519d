import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import type { Box, Point, Size } from '@/types/geometry.types';
import { containIn } from '@/utils/size';

const GAP = 8;
/** Room for a number, a caption and a warning. */
const LEAST_TILE = { width: 132, height: 96 };
const LEAST_ADD_HEIGHT = 56;
/** Tiles grow into the row of Add photo only while this much of their pictures' width stays in sight. */
const LEAST_SHOWN = 0.6;

export interface GridLayout {
  tiles: Box[];
  /** The rest of the last row. */
  add: Box | null;
  /** More than the area's only where tiles would be too small to read. */
  height: number;
}

const share = (length: number, parts: number): number => (length - (parts - 1) * GAP) / parts;

function inColumns(
  columns: number,
  pictures: Size[],
  hasAdd: boolean,
  area: Size,
  textScale: number,
): GridLayout {
  const width = share(area.width, columns);
  const rows = Math.ceil(pictures.length / columns);
  const isAddAlone = hasAdd && pictures.length % columns === 0;
  const tallest = (width * meanBy(pictures, (picture) => picture.height / picture.width)) / LEAST_SHOWN;
  const aboveAdd = Math.min(tallest, share(area.height - LEAST_ADD_HEIGHT - GAP, rows));
  const height = Math.max(LEAST_TILE.height * textScale, isAddAlone ? aboveAdd : share(area.height, rows));
  const cell = (index: number): Box => ({
    x: (index % columns) * (width + GAP),
    y: Math.floor(index / columns) * (height + GAP),
    width,
    height,
  });
  const { x, y } = cell(pictures.length);
  const addHeight = isAddAlone ? Math.max(LEAST_ADD_HEIGHT, area.height - y) : height;
  return {
    tiles: pictures.map((_, index) => cell(index)),
    add: hasAdd ? { x, y, width: area.width - x, height: addHeight } : null,
    height: isAddAlone ? y + addHeight : rows * (height + GAP) - GAP,
  };
}

/** Rises with the size of a picture that fills `tile`, and falls with what is cropped off it. */
function worth(picture: Size, tile: Size): number {
  const whole = containIn(picture, tile);
  const shown = (whole.width * whole.height) / (tile.width * tile.height);
  return whole.width * whole.height * shown ** 2;
}

/** Shares `area` among a tile for each picture and Add photo, in the columns that show the pictures best. */
export function layoutGrid(pictures: Size[], hasAdd: boolean, area: Size, textScale = 1): GridLayout {
  if (pictures.length === 0)
    return { tiles: [], add: hasAdd ? { x: 0, y: 0, ...area } : null, height: area.height };
  const single = inColumns(1, pictures, hasAdd, area, textScale);
  const others = [2, 3]
    .filter((columns) => share(area.width, columns) >= LEAST_TILE.width)
    .map((columns) => inColumns(columns, pictures, hasAdd, area, textScale));
  const layouts = [single, ...others];
  const fitting = layouts.filter(({ height }) => height < area.height + 1);
  const best = maxBy(fitting, ({ tiles }) => sumBy(pictures, (picture) => worth(picture, tiles[0] ?? area)));
  return best ?? others.at(-1) ?? single;
}

/** The index of the cell under `point`, or else of the nearest. */
export function cellAt(cells: Box[], { x, y }: Point): number {
  const beyond = (at: number, start: number, length: number): number =>
    Math.max(0, start - at, at - start - length);
  const nearest = minBy(cells, (cell) =>
    Math.hypot(beyond(x, cell.x, cell.width), beyond(y, cell.y, cell.height)),
  );
  return nearest ? cells.indexOf(nearest) : 0;
}
