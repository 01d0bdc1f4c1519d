/** A phone runs one copy of the app. */
export async function claimStorage(): Promise<void> {}

/** A phone never evicts an app's documents. */
export async function isStorageEvictable(): Promise<boolean> {
  return false;
}
