import type { Services } from './services.types';
import { bestEffort } from './shared/errorLog';
import { describeFailure } from './shared/failures';
import { loadFonts } from './shared/fonts';
import { startServices } from './start';

export type Startup = { services: Services } | { failure: string };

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

/**
 * Android mounts the app again in the same JavaScript runtime whenever it recreates its Activity. So every
 * call shares one start, and only a failed start is tried again.
 */
export function createStarter(): () => Promise<Startup> {
  let started: Promise<Startup> | undefined;
  return () =>
    (started ??= start().then((startup) => {
      if ('failure' in startup) started = undefined;
      return startup;
    }));
}
