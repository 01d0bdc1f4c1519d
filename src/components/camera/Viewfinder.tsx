import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { followFrames } from '@/services/camera/cameraFrame';
import type { Size } from '@/types/geometry.types';

export interface ViewfinderHandle {
  takePicture: () => Promise<string>;
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isFront: boolean;
  isTorchOn: boolean;
  /** The shape of the frames while a picture can be taken, and null when it no longer can. */
  onFrameSize: (frame: Size | null) => void;
  onFailure: () => void;
}

const isAndroid = Platform.OS === 'android';

/** The camera itself. Give it a new `key` to change lens, so that readiness starts over. */
export function Viewfinder({ ref, isFront, isTorchOn, onFrameSize, onFailure }: ViewfinderProps): ReactNode {
  const container = useRef<View>(null);
  const camera = useRef<CameraView>(null);

  useEffect(() => () => onFrameSize(null), [onFrameSize]);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      // skipProcessing saves Android's JPEG as it is, sparing a full-size decode and encode.
      const picture = await camera.current?.takePictureAsync({
        imageType: 'jpg',
        quality: 0.92,
        skipProcessing: isAndroid,
      });
      // iOS resolves without a file when it could not write one.
      if (!picture?.uri) throw new Error('the camera gave no file');
      return picture.uri;
    },
  }));

  return (
    <View ref={container} style={StyleSheet.absoluteFill} aria-hidden>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing={isFront ? 'front' : 'back'}
        enableTorch={isTorchOn}
        ratio="4:3"
        // Android would pick the largest size, up to 200 MP.
        pictureSize={isAndroid ? '4096x3072' : undefined}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => container.current && followFrames(container.current, isFront, onFrameSize)}
        onMountError={onFailure}
      />
    </View>
  );
}
