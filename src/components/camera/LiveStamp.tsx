import { memo, useEffect, useReducer, type ReactNode } from 'react';
import { StampBand } from '@/components/stamp/StampBand';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/shared/useObservable';
import { layoutBand } from '@/rules/stamp/stampBand';
import { shutterFacts } from '@/rules/stamp/stampText';
import { currentMoment } from '@/services/shared/clock';
import type { Size } from '@/types/geometry.types';
import type { Fix, Place } from '@/types/place.types';

interface LiveStampProps extends Size {
  fix: Fix | null;
  place: Place | null;
}

/** The band as it would be burned in if the shutter were pressed now. */
export const LiveStamp = memo(function LiveStamp({ fix, place, width, height }: LiveStampProps): ReactNode {
  const { locator, profile } = useServices();
  const { clock } = useObservable(locator.position);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const now = currentMoment();
  useEffect(() => {
    const timer = setTimeout(tick, 1000 - (Date.parse(now.at) % 1000));
    return () => clearTimeout(timer);
  }, [now]);
  const timeError = clock?.isSure ? null : clock;
  const facts = {
    ...shutterFacts(fix, now, profile.get()),
    timeError,
    landmark: null,
    address: null,
    ...place,
  };
  return <StampBand band={layoutBand(facts, { width, height })} />;
});
