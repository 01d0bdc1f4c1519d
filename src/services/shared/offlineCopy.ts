/** A phone has the whole app installed. */
export async function keepOfflineCopy(): Promise<void> {}
