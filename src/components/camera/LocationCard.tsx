import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { SystemSettingsButton } from '@/components/shared/SystemSettingsButton';
import { useServices } from '@/contexts/ServicesContext';
import type { LivePosition } from '@/services/location/locator';
import { GUTTER, overlayCardStyle } from '@/theme/metrics';
import type { LocationAccess } from '@/types/access.types';

export const WITHOUT_LOCATION = 'Capture without location';

const CAUSES: Partial<Record<LocationAccess, string>> = {
  refused: 'Location access is denied. Allow it to stamp where photos are taken.',
  off: 'Location is switched off on this phone. Switch it on to stamp where photos are taken.',
  approximate: 'Only approximate location is allowed. Allow precise location for an exact stamp.',
};

interface LocationCardProps {
  position: LivePosition;
  needsConsent: boolean;
  onGoWithout: () => void;
}

/** Says why there is no good fix, and offers the ways on. */
export function LocationCard({ position, needsConsent, onGoWithout }: LocationCardProps): ReactNode {
  const { locator } = useServices();
  const cause = CAUSES[position.access];
  if (!needsConsent && (position.access !== 'approximate' || position.isApproximateKnown)) return null;
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Label aria-live="polite" style={styles.words}>
          {cause ?? 'GPS has no fix yet. Open sky helps.'}
        </Label>
        {!needsConsent && (
          <IconButton label="Dismiss" icon="close" onPress={() => locator.acknowledgeApproximate()} />
        )}
      </View>
      {cause && <SystemSettingsButton />}
      {needsConsent && <Button label={WITHOUT_LOCATION} kind="main" onPress={onGoWithout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...overlayCardStyle, padding: GUTTER, gap: 8 },
  top: { flexDirection: 'row' },
  words: { flex: 1 },
});
