import type { LogEvent, LogLine } from '@/types/log';
import type { Unsubscribe } from '@/types/platform';
import { errorCode } from './errors';

const MAX_CAUSES = 3;
const MAX_FRAMES = 4;
const CLASS_NAME = /^[A-Z][A-Za-z]*(?:Error|Exception)$/;
const LIBRARY_CODE = /^(?:E[A-Z]{2,15}|[A-Z]+(?:_[A-Z]+)+)$/;
const FRAME = /^\s+at (?:async )?(?:([\w$.]+) \()?.*?([\w.-]+:\d+:\d+)\)?$/;

const listeners = new Set<(line: LogLine) => void>();

function causesOf(error: unknown, room = MAX_CAUSES): string[] {
  if (error === undefined || error === null || !room) {
    return [];
  }
  const { name, code, cause } = error as Record<string, unknown>;
  const words = [
    errorCode(error),
    CLASS_NAME.exec(String(name))?.[0],
    LIBRARY_CODE.exec(String(code))?.[0],
  ];
  return [words.filter(Boolean).join(' '), ...causesOf(cause, room - 1)];
}

function framesOf(error: unknown): string[] {
  if (!(error instanceof Error)) {
    return [];
  }
  const inner = framesOf(error.cause);
  // A stack starts with the message, whose lines could pass for frames.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.flatMap(line => {
    const [, caller, spot] = FRAME.exec(line) ?? [];
    return spot ? [caller ? `${caller} ${spot}` : spot] : [];
  });
  return inner.length ? inner : frames.slice(0, MAX_FRAMES);
}

/**
 * Notes a failure in the device's log. An error's message can quote a note, a file name or a
 * position, so it is never kept: only codes, places in the program and whole numbers are.
 */
export function logError(
  event: LogEvent,
  error: unknown,
  counts: LogLine['counts'] = {},
): void {
  const line = {
    event,
    causes: causesOf(error),
    frames: framesOf(error),
    counts: Object.fromEntries(
      Object.entries(counts).filter(([, count]) => Number.isInteger(count)),
    ),
  };
  listeners.forEach(listener => listener(line));
}

/** For `catch` where the work carries on: notes the failure and gives `fallback`. */
export function logged(event: LogEvent): (error: unknown) => undefined;
export function logged<T>(event: LogEvent, fallback: T): (error: unknown) => T;
export function logged<T>(event: LogEvent, fallback?: T) {
  return (error: unknown) => {
    logError(event, error);
    return fallback;
  };
}

export function onLogged(listener: (line: LogLine) => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
