import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import type { Luma } from '@/types/stamp.types';
import { shrinkSteps, shrinkToEdge } from '@/utils/size';

const SAMPLE_EDGE_PX = 400;

/** The sizes by which every platform shrinks a photo for the check. An exact halving comes last. */
export function sampleSteps(size: Size): Size[] {
  return [...shrinkSteps(size, 2 * SAMPLE_EDGE_PX), shrinkToEdge(size, SAMPLE_EDGE_PX)];
}

function medianOf({ values }: Luma): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < values.length; at += 1) counts[values[at]!]! += 1;
  let level = 0;
  for (let below = counts[0]!; 2 * below < values.length; below += counts[level]!) level += 1;
  return level;
}

function reblurLoss({ width, height, values }: Luma, step: number): number | null {
  let total = 0;
  let lost = 0;
  for (let y = 5; y < height - 5; y += 3) {
    for (let at = y * width + 5, end = (y + 1) * width - 5; at < end; at += 1) {
      const change = Math.abs(values[at]! - values[at - step]!);
      if (change < 3) continue;
      total += change;
      lost += Math.max(0, change - Math.abs(values[at + 4 * step]! - values[at - 5 * step]!) / 9);
    }
  }
  return total < values.length / 100 ? null : lost / total;
}

export function measureQuality(luma: Luma): PhotoQuality {
  const losses = [1, luma.width - 1, luma.width, luma.width + 1].flatMap(
    (step) => reblurLoss(luma, step) ?? [],
  );
  return { brightness: medianOf(luma), sharpness: losses.length > 0 ? Math.min(...losses) : null };
}
