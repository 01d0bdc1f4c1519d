import { PHONE_FRAME } from '@/constants/limits';
import { markedSize } from '@/rules/stamp/marks';
import { BAND_SHARE } from '@/rules/stamp/stampBand';
import type { Box, Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';

/** What a tile shows of a photo: all above the band, whose text would be too small to read. */
export function aboveBand(photo: Photo): Size {
  const { width, height } = markedSize(photo) ?? PHONE_FRAME;
  return { width, height: height * (1 - BAND_SHARE) };
}

/** Where the whole photo lies when its part above the band fills `tile`. */
export function fillingTile(photo: Photo, tile: Size): Box {
  const shown = aboveBand(photo);
  const scale = Math.max(tile.width / shown.width, tile.height / shown.height);
  const [width, height] = [shown.width * scale, shown.height * scale];
  return {
    x: (tile.width - width) / 2,
    y: (tile.height - height) / 2,
    width,
    height: height / (1 - BAND_SHARE),
  };
}
