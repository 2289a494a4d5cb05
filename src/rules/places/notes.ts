export const NOTE_PROMPT = 'Opening days, how to book, where to sit';

const GAP = '\n\n';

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
  if (!original) {
    return joinNotes(notes, edited);
  }
  const at = (GAP + notes + GAP).indexOf(GAP + original + GAP);
  return at < 0
    ? null
    : joinNotes(
        notes.slice(0, at).trimEnd(),
        edited,
        notes.slice(at + original.length).trimStart(),
      );
}
