import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Button, ButtonRow } from '@/components/shared/Button';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import type { Photo } from '@/types/photo.types';

export function RemovedActions({ photo }: { photo: Photo }): ReactNode {
  const { restore, erase } = usePhotoActions();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <ButtonRow>
      <Button label="Delete forever" kind="danger" onPress={() => setIsAsking(true)} />
      <Button label="Restore" kind="main" icon="restore" onPress={() => restore(photo)} />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title="Delete this photo forever?"
          text="The photo and its original will be erased from the app. This cannot be undone."
          confirmLabel="Delete forever"
          onAnswer={(isConfirmed) => {
            setIsAsking(false);
            if (isConfirmed) erase(photo);
          }}
        />
      )}
    </ButtonRow>
  );
}
