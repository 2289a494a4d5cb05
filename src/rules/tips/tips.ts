import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { singleLine } from '@/utils/text';
import { linkPoint, linkQuery } from '../import/mapLinks';
import { pastedPosition } from '../venues/pastedPosition';
import { nameParts, signedName } from '../venues/venueNames';
import { siteOf, splitAtLinks } from '../webLinks';

export const NOT_ON_THE_MAP = 'Not on the map yet';

/** Names that may be the same venue's share this key: "Ramiro" and "Cervejaria Ramiro". */
export const tipKey = (name: string): string =>
  nameParts(signedName(name)).own.join('');

export interface TipText {
  name: string;
  link: string | null;
  /** The position that the link marks. Where its map merely looks does not count. */
  point: Point | null;
}

function nameInLink(link: string): string {
  const query = singleLine(linkQuery(link));
  return query && !pastedPosition(query) ? query : `A tip from ${siteOf(link)}`;
}

/** A name, a link or both, as typed or pasted. The link is read, never opened. */
export function readTip(text: string): TipText {
  const parts = splitAtLinks(text);
  const found = parts.find(part => part.url);
  const words = singleLine(
    parts.map(part => (part === found ? ' ' : part.text)).join(''),
  );
  if (!found?.url) {
    return { name: words, link: null, point: null };
  }
  const name = words
    .replace('( )', '')
    .replace(/^[ :·,.–—-]+|[ :·,.–—-]{1,5}$/g, '');
  return {
    name: name || nameInLink(found.url),
    link: found.url,
    point: linkPoint(found.url),
  };
}

/** A place has no field for a link, so it goes under the notes. */
export const notesWithLink = ({
  notes,
  link,
}: {
  notes: string;
  link: string | null;
}): string =>
  [notes, link && !notes.includes(link) && link].filter(Boolean).join('\n');

/** What saving a place to try did, given the place as it was before. */
export function wishNews(
  before: Place | null,
  { notes, tagNames }: { notes: string; tagNames: string[] },
): string {
  if (!before?.hasPin) {
    return 'Saved to Want to try';
  }
  const already = before.isWish
    ? `${before.name} is already in Want to try`
    : `You have been to ${before.name}, so it stays in Been`;
  return notes || tagNames.length
    ? `${already}. What you added is saved with it.`
    : already;
}
