import { PixelRatio, Platform, StyleSheet } from 'react-native';
import type { Box } from '@/types/geometry.types';
import { imaging } from './imagingState';
import { covers, cutOff, jpegOf, pictureIn, type Picture } from './picture';
import { drawingOf, type Drawing } from './stage';
import { intoCache, phone, requireAlive } from './state';

// expo-image-manipulator and react-native-view-shot.

export const SaveFormat = { JPEG: 'jpeg' };

function held<T extends object>(object: T) {
  phone.heldImages += 1;
  const result = Object.assign(object, {
    isReleased: false,
    release() {
      phone.heldImages -= 1;
      result.isReleased = true;
    },
  });
  return result;
}

function decode(uri: string): Picture {
  const { orientation = 1, ...picture } = pictureIn(phone.disk.get(uri));
  imaging().decodes.push(picture);
  if (Math.max(picture.width, picture.height) > 2048) phone.fullSizeDecodes += 1;
  return orientation > 4 ? { ...picture, width: picture.height, height: picture.width } : picture;
}

function encode(picture: Picture) {
  imaging().encodes.push(picture);
  return jpegOf(picture, phone.scene.name === 'large' ? (picture.width * picture.height) >> 2 : undefined);
}

/** A part that lies in a drawn box shows that box, and nothing of the scene. */
function partOf({ boxes = [], bands, ...picture }: Picture, part: Box): Picture {
  const { width, height } = part;
  const [across, down] = [picture.width, picture.height];
  const shares = { x: part.x / across, y: part.y / down, width: width / across, height: height / down };
  if (!boxes.some((box) => covers(box, shares))) return { ...picture, width, height };
  return { name: bands?.length && shares.y > 0.779 ? 'box under band' : 'blank', width, height };
}

function imageRef(picture: Picture) {
  async function saveAsync({ compress }: { compress: number }) {
    if (image.isReleased) throw new Error('Cannot use shared object that was already released');
    await phone.moduleThread;
    const bytes = encode({ ...picture, quality: compress });
    const isSpoiled = phone.encodesToSpoil > 0 && phone.encodesToSpoil--;
    if (isSpoiled && Platform.OS === 'ios') throw new Error('Writing image data has failed');
    // Android ignores the result of the encode.
    return { uri: intoCache('ImageManipulator', 'jpg', isSpoiled ? cutOff(bytes) : bytes) };
  }
  const image = held({ picture, width: picture.width, height: picture.height, saveAsync });
  return image as typeof image & { isReleased: boolean };
}

export const ImageManipulator = {
  manipulate(source: string | { picture: Picture; isReleased: boolean }) {
    if (typeof source !== 'string' && source.isReleased) {
      throw new Error('Cannot use shared object that was already released');
    }
    const edits: ((picture: Picture) => Picture)[] = [];
    const edit = (change: (picture: Picture) => Picture) => (edits.push(change), context);
    const context: object = held({
      resize: ({ width, height }: Picture) =>
        edit((picture) => {
          // Android's bilinear scaling skips pixels when it more than halves.
          const skips = Platform.OS === 'android' && picture.width > 2 * width + 1;
          return { ...picture, width, height, name: skips ? 'aliased' : picture.name };
        }),
      rotate: (degrees: number) =>
        edit(({ width, height, ...picture }) => ({
          ...picture,
          ...(degrees % 180 ? { width: height, height: width } : { width, height }),
          turns: degrees / 90,
        })),
      crop: ({ originX, originY, width, height }: Picture & { originX: number; originY: number }) =>
        edit((picture) => {
          if (originX + width > picture.width || originY + height > picture.height)
            throw new Error('Invalid crop options');
          return partOf(picture, { x: originX, y: originY, width, height });
        }),
      async renderAsync() {
        if (typeof source === 'string') await phone.decodeGate;
        await phone.moduleThread;
        requireAlive();
        const picture = typeof source === 'string' ? decode(source) : source.picture;
        return imageRef(edits.reduce((result, change) => change(result), picture));
      },
    });
    return context;
  },
};

/** `view` is the mounted stage, or the stand-in of a test without screens, which brings its `drawing`. */
export async function captureRef(view: { props: any; drawing?: Drawing }, options: any) {
  const isIos = Platform.OS === 'ios';
  if (!isIos && view.props.collapsable !== false) throw new Error('Failed to capture view snapshot');
  if (options.format !== 'jpg') return intoCache('ViewShot', 'png', new Uint8Array(8));
  const missing = isIos && !options.useRenderInContext ? 'both' : imaging().captureMishaps.shift();
  const { imageUri, bandText, ...marks } = view.drawing ?? drawingOf(view);
  const photo = imageUri && missing !== 'photo' && missing !== 'both' ? decode(imageUri) : null;
  const band = bandText && missing !== 'band' && missing !== 'both' ? [bandText] : [];
  const viewWidth = Math.round(StyleSheet.flatten(view.props.style).width * PixelRatio.get());
  const pixels = (length: number) => (isIos ? Math.ceil(length * PixelRatio.get()) : length);
  const bytes = encode({
    name: !photo ? 'blank' : viewWidth >= photo.width ? photo.name : 'enlarged',
    width: pixels(options.width),
    height: pixels(options.height),
    bands: [...(photo?.bands ?? []), ...band],
    quality: options.quality,
    turns: photo?.turns,
    ...(missing !== 'marks' && marks),
  });
  const uri = intoCache('ViewShot', 'jpg', bytes);
  return isIos ? uri.replace('file://', '') : uri;
}

export function releaseCapture(capture: string) {
  phone.disk.delete(Platform.OS === 'ios' ? `file://${capture}` : capture);
}
