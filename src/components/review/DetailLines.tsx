import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Label } from '@/components/shared/Label';
import { textSize } from '@/theme/metrics';
import type { PhotoWarning } from '@/types/warning.types';

// These lines share their screen with the photo, so they follow large text only part of the way.
const MAX_SCALE = 1.5;
const SMALL = { size: 12, maxFontSizeMultiplier: MAX_SCALE };

/** Stands where another photo has a warning. */
export function NoteLine({ note = 'No warnings' }: { note?: string }): ReactNode {
  return (
    <Label {...SMALL} size={13} color="detail" style={styles.line}>
      {note}
    </Label>
  );
}

interface WarningLineProps {
  warning: PhotoWarning;
  /** How many more warnings there are to see. */
  moreCount?: number;
  note?: string;
}

/** A warning, and beneath it what to do. */
export function WarningLine({ warning, moreCount = 0, note }: WarningLineProps): ReactNode {
  const advice = [note, warning.advice].filter(Boolean).join(' · ');
  return (
    <View style={styles.warning}>
      <Icon name="warning" color="warning" size={16} />
      <View style={styles.words}>
        <Label {...SMALL} bold size={13} color="warning" style={styles.line}>
          {warning.text + (moreCount > 0 ? `, +${moreCount} more` : '')}
        </Label>
        {advice !== '' && (
          <Label {...SMALL} style={styles.line}>
            {advice}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { lineHeight: textSize(15, MAX_SCALE) },
  warning: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
});
