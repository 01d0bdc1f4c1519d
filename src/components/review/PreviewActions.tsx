import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';

interface PreviewActionsProps {
  onDelete: () => void;
  onMark: () => void;
  onRetake: () => void;
}

export function PreviewActions({ onDelete, onMark, onRetake }: PreviewActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button label="Delete" kind="danger" icon="delete" style={styles.action} onPress={onDelete} />
      <Button label="Mark" icon="edit" style={styles.action} onPress={onMark} />
      <Button label="Retake" kind="main" icon="replay" style={styles.action} onPress={onRetake} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { minWidth: '30%', paddingHorizontal: 2, gap: 2 },
});
