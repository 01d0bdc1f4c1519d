import { claimStorage } from '@/services/storage/claimStorage';
import { settled } from '@/utils/async';

/**
 * Keeps the release in the browser, so that it starts with no server. A new build downloads at a start. It
 * takes over at once if the Visits list is still untouched, and otherwise waits for the next start.
 */
export async function keepOfflineCopy(): Promise<void> {
  // scripts/makeInstallable.ts adds the manifest and the worker together, and only to the release.
  if (!document.querySelector('link[rel="manifest"]')) return;
  let isInUse = new URLSearchParams(window.location.search).has('screen');
  for (const type of ['pointerdown', 'keydown', 'click', 'popstate']) {
    window.addEventListener(type, () => void (isInUse = true), { capture: true, once: true });
  }

  // A second tab must not swap the build under the tab that is at work.
  await claimStorage();
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/sw.js');
  const takeOver = (): void => {
    if (isInUse || !registration.waiting || !registration.active) return;
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  };
  const watchDownload = (): void => registration.installing?.addEventListener('statechange', takeOver);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  takeOver();
  // With no server there is no new build, which is no failure.
  await settled(registration.update());
}
