import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { StoredImage } from '@/components/shared/StoredImage';
import { madeImageOf } from '@/rules/shared/paths';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

/** An icon stands in until there is a small file: decoding the original would slow the next shot down. */
export function ShotThumbnail({ photo, size }: { photo: Photo; size: number }): ReactNode {
  const path = madeImageOf(photo);
  return (
    <View style={[styles.box, { width: size, height: size }]}>
      <Icon name="image" color="detail" />
      {path && <StoredImage path={path} resizeMode="cover" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.navy,
  },
});
