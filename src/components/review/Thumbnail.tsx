import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { StoredImage } from '@/components/shared/StoredImage';
import { smallImageOf } from '@/rules/paths';
import { palette } from '@/theme/colors';
import type { Photo } from '@/types/photo.types';

/** The whole photo, whatever its shape, on a dim enlargement of itself. */
export function Thumbnail({ photo, style }: { photo: Photo; style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {photo.thumbPath && (
        <StoredImage path={smallImageOf(photo)} resizeMode="cover" style={styles.backdrop} />
      )}
      <StoredImage path={smallImageOf(photo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.black },
  backdrop: { opacity: 0.3 },
});
