import type { ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { useAddressRefresh } from '@/hooks/review/useAddressRefresh';
import type { Photo } from '@/types/photo.types';

/** Shows only while there are `photos` whose address could be looked up now. */
export function RefreshAllButton({ photos }: { photos: Photo[] }): ReactNode {
  const { isRefreshing, refresh } = useAddressRefresh();
  if (photos.length === 0) return null;
  return (
    <Button
      label={isRefreshing ? 'Looking up…' : 'Refresh all addresses'}
      icon="refresh"
      disabled={isRefreshing}
      onPress={() => refresh(photos)}
    />
  );
}
