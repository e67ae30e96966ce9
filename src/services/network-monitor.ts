/** Reports the state of the network interface, which says nothing about the server. */
export interface NetworkMonitor {
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
