import type { Answer } from '@/types/families';

/** All that follows from some answers: if A beat B and B beat C, then A beats C. */
export interface AnswerGraph<Given extends Answer = Answer> {
  /** The entry itself, and all that it beats or ties with. */
  atOrBelow(id: string): ReadonlySet<string>;
  beats(one: string, other: string): boolean;
  ties(one: string, other: string): boolean;
  /** The answers that newer ones contradict. */
  overruled: Given[];
}

/** Every answer counts unless newer ones contradict it, so any two devices' answers can be put together. */
export function answerGraph<Given extends Answer>(
  newestFirst: readonly Given[],
): AnswerGraph<Given> {
  const next = new Map<string, string[]>();
  const link = (from: string, to: string) =>
    next.set(from, [...(next.get(from) ?? []), to]);
  function reach(id: string) {
    const found = new Set([id]);
    found.forEach(from => next.get(from)?.forEach(to => found.add(to)));
    return found;
  }

  const overruled: Given[] = [];
  for (const answer of newestFirst) {
    const { betterId, worseId, tied } = answer;
    const upwards = reach(worseId).has(betterId);
    if (tied ? upwards !== reach(betterId).has(worseId) : upwards) {
      overruled.push(answer);
    } else {
      link(betterId, worseId);
      if (tied) {
        link(worseId, betterId);
      }
    }
  }

  const reached = new Map<string, Set<string>>();
  function atOrBelow(id: string) {
    const found = reached.get(id) ?? reach(id);
    reached.set(id, found);
    return found;
  }
  return {
    atOrBelow,
    beats: (one, other) =>
      atOrBelow(one).has(other) && !atOrBelow(other).has(one),
    ties: (one, other) =>
      atOrBelow(one).has(other) && atOrBelow(other).has(one),
    overruled,
  };
}
