/** Runs `work` once nothing waits to be drawn. */
export function whenIdle(work: () => void): void {
  requestIdleCallback(work);
}
