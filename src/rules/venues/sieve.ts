/*
 * A sieve has a bit set for each run of letters in a tile's searched columns. It is a Bloom
 * filter: a clue with a run whose bit is clear is not there, so that column need not be unpacked.
 */

const FIRST_IDEOGRAPH = 0x2e80;
/** With two bits set for each, one absent run in seven gets through. */
const BITS_PER_RUN = 4;

const mixed = (hash: number) => Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);

/** Two for each run of four letters, or of one to three where a letter is a syllable or a word. */
function runHashes(column: number, text: string): number[] {
  const hashes: number[] = [];
  for (let start = 0; start < text.length; start++) {
    const lengths = text.charCodeAt(start) < FIRST_IDEOGRAPH ? [4] : [1, 2, 3];
    for (const length of lengths.filter(each => start + each <= text.length)) {
      let hash = mixed(column);
      for (let at = start; at < start + length; at++) {
        hash = mixed(hash + text.charCodeAt(at));
      }
      hashes.push(hash, mixed(hash));
    }
  }
  return hashes;
}

/** `columns` gives the lines of each, as search reads them. */
export function sieveOf(columns: [column: number, lines: string[]][]) {
  const hashes = new Set(
    columns.flatMap(([column, lines]) =>
      lines.flatMap(line => runHashes(column, line)),
    ),
  );
  const sieve = new Uint8Array(
    Math.ceil((hashes.size / 2) * (BITS_PER_RUN / 8)),
  );
  for (const hash of hashes) {
    const at = (hash >>> 3) % sieve.length;
    sieve[at] = (sieve[at] ?? 0) | (1 << (hash & 7));
  }
  return sieve;
}

/** Text that a matching venue must have in a column. */
export function clueIn(column: number, text: string) {
  const hashes = runHashes(column, text);
  return {
    text,
    /** An empty sieve lets everything through. */
    passes: (sieve: Uint8Array): boolean =>
      !sieve.length ||
      hashes.every(
        hash => (sieve[(hash >>> 3) % sieve.length] ?? 0) & (1 << (hash & 7)),
      ),
  };
}
