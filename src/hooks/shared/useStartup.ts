import { useEffect, useState } from 'react';
import type { Services } from '@/services/services.types';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import { loadFonts } from '@/services/shared/fonts';
import { hideSplash } from '@/services/shared/system';
import { startServices } from '@/services/start';

export type Startup = { services: Services } | { failure: string } | null;

async function start(): Promise<Startup> {
  const fonts = bestEffort('load the fonts', loadFonts());
  try {
    return { services: await startServices() };
  } catch (error) {
    return { failure: await describeFailure('open the stored visits', error) };
  } finally {
    await fonts;
  }
}

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>(null);
  useEffect(() => {
    start().then(setStartup).then(hideSplash);
  }, []);
  return startup;
}
