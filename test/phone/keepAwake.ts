import { useEffect } from 'react';

export const wakeLocks = { held: 0 };

export function useKeepAwake() {
  useEffect(() => {
    wakeLocks.held += 1;
    return () => void (wakeLocks.held -= 1);
  }, []);
}
