import { useEffect, useState } from 'react';
import { onConnectionChange } from '@/services/location/connection';

export function useIsOnline(): boolean {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => onConnectionChange(setIsOnline), []);
  return isOnline;
}
