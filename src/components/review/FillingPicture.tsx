import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fillingTile } from '@/rules/review/tilePicture';
import { largeImageOf, smallImageOf } from '@/rules/shared/paths';
import { placedAt } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { knownSize } from '@/utils/size';
import { StampedImage } from './StampedImage';

/** A thumbnail looks soft in a tile wider than this. */
const WIDE_TILE = 240;

/** Fills a parent of this `size`, which clips it, with the part of a photo above its band. */
export function FillingPicture({ photo, size }: { photo: Photo; size: Size }): ReactNode {
  const box = fillingTile(photo, size);
  const isSharp = size.width > WIDE_TILE && photo.stampedPath !== null;
  return (
    <View style={knownSize(photo) ? placedAt(box) : StyleSheet.absoluteFill}>
      <StampedImage photo={photo} area={box} path={smallImageOf(photo)} resizeMode="cover" />
      {isSharp && <StampedImage photo={photo} area={box} path={largeImageOf(photo)} resizeMode="cover" />}
    </View>
  );
}
