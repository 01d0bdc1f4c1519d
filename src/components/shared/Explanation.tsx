import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette } from '@/theme/colors';
import { cardStyle, columnStyle, GUTTER } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface ExplanationProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, refused or gone. */
export function Explanation({ icon, title, text, children }: ExplanationProps): ReactNode {
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.centred}>
      <View style={styles.card}>
        <View style={styles.words} role="status">
          <Icon name={icon} size={40} color="detail" />
          <Label bold size={18} style={styles.line}>
            {title}
          </Label>
          {text && (
            <Label color="muted" style={styles.line}>
              {text}
            </Label>
          )}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.navy },
  centred: { flexGrow: 1, justifyContent: 'center', padding: 2 * GUTTER },
  card: { ...cardStyle, ...columnStyle, padding: 20, gap: GUTTER },
  words: { alignItems: 'center', gap: 8 },
  line: { textAlign: 'center', maxWidth: '100%' },
});
