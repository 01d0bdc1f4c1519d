import { useEffect, useState, type ReactNode } from 'react';
import { StampBand } from '@/components/stamp/StampBand';
import { useServices } from '@/contexts/ServicesContext';
import { layoutBand } from '@/rules/stamp/stampBand';
import { shutterFacts } from '@/rules/stamp/stampText';
import { currentMoment } from '@/services/shared/clock';
import type { Size } from '@/types/geometry.types';
import type { Fix, Place } from '@/types/place.types';

/** The band as it would be burned in if the shutter were pressed now. */
export function LiveStamp({
  fix,
  place,
  frame,
}: {
  fix: Fix | null;
  place: Place | null;
  frame: Size;
}): ReactNode {
  const { profile } = useServices();
  const [now, setNow] = useState(currentMoment);
  useEffect(() => {
    const timer = setTimeout(() => setNow(currentMoment()), 1000 - (Date.parse(now.at) % 1000));
    return () => clearTimeout(timer);
  }, [now]);
  const facts = { ...shutterFacts(fix, now, profile.get()), landmark: null, address: null, ...place };
  return <StampBand band={layoutBand(facts, frame)} />;
}
