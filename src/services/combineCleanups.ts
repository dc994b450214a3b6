/** Returns one function that calls each of `cleanupFunctions`, in order. */
export function combineCleanups(cleanupFunctions: (() => void)[]): () => void {
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}
