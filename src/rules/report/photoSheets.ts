import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { Photo } from '@/types/photo.types';
import type { ReportContent, ReportPhoto } from '@/types/report.types';
import { containIn } from '@/utils/size';
import { BODY, type Drawing, type Sheet, type TextLine } from './page';
import { photoText } from './photoText';
import { signatureBlock, signatureHeight } from './signatureBlock';
import { fitLines, heightOf, setLines } from './textBlock';

const GAP = 8;
const CAPTION_GAP = 3;
const TEXT_BELOW = { width: BODY.width, height: 130 };
/** Its height is the least that an upright photo gets. */
const TEXT_BESIDE = { width: 225, height: 220 };
const UPRIGHT_WIDTH = BODY.width - TEXT_BESIDE.width - GAP;

/** A photo with its text, which goes below a wide one and beside an upright one. */
interface Block extends ReportPhoto {
  isWide: boolean;
  lines: TextLine[];
}

function blockOf(shot: ReportPhoto, visitPhotos: Photo[]): Block {
  const isWide = shot.width > shot.height;
  const lines = fitLines(photoText(shot.photo, visitPhotos, isWide), isWide ? TEXT_BELOW : TEXT_BESIDE);
  return { ...shot, isWide, lines };
}

const heightAt = ({ width, height }: Block, shownWidth: number): number => (shownWidth * height) / width;
const textBelow = ({ lines }: Block): number => CAPTION_GAP + heightOf(lines);

/** Wide photos take the page's width, or as much of it as `room` allows. Upright ones share what is left. */
function heightsOf(blocks: Block[], room: number): number[] {
  const [wide, upright] = partition(blocks, 'isWide');
  const forPhotos = room - sumBy(wide, textBelow);
  const wanted = sumBy(wide, (block) => heightAt(block, BODY.width));
  const forWide = Math.min(wanted, forPhotos - upright.length * TEXT_BESIDE.height);
  return blocks.map((block) => {
    if (block.isWide) return (heightAt(block, BODY.width) * forWide) / wanted + textBelow(block);
    const needed = Math.max(heightAt(block, UPRIGHT_WIDTH), heightOf(block.lines));
    return Math.min(needed, (forPhotos - forWide) / upright.length);
  });
}

function drawingsOf(block: Block, y: number, height: number): Drawing[] {
  const { source, lines } = block;
  if (!block.isWide) {
    const size = containIn(block, { width: UPRIGHT_WIDTH, height });
    return [
      { kind: 'photo', source, x: BODY.x, y, ...size },
      ...setLines(lines, BODY.x + size.width + GAP, y),
    ];
  }
  const size = containIn(block, { width: BODY.width, height: height - textBelow(block) });
  return [
    { kind: 'photo', source, x: BODY.x, y, ...size },
    ...setLines(lines, BODY.x, y + size.height + CAPTION_GAP),
  ];
}

/** Two photos to a sheet. The signature shares the report's last one, so it never stands on a page alone. */
export function photoSheets(content: ReportContent): Sheet[] {
  const visitPhotos = content.photos.map(({ photo }) => photo);
  const blocks = content.photos.map((shot) => blockOf(shot, visitPhotos));
  return chunk(blocks, 2).map((pair, index, pairs) => {
    const isLast = index === pairs.length - 1 && !content.history?.pairs.length;
    const reserved = (pair.length - 1) * GAP + (isLast ? GAP + signatureHeight(content) : 0);
    const heights = heightsOf(pair, BODY.height - reserved);
    const topOf = (position: number): number => BODY.y + sum(heights.slice(0, position)) + position * GAP;
    return [
      ...pair.flatMap((block, position) => drawingsOf(block, topOf(position), heights[position] ?? 0)),
      ...(isLast ? signatureBlock(content, topOf(pair.length)) : []),
    ];
  });
}
