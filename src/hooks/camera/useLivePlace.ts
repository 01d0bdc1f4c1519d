import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import type { ShownAddress } from '@/services/location/liveAddress';
import type { LivePosition } from '@/services/location/locator';
import { bestEffort } from '@/services/shared/errorLog';

/** The position and address for an open camera. With `mayAsk`, the location permission is asked for. */
export function useLivePlace(mayAsk: boolean): { position: LivePosition; address: ShownAddress } {
  const { locator, liveAddress } = useServices();
  useEffect(() => liveAddress.follow(), [liveAddress]);
  useEffect(() => {
    if (mayAsk) bestEffort('ask for location', locator.askPermission());
  }, [locator, mayAsk]);
  return { position: useObservable(locator.position), address: useObservable(liveAddress.shown) };
}
