import type { Standing } from '@/types/families';
import { grouped } from '@/utils/text';
import type { AnswerGraph } from './answerGraph';
import { rankedIds } from './ranking';

interface Counts {
  /** How many of the family have more stars, the same stars, and any. */
  above: number;
  level: number;
  all: number;
}

export function standingOf(
  graph: AnswerGraph,
  tier: readonly string[],
  entryId: string,
  { above, level, all }: Counts,
): Standing {
  const ranked = rankedIds(graph, tier);
  const equals = ranked.filter(id => graph.ties(id, entryId));
  const first = above + 1 + Math.max(0, ranked.indexOf(equals[0] ?? entryId));
  return {
    first,
    last: first + (equals.length || level) - 1,
    of: all,
    placed: equals.length > 0 || ranked.length === 0,
  };
}

function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  const ending = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][place % 10];
  return grouped(place) + (ending ?? 'th');
}

/** "Your best ramen, of 9", "Your joint 2nd best ramen, of 9". */
export function standingText(
  { first, last, of, placed }: Standing,
  family: string,
): string {
  if (of === 1) {
    return `Your only ${family} so far`;
  }
  if (!placed) {
    return `Not yet ranked in ${family}, of ${grouped(of)}`;
  }
  const place = [last > first && 'joint', first > 1 && ordinal(first), 'best'];
  return `Your ${place.filter(Boolean).join(' ')} ${family}, of ${grouped(of)}`;
}
