import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { Tappable } from '@/components/shared/Tappable';
import { cardStyle, TOUCH_TARGET } from '@/theme/metrics';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Label bold size={17} role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
    </View>
  );
}

interface ChoiceRowProps {
  role: 'switch' | 'radio';
  label: string;
  note?: string;
  isOn: boolean;
  onPress: () => void;
}

const ICONS = {
  switch: { on: 'toggle-on', off: 'toggle-off', size: 48 },
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked', size: 26 },
} as const;

/** The whole row is the control. */
export function ChoiceRow({ role, label, note, isOn, onPress }: ChoiceRowProps): ReactNode {
  const icons = ICONS[role];
  return (
    <Tappable
      repeatable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Label size={16}>{label}</Label>
        {note && (
          <Label size={13} color="muted">
            {note}
          </Label>
        )}
      </View>
      <Icon name={isOn ? icons.on : icons.off} size={icons.size} color={isOn ? 'good' : 'muted'} />
    </Tappable>
  );
}

export function StatusRow({
  name,
  status,
  testID,
}: {
  name: string;
  status: string;
  testID: string;
}): ReactNode {
  return (
    <View style={styles.status} accessible testID={testID}>
      <Label size={16}>{name}</Label>
      <Label size={16} color="detail">
        {status}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...cardStyle, padding: 16, gap: 10 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },

  words: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
