import type { EntrySummary } from '@/types/journal';
import { foldedWords, foldText } from '@/utils/fold';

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

/** The bit of the notes, as written, that explains a match which the dish and place do not. */
export function notesSnippet(
  entry: EntrySummary,
  query: string,
): Snippet | null {
  const shown = foldText(`${entry.dishName} ${entry.place.name}`);
  const unexplained = foldedWords(query).filter(word => !shown.includes(word));
  const notes = unexplained.length ? entry.notes.replace(/\s+/g, ' ') : '';
  const folded = foldText(notes);
  const word = unexplained.find(candidate => folded.includes(candidate));
  if (!word) {
    return null;
  }
  const start = unfoldedLength(notes, folded.indexOf(word));
  const end = unfoldedLength(notes, folded.indexOf(word) + word.length);
  const lead = [...notes.slice(0, start)];
  return {
    before:
      lead.length > LEAD
        ? `…${lead.slice(-LEAD).join('').replace(/^\S* /, '')}`
        : lead.join(''),
    match: notes.slice(start, end),
    after: [...notes.slice(end)].slice(0, TAIL).join(''),
  };
}
