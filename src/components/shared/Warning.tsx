import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Label } from './Label';

interface WarningProps {
  text: string;
  size?: number;
  maxFontSizeMultiplier?: number;
}

export function Warning({ text, size = 14, ...props }: WarningProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="warning" color="warning" size={size + 3} />
      <Label size={size} color="warning" {...props} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});
