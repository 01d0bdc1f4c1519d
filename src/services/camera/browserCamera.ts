import { PICTURE_QUALITY, PICTURE_SIZE } from '@/constants/camera';
import { bestEffort } from '@/services/shared/errorLog';
import type { CameraFeed, CameraSettings, Flash } from '@/types/camera.types';
import type { Size } from '@/types/geometry.types';

// expo-camera asks a browser for no size, so it gets 640×480, and does not tell what the camera can do.

interface Abilities {
  zoom?: { min: number; max: number };
  torch?: boolean;
}

/** For the exposure to follow the light. */
const FLASH_MS = 500;

/** Firefox before 132 tells none. */
const abilitiesOf = (track: MediaStreamTrack): Abilities => (track.getCapabilities?.() ?? {}) as Abilities;

/** The camera's own size that is nearest to 12 MP. Without `resizeMode`, a browser would crop to that shape. */
export async function openCamera(isFront: boolean): Promise<MediaStreamTrack> {
  const video = { facingMode: isFront ? 'user' : 'environment', ...PICTURE_SIZE, resizeMode: 'none' };
  const [track] = (await navigator.mediaDevices.getUserMedia({ video })).getVideoTracks();
  if (!track) throw new Error('the camera gave no video');
  return track;
}

export function feedOf(track: MediaStreamTrack, shape: Size, isFront: boolean): CameraFeed {
  const { zoom, torch } = abilitiesOf(track);
  const rear: Flash[] = torch ? ['off', 'on', 'torch'] : ['off'];
  return {
    shape,
    canZoom: zoom !== undefined && zoom.max > zoom.min,
    flashes: isFront ? ['off', 'screen'] : rear,
  };
}

export async function adjustCamera(track: MediaStreamTrack, zoom: number, isLit: boolean): Promise<void> {
  const { zoom: range, torch } = abilitiesOf(track);
  const wanted = {
    ...(range && { zoom: range.min + zoom * (range.max - range.min) }),
    ...(torch && { torch: isLit }),
  };
  if (range || torch) await track.applyConstraints({ advanced: [wanted as MediaTrackConstraintSet] });
}

/** A browser takes several times as long to fetch megabytes from a data URL as from a blob. */
function asObjectUrl(dataUrl: string): string {
  const text = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return URL.createObjectURL(new Blob([bytes]));
}

function frameOf(video: HTMLVideoElement): string {
  const { videoWidth: width, videoHeight: height } = video;
  const scale = Math.min(1, Math.sqrt((PICTURE_SIZE.width * PICTURE_SIZE.height) / (width * height)));
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: Math.round(width * scale), height: Math.round(height * scale) });
  canvas.getContext('2d', { alpha: false })?.drawImage(video, 0, 0, canvas.width, canvas.height);
  // toBlob encodes only while the page is idle, which a run of shots does not let it be.
  const picture = canvas.toDataURL('image/jpeg', PICTURE_QUALITY);
  // Frees its 50 MB now. Safari refuses new canvases while old ones wait to be collected.
  canvas.width = 0;
  return asObjectUrl(picture);
}

/** A browser has no flash that it can fire, so the torch or a white screen is lit for the shot. */
async function light(track: MediaStreamTrack, { flash, zoom }: CameraSettings): Promise<() => unknown> {
  if (flash === 'on') {
    await adjustCamera(track, zoom, true);
    return () => adjustCamera(track, zoom, false);
  }
  const sheet = document.body.appendChild(document.createElement('div'));
  sheet.style.cssText = 'position: fixed; inset: 0; background: white';
  return () => sheet.remove();
}

export async function takePicture(
  video: HTMLVideoElement,
  track: MediaStreamTrack,
  settings: CameraSettings,
): Promise<string> {
  if (settings.flash !== 'on' && settings.flash !== 'screen') return frameOf(video);
  const putOut = await light(track, settings);
  try {
    await new Promise((resolve) => setTimeout(resolve, FLASH_MS));
    if (track.readyState === 'ended') throw new Error('the camera is closed');
    return frameOf(video);
  } finally {
    bestEffort('put out the flash', Promise.resolve(putOut()));
  }
}
