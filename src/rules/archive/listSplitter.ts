const STRING = String.raw`"[^"\\]*(?:\\[^][^"\\]*)*"`;
/** How far before its bracket a list's name is looked for. */
const NAME_ROOM = 200;

/**
 * Takes a JSON object in pieces, and gives the items of one of its lists as they become whole.
 * It only counts brackets: `JSON.parse` does the reading, and throws for what is not JSON.
 */
export function createListSplitter(listName: string) {
  // Stops at a bracket, or at a string that the piece cuts short.
  const plainRun = new RegExp(String.raw`(?:[^"[\]{}]+|${STRING})*`, 'y');
  const listStart = new RegExp(String.raw`"${listName}"\s*:\s*\[$`);
  let outside = '';
  let waiting = '';
  let scanned = 0;
  let depth = 0;
  let stage: 'before' | 'inside' | 'after' = 'before';
  let isFirst = true;

  function take(length: number) {
    const text = waiting.slice(0, length);
    waiting = waiting.slice(length);
    scanned -= length;
    return text;
  }

  function takeItems(length: number): unknown[] {
    // Later runs start with the comma that follows an item, so they get a stand-in for it.
    const [, ...items] = JSON.parse(
      `[0${isFirst && waiting.slice(0, length).trim() ? ',' : ''}${take(length)}]`,
    ) as unknown[];
    isFirst &&= !items.length;
    return items;
  }

  function push(piece: string): unknown[] {
    waiting += piece;
    let last: unknown[] = [];
    let wholeUpTo = 0;
    for (;;) {
      plainRun.lastIndex = scanned;
      plainRun.test(waiting);
      scanned = plainRun.lastIndex;
      const mark = waiting[scanned];
      if (!mark || mark === '"') {
        return stage === 'inside' ? takeItems(wholeUpTo) : last;
      }
      scanned++;
      depth += mark === '{' || mark === '[' ? 1 : -1;
      if (stage === 'inside' && depth === 2) {
        wholeUpTo = scanned;
      } else if (stage === 'inside' && depth === 1) {
        stage = 'after';
        last = takeItems(scanned - 1);
      } else if (
        stage === 'before' &&
        depth === 2 &&
        listStart.test(waiting.slice(Math.max(0, scanned - NAME_ROOM), scanned))
      ) {
        stage = 'inside';
        outside = take(scanned);
      }
    }
  }

  return {
    push,
    /** How much text it holds that is not yet a whole item. */
    held: () => waiting.length,
    /** The text so far with the list left empty. */
    rest: () => outside + (stage === 'inside' ? '' : waiting),
    /** The fields that come before the list, once it has begun. */
    head: (): unknown => JSON.parse(`${outside}]}`),
  };
}
