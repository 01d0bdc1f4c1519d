import { Platform } from 'react-native';
import { imaging } from './imagingState';
import { intoCache, permissionResponse, lacksRoomFor, phone, storageStep } from './state';

// expo-print, expo-sharing and expo-media-library.

export async function printToFileAsync({ html, width = 612, height = 792, textZoom }: any) {
  if (phone.printMishap === 'hang') return new Promise(() => {});
  if (phone.printMishap === 'noFile') return {};
  if (lacksRoomFor(html.length)) throw new Error('An error occured while writing the PDF data');
  phone.printed.push({ html, width, height, textZoom });
  imaging().sent.push(Buffer.from(html));
  const pdf = `%PDF-1.4\n${html}${phone.printMishap === 'cutOff' ? '' : '\n%%EOF\n'}`;
  return { uri: intoCache('Print', 'pdf', new Uint8Array(Buffer.from(pdf))), numberOfPages: 1 };
}

export async function shareAsync(uri: string, options: object) {
  if (phone.isSharing && Platform.OS === 'android')
    throw new Error('Another share request is being processed now');
  if (!phone.disk.has(uri)) throw new Error('Not allowed to read file under given URL');
  phone.shared.push({ uri, options });
  imaging().sent.push(phone.disk.get(uri)!);
  phone.isSharing = true;
  await new Promise((resolve) => setTimeout(resolve, 2_000));
  phone.isSharing = false;
}

const galleryPermission =
  (ask: boolean) =>
  async (writeOnly = false, granular?: string[]) => {
    if (!writeOnly || (Platform.OS === 'android' && granular?.length !== 0)) {
      throw new Error('Reading the gallery is not declared');
    }
    return permissionResponse('gallery', ask);
  };
export const getPermissionsAsync = galleryPermission(false);
export const requestPermissionsAsync = galleryPermission(true);

export const Asset = {
  async create(uri: string) {
    if (phone.permissions.gallery !== 'granted') throw new Error('Missing write permission');
    if (!uri.endsWith('.jpg') || !phone.disk.has(uri)) throw new Error('Unsupported media');
    storageStep('add to gallery');
    imaging().sent.push(phone.disk.get(uri)!);
    return { id: `asset-${phone.gallery.push(phone.disk.get(uri)!)}` };
  },
};
