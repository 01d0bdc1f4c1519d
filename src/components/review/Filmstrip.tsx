import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { StoredImage } from '@/components/shared/StoredImage';
import { Tappable } from '@/components/shared/Tappable';
import { smallImageOf } from '@/rules/shared/paths';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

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
      <StoredImage path={smallImageOf(photo)} resizeMode="cover" />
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
  const strip = useRef<ScrollView>(null);
  const overflow = (photos.length + 2) * TOUCH_TARGET - useWindowDimensions().width;
  const offset = index < photos.length / 2 ? 0 : overflow;
  useEffect(() => {
    if (overflow > 0) strip.current?.scrollTo({ x: offset, animated: false });
  }, [overflow, offset]);

  const [previous, next] = [photos[index - 1], photos[index + 1]];
  return (
    <View style={styles.row}>
      <IconButton
        repeatable
        label="Previous photo"
        icon="chevron-left"
        disabled={!previous}
        onPress={() => onPick(previous)}
      />
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.frames}
      >
        {photos.map((photo, position) => (
          <Frame key={photo.id} photo={photo} isCurrent={position === index} onPick={onPick} />
        ))}
      </ScrollView>
      <IconButton
        repeatable
        label="Next photo"
        icon="chevron-right"
        disabled={!next}
        onPress={() => onPick(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 4 },
  frames: { flexGrow: 1, justifyContent: 'center' },
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: palette.navy,
    overflow: 'hidden',
  },
  current: { borderColor: palette.white },
  number: { alignSelf: 'flex-start', paddingHorizontal: 3, backgroundColor: palette.navy },
});
