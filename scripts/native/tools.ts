import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';

export type Phone = 'ios' | 'android';

/** A check gives one line for each thing that is wrong. */
export type Problems = Iterable<string>;

export const APP_ID = 'app.spoonmark.journal';
export const OUTPUT = '.cache/native';

export const readText = (file: string): string => readFileSync(file, 'utf8');

export const appPackage = JSON.parse(readText('package.json')) as {
  version: string;
  dependencies: Record<string, string>;
  devDependencies: Record<string, string>;
};

/** Throws with the program's output when it fails. */
export function run(program: string, ...args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  if (status !== 0) {
    throw (
      error ??
      new Error(`${program} failed:\n${(stdout + stderr).slice(-4000)}`)
    );
  }
  return stdout;
}

/** The project's own files that match, leaving out whatever git ignores. */
export const projectFiles = (...patterns: string[]): string[] =>
  run('git', 'ls-files', '-z', '-co', '--exclude-standard', ...patterns)
    .split('\0')
    .filter(Boolean);

export function xmlElements(file: string, tag = '*'): Element[] {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  try {
    const document = parser.parseFromString(readText(file), 'text/xml');
    return [...document.getElementsByTagName(tag)];
  } catch (cause) {
    throw new Error(`${file} is missing or is not XML`, { cause });
  }
}

export function* mustContain(file: string, ...texts: string[]): Problems {
  const contents = readText(file);
  for (const text of texts.filter(wanted => !contents.includes(wanted))) {
    yield `${file} lacks ${text}`;
  }
}

export function* mustBeExactly(
  what: string,
  found: string[],
  wanted: string[],
): Problems {
  for (const item of new Set([...found, ...wanted])) {
    if (!wanted.includes(item)) {
      yield `Unexpected ${what}: ${item}`;
    } else if (!found.includes(item)) {
      yield `Missing ${what}: ${item}`;
    }
  }
}
