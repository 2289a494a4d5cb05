/** How long work hears that it should stop, and says how far it has got. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. Work in stages names each in `doing`, and each runs from 0 again. */
  onProgress?(fraction: number, doing?: string): void;
}

export interface JobWording {
  /** "Reading the file". */
  doing: string;
  /** Shown when the error has no words of its own. */
  failure: string;
  /** What a failure or Cancel means for the journal: "Nothing was added." */
  aftermath?: string;
}

export interface JobProgress {
  doing: string;
  fraction: number;
}

/** At most one of the three is set. */
export interface JobState<Result> {
  progress: JobProgress | null;
  problem: string | null;
  result: Result | null;
}
