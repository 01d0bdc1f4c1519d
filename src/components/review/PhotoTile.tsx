import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Tappable } from '@/components/shared/Tappable';
import { Warning } from '@/components/shared/Warning';
import { isLost, progressText, withFailure } from '@/rules/stamp/photoStatus';
import { briefText } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampFailure } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';
import { FillingPicture } from './FillingPicture';

// The words lie over the picture, so they follow large text only part of the way. Preview has them in full.
export const TILE_TEXT = { maxFontSizeMultiplier: 1.5 };

interface PhotoTileProps {
  photo: Photo;
  size: Size;
  warnings: PhotoWarning[];
  failure?: StampFailure;
  onOpen: () => void;
  /** Absent when the visit is finalized. */
  onRetake?: () => void;
}

export function PhotoTile({ photo, size, warnings, failure, onOpen, onRetake }: PhotoTileProps): ReactNode {
  const texts = withFailure(warnings, failure).map(({ text }) => text);
  const progress = progressText(photo, failure);
  const caption = photo.caption ?? (onRetake ? 'Add caption' : 'No caption');
  const name = [`Photo ${photo.slot}`, photo.caption, briefText(photo), progress, ...texts]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.tile}>
      <Tappable testID={`photo-tile-${photo.slot}`} aria-label={name} style={styles.fill} onPress={onOpen}>
        <FillingPicture photo={photo} size={size} />
        <View style={styles.badges}>
          <Pill tone="white" {...TILE_TEXT}>
            {photo.slot}
          </Pill>
          {progress && (
            <Pill tone="detail" {...TILE_TEXT}>
              {progress}
            </Pill>
          )}
        </View>
        <View style={styles.words}>
          {(photo.caption || !texts[0]) && (
            <Label size={13} color={photo.caption ? 'white' : 'muted'} numberOfLines={1} {...TILE_TEXT}>
              {caption}
            </Label>
          )}
          {texts[0] && (
            <Warning
              size={12}
              text={texts[0] + (texts.length > 1 ? `, +${texts.length - 1} more` : '')}
              {...TILE_TEXT}
            />
          )}
        </View>
      </Tappable>
      {isLost(failure) && onRetake && (
        <Button label="Retake" kind="main" style={styles.retake} onPress={onRetake} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: palette.card },
  fill: { flex: 1, justifyContent: 'flex-end' },
  badges: { position: 'absolute', top: 5, left: 5, right: 5, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  words: { paddingHorizontal: 8, paddingVertical: 4, backgroundColor: palette.band },
  retake: { position: 'absolute', top: 6, right: 6 },
});
