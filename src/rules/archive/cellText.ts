// What a spreadsheet would run as a formula, or turn into a number or date ("7-11").
// Apostrophes in front count too, so that the guard comes off without ambiguity.
const MISREAD = /^'*\s*(?:[=+\-@＝＋－＠]|\d[\d\s.,:/%-]*$)/;

/** The user's text as a CSV cell that a spreadsheet keeps as text. */
export const guardedCell = (text: string): string =>
  MISREAD.test(text) ? `'${text}` : text;

export const unguardedCell = (cell: string): string =>
  cell.startsWith("'") && MISREAD.test(cell) ? cell.slice(1) : cell;
