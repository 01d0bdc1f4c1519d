const SLICE_MS = 12;

/** For long work on the JavaScript thread. Awaited between steps, it lets touches and drawing through. */
export function createPacer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
