import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';
import { cleanImageOf } from '@/rules/shared/paths';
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
  // The screen stays upright, so a shot that was taken with the phone on its side is turned to match.
  const isTurned = photo.width !== null && photo.width > (photo.height ?? 0) && frame.width < frame.height;
  const size = isTurned ? { width: frame.height, height: frame.width } : frame;
  const transform = [{ scaleX: isMirrored ? -1 : 1 }, { rotate: isTurned ? '90deg' : '0deg' }];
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
