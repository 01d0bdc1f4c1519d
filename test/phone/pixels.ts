import memoize from 'lodash/memoize';
import type { Picture } from './picture';

// A few pixels, whatever the picture's size, since the model test makes thousands of stamps.
const SIDE = 24;

const checks = (x: number, y: number) => ((x >> 2) + (y >> 2)) % 2;
const wave = (at: number) => Math.sin((2 * Math.PI * at) / SIDE);

/** A scene looks as its name says: `shoot(app, 'blurred gate')`. Any other name is sharp and well lit. */
const LOOKS: Record<string, (x: number, y: number) => number> = {
  blank: () => 0,
  'box under band': (x) => (x % 4 ? 30 : 255),
  blurred: (x, y) => 128 + 50 * (wave(x) + wave(y)),
  dark: (x, y) => 4 + 12 * checks(x, y),
  sharp: (x, y) => 70 + 120 * checks(x, y),
};

const draw = memoize(
  (look: string, hasBand: boolean) => {
    const data = new Uint8Array(3 * SIDE * SIDE).map((_, at) => {
      const [x, y] = [Math.floor(at / 3) % SIDE, Math.floor(at / 3 / SIDE)];
      const level = LOOKS[look](x, y);
      return hasBand && y >= 0.78 * SIDE ? 30 + 0.2 * level : level;
    });
    return { width: SIDE, height: SIDE, data };
  },
  (look, hasBand) => `${look} ${hasBand}`,
);

export const pixelsOf = ({ name, bands }: Picture) =>
  draw(Object.keys(LOOKS).find((look) => name.includes(look)) ?? 'sharp', Boolean(bands?.length));
