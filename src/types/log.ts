/** Where something failed, as `area.step`: a literal, never made from the journal's text. */
export type LogEvent = `${string}.${string}`;

export interface LogLine {
  event: LogEvent;
  /** The error's code and class, then those of each error that caused it. */
  causes: string[];
  /** Where in the program it was thrown. */
  frames: string[];
  /** Whole numbers, such as a count or an HTTP status. */
  counts: Record<string, number>;
}

export interface KeptLogLine extends LogLine {
  lastAt: number;
  times: number;
}
