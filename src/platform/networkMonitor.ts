export type NetworkMonitor = {
  /**
   * Calls `listener` when a connection appears or changes, and returns the unsubscribe function.
   * An event only triggers a retry; the request's outcome decides whether the server is reachable.
   */
  onConnectionChange: (listener: () => void) => () => void;
};
