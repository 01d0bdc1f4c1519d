import range from 'lodash/range';
import createCode from 'qrcode-generator';
import type { Photo } from '@/types/photo.types';
import type { LatLon } from '@/types/place.types';
import { BODY, INK, type Drawing } from './page';
import { siteOf } from './siteRows';
import { heightOf, setLines, wrapLines } from './textBlock';

/** Any address fits 25 squares a side, so each is four dots of a 100 dpi print. */
export const CODE_SIDE = 72;
/** A scanner needs four squares of white around the code. */
export const CODE_MARGIN = 12;
const CAPTION_WIDTH = 78;

/** RFC 5870, with the six decimals that the report prints. */
const geoAddress = ({ lat, lon }: LatLon): string => `geo:${lat.toFixed(6)},${lon.toFixed(6)}`;

/** One shape, since separate squares would print with seams between them. */
function codeShape(text: string, x: number, y: number): Drawing {
  const code = createCode(0, 'M');
  code.addData(text);
  code.make();
  const places = range(code.getModuleCount());
  const squares = places.flatMap((row) =>
    places.filter((column) => code.isDark(row, column)).map((column) => `M${column} ${row}h1v1h-1z`),
  );
  return { kind: 'shape', path: squares.join(''), x, y, scale: CODE_SIDE / places.length };
}

/** The QR code of page 1's site coordinates, at the top right. Nothing if there are none. */
export function siteCode(photos: Photo[]): Drawing[] {
  const site = siteOf(photos);
  if (!site) return [];
  const x = BODY.x + BODY.width - CODE_SIDE;
  const caption = site.isFlagged
    ? { text: 'Scan for the site (flagged)', color: INK.flag }
    : { text: 'Scan for the site', color: INK.muted };
  const lines = wrapLines({ ...caption, size: 9 }, CAPTION_WIDTH);
  return [
    codeShape(geoAddress(site.point), x, BODY.y),
    ...setLines(lines, x - CODE_MARGIN - CAPTION_WIDTH, BODY.y + CODE_SIDE - heightOf(lines)),
  ];
}
