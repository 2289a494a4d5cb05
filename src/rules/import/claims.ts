import { idFromName } from '../places/placeIdentity';
import { cleanText } from './cellText';

/**
 * Besides its rows' meals and places, an import claims the pieces that it adds to a place or tip,
 * and those that it would have added. Undo takes back only what no other import claims.
 */
export const CLAIMS = {
  /** A place's want-to-try mark. */
  wish: (placeId: string) => `wish ${placeId}`,
  /** By a hash, so that no second copy of the user's words is kept. */
  note: (ownerId: string, paragraph: string) =>
    `note ${ownerId} ${idFromName(cleanText(paragraph))}`,
  link: (linkId: string) => `link ${linkId}`,
  tag: (tagId: string) => `tag ${tagId}`,
  /** The place was the user's before, so their edits do not show that they took up what was added. */
  guest: (ownerId: string) => `guest ${ownerId}`,
};

/** The records that claims of one kind are about. */
export const claimedIds = (
  claims: readonly string[],
  kind: keyof typeof CLAIMS,
) =>
  claims.flatMap(claim =>
    claim.startsWith(`${kind} `) ? (claim.split(' ')[1] ?? []) : [],
  );
