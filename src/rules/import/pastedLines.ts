import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { SourceRow } from '@/types/imports';
import { singleLine } from '@/utils/text';
import { nameParts } from '../venues/venueNames';
import { cleanText } from './cellText';
import { isMapLink, linkPoint, linkQuery } from './mapLinks';
import { readPosition } from './positions';

const MARK = String.raw`[-*+–—>] |[•◦▪▫‣⁃·●○■□☐☑✓✔✅]|\(?\d{1,4}[.)](?!\d)|#\d{1,4}[.:]? |\d{1,3} [-–] `;
const BULLET = new RegExp(
  `^(?:(?:${MARK}|[-–](?=\\p{L})|\\[[ xX]?\\])\ufe0f? ?){1,3}`,
  'u',
);
const BULLETED_LINE = new RegExp(`^[ \\t]{0,8}(?:${MARK})`, 'gmu');
const OPENING_LENGTH = 20_000;
/** What a chat puts before each message that is copied from it. */
const SENDER =
  /^\[[\d\s.,:/apm-]{8,30}\] [^:]{1,40}: |^[\d./]{6,10},? \d\d?:\d\d(?: ?[ap]m)? - [^:]{1,40}: /i;
const PICTURES =
  /^(?:[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff} ]|\u200d|\ufe0f|\d\ufe0f?\u20e3)+/u;
