import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { StoredImage } from '@/components/shared/StoredImage';
import { Tappable } from '@/components/shared/Tappable';
import { smallImageOf } from '@/rules/paths';
import { palette } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';

export function Filmstrip({
  photos,
  index,
  onPick,
}: {
  photos: Photo[];
  index: number;
  onPick: (index: number) => void;
}): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        repeatable
        label="Previous photo"
        icon="chevron-left"
        disabled={index === 0}
        onPress={() => onPick(index - 1)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.frames}
        ref={(strip) => strip?.scrollTo({ x: (index - 2) * TOUCH_TARGET, animated: false })}
      >
        {photos.map((photo, position) => (
          <Tappable
            key={photo.id}
            repeatable
            aria-label={`Show photo ${photo.slot}${position === index ? ', current' : ''}`}
            style={[styles.frame, position === index && styles.current]}
            onPress={() => onPick(position)}
          >
            <StoredImage
              path={smallImageOf(photo)}
              resizeMode="cover"
              style={position !== index && styles.other}
            />
            <Label bold size={12} maxFontSizeMultiplier={1} style={styles.number}>
              {photo.slot}
            </Label>
          </Tappable>
        ))}
      </ScrollView>
      <IconButton
        repeatable
        label="Next photo"
        icon="chevron-right"
        disabled={index === photos.length - 1}
        onPress={() => onPick(index + 1)}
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
  other: { opacity: 0.7 },
});
