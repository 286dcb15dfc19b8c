export interface NetworkService {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
