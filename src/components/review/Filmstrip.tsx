import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { FillingPicture } from './FillingPicture';

const BORDER = 3;
const PICTURE = { width: TOUCH_TARGET - 2 * BORDER, height: TOUCH_TARGET - 2 * BORDER };

type ShowPhoto = (photo?: Photo) => void;

const Frame = memo(function Frame({
  photo,
  isCurrent,
  onPick,
}: {
  photo: Photo;
  isCurrent: boolean;
  onPick: ShowPhoto;
}): ReactNode {
  return (
    <Tappable
      repeatable
      aria-label={`Show photo ${photo.slot}${isCurrent ? ', current' : ''}`}
      style={[styles.frame, isCurrent && styles.current]}
      onPress={() => onPick(photo)}
    >
      <FillingPicture photo={photo} size={PICTURE} />
      <Label bold size={12} maxFontSizeMultiplier={1} style={styles.number}>
        {photo.slot}
      </Label>
    </Tappable>
  );
});

export function Filmstrip({
  photos,
  index,
  onPick,
}: {
  photos: Photo[];
  index: number;
  onPick: ShowPhoto;
}): ReactNode {
  return (
    <View style={styles.row}>
      {photos.map((photo, position) => (
        <Frame key={photo.id} photo={photo} isCurrent={position === index} onPick={onPick} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: palette.navy,
    overflow: 'hidden',
  },
  current: { borderColor: palette.white },
  number: { alignSelf: 'flex-start', paddingHorizontal: 3, backgroundColor: palette.navy },
});
