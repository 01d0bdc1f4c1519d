import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PICTURE_QUALITY, PICTURE_SIZE } from '@/constants/camera';
import type { CameraFeed, ViewfinderProps } from '@/types/camera.types';

const isAndroid = Platform.OS === 'android';
const REAR: CameraFeed = { canZoom: true, flashes: ['off', 'auto', 'on', 'torch'] };
const FRONT: CameraFeed = { ...REAR, flashes: ['off', 'screen'] };

/** The camera itself. */
export function Viewfinder({ ref, isFront, flash, zoom, onFeed, onFailure }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [readyLens, setReadyLens] = useState<string>();
  const facing = isFront ? 'front' : 'back';
  const isReady = readyLens === facing;

  useEffect(() => () => onFeed(null), [onFeed, facing]);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      // skipProcessing saves Android's JPEG as it is, sparing a full-size decode and encode.
      const picture = await camera.current?.takePictureAsync({
        quality: PICTURE_QUALITY,
        skipProcessing: isAndroid,
      });
      // iOS resolves without a file when it could not write one.
      if (!picture?.uri) throw new Error('the camera gave no file');
      return picture.uri;
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <CameraView
        // iOS reports ready once for each view. On Android, removing a view unbinds its successor's camera too.
        key={isAndroid ? 'both' : facing}
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing={facing}
        flash={flash === 'torch' ? 'off' : flash}
        // iOS changes its format after taking the first settings, which can reset the torch and the zoom.
        enableTorch={isReady && flash === 'torch'}
        zoom={isReady ? zoom : 0}
        ratio="4:3"
        pictureSize={isAndroid ? `${PICTURE_SIZE.width}x${PICTURE_SIZE.height}` : undefined}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => {
          setReadyLens(facing);
          onFeed(isFront ? FRONT : REAR);
        }}
        onMountError={onFailure}
      />
    </View>
  );
}
