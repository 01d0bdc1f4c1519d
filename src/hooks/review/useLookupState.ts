import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/location/useIsOnline';
import { useObservable } from '@/hooks/shared/useObservable';
import type { LookupState } from '@/rules/review/photoFlags';

export function useLookupState(): Required<LookupState> {
  const { onlineLookup } = useObservable(useServices().profile);
  return { isOnline: useIsOnline(), isLookupOn: onlineLookup };
}
