import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';
import { smallImageOf } from '@/rules/shared/paths';
import { palette } from '@/theme/colors';
import type { Photo } from '@/types/photo.types';

/** The whole photo, uncropped, whatever its shape. */
export function Thumbnail({ photo, style }: { photo: Photo; style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <StoredImage path={smallImageOf(photo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.scrim },
});
