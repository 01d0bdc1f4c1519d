// When Android destroys the Activity behind one of its dialogs, the answer never comes, while JavaScript runs on
// and mounts the app anew.

const waiting = new Set<() => void>();

/** Call whenever the app is mounted. */
export function cancelLostPrompts(): void {
  waiting.forEach((cancel) => cancel());
}

/** The answer to one of the system's dialogs, or null if the app is mounted anew before it comes. */
export function unlessRemounted<T>(answer: Promise<T>): Promise<T | null> {
  let cancel = (): void => undefined;
  const cancelled = new Promise<null>((resolve) => waiting.add((cancel = () => resolve(null))));
  return Promise.race([answer, cancelled]).finally(() => waiting.delete(cancel));
}
