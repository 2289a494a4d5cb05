import type { Answer } from '@/types/families';
import { answerGraph, type AnswerGraph } from './answerGraph';

/*
 * A tier is the entries of one family that have equal stars. These rules take a tier's ids,
 * newest first. Entries that the answers mention may have left it: they still link the others.
 */

/** The entries of a tier that have been compared with another, best first. */
export function rankedIds(graph: AnswerGraph, tier: readonly string[]) {
  const rows = new Map(
    tier.map((id, turn) => [id, { id, turn, losses: 0, compared: false }]),
  );
  for (const row of rows.values()) {
    for (const id of graph.atOrBelow(row.id)) {
      const other = rows.get(id);
      if (!other || other === row) {
        continue;
      }
      row.compared = other.compared = true;
      if (graph.ties(row.id, id)) {
        other.turn = Math.min(row.turn, other.turn);
      } else {
        other.losses++;
      }
    }
  }
  return [...rows.values()]
    .filter(row => row.compared)
    .sort((one, other) => one.losses - other.losses || one.turn - other.turn)
    .map(row => row.id);
}

/** The longest run of a tier in which each entry is known to beat the next. */
function longestLadder(graph: AnswerGraph, tier: readonly string[]) {
  const ladders: string[][] = [];
  const longest = (some: string[][]) =>
    some.reduce((best, one) => (one.length > best.length ? one : best), []);
  for (const id of rankedIds(graph, tier)) {
    const above = ladders.filter(one => graph.beats(one.at(-1) ?? id, id));
    ladders.push([...longest(above), id]);
  }
  return longest([...ladders, tier.slice(0, 1)]);
}

export interface Question {
  entryId: string;
  rivalId: string;
  /** The most questions that placing this entry can still take, with this one. */
  atMost: number;
}

function questionOn(
  graph: AnswerGraph,
  ladder: readonly string[],
  entryId: string,
): Question | null {
  const open = ladder.filter(
    id => !graph.beats(id, entryId) && !graph.beats(entryId, id),
  );
  const rivalId = open[Math.floor((open.length - 1) / 2)];
  return rivalId && !open.some(id => graph.ties(id, entryId))
    ? { entryId, rivalId, atMost: Math.floor(Math.log2(open.length)) + 1 }
    : null;
}

/** The next step in a binary search for an entry's place, or null once it has one. */
export const questionAbout = (
  graph: AnswerGraph,
  tier: readonly string[],
  entryId: string,
): Question | null =>
  questionOn(
    graph,
    longestLadder(
      graph,
      tier.filter(id => id !== entryId),
    ),
    entryId,
  );

/** A question about the newest entry that still needs a place. */
export function anyQuestion(graph: AnswerGraph, tier: readonly string[]) {
  const ladder = longestLadder(graph, tier);
  const unplaced = tier.find(id => questionOn(graph, ladder, id));
  return unplaced
    ? (questionAbout(graph, tier, unplaced) ??
        questionOn(graph, ladder, unplaced))
    : null;
}

/** The answers to take back and to add, so that a tier starts with `wanted`, in which one entry has moved. */
export function answersForMove<Given extends Answer>(
  given: readonly Given[],
  wanted: readonly string[],
  movedId: string,
): { takenBack: Given[]; added: Answer[] } {
  const before = answerGraph(given);
  const standing = given.filter(answer => !before.overruled.includes(answer));
  const concernsMoved = ({ betterId, worseId }: Answer) =>
    betterId === movedId || worseId === movedId;
  const rest = answerGraph(standing.filter(answer => !concernsMoved(answer)));
  const above = wanted.slice(0, wanted.indexOf(movedId));
  const below = wanted.slice(above.length + 1);

  function stillHolds(answer: Answer) {
    const { betterId, worseId, tied } = answer;
    const fromBelow = () => below.some(id => rest.atOrBelow(id).has(betterId));
    const toAbove = () => above.some(id => rest.atOrBelow(worseId).has(id));
    if (concernsMoved(answer)) {
      return !tied && !(worseId === movedId ? fromBelow() : toAbove());
    }
    return !(tied && fromBelow() && toAbove());
  }
  const kept = standing.filter(stillHolds);
  const after = answerGraph(kept);

  const added = wanted.slice(1).flatMap((worseId, index) => {
    const betterId = wanted[index] ?? worseId;
    const pair = { betterId, worseId, tied: false };
    pair.tied = !concernsMoved(pair) && before.ties(betterId, worseId);
    return after[pair.tied ? 'ties' : 'beats'](betterId, worseId) ? [] : [pair];
  });
  return { takenBack: given.filter(answer => !kept.includes(answer)), added };
}
