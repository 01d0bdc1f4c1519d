import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

/** A slot without a photo. A draft's first such slot has `onAdd`. */
export function FreeSlot({ onAdd }: { onAdd?: () => void }): ReactNode {
  if (!onAdd) return <View style={styles.free} />;
  return (
    <Tappable style={[styles.free, styles.add]} onPress={onAdd}>
      <Icon name="add-a-photo" size={32} color="detail" />
      <Label size={16} color="detail">
        Add photo
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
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
