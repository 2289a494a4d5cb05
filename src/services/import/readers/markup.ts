import { Parser } from 'htmlparser2';
import { ExplainedError } from '@/utils/errors';
import type { Pace } from '@/utils/pace';
import { singleLine } from '@/utils/text';

const CHUNK_LENGTH = 20_000;
const HTML =
  /<\/[a-z]\w*>|<(?:br|hr|img|p|div)\b[^<>]*>|&(?:[a-z]+|#x?[\da-f]+);/i;
const LINE_BREAKING = /^(?:br|hr|p|div|li|tr|h\d)$/;
const UNSEEN = /^(?:script|style|title)$/;

export interface XmlElement {
  /** In lower case, without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** Its own text, without that of its children. */
  text: string;
  children: XmlElement[];
  parent?: XmlElement;
}

/** Parsing in chunks keeps the screen alive through a large file. */
export async function parseXml(xml: string, pace: Pace) {
  const top: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  let open = top;
  const parser: Parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        const parent = open;
        open = { name, attributes, text: '', children: [], parent };
        parent.children.push(open);
      },
      ontext(text) {
        open.text += text;
      },
      onclosetag(tag, isImplied) {
        if (isImplied && xml[parser.endIndex - 1] !== '/') {
          const line = xml.slice(0, parser.endIndex).split('\n').length;
          throw new ExplainedError(
            `This file is damaged or cut short: <${tag}> is still open at line ${line}. Export it again.`,
          );
        }
        open = open.parent ?? top;
      },
    },
    { xmlMode: true },
  );
  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
    await pace(start / xml.length);
  }
  // The space keeps a file that is cut off right after "/>" from passing as whole.
  parser.end(' ');
  return top;
}

/** In document order. It keeps its own stack, so that deep nesting cannot overflow. */
export function descendants(root: XmlElement | undefined, ...names: string[]) {
  const found: XmlElement[] = [];
  const stack = root ? [root] : [];
  for (let next = stack.pop(); next; next = stack.pop()) {
    if (names.includes(next.name)) {
      found.push(next);
    } else {
      [...next.children].reverse().forEach(child => stack.push(child));
    }
  }
  return found;
}

export const childOf = (element: XmlElement | undefined, name: string) =>
  element?.children.find(child => child.name === name);

/** The text at the end of a path of child names. */
export const textAt = (element: XmlElement | undefined, ...path: string[]) =>
  path.reduce(childOf, element)?.text.trim() ?? '';

/** The words of a description that may be HTML. Plain text such as "<3" stays as it is. */
export function htmlToText(html: string): string {
  if (!HTML.test(html)) {
    return html;
  }
  let text = '';
  let isSeen = true;
  const passTag = (name: string, opens: boolean) => {
    isSeen = !(opens && UNSEEN.test(name));
    text += LINE_BREAKING.test(name) ? '\n' : /^t[dh]$/.test(name) ? ' ' : '';
  };
  new Parser({
    onopentagname: name => passTag(name, true),
    onclosetag: name => passTag(name, false),
    ontext(part) {
      text += isSeen ? part : '';
    },
  }).end(html);
  return text.split('\n').map(singleLine).filter(Boolean).join('\n');
}
