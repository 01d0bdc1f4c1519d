import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { stageScene } from '@/services/stamp/stampStage';
import { cutOff, jpegOf, pictureIn, type Picture } from './picture';
import { intoCache, phone, requireAlive } from './state';

// expo-image-manipulator and react-native-view-shot.

export const SaveFormat = { JPEG: 'jpeg' };

function held<T extends object>(object: T) {
  phone.heldImages += 1;
  return Object.assign(object, { release: () => void (phone.heldImages -= 1) });
}

async function decode(uri: string): Promise<Picture> {
  await phone.decodeGate;
  await phone.moduleThread;
  requireAlive();
  const { orientation = 1, ...picture } = pictureIn(phone.disk.get(uri));
  if (Math.max(picture.width, picture.height) > 2048) phone.fullSizeDecodes += 1;
  return orientation > 4 ? { ...picture, width: picture.height, height: picture.width } : picture;
}

function imageRef(picture: Picture) {
  async function saveAsync({ compress }: { compress: number }) {
    const bytes = jpegOf({ ...picture, quality: compress });
    const isSpoiled = phone.encodesToSpoil > 0 && phone.encodesToSpoil--;
    if (isSpoiled && Platform.OS === 'ios') throw new Error('Writing image data has failed');
    // Android ignores the result of the encode.
    return {
      uri: intoCache('ImageManipulator', 'jpg', isSpoiled ? cutOff(bytes) : bytes),
      width: picture.width,
      height: picture.height,
    };
  }
  return held({ width: picture.width, height: picture.height, saveAsync });
}

export const ImageManipulator = {
  manipulate(uri: string) {
    let task = decode(uri);
    const context = held({
      resize(size: object) {
        task = task.then((picture) => ({ ...picture, ...size }));
        return context;
      },
      renderAsync: async () => imageRef(await task),
    });
    return context;
  },
};

export async function captureRef(view: any, options: any) {
  const { imageUri, band } = stageScene.get()!;
  const isIos = Platform.OS === 'ios';
  if (!isIos && view.props.collapsable !== false) throw new Error('Failed to capture view snapshot');
  if (options.format !== 'jpg') return intoCache('ViewShot', 'png', new Uint8Array(8));
  const photo = pictureIn(phone.disk.get(imageUri));
  const isSharp = Math.round(StyleSheet.flatten(view.props.style).width * PixelRatio.get()) >= photo.width;
  const pixels = (length: number) => (isIos ? Math.ceil(length * PixelRatio.get()) : length);
  const uri = intoCache(
    'ViewShot',
    'jpg',
    jpegOf({
      name: isIos && !options.useRenderInContext ? 'blank' : isSharp ? photo.name : 'blurred',
      width: pixels(options.width),
      height: pixels(options.height),
      bands: [...(photo.bands ?? []), band.texts.map(({ text }) => text).join('|')],
      quality: options.quality,
    }),
  );
  return isIos ? uri.replace('file://', '') : uri;
}

export function releaseCapture(capture: string) {
  phone.disk.delete(Platform.OS === 'ios' ? `file://${capture}` : capture);
}
