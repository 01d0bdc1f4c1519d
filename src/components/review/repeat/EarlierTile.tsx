import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_TEXT } from '@/components/review/PhotoTile';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { fillingTile } from '@/rules/review/tilePicture';
import { captureMoment, formatDay } from '@/rules/shared/time';
import { palette } from '@/theme/colors';
import { placedAt, RADIUS } from '@/theme/metrics';
import type { Box } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { EarlierImage } from './EarlierImage';

interface EarlierTileProps {
  photo: Photo;
  box: Box;
  onRepeat: () => void;
}

/** A photo of the last visit that is still to be repeated. It is faded, dated and dashed like Add photo, and has no number. */
export function EarlierTile({ photo, box, onRepeat }: EarlierTileProps): ReactNode {
  const day = formatDay(captureMoment(photo));
  return (
    <Tappable
      testID="earlier-tile"
      aria-label={[`Repeat the last visit's photo of ${day}`, photo.caption].filter(Boolean).join(', ')}
      style={[styles.tile, placedAt(box)]}
      onPress={onRepeat}
    >
      <View style={placedAt(fillingTile(photo, box))}>
        <EarlierImage photo={photo} />
      </View>
      <View style={styles.veil} />
      <View style={styles.middle}>
        <Icon name="photo-camera" size={28} />
      </View>
      <View style={styles.words}>
        {photo.caption && (
          <Label size={13} numberOfLines={1} {...TILE_TEXT}>
            {photo.caption}
          </Label>
        )}
        <Label size={12} color="detail" {...TILE_TEXT}>
          {`Last visit, ${day}`}
        </Label>
      </View>
      <View style={styles.edge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: RADIUS },
  veil: { position: 'absolute', inset: 0, opacity: 0.55, backgroundColor: palette.navy },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  words: { paddingHorizontal: 8, paddingVertical: 4, backgroundColor: palette.band },
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.detail,
  },
});
