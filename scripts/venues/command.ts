import { resolve } from 'node:path';

/** npm runs scripts from the project's root, but a typed path starts from where it was typed. */
export const typedPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);

export const packRoot = (typed?: string): string =>
  typed ? typedPath(typed) : resolve('assets/bundled');

/** A failure prints its reason alone and exits non-zero. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
