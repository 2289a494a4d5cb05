import { foldText } from '@/utils/fold';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const LEAD = 12;
const TAIL = 80;

/** The length of the longest start of `text` that folds to at most `foldedLength`. */
function unfoldedLength(text: string, foldedLength: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedLength) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** The bit of a text, as written, around a folded word. Null when it is not there. */
export function snippetOf(written: string, word: string): Snippet | null {
  const text = written.replace(/\s+/g, ' ');
  const folded = foldText(text);
  if (!folded.includes(word)) {
    return null;
  }
  const start = unfoldedLength(text, folded.indexOf(word));
  const end = unfoldedLength(text, folded.indexOf(word) + word.length);
  const lead = [...text.slice(0, start)];
  return {
    before:
      lead.length > LEAD
        ? `…${lead.slice(-LEAD).join('').replace(/^\S* /, '')}`
        : lead.join(''),
    match: text.slice(start, end),
    after: [...text.slice(end)].slice(0, TAIL).join(''),
  };
}
