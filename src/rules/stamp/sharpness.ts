import clamp from 'lodash/clamp';
import type { Luma } from '@/types/stamp.types';

// A sharp edge makes its whole change within one pixel; a blurred one spreads it over several. Comparing the
// change over one pixel with that over seven therefore measures focus, whatever the scene's contrast. Shake
// smears one direction only, so four are measured and the worst counts.

const [BEHIND, AHEAD] = [4, 3];
const SPAN = BEHIND + AHEAD;
/** Nearer to the border, an edge may show over seven pixels while its steep part lies outside what is read. */
const RIM = BEHIND + 2;
/** Levels of change that a sensor's noise explains. */
const NOISE = 3;
/** One pixel in five is read, on a slanted lattice that crosses every row, column and diagonal. */
const STRIDE = 5;
/** Walls, skies and shadows change by less than this share of the scene's brightness. */
const PLAIN_CONTRAST = 0.055;
const CONTRAST_RANGE = [40, 140] as const;

/** `along` and `across` are steps through `values`, at right angles. Null without an edge to judge by. */
function sharpnessAlong(
  { width, height, values }: Luma,
  along: number,
  across: number,
  plainChange: number,
): number | null {
  const { abs } = Math;
  let [count, contrast, steep, spread, detail, fineDetail] = [0, 0, 0, 0, 0, 0];
  for (let y = BEHIND; y < height - BEHIND; y += 1) {
    for (let x = BEHIND + ((2 * y) % STRIDE); x < width - BEHIND; x += STRIDE) {
      const at = y * width + x;
      count += 1;
      const near = abs(values[at]! - values[at - along]!);
      const far = abs(values[at + AHEAD * along]! - values[at - BEHIND * along]!);
      if (near > NOISE) {
        detail += near - NOISE;
        if (near - NOISE > far / SPAN) fineDetail += near - NOISE - far / SPAN;
      }
      // Even a sharp edge looks soft when it is crossed at a slant.
      const slope = abs(values[at + 2 * along]! - values[at - 2 * along]!);
      if (slope <= NOISE || slope < abs(values[at + 2 * across]! - values[at - 2 * across]!)) continue;
      steep += near * near * near * near;
      if (x < RIM || y < RIM || x >= width - RIM || y >= height - RIM) continue;
      contrast += far * far;
      spread += far * far * far * far;
    }
  }
  if (contrast <= count * plainChange ** 2) return null;
  // Fourth powers let the strongest edges decide, so a sharp subject outweighs a soft background.
  const edges = Math.min(1, (steep / spread) ** 0.25);
  // The share of all detail that a further blur would wipe out (Crété et al., 2007). It speaks for textures.
  const texture = detail > 0 ? fineDetail / detail : 0;
  return Math.sqrt(edges * texture);
}

/** From 0, smeared, to 1. Null for a scene with no detail to judge by. */
export function sharpnessOf(luma: Luma, medianLevel: number): number | null {
  const plainChange = PLAIN_CONTRAST * clamp(medianLevel, ...CONTRAST_RANGE);
  const { width } = luma;
  const directions = [
    [1, width],
    [width, 1],
    [width + 1, width - 1],
    [width - 1, width + 1],
  ] as const;
  const measured = directions.flatMap(
    ([along, across]) => sharpnessAlong(luma, along, across, plainChange) ?? [],
  );
  return measured.length > 0 ? Math.min(...measured) : null;
}
