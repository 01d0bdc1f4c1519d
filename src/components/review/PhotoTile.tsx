import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Tappable } from '@/components/shared/Tappable';
import { Warning } from '@/components/shared/Warning';
import type { PhotoWarning } from '@/rules/review/photoWarnings';
import { isLost, progressText, withFailure } from '@/rules/stamp/photoStatus';
import { briefText } from '@/rules/stamp/stampText';
import { cardStyle } from '@/theme/metrics';
import type { Photo, StampFailure } from '@/types/photo.types';
import { Thumbnail } from './Thumbnail';

interface PhotoTileProps {
  photo: Photo;
  warnings: PhotoWarning[];
  failure?: StampFailure;
  onOpen: () => void;
  /** Absent when the visit is finalized. */
  onRetake?: () => void;
}

export function PhotoTile({ photo, warnings, failure, onOpen, onRetake }: PhotoTileProps): ReactNode {
  const texts = withFailure(warnings, failure).map(({ text }) => text);
  const progress = progressText(photo, failure);
  const caption = photo.caption ?? (onRetake ? 'Add caption' : 'No caption');
  const name = [`Photo ${photo.slot}`, photo.caption, briefText(photo), progress, ...texts]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.tile}>
      <Tappable testID={`photo-tile-${photo.slot}`} aria-label={name} style={styles.fill} onPress={onOpen}>
        <Thumbnail photo={photo} style={styles.picture} />
        <View style={styles.badges}>
          <Pill tone="white">{photo.slot}</Pill>
          {progress && <Pill tone="detail">{progress}</Pill>}
        </View>
        <View style={styles.words}>
          <Label
            size={13}
            color={photo.caption ? 'white' : 'muted'}
            numberOfLines={photo.caption ? 1 : undefined}
          >
            {caption}
          </Label>
          {texts[0] ? (
            <Warning size={12} text={texts[0] + (texts.length > 1 ? `, +${texts.length - 1} more` : '')} />
          ) : (
            <Label size={12} color="detail">
              {briefText(photo)}
            </Label>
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
  tile: { ...cardStyle, flexGrow: 1, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 68 },
  badges: { position: 'absolute', top: 5, left: 5, right: 5, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  words: { paddingHorizontal: 8, paddingVertical: 4 },
  retake: { position: 'absolute', top: 6, right: 6 },
});
