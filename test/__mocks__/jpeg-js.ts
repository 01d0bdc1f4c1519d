import { imaging } from '../phone/imagingState';
import { pictureIn } from '../phone/picture';
import { pixelsOf } from '../phone/pixels';

// Jest applies this by itself. The fakes' JPEGs hold no pixels, so it draws what they describe.

export function decode(jpeg: Uint8Array) {
  const picture = pictureIn(jpeg);
  if (picture.name === imaging().undecodable) throw new Error('marker was not found');
  return pixelsOf(picture);
}
