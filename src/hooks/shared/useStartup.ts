import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { cancelLostPrompts } from '@/services/shared/appMount';
import { hideSplash, restartApp } from '@/services/shared/system';
import type { Startup } from '@/services/startOnce';

export function useStartup(start: () => Promise<Startup>): { startup: Startup | null; retry: () => void } {
  const [startup, setStartup] = useState<Startup | null>(null);
  const run = useCallback(() => void start().then(setStartup).then(hideSplash), [start]);
  useEffect(run, [run]);
  useEffect(cancelLostPrompts, []);
  // A browser's database worker keeps its failure until the page is loaded again.
  return { startup, retry: Platform.OS === 'web' ? restartApp : run };
}
