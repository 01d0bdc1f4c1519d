import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { TapShield } from '@/components/shared/TapShield';
import { announce } from '@/contexts/NoticeContext';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { palette } from '@/theme/colors';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => announce(title)}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.centred, isWide && styles.lowMargin]}>
        <View style={[styles.dialog, isWide && styles.low]} onAccessibilityEscape={() => onAnswer(false)}>
          <Label bold size={20} role="heading" style={styles.title}>
            {title}
          </Label>
          <Label size={16}>{text}</Label>
          <ButtonRow>
            <Button label="Cancel" onPress={() => onAnswer(false)} />
            <Button
              label={confirmLabel}
              kind={isDestructive ? 'danger' : 'main'}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centred: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 48,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: 16,
    padding: 20,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.navy,
  },
  lowMargin: { paddingVertical: 16 },
  low: { maxWidth: 540, gap: 10, paddingVertical: 12 },
  title: { textAlign: 'center', paddingBottom: 10, borderBottomWidth: 1, borderColor: palette.cardEdge },
});