const NAMED_LINK = /\[([^[\]]{1,200})\]\((https?:\/\/[^\s()[]+)\)/g;
const LINK = /<?(?:https?:\/\/|geo:|www\.|maps\.app\.goo\.gl\/)[^\s<>]+>?/gi;
const RATING =
  /(?<![\d/.,])\d\d?(?:[.,]\d)? ?(?:\/ ?(?:5|10)(?![\d/])|stars\b)|(?:[★⭐]\ufe0f?){2,5}☆{0,3}/u;
/** "Kaya Toast-Box" has no remark, and neither has "St. John". */
const REMARK = / [-–—|=]>? |[–—]|[:;,] | ?\(|[：，（]/;
const HEADING = /^#{1,6} |[:：]$/;
const TOWN = /^(?:\p{Lu}[\p{L}.'’-]*,? ?){1,4}$/u;
const LONGEST_TOWN = 40;
const STREET =
  /^\d{1,5}[a-z]?,? \p{Lu}|\p{Lu}\p{L}{1,40},? \d{1,4}[a-z]?(?:,|$)|^\d{1,5},? (?:rue|avenue|bd|boulevard|place) /u;

/** With bullets or numbers, the lines that have none are not items. */
export const isBulleted = (text: string): boolean =>
  (text.slice(0, OPENING_LENGTH).match(BULLETED_LINE)?.length ?? 0) > 1;

function addNote({ cells }: SourceRow, text: string) {
  if (text) {
    cells.notes = cells.notes ? `${cells.notes}\n${text}` : text;
  }
}

const isEdge = (character = '') => ' -–—|:;,'.includes(character);

function trimmed(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && isEdge(text[start])) {
    start++;
  }
  while (start < end && isEdge(text[end - 1])) {
    end--;
  }
  return text.slice(start, end);
}

function splitLinks(line: string) {
  const links: string[] = [];
  const words = line.replace(NAMED_LINK, '$1 $2').replace(LINK, link => {
    const [, address = '', after = ''] =
      /^<?(.*?)>?([).,]{0,2})$/.exec(link) ?? [];
    links.push(
      /^(?:www|maps)\./i.test(address) ? `https://${address}` : address,
    );
    return after.includes(')') ? ' - )' : ' - ';
  });
  const tidy = singleLine(words)
    .replace(/\( ?- ?\)/g, '-')
    .replaceAll('**', '');
  return { words: links.length ? trimmed(tidy) : tidy, links };
}

/** The first link to a map says where the place is. Any other is worth keeping in its notes. */
function addLinks(row: SourceRow, links: readonly string[]) {
  for (const link of links) {
    if (!row.cells.link && (isMapLink(link) || linkPoint(link))) {
      row.cells.link = link;
      row.cells.name ||= linkQuery(link);
    } else {
      addNote(row, link);
    }
  }
}

function itemRow(words: string): SourceRow {
  if (readPosition(words)) {
    return { cells: { position: words }, tags: [] };
  }
  const [rating] =
    (!/michelin/i.test(words) && RATING.exec(words.slice(1))) || [];
  const rest = rating
    ? words.replace(rating, ' - ').replace(/\( +- +\)/, '- ')
    : words;
  const { 0: mark = '', index = rest.length } = REMARK.exec(rest) ?? {};
  const name = trimmed(rest.slice(0, index));
  const after = rest.slice(index + mark.length);
  const remark = trimmed(
    singleLine(/[(（]/.test(mark) ? after.replace(/[)）]/, ' ') : after),
  );
  const row: SourceRow = { cells: { name: name || remark, rating }, tags: [] };
  const isTown = remark.length <= LONGEST_TOWN && TOWN.test(remark);
  if (name && mark === ', ' && (isTown || STREET.test(remark))) {
    row.cells.address = remark;
  } else if (name) {
    addNote(row, remark);
  }
  return row;
}

/** A map app shares a place on three lines: name, address and link. "100 Maneiras, Lisbon" is no address. */
const isAddressOf = ({ cells }: SourceRow, words: string) =>
  !(cells.address ?? cells.link ?? cells.position) &&
  words.length <= MAX_NAME_LENGTH &&
  STREET.test(words) &&
  /\d[^,]*,.*\d/.test(words);

function sharesWord(a: string, b: string) {
  const [mine, theirs] = [a, b].map(
    name => nameParts(name.slice(0, MAX_NAME_LENGTH)).own,
  );
  return mine?.some(word => theirs?.includes(word));
}

/** A link on a line of its own belongs to the line above, unless it names another place. */
function isLinkOf({ cells }: SourceRow, link = '') {
  const [name = ''] = linkQuery(link).split(',');
  const isNamed = link.includes('/place/') && /\p{L}{2}/u.test(name);
  return !cells.link && (!isNamed || sharesWord(name, cells.name ?? ''));
}

/** Takes a list line by line. A line may go on with the item above it. */
export function createListReader(hasBullets: boolean) {
  const rows: SourceRow[] = [];
  let item: { row: SourceRow; indent: number } | null = null;

  function leaveOut(name: string, skipped: string) {
    rows.push({ cells: { name }, tags: [], skipped });
    item = null;
  }

  function add(raw: string) {
    const indent = raw.length - raw.trimStart().length;
    const line = singleLine(cleanText(raw)).replace(SENDER, '');
    const isItem = BULLET.test(line);
    const { words, links } = splitLinks(
      line.replace(BULLET, '').replace(PICTURES, ''),
    );
    const hasWords = /[\p{L}\p{N}]/u.test(words);
    if (!hasWords && !links.length) {
      item = null;
    } else if (!links.length && !isItem && HEADING.test(words)) {
      leaveOut(words, 'A heading');
    } else if (item && !isItem && isAddressOf(item.row, words)) {
      item.row.cells.address = words;
      addLinks(item.row, links);
    } else if (
      item &&
      (indent > item.indent + Number(!raw.startsWith('\t')) ||
        (!isItem &&
          (hasBullets || (!hasWords && isLinkOf(item.row, links[0])))))
    ) {
      addNote(item.row, hasWords ? words : '');
      addLinks(item.row, links);
    } else {
      const row = itemRow(hasWords ? words : '');
      addLinks(row, links);
      if (hasBullets && !isItem && !links.length) {
        // Most likely the message around the list, so it starts unticked.
        row.isFood = false;
      }
      rows.push(row);
      item = row.isFood === false ? null : { row, indent };
    }
  }

  return { rows, add };
}
