/** A phone runs one copy of the app, and never evicts its documents. */
export async function claimStorage(): Promise<void> {}
