const COMMONEST_LAST = 'qxjzkvwbyfgpmucdlhrsniotae ';
const SHORTEST_PROBE = 3;

/** The end of a word, from its rarest letter on. */
export function rareEnd(word: string): string {
  const letters = [...word];
  const ranks = letters
    .slice(0, 1 - SHORTEST_PROBE)
    .map(letter => COMMONEST_LAST.indexOf(letter));
  return letters.slice(Math.max(0, ranks.indexOf(Math.min(...ranks)))).join('');
}

const BITS = 31;

/**
 * A bit for each letter of a word, the rarest highest, so a word's number is at least that of any
 * part of it. Letters outside a to z share the bits.
 */
export function letterBits(word: string): number {
  let bits = 0;
  for (const letter of word) {
    const rank = COMMONEST_LAST.indexOf(letter);
    bits |= 1 << (rank < 0 ? letter.charCodeAt(0) % BITS : BITS - 1 - rank);
  }
  return bits;
}
