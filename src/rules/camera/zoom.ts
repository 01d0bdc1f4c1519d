import clamp from 'lodash/clamp';
import round from 'lodash/round';

/** How a platform turns a zoom of 0 to 1 into magnification. A phone's maximum is hidden, so it is guessed. */
export interface ZoomScale {
  /** Where the buttons stop, from none to the most that is of use. */
  stops: number[];
  /** The zoom that magnifies about `factor` times as much as `zoom`. */
  times: (zoom: number, factor: number) => number;
}

const USUAL_MAXIMUM = 10;
const IOS_MAXIMUM = 100;

export const ZOOM_SCALES = {
  // max(1, zoom × maximum): the first stretch does nothing, and on a 4× camera it is a quarter of the range.
  android: {
    stops: [0, 0.3, 0.4, 0.55, 0.75, 1],
    times(zoom, factor) {
      const magnification = Math.max(1, zoom * USUAL_MAXIMUM) * factor;
      return magnification <= 1 ? 0 : magnification / USUAL_MAXIMUM;
    },
  },
  // maximum ^ zoom, whose upper half is only blur.
  ios: {
    stops: [0, 0.1, 0.2, 0.3, 0.4, 0.5],
    times: (zoom, factor) => zoom + Math.log(factor) / Math.log(IOS_MAXIMUM),
  },
  // A straight line from the camera's least to its most.
  web: {
    stops: [0, 0.1, 0.25, 0.45, 0.7, 1],
    times: (zoom, factor) => ((1 + zoom * (USUAL_MAXIMUM - 1)) * factor - 1) / (USUAL_MAXIMUM - 1),
  },
} satisfies Record<string, ZoomScale>;

export function pinched({ stops, times }: ZoomScale, zoom: number, factor: number): number {
  return round(clamp(times(zoom, factor), 0, Math.max(...stops)), 3);
}

/** The stops on either side of `zoom`, where there are any. */
export function stopsAround({ stops }: ZoomScale, zoom: number): { wider?: number; closer?: number } {
  return { wider: stops.filter((stop) => stop < zoom).at(-1), closer: stops.find((stop) => stop > zoom) };
}
