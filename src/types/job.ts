/** How long work hears that it should stop, and says how far it has got: by default, from 0 to 1. */
export interface Job<Progress = number> {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}
