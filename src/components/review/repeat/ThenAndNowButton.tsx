import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { pairOf, unrepeatedPhotos } from '@/rules/visit/repeat';
import { palette } from '@/theme/colors';
import { SLIM_NOTICE_HEIGHT, TOUCH_TARGET } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';

interface ThenAndNowButtonProps {
  record: VisitRecord;
  photo: Photo;
  onPress: () => void;
}

function labelOf(record: VisitRecord, photo: Photo): string | null {
  if (pairOf(record, photo)) return 'Then and now';
  const canPair = record.visit.status === 'draft' && unrepeatedPhotos(record).length > 0;
  return canPair ? 'Pair with last visit' : null;
}

/** Lies on Preview's photo, clear of a notice, so that nothing moves between photos with a pair and without. */
export function ThenAndNowButton({ record, photo, onPress }: ThenAndNowButtonProps): ReactNode {
  const label = labelOf(record, photo);
  if (!label) return null;
  return (
    <Tappable aria-label={label} style={styles.target} onPress={onPress}>
      <View style={styles.pill}>
        <Icon name="compare" size={18} />
        <Label bold size={13} maxFontSizeMultiplier={1.5}>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: (SLIM_NOTICE_HEIGHT + TOUCH_TARGET) / 2,
    left: 7,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 17,
    backgroundColor: palette.band,
  },
});
