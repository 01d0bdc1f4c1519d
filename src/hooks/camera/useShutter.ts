import { useEffect, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { capturePhoto } from '@/services/camera/capture';
import { hapticTick } from '@/services/shared/system';
import type { LiveFix } from './useLiveFix';

export const WAITING_FOR_GPS = 'Waiting for GPS';

interface ShutterOptions {
  visitId: string;
  lineageId?: string;
  location: LiveFix;
  takePicture: () => Promise<string>;
  onStored: () => void;
}

export interface Shutter {
  isBusy: boolean;
  /** Whether the inspector has agreed, since this camera opened, to photos without location. */
  mayGoWithout: boolean;
  isAsking: boolean;
  press: () => void;
  ask: () => void;
  answer: (isAgreed: boolean) => void;
}

export function useShutter({ visitId, lineageId, location, takePicture, onStored }: ShutterOptions): Shutter {
  const services = useServices();
  const { attempt, notify } = useNotices();
  const [isBusy, setIsBusy] = useState(false);
  const [mayGoWithout, setMayGoWithout] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const lock = useRef(false);
  const isGone = useRef(false);

  useEffect(() => {
    isGone.current = false;
    return () => void (isGone.current = true);
  }, []);

  const shoot = async (isAgreed: boolean): Promise<void> => {
    if (lock.current) return;
    const fix = location.fixNow();
    if (!fix && !isAgreed) return location.hasGivenUp ? setIsAsking(true) : notify(WAITING_FOR_GPS);
    lock.current = true;
    setIsBusy(true);
    hapticTick();
    const isAbandoned = (): boolean => lineageId !== undefined && isGone.current;
    const shot = { visitId, lineageId, fix, takePicture, isAbandoned };
    const isStored = await attempt('save the photo', () => capturePhoto(services, shot));
    lock.current = false;
    setIsBusy(false);
    if (isStored && !isGone.current) onStored();
  };

  return {
    isBusy,
    mayGoWithout,
    isAsking,
    press: () => void shoot(mayGoWithout),
    ask: () => setIsAsking(true),
    answer(isAgreed) {
      setIsAsking(false);
      setMayGoWithout(isAgreed);
      if (isAgreed) shoot(true);
    },
  };
}
