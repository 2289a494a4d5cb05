import { Parser } from 'htmlparser2';
import { singleLine } from '@/utils/text';
import { checkNesting } from '../refusals';

const HTML =
  /<\/[a-z]\w*>|<(?:br|hr|img|p|div)\b[^<>]*>|&(?:[a-z]+|#x?[\da-f]+);/i;
const LINE_BREAKING = /^(?:br|hr|p|div|li|tr|h\d)$/;
const UNSEEN = /^(?:script|style|title)$/;

/** The words of a description that may be HTML. Plain text such as "<3" stays as it is. */
export function htmlToText(html: string): string {
  if (!HTML.test(html)) {
    return html;
  }
  let text = '';
  let isSeen = true;
  let depth = 0;
  const passTag = (name: string, opens: boolean) => {
    depth += opens ? 1 : -1;
    checkNesting(depth);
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
  return text.split(/\n+/).map(singleLine).filter(Boolean).join('\n');
}
