import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { announce } from '@/contexts/NoticeContext';
import { useShotToRetake } from '@/hooks/camera/useShotToRetake';
import { qualityWarning } from '@/rules/stamp/quality';
import { palette } from '@/theme/colors';
import { overlayCardStyle, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { ShotThumbnail } from './ShotThumbnail';

interface QualityCardProps {
  /** In the order taken. */
  photos: Photo[];
  isBusy: boolean;
  onRetake: (photo: Photo) => void;
}

/** Says that a shot looks blurred or dark while it can still be taken again. It blocks nothing. */
export function QualityCard({ photos, isBusy, onRetake }: QualityCardProps): ReactNode {
  const { photo, close } = useShotToRetake(photos);
  const text = photo && qualityWarning(photo)?.text;
  const spoken = text && `Photo ${photo.slot}: ${text}`;
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);

  if (!photo) return null;
  return (
    <View style={styles.card} role="alert">
      <ShotThumbnail photo={photo} size={TOUCH_TARGET} />
      <View style={styles.words}>
        <Label bold color="warning" maxFontSizeMultiplier={1.5}>
          {text}
        </Label>
        <Label size={12} color="muted" maxFontSizeMultiplier={1.5}>
          {`Photo ${photo.slot}`}
        </Label>
      </View>
      <Button
        label="Retake"
        kind="main"
        disabled={isBusy}
        style={styles.retake}
        onPress={() => onRetake(photo)}
      />
      <IconButton label="Close" icon="close" onPress={() => close(photo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...overlayCardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 4,
    borderWidth: 1,
    borderColor: palette.warning,
  },
  words: { flex: 1, paddingHorizontal: 8 },
  retake: { minWidth: 84, flexGrow: 0 },
});
