import type { View } from 'react-native';
import type { Size } from '@/types/geometry.types';

/** expo-camera reports ready before its video has data, and mirrors any camera of unknown facing. */
export function followFrames(container: View, isMirrored: boolean, onFrameSize: (frame: Size) => void): void {
  const video = (container as unknown as HTMLElement).querySelector('video');
  if (!video) return;

  video.oncanplaythrough = video.onresize = () => {
    if (video.isConnected && video.readyState === video.HAVE_ENOUGH_DATA) {
      video.style.transform = isMirrored ? 'scaleX(-1)' : 'none';
      onFrameSize({ width: video.videoWidth, height: video.videoHeight });
    }
  };
}
