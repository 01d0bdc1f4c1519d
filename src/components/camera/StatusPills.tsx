import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/shared/Label';
import { Pill, type Tone } from '@/components/shared/Pill';
import { MAX_PHOTOS } from '@/constants/limits';
import { formatAccuracy } from '@/rules/location/coordinates';
import { isWeak, UNKNOWN_ACCURACY_TEXT } from '@/rules/review/photoWarnings';
import { MOCKED_TEXT } from '@/rules/stamp/stampText';
import type { ShownAddress } from '@/services/location/liveAddress';
import { GUTTER } from '@/theme/metrics';
import type { Fix } from '@/types/place.types';

type Status = [text: string, tone: Tone];

const ADDRESS_STATUS: Record<ShownAddress['outcome'], Status> = {
  found: ['Address found', 'good'],
  searching: ['Finding address', 'detail'],
  noFix: ['No address yet', 'detail'],
  offline: ['Offline – coordinates only', 'warning'],
  lookupOff: ['Lookup off – coordinates only', 'warning'],
  timeout: ['Lookup timed out – coordinates only', 'warning'],
  error: ['Lookup failed – coordinates only', 'warning'],
  nothing: ['No address – coordinates only', 'warning'],
};

function gpsStatus(fix: Fix | null, isFar: boolean): Status {
  if (!fix) return ['No GPS fix', 'error'];
  if (fix.mocked) return [MOCKED_TEXT, 'error'];
  if (fix.accuracyM === null) return [UNKNOWN_ACCURACY_TEXT, 'warning'];
  const accuracy = formatAccuracy(fix.accuracyM);
  if (isWeak(fix.accuracyM)) return [`Weak GPS ${accuracy}`, 'warning'];
  return [accuracy, isFar ? 'warning' : 'good'];
}

interface StatusPillsProps {
  fix: Fix | null;
  /** From the visit's photos. */
  isFar: boolean;
  address: ShownAddress['outcome'];
  count: number;
  /** Labels go with the footer. On a short phone the pills lie over the preview without them. */
  isLabelled: boolean;
}

export function StatusPills({ fix, isFar, address, count, isLabelled }: StatusPillsProps): ReactNode {
  const pill = (label: string, [text, tone]: Status, extra?: object): ReactNode => (
    <View style={[styles.column, text.includes(' ') && styles.wrapping]}>
      {isLabelled && (
        <Label size={12} color="mutedOnPaper">
          {label}
        </Label>
      )}
      <Pill tone={tone} maxFontSizeMultiplier={1.5} {...extra}>
        {text}
      </Pill>
    </View>
  );
  return (
    <View style={styles.row}>
      {pill('GPS', gpsStatus(fix, isFar))}
      {pill('Address', ADDRESS_STATUS[address])}
      {pill('Photos', [`${count}/${MAX_PHOTOS}`, 'detail'], { testID: 'photo-count', 'aria-live': 'polite' })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: GUTTER - 4,
    paddingTop: 6,
    pointerEvents: 'none',
  },
  column: { alignItems: 'center', gap: 2 },
  wrapping: { flexShrink: 1 },
});
