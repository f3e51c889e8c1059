export interface Connectivity {
  /**
   * Calls `listener` with the current state, then on every network change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
