import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SmallButton } from '@/components/shared/Button';
import { useAddressRefresh } from '@/hooks/review/useAddressRefresh';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning, WarningKind } from '@/types/warning.types';

function DismissButton({ photo }: { photo: Photo }): ReactNode {
  const { keepAsItIs } = usePhotoActions();
  return (
    <SmallButton
      label="Dismiss warning"
      color="detail"
      style={styles.bare}
      onPress={() => keepAsItIs(photo)}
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

const BUTTONS: Partial<Record<WarningKind, typeof DismissButton>> = {
  dark: DismissButton,
  blurred: DismissButton,
};

export const hasButton = ({ kind, remedy }: PhotoWarning): boolean => remedy === 'refresh' || kind in BUTTONS;

/** What can be done about a warning other than Retake, which is always on the screen. */
export function WarningButton({ warning, photo }: { warning: PhotoWarning; photo: Photo }): ReactNode {
  if (warning.remedy === 'refresh') return <RefreshButton photo={photo} />;
  const Remedy = BUTTONS[warning.kind];
  return Remedy && <Remedy photo={photo} />;
}

const styles = StyleSheet.create({
  bare: { borderWidth: 0 },
});
