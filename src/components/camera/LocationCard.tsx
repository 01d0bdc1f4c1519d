import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { SystemSettingsButton } from '@/components/shared/SystemSettingsButton';
import type { LiveFix } from '@/hooks/camera/useLiveFix';
import { palette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import type { LocationAccess } from '@/types/access.types';

export const WITHOUT_LOCATION = 'Capture without location';

const CAUSES: Partial<Record<LocationAccess, string>> = {
  refused: 'Location access is denied. Allow it to stamp where photos are taken.',
  off: 'Location is switched off on this phone. Switch it on to stamp where photos are taken.',
  approximate: 'Only approximate location is allowed. Allow precise location for an exact stamp.',
};

/** Says why there is no good fix, and offers the ways on. */
export function LocationCard({
  location,
  onGoWithout,
}: {
  location: LiveFix;
  onGoWithout: () => void;
}): ReactNode {
  const cause = CAUSES[location.access];
  if (!cause && !location.hasGivenUp) return null;
  return (
    <View style={styles.card}>
      <Label aria-live="polite">{cause ?? 'GPS has no fix yet. Open sky helps.'}</Label>
      {cause && <SystemSettingsButton />}
      {location.hasGivenUp && <Button label={WITHOUT_LOCATION} kind="main" onPress={onGoWithout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: GUTTER, padding: GUTTER, gap: 8, borderRadius: 10, backgroundColor: palette.navy },
});
