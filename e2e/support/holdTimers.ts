import type { Page } from '@playwright/test';

/**
 * Keeps the page's new timers of `fromMs` or longer from firing until the returned function is called,
 * so that a slow machine cannot outrun a deadline, a notice or the double-tap guard.
 */
export async function holdTimers(page: Page, fromMs: number): Promise<() => Promise<void>> {
  const hold = await page.evaluateHandle((shortest) => {
    const setTimer = window.setTimeout.bind(window);
    let held: TimerHandler[] | null = [];
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, ms = 0, ...values: unknown[]) =>
        ms < shortest
          ? setTimer(handler, ms, ...values)
          : setTimer(() => (held ? held.push(handler) : setTimer(handler)), ms),
    });
    return {
      release() {
        Object.assign(window, { setTimeout: setTimer });
        held?.forEach((handler) => setTimer(handler));
        held = null;
      },
    };
  }, fromMs);
  return () => hold.evaluate((timers) => timers.release());
}
