import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { palette } from '@/theme/colors';
import { cardStyle, placedAt } from '@/theme/metrics';
import type { Box } from '@/types/geometry.types';

export function AddPhotoCell({ box, onAdd }: { box: Box; onAdd: () => void }): ReactNode {
  const isLow = box.width > 2 * box.height;
  return (
    <Tappable style={[styles.cell, placedAt(box), isLow && styles.low]} onPress={onAdd}>
      <Icon name="add-a-photo" size={isLow ? 26 : 32} color="detail" />
      <Label size={16} color="detail" maxFontSizeMultiplier={1.5}>
        Add photo
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...cardStyle,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 4,
    columnGap: 10,
    borderStyle: 'dashed',
    borderColor: palette.detail,
  },
  low: { flexDirection: 'row' },
});
