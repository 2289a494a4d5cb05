import { foldText } from '@/utils/fold';
import { LONGEST_VALUE } from './cellText';

const BEEN =
  /^(?:y|yes|true|x|[✓✔☑✅]|visited|been(?: there)?|tried|eaten|done|went|ja|oui|si|sim|besucht|visite|visitado)$/u;
const NOT_YET =
  /^(?:n|no|false|[✗✘☐❌]|not (?:yet|been|visited|tried|started)(?: yet)?|(?:want )?to (?:try|go|visit|do)|want|wish ?list|todo|planned|bookmarked|nein|non|nao)$/u;

/** What a cell such as "Visited" or "Want to try" says: whether the person has been. */
export function readVisited(cell: string): boolean | null {
  const text = cell.length > LONGEST_VALUE ? '' : foldText(cell);
  return BEEN.test(text) || (NOT_YET.test(text) ? false : null);
}
