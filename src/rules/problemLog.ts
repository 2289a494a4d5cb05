import type { KeptLogLine, LogLine } from '@/types/log';

export const MAX_LOG_LINES = 100;

const describe = ({ event, causes, counts, frames }: LogLine) =>
  [
    [
      event,
      causes.join(' < '),
      ...Object.entries(counts).map(([name, count]) => `${name}=${count}`),
    ]
      .filter(Boolean)
      .join('  '),
    ...frames.map(frame => `    at ${frame}`),
  ].join('\n');

/** A failure that repeats is counted, so that it cannot push the others out. */
export function withLogLine(
  kept: readonly KeptLogLine[],
  line: LogLine,
  now: number,
): KeptLogLine[] {
  const text = describe(line);
  const earlier = kept.find(other => describe(other) === text);
  return [
    ...kept.filter(other => other !== earlier),
    { ...line, lastAt: now, times: (earlier?.times ?? 0) + 1 },
  ].slice(-MAX_LOG_LINES);
}

export const logText = (heading: string, kept: readonly KeptLogLine[]) =>
  [
    heading,
    ...kept.map(
      line =>
        `${new Date(line.lastAt).toISOString()}  x${line.times}  ${describe(line)}`,
    ),
    '',
  ].join('\n');
