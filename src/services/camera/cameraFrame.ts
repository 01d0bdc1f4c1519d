import type { View } from 'react-native';
import { PHONE_FRAME } from '@/constants/limits';
import type { Size } from '@/types/geometry.types';

/** Call when the camera reports ready. Tells the shape of its frames once a picture can be taken. */
export function followFrames(
  _container: View,
  _isMirrored: boolean,
  onFrameSize: (frame: Size) => void,
): void {
  onFrameSize(PHONE_FRAME);
}
