import type { ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { useAddressRefresh } from '@/hooks/review/useAddressRefresh';
import { lacksAddress } from '@/rules/location/photoAddress';
import type { Photo } from '@/types/photo.types';

/** Shows only if one of `photos` has a position and no address. */
export function RefreshAddressButton({ photos, label }: { photos: Photo[]; label: string }): ReactNode {
  const { isRefreshing, refresh } = useAddressRefresh();
  const lacking = photos.filter(lacksAddress);
  if (lacking.length === 0) return null;
  return (
    <Button
      label={isRefreshing ? 'Looking up…' : label}
      icon="refresh"
      disabled={isRefreshing}
      onPress={() => refresh(lacking)}
    />
  );
}
