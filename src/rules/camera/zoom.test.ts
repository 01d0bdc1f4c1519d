import fc from 'fast-check';
import { pinched, ZOOM_SCALES } from './zoom';

test.each(Object.entries(ZOOM_SCALES))('on %s a pinch stays in range and goes its own way', (_, scale) => {
  const most = Math.max(...scale.stops);
  const property = fc.property(fc.array(fc.double({ min: 0.01, max: 100, noNaN: true })), (factors) => {
    factors.reduce((zoom, factor) => {
      const next = pinched(scale, zoom, factor);
      expect(next >= 0 && next <= most).toBe(true);
      if (factor > 1.01 && zoom < most) expect(next).toBeGreaterThan(zoom);
      if (factor < 0.99 && zoom > 0) expect(next).toBeLessThan(zoom);
      return next;
    }, 0);
  });
  fc.assert(property, { seed: 1 });
});
