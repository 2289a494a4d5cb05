export const NOTE_PROMPT = 'Opening days, how to book, where to sit';

const GAP = '\n\n';

export const paragraphsOf = (text: string): string[] =>
  text.split(GAP).filter(Boolean);

export const joinNotes = (...notes: string[]) =>
  [...new Set(notes)].filter(Boolean).join(GAP);

/**
 * Makes an edit of `original` in notes that have since gained paragraphs around it, as by a merge.
 * Null if there is no such edit, or the original no longer stands in them.
 */
export function editWithin(notes: string, original?: string, edited?: string) {
  if (original === undefined || edited === undefined) {
    return null;
  }
  const at = original
    ? (GAP + notes + GAP).indexOf(GAP + original + GAP)
    : notes.length;
  const typed = paragraphsOf(edited);
  const others = (text: string) =>
    paragraphsOf(text).filter(each => !typed.includes(each));
  return at < 0
    ? null
    : joinNotes(
        ...others(notes.slice(0, at)),
        edited,
        ...others(notes.slice(at + original.length)),
      );
}
