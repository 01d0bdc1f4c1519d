import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { metresBetween, placeKey } from '@/rules/location/coordinates';
import type { AddressAnswer } from '@/services/location/addressBook';
import { onConnectionChange } from '@/services/location/connection';
import { bestEffort } from '@/services/shared/errorLog';
import type { LatLon, Place } from '@/types/place.types';

// GPS jitter keeps changing the cache key, which is only 11 m wide.
const LOOKUP_INTERVAL_MS = 4_000;
const PAUSE_AFTER_TIMEOUT_MS = 30_000;
const JITTER_M = 25;

export interface LiveAddress {
  outcome: AddressAnswer['outcome'] | 'searching' | 'noFix';
  place: Place | null;
}

/** For the overlay only. Each photo looks up its own position. */
export function useLiveAddress(point: LatLon | null): LiveAddress {
  const { addresses } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  const [last, setLast] = useState<{ point: LatLon; answer: AddressAnswer } | null>(null);
  const nextLookupAt = useRef(0);
  const key = point && placeKey(point);

  useEffect(() => {
    addresses.cameraOpened();
    return onConnectionChange(setIsOnline);
  }, [addresses]);

  const follow = useEffectEvent(() => {
    if (!point) return;
    let isCurrent = true;
    const show = (answer: AddressAnswer): void => void (isCurrent && setLast({ point, answer }));
    const lookUp = (): void => {
      nextLookupAt.current = performance.now() + LOOKUP_INTERVAL_MS;
      const asked = addresses.find(point).then((answer) => {
        if (answer.outcome === 'timeout') nextLookupAt.current = performance.now() + PAUSE_AFTER_TIMEOUT_MS;
        // Shown even after jitter has moved the key on, or a restless fix would never get an address.
        setLast((shown) => (isCurrent || !shown || shown === last ? { point, answer } : shown));
      });
      bestEffort('look up the live address', asked);
    };
    const timer = setTimeout(lookUp, isOnline ? nextLookupAt.current - performance.now() : 0);
    addresses.cached(point).then((known) => known && show(known));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  });
  // Each timeout is a new value, so it is tried again after the pause.
  const timedOut = last?.answer.outcome === 'timeout' && last;
  useEffect(() => follow(), [key, isOnline, timedOut]);

  if (!point) return { outcome: isOnline ? 'noFix' : 'offline', place: null };
  const answer = last && metresBetween(last.point, point) <= JITTER_M ? last.answer : null;
  if (answer?.outcome === 'found') return { outcome: 'found', place: answer.place };
  const isWaiting = !answer || answer.outcome === 'offline';
  return { outcome: !isOnline ? 'offline' : isWaiting ? 'searching' : answer.outcome, place: null };
}
