import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SmallButton } from '@/components/shared/Button';
import { useAddressRefresh } from '@/hooks/review/useAddressRefresh';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import type { DismissibleWarning } from '@/services/review/photoCommands';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning, WarningKind } from '@/types/warning.types';

function DismissButton({ photo, warning }: { photo: Photo; warning: DismissibleWarning }): ReactNode {
  const { keepAsItIs } = usePhotoActions();
  return (
    <SmallButton
      label="Dismiss warning"
      color="detail"
      style={styles.bare}
      onPress={() => keepAsItIs(photo, warning)}
    />
  );
}

function RefreshButton({ photo }: { photo: Photo }): ReactNode {
  const { isRefreshing, refresh } = useAddressRefresh();
  return (
    <SmallButton
      label={isRefreshing ? 'Looking up…' : 'Refresh address'}
      color="detail"
      disabled={isRefreshing}
      style={styles.bare}
      onPress={() => refresh([photo])}
    />
  );
}

const DISMISSIBLE: Partial<Record<WarningKind, DismissibleWarning>> = {
  unhidden: 'hiding',
  dark: 'quality',
  blurred: 'quality',
};

export const hasButton = ({ kind, remedy }: PhotoWarning): boolean =>
  remedy === 'refresh' || kind in DISMISSIBLE;

/** What can be done about a warning other than Mark and Retake, which are always on the screen. */
export function WarningButton({ warning, photo }: { warning: PhotoWarning; photo: Photo }): ReactNode {
  if (warning.remedy === 'refresh') return <RefreshButton photo={photo} />;
  const dismissible = DISMISSIBLE[warning.kind];
  return dismissible && <DismissButton photo={photo} warning={dismissible} />;
}

const styles = StyleSheet.create({
  bare: { borderWidth: 0 },
});
