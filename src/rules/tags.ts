import { MAX_TAG_LENGTH } from '@/constants/limits';
import { TAG_COLORS } from '@/constants/tagColors';
import type { TagKind, TagUsage } from '@/types/journal';
import { counted, countedEntries, fitsLength, singleLine } from '@/utils/text';

export const cleanTagName = (name: string): string =>
  singleLine(name).normalize('NFC');

/** Tags with the same key are one tag. Case is ignored; accents are not. */
export const tagKey = (name: string): string =>
  cleanTagName(name).toLowerCase();

/** No name holds a line break, so a person never shares a key with a tag. */
export const nameKeyOf = (name: string, kind = 'tag'): string =>
  kind === 'tag' ? tagKey(name) : `${kind}\n${tagKey(name)}`;

export function tagNameProblem(
  name: string,
  kind: TagKind = 'tag',
): string | null {
  const clean = cleanTagName(name);
  if (!clean) {
    return kind === 'tag' ? 'Enter a tag name.' : 'Enter a name.';
  }
  return fitsLength(clean, MAX_TAG_LENGTH)
    ? null
    : `A ${kind === 'tag' ? 'tag' : 'name'} can have up to ${MAX_TAG_LENGTH} characters.`;
}

export const nthTagColor = (index: number): string =>
  (TAG_COLORS[index % TAG_COLORS.length] ?? TAG_COLORS[0]).hex;

/** Two devices that tag the same entry or place make the same link. */
export const linkId = (ownerId: string, tagId: string): string =>
  `${ownerId}:${tagId}`;

/** "3 entries", "2 places" or both. */
export const tagUses = ({ entryCount, placeCount }: TagUsage): string[] =>
  [
    (entryCount || !placeCount) && countedEntries(entryCount),
    placeCount && counted(placeCount, 'place'),
  ].flatMap(use => use || []);

/** What deleting a tag will do. */
export function tagDeletionMessage(
  tag: TagUsage,
  hidden: { deletedEntries: number; placesOffTheMap: number },
): string {
  const uses = [
    tag.entryCount + tag.placeCount && tagUses(tag).join(' and '),
    hidden.deletedEntries &&
      `${countedEntries(hidden.deletedEntries)} in Recently deleted`,
    hidden.placesOffTheMap &&
      `${counted(hidden.placesOffTheMap, 'place')} no longer on the map`,
  ].filter(Boolean);
  return uses.length
    ? `It will be taken off ${uses.join(', and off ')}. Nothing else is deleted.`
    : 'Nothing has this tag.';
}
