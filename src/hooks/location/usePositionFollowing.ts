import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/shared/useIsForeground';
import { STAGES } from '@/rules/location/following';
import type { Routes } from '@/types/navigation.types';

/** For the navigator. Call the result with each screen that comes to the front. */
export function usePositionFollowing(): (screen: keyof Routes, visitId?: string) => void {
  const { locator } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => locator.setForeground(isForeground), [locator, isForeground]);
  // The services outlive the screens when Android closes the Activity.
  useEffect(() => () => locator.enter('elsewhere'), [locator]);
  return (screen, visitId) => locator.enter(STAGES[screen], visitId);
}
