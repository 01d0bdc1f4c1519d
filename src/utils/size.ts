import type { Size } from '@/types/geometry.types';

/** A photo has no size until it is stamped. */
export function knownSize({ width, height }: Record<keyof Size, number | null>): Size | null {
  return width && height ? { width, height } : null;
}

/** The largest size of the same shape that fits in `frame`. */
export function containIn(shape: Size, frame: Size): Size {
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

export function onItsSide({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** A photo's box in full screen. A landscape one gets a quarter turn where that shows it larger. */
export function fullScreenFit(shape: Size, frame: Size): { size: Size; turns: 0 | 1 } {
  const turns = shape.width > shape.height && frame.height > frame.width ? 1 : 0;
  return { size: containIn(turns ? onItsSide(shape) : shape, frame), turns };
}

/** Whole pixels with the longest edge at most `edge`, never enlarged. */
export function shrinkToEdge(size: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The sizes to pass on the way to `shrinkToEdge`. Bilinear scaling skips pixels when it more than halves. */
export function shrinkSteps(size: Size, edge: number): Size[] {
  const steps: Size[] = [];
  for (let reached = Math.max(size.width, size.height); reached > edge;) {
    reached = Math.max(edge, Math.ceil(reached / 2));
    steps.push(shrinkToEdge(size, reached));
  }
  return steps;
}
