import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SmallButton } from '@/components/shared/Button';

interface PreviewActionsProps {
  canMoveEarlier: boolean;
  canMoveLater: boolean;
  onMove: (places: number) => void;
  onDelete: () => void;
  onRetake: () => void;
}

export function PreviewActions(props: PreviewActionsProps): ReactNode {
  const { canMoveEarlier, canMoveLater, onMove, onDelete, onRetake } = props;
  return (
    <View style={styles.row}>
      <SmallButton repeatable label="Move earlier" disabled={!canMoveEarlier} onPress={() => onMove(-1)} />
      <SmallButton repeatable label="Move later" disabled={!canMoveLater} onPress={() => onMove(1)} />
      <Button label="Delete" kind="danger" icon="delete" style={styles.wide} onPress={onDelete} />
      <Button label="Retake" kind="main" icon="replay" style={styles.wide} onPress={onRetake} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  wide: { minWidth: 0, paddingHorizontal: 0, gap: 2 },
});
