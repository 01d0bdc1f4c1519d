import { useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { AddressMiss } from '@/services/location/addressBook';
import type { Photo } from '@/types/photo.types';

const MISS_MESSAGES: Record<AddressMiss | 'error', string> = {
  offline: 'You are offline. Refresh the address once you have a connection.',
  lookupOff: 'Online address lookup is off. Switch it on in Settings.',
  timeout: 'The address lookup timed out. Try again.',
  error: 'The address lookup failed. Try again.',
  nothing: 'No address was found for this position.',
};

export function useAddressRefresh(): { isRefreshing: boolean; refresh: (photos: Photo[]) => Promise<void> } {
  const { stamps } = useServices();
  const { attempt, notify } = useNotices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async (photos: Photo[]): Promise<void> => {
    setIsRefreshing(true);
    await attempt('refresh the address', async () => {
      const outcomes = await Promise.all(photos.map((photo) => stamps.refreshAddress(photo)));
      const misses = outcomes.filter((outcome) => outcome !== 'found');
      const found = outcomes.length - misses.length;
      const added =
        photos.length === 1 ? 'Address added.' : `Address added to ${found} of ${photos.length} photos.`;
      notify([found > 0 && added, misses[0] && MISS_MESSAGES[misses[0]]].filter(Boolean).join(' '));
    });
    setIsRefreshing(false);
  };

  return { isRefreshing, refresh };
}
