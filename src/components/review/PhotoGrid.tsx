import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { MAX_PHOTOS } from '@/constants/limits';
import { reviewFlags } from '@/rules/review/photoFlags';
import { palette } from '@/theme/colors';
import { GUTTER, RADIUS } from '@/theme/metrics';
import type { Photo, StampTrouble } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { PhotoTile } from './PhotoTile';

const ROW_STARTS = Array.from({ length: MAX_PHOTOS / 2 }, (_, row) => row * 2);

interface PhotoGridProps {
  record: VisitRecord;
  photos: Photo[];
  troubles: Record<string, StampTrouble>;
  onOpen: (photo: Photo) => void;
  /** Absent when the visit is finalized. */
  changes?: { onAdd: () => void; onRetake: (photo: Photo) => void };
}

/** All six slots share the screen's height, and scroll only when large text needs more. */
export function PhotoGrid({ record, photos, troubles, onOpen, changes }: PhotoGridProps): ReactNode {
  const slot = (index: number): ReactNode => {
    const photo = photos[index];
    if (photo) {
      return (
        <PhotoTile
          photo={photo}
          flags={reviewFlags(photo, record, { isOnline: true })}
          trouble={troubles[photo.id]}
          onOpen={() => onOpen(photo)}
          onRetake={changes && (() => changes.onRetake(photo))}
        />
      );
    }
    if (index > photos.length || !changes) return <View style={styles.free} />;
    return (
      <Tappable style={[styles.free, styles.add]} onPress={changes.onAdd}>
        <Icon name="add-a-photo" size={32} color="detail" />
        <Label size={16} color="detail">
          Add photo
        </Label>
      </Tappable>
    );
  };
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {ROW_STARTS.map((first) => (
        <View key={first} style={styles.row}>
          <View style={styles.cell}>{slot(first)}</View>
          <View style={styles.cell}>{slot(first + 1)}</View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 2 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  cell: { flex: 1, minHeight: 120 },
  free: { flexGrow: 1, borderRadius: RADIUS, borderWidth: 1, borderColor: palette.cardEdge },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderStyle: 'dashed',
    borderColor: palette.detail,
    backgroundColor: palette.card,
  },
});
