import type { SqlDriver, SqlRow } from '@/types/sql';
import { DEVICE_NAME } from '../settings';
import { failIfDiskFull } from './storage';

type Reply = { rows: SqlRow[] } | { error: string };

/** Real SQLite in a worker, which answers in order and lives as long as the page. */
export function createBrowserDriver(): SqlDriver {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    name: `${DEVICE_NAME}/database`,
    type: 'module',
  });
  const waiting: ((reply: Reply) => void)[] = [];
  worker.onmessage = event => waiting.shift()?.(event.data);
  return {
    async execute(sql, params) {
      if (sql === 'COMMIT') {
        failIfDiskFull();
      }
      worker.postMessage({ sql, params });
      const reply = await new Promise<Reply>(resolve => waiting.push(resolve));
      if ('error' in reply) {
        throw new Error(reply.error);
      }
      return reply.rows;
    },
    async close() {},
  };
}
