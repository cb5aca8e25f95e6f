/** A browser shares and saves from memory, which leaves no copies. */
export async function clearCachedCopies(): Promise<void> {}
