import { readFileSync } from 'node:fs';
import { SAFEGUARDS } from '../../scripts/sync/safeguards';

test('the code that `sync:simulate --safeguards` removes is still in the source', () => {
  const stale = Object.entries(SAFEGUARDS).filter(
    ([, [file, code]]) => !readFileSync(`src/${file}`, 'utf8').includes(code),
  );
  expect(stale).toEqual([]);
});
