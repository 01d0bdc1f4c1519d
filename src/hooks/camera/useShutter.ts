import { useEffect, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { shutterState, type CameraSituation, type ShutterState } from '@/rules/camera/shutter';
import { capturePhoto, type Shot } from '@/services/camera/capture';
import { hapticTick } from '@/services/shared/system';

interface ShutterOptions extends CameraSituation {
  shot: Pick<Shot, 'visitId' | 'lineageId' | 'pairedWith' | 'lens' | 'takePicture'>;
  onStored: () => void;
}

export interface Shutter {
  state: ShutterState;
  isBusy: boolean;
  /** Whether the question about going without location is open. */
  isAsking: boolean;
  press: () => void;
  answer: (isAgreed: boolean) => void;
}

export function useShutter({ shot, onStored, ...situation }: ShutterOptions): Shutter {
  const services = useServices();
  const { locator, liveAddress, stamps } = services;
  const { attempt } = useNotices();
  const state = shutterState(situation, useObservable(locator.position));
  const [isBusy, setIsBusy] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const lock = useRef(false);
  const isGone = useRef(false);

  useEffect(() => {
    isGone.current = false;
    return () => void (isGone.current = true);
  }, []);

  const press = async (): Promise<void> => {
    if (lock.current) return;
    const position = locator.refresh();
    const stateNow = shutterState(situation, position);
    if (stateNow === 'needsConsent') setIsAsking(true);
    if (stateNow !== 'ready') return;

    lock.current = true;
    setIsBusy(true);
    hapticTick();
    const { fix } = position;
    const isAbandoned = (): boolean => shot.lineageId !== undefined && isGone.current;
    const isStored = await attempt('save the photo', () =>
      stamps.pauseFor(
        capturePhoto(services, { ...shot, fix, shownAddress: liveAddress.at(fix), isAbandoned }),
      ),
    );
    lock.current = false;
    setIsBusy(false);
    if (isStored && !isGone.current) onStored();
  };

  return {
    state,
    isBusy,
    isAsking,
    press,
    answer(isAgreed) {
      setIsAsking(false);
      if (!isAgreed) return;
      locator.agreeToGoWithout();
      press();
    },
  };
}
