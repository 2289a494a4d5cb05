import { Parser } from 'htmlparser2';
import { ExplainedError } from '@/utils/errors';
import { ownCopy } from '@/utils/text';
import { checkCellLength, checkNesting, checkRowLength } from '../refusals';
import type { TextFile } from './text';

export interface XmlElement {
  /** In lower case, without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** Its own text, without that of its children. */
  text: string;
  children: XmlElement[];
  parent?: XmlElement;
}

/**
 * Hands each element that `takers` names, with all that it holds, to its taker. Nothing
 * else is kept, and neither is the content of a `hollow` element, which may be any length.
 */
export async function eachElement(
  file: TextFile,
  takers: Record<string, (element: XmlElement) => void>,
  hollow: readonly string[] = [],
): Promise<void> {
  const top: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  let open = top;
  let taken: XmlElement | undefined;
  let skipped: XmlElement | undefined;
  let [depth, row, length, reached] = [0, 1, 0, 0];
  let openedAt = -1;

  /** Counts what has been parsed towards the length of the element that is being taken. */
  function measure(isInTag = false) {
    const isKept = isInTag || (taken && !skipped);
    length = isKept ? length + parser.endIndex - reached : taken ? length : 0;
    reached = parser.endIndex;
    checkRowLength(length, row);
  }

  const parser: Parser = new Parser(
    {
      onattribute: () => measure(!skipped),
      oncomment: () => measure(),
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        const parent = open;
        open = { name, attributes, text: '', children: [], parent };
        openedAt = parser.endIndex;
        checkNesting(++depth);
        measure();
        if (!skipped && taken) {
          parent.children.push(open);
        } else if (!skipped && Object.hasOwn(takers, name)) {
          taken = open;
        }
        skipped ??= hollow.includes(name) ? open : undefined;
      },
      ontext(text) {
        if (taken && !skipped && (!open.children.length || text.trim())) {
          open.text += text;
          checkCellLength(open.text.length, row);
        }
        measure();
      },
      onclosetag(tag, isImplied) {
        // Only `<tag/>` closes where it opens.
        if (isImplied && parser.endIndex !== openedAt) {
          throw new ExplainedError(
            `This file is damaged or cut short: <${tag.slice(0, 40)}> is never closed, near row ${row}. Export it again.`,
          );
        }
        measure();
        skipped = open === skipped ? undefined : skipped;
        if (open === taken) {
          takers[open.name]?.(open);
          row += Number(open.children.length > 0);
          [taken, length] = [undefined, 0];
        }
        open = open.parent ?? top;
        depth--;
      },
    },
    { xmlMode: true },
  );
  await file.each(chunk => parser.write(chunk));
  openedAt = -1;
  parser.end();
}

/** In document order, without looking inside those that it finds. */
export const descendants = (
  root: XmlElement | undefined,
  names: readonly string[],
  found: XmlElement[] = [],
): XmlElement[] => {
  root?.children.forEach(child =>
    names.includes(child.name)
      ? found.push(child)
      : descendants(child, names, found),
  );
  return found;
};

export const childOf = (element: XmlElement | undefined, name: string) =>
  element?.children.find(child => child.name === name);

/** The text at the end of a path of child names. */
export const textAt = (element: XmlElement | undefined, ...path: string[]) =>
  ownCopy(path.reduce(childOf, element)?.text.trim() ?? '');
