import { entrySummaries } from '@/db/entries';
import {
  citiesOf,
  closedOrHome,
  countByRating,
  countMembers,
  familyOfEntry,
  membersWith,
  verdictsAbout,
} from '@/db/families/ranking';
import { findFamily, groupsOf } from '@/db/families/classes';
import type { Sql } from '@/db/sql';
import { answerGraph } from '@/rules/families/answerGraph';
import {
  anyQuestion,
  type Question,
  questionAbout,
  rankedIds,
} from '@/rules/families/ranking';
import { standingOf } from '@/rules/families/standing';
import type { Choice, EntryRank, RankingArea } from '@/types/families';
import type { Rating } from '@/types/records';
import { groupedBy } from '@/utils/collections';

interface TierQuery {
  family: string;
  area?: RankingArea;
  rating?: Rating;
  /** An entry to include wherever it stands. */
  entryId?: string;
}

/** A family's tiers, best first, with every entry that was compared and the first `others` that were not. */
export async function readTiers(db: Sql, query: TierQuery, others: number) {
  const verdicts = await verdictsAbout(db, query.family);
  const mentioned = new Set(
    verdicts.flatMap(one => [one.betterId, one.worseId]),
  );
  if (query.entryId) {
    mentioned.add(query.entryId);
  }
  const members = await membersWith(db, query, mentioned, others);
  return [...groupedBy(members, member => member.rating)].map(
    ([rating, rows]) => {
      const answers = verdicts.filter(verdict => verdict.rating === rating);
      return {
        rating,
        answers,
        graph: answerGraph(answers),
        ids: rows.map(row => row.id),
      };
    },
  );
}

type Tier = Awaited<ReturnType<typeof readTiers>>[number];

/** Those that were compared, best first, and then the others, newest first. */
export const inOrder = ({ graph, ids }: Tier): string[] => [
  ...new Set([...rankedIds(graph, ids), ...ids]),
];

async function choiceFor(
  db: Sql,
  question?: Question | null,
): Promise<Choice | null> {
  const [entry, rival] = question
    ? await entrySummaries(db, [question.entryId, question.rivalId])
    : [];
  return question && entry && rival
    ? { entry, rival, atMost: question.atMost }
    : null;
}

const firstQuestion = (tiers: Tier[]) =>
  tiers.reduce<Question | null>(
    (found, { graph, ids }) => found ?? anyQuestion(graph, ids),
    null,
  );

/** A family's first `count` entries, best first. Null once the journal has none. */
export async function readRanking(
  db: Sql,
  key: string,
  area: RankingArea,
  count: number,
) {
  const [family, counts, tiers, cities] = await Promise.all([
    findFamily(db, key),
    countMembers(db, key, area),
    readTiers(db, { family: key, area }, count),
    citiesOf(db, key),
  ]);
  const [entries, choice] = await Promise.all([
    entrySummaries(db, tiers.flatMap(inOrder).slice(0, count)),
    choiceFor(db, firstQuestion(tiers)),
  ]);
  const places = entries.map(({ place }, index) => ({
    ...place,
    rank: index + 1,
  }));
  const skipped = await closedOrHome(
    db,
    places.map(place => place.id),
  );
  return (
    family && {
      ...family,
      ...counts,
      entries,
      cities,
      choice,
      closedIds: skipped.flatMap(place => (place.closed ? place.id : [])),
      /** The best place that one can go to. */
      destination: places.find(place =>
        skipped.every(({ id }) => id !== place.id),
      ),
    }
  );
}

export const ALL = -1;

export const wholeRanking = async (db: Sql, query: TierQuery) =>
  (await readTiers(db, query, ALL)).flatMap(inOrder);

/** With five possible ratings, this many entries always hold a tie. */
const ENOUGH_FOR_A_TIE = 6;

/** The next tie to break in a family: about `entryId` until that has its place, and then from the top. */
export async function nextChoice(db: Sql, query: TierQuery) {
  const { entryId } = query;
  const tiers = await readTiers(db, query, ENOUGH_FOR_A_TIE);
  const own = tiers.find(({ ids }) => entryId && ids.includes(entryId));
  const question =
    own && entryId ? questionAbout(own.graph, own.ids, entryId) : null;
  return choiceFor(db, question ?? firstQuestion(tiers));
}

/** An entry's family, its place in it, and the next question that would settle that place. */
export async function readStanding(
  db: Sql,
  entryId: string,
): Promise<EntryRank | null> {
  const entry = await familyOfEntry(db, entryId);
  if (!entry) {
    return null;
  }
  const [family, groups, counts, [tier]] = await Promise.all([
    findFamily(db, entry.family),
    groupsOf(db, entry.family),
    countByRating(db, entry.family),
    readTiers(db, { ...entry, entryId }, 1),
  ]);
  if (!family || !tier) {
    return null;
  }
  const total = (rows: typeof counts) =>
    rows.reduce((sum, row) => sum + row.count, 0);
  return {
    entryId,
    family,
    byNameOnly: !!entry.byNameOnly,
    groups,
    cuisine: entry.cuisine,
    standing: standingOf(tier.graph, tier.ids, entryId, {
      above: total(counts.filter(row => row.rating > entry.rating)),
      level: total(counts.filter(row => row.rating === entry.rating)),
      all: total(counts),
    }),
    choice: await choiceFor(db, questionAbout(tier.graph, tier.ids, entryId)),
  };
}
