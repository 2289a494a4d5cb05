import type { SqlDriver, SqlRow } from '@/types/sql';
import { DEVICE_NAME } from '../settings';
import { browserFiles } from './files';
import type { DatabaseRequest } from './sqlite.worker';
import { failIfDiskFull } from './storage';

type Reply = { result: unknown } | { error: string };

export interface BrowserDriver extends SqlDriver {
  readFile(): Promise<Uint8Array>;
  /** Null removes it. */
  replaceFile(bytes: Uint8Array | null): Promise<void>;
  moveTo(uri: string): Promise<void>;
  end(): void;
}

/** Real SQLite in a worker, which answers in order. */
export function createBrowserDriver(): BrowserDriver {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    name: `${DEVICE_NAME}/database`,
    type: 'module',
  });
  const waiting: ((reply: Reply) => void)[] = [];
  worker.onmessage = event => waiting.shift()?.(event.data);

  async function ask<Result>(request: DatabaseRequest) {
    worker.postMessage(request);
    const reply = await new Promise<Reply>(resolve => waiting.push(resolve));
    if ('error' in reply) {
      throw new Error(reply.error);
    }
    return reply.result as Result;
  }

  return {
    async execute(sql, params) {
      if (sql === 'COMMIT') {
        failIfDiskFull();
      }
      return ask<SqlRow[]>({ sql, params });
    },
    async close() {},
    end: () => worker.terminate(),
    readFile: () => ask({ file: 'read' }),
    replaceFile: file => ask({ file }),
    async moveTo(uri) {
      await browserFiles.writeBytes(uri, await ask({ file: 'read' }));
      await ask({ file: null });
    },
  };
}
