const WEB_LINK = /\b(?:https?:\/\/|www\.)[^\s<>"“”«»、。，（）「」]+/gi;
const PUNCTUATION = ".,;:!?'’…";

const occurrences = (text: string, mark: string) => text.split(mark).length - 1;

/** Without the full stop or bracket of the sentence around it. */
function trimmed(link: string): string {
  let unopened = occurrences(link, ')') - occurrences(link, '(');
  let end = link.length;
  while (
    PUNCTUATION.includes(link.charAt(end - 1)) ||
    (link.charAt(end - 1) === ')' && unopened-- > 0)
  ) {
    end--;
  }
  return link.slice(0, end);
}

/** Always http or https, so that text can never open anything but a web page. */
export const webAddress = (link: string): string =>
  link.replace(
    /^(?:(https?):\/\/)?/i,
    (_, scheme = 'https') => `${scheme.toLowerCase()}://`,
  );

export interface TextPart {
  text: string;
  url?: string;
}

/** A text as its web links and the words between them. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let from = 0;
  for (const { 0: found, index } of text.matchAll(WEB_LINK)) {
    const link = trimmed(found);
    if (/\.\S/.test(link)) {
      const url = webAddress(link);
      parts.push({ text: text.slice(from, index) }, { text: link, url });
      from = index + link.length;
    }
  }
  return [...parts, { text: text.slice(from) }].filter(part => part.text);
}

/** "example.com" for any page of it. */
export const siteOf = (url: string): string =>
  /^(?:https?:\/\/)?(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/i.exec(url)?.[1] ?? url;
