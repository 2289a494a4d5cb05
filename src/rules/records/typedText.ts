import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { AnyRecord } from '@/types/records';
import type { OfferedText, ReplacedText } from '@/types/sync';
import { shortHash } from '@/utils/hash';
import { fitsLength } from '@/utils/text';
import { definitionOf } from './registry';
import {
  baseStamp,
  isEditStamp,
  type StampedField,
  stampedFields,
} from './stamps';

const VERSIONS_LISTED = 24;

type TextVersion = Pick<StampedField, 'value' | 'earlier'>;

export const textIn = (values: object, field: string): string =>
  String((values as Record<string, unknown>)[field] ?? '');

const textOf = (version?: TextVersion) => String(version?.value ?? '');
const hashesOf = (version?: TextVersion) => version?.earlier?.split(' ') ?? [];

/** What the next version of a text lists: hashes of those that it grew from, latest first. */
export const historyAfter = (version?: TextVersion): string | undefined =>
  [
    ...new Set([
      textOf(version) && shortHash(textOf(version)),
      ...hashesOf(version),
    ]),
  ]
    .filter(Boolean)
    .slice(0, VERSIONS_LISTED)
    .join(' ') || undefined;

/** Whether this version still holds the text, or was written by someone who had it in front of them. */
export const hasSeen = (version: TextVersion | undefined, text: string) =>
  textOf(version).includes(text) || hashesOf(version).includes(shortHash(text));

/** The typed texts of `loser` that `winner` replaced without having seen them. */
export function unseenTexts(
  loser: AnyRecord,
  winner: AnyRecord,
  { wasShown }: { wasShown: boolean },
): ReplacedText[] {
  const { type, id } = loser;
  const lost = stampedFields(loser);
  const won = stampedFields(winner);
  return definitionOf(type).typedFields.flatMap(field => {
    const version = lost.get(field);
    const text = textOf(version);
    // Format 1 lists no history, so an old file's text is taken for one of the winner's own past.
    const isRival =
      version &&
      (wasShown ||
        isEditStamp(version.stamp) ||
        version.stamp >= baseStamp(winner));
    return isRival && !hasSeen(won.get(field), text)
      ? { type, id, field, text, earlier: version.earlier ?? null }
      : [];
  });
}

export const bothTexts = (current: string, replaced: string): string =>
  `${current}\n\n${replaced}`;

export const canKeepBoth = ({ field, current, text }: OfferedText): boolean =>
  field === 'notes' &&
  current !== '' &&
  fitsLength(bothTexts(current, text), MAX_NOTES_LENGTH);
