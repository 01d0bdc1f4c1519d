import { useEffect, useRef, useState } from 'react';
import { Locator, SEARCHING, type LocatorState } from '@/services/location/locator';
import type { Fix } from '@/types/place.types';

export interface LiveFix extends LocatorState {
  /** For the shutter, which must not go by the last render. */
  fixNow: () => Fix | null;
}

export function useLiveFix(isActive: boolean): LiveFix {
  const [state, setState] = useState(SEARCHING);
  const locator = useRef<Locator>(null);

  useEffect(() => {
    if (!isActive) return;
    const onChange = (next: LocatorState): void =>
      setState((last) =>
        last.fix === next.fix && last.access === next.access && last.hasGivenUp === next.hasGivenUp
          ? last
          : next,
      );
    const isFirst = locator.current === null;
    const started = (locator.current = new Locator(onChange, isFirst));
    return () => started.stop();
  }, [isActive]);

  return { ...state, fixNow: () => locator.current?.currentFix() ?? null };
}
