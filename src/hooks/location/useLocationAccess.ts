import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '@/hooks/shared/useIsForeground';
import { bestEffort } from '@/services/shared/errorLog';
import { locationAccess } from '@/services/shared/permissions';
import type { LocationAccess } from '@/types/access.types';

/** Read without asking, whenever the screen comes to the front: it changes in system settings. */
export function useLocationAccess(): LocationAccess {
  const [access, setAccess] = useState<LocationAccess>('granted');
  const isInFront = [useIsFocused(), useIsForeground()].every(Boolean);
  useEffect(() => {
    if (isInFront) bestEffort('read the location permission', locationAccess(false).then(setAccess));
  }, [isInFront]);
  return access;
}
