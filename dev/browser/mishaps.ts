import type { Errand } from '../settings';
import type { BrowserDriver } from './sqlite';

/** Does to the database what a failing disk might. */
export async function harmDatabase(
  driver: BrowserDriver,
  { harm }: Extract<Errand, { kind: 'mishap' }>,
) {
  if (harm === 'lose') {
    return driver.replaceFile(null);
  }
  const bytes = await driver.readFile();
  const pageSize = new DataView(bytes.buffer).getUint16(16);
  if (harm === 'cut') {
    return driver.replaceFile(bytes.slice(0, -pageSize));
  }
  const entry = new TextDecoder('latin1')
    .decode(bytes)
    .indexOf('"type":"entry"');
  const start = Math.max(pageSize, entry - (entry % pageSize));
  return driver.replaceFile(bytes.fill(0, start, start + pageSize));
}
