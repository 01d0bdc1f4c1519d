import { useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { refreshSummary, type RefreshResult } from '@/rules/review/refreshSummary';
import type { AddressMiss } from '@/services/location/addressBook';
import { describeFailure } from '@/services/shared/failures';
import type { Photo } from '@/types/photo.types';

const MISS_MESSAGES: Record<AddressMiss, string> = {
  offline: 'You are offline. The address can be added once you are online.',
  lookupOff: 'Online address lookup is off. Switch it on in Settings.',
  timeout: 'The address lookup timed out. Try again.',
  error: 'The address lookup failed. Try again.',
  nothing: 'No address was found.',
};

export function useAddressRefresh(): { isRefreshing: boolean; refresh: (photos: Photo[]) => Promise<void> } {
  const { stamps } = useServices();
  const { notify } = useNotices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Never rejects, so that one photo's failure does not hide how the others went.
  const refreshOne = async (photo: Photo): Promise<RefreshResult> => ({
    slot: photo.slot ?? 0,
    miss: await stamps.refreshAddress(photo).then(
      (outcome) => (outcome === 'found' ? null : MISS_MESSAGES[outcome]),
      async (error) => `${await describeFailure('refresh the address', error)}.`,
    ),
  });

  const refresh = async (photos: Photo[]): Promise<void> => {
    setIsRefreshing(true);
    notify(refreshSummary(await Promise.all(photos.map(refreshOne))));
    setIsRefreshing(false);
  };

  return { isRefreshing, refresh };
}
