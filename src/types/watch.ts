export interface WatchLink {
  maxPayloadBytes: number;
  /** Leaves the list for the watch to collect. Having no watch is no error. */
  publish(payload: string): Promise<void>;
}
