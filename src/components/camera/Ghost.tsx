import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';
import { ghostTurns } from '@/rules/camera/ghost';
import { cleanImageOf } from '@/rules/shared/paths';
import { turnedSize } from '@/rules/stamp/marks';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';

/** The old shot, faint, for framing its retake. It lies over the camera and cannot reach the image. */
export function Ghost({
  photo,
  frame,
  isMirrored,
}: {
  photo: Photo;
  frame: Size;
  isMirrored: boolean;
}): ReactNode {
  const turns = ghostTurns(photo, frame);
  const size = turnedSize(frame, turns);
  const transform = [{ scaleX: isMirrored ? -1 : 1 }, { rotate: `${90 * turns}deg` }];
  return (
    <View style={styles.layer}>
      <View style={[size, { transform }]}>
        <StoredImage path={cleanImageOf(photo)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.3,
    pointerEvents: 'none',
  },
});
