import { answersForMove, rankedIds } from '@/rules/families/ranking';
import type { Choice } from '@/types/families';
import type { EntrySummary } from '@/types/journal';
import type { Core } from '../core';
import { ALL, inOrder, readTiers } from './readRanking';

/** Saves an answer, where null is a tie, and gives its id. */
export async function giveVerdict(
  core: Core,
  { entry, rival }: Choice,
  betterId: string | null,
) {
  const id = core.device.newId();
  const [better, worse] =
    betterId === rival.id ? [rival, entry] : [entry, rival];
  await core.journal.write(writer =>
    writer.save(entry.id, [
      {
        type: 'verdict',
        id,
        betterId: better.id,
        worseId: worse.id,
        tied: betterId === null,
        rating: entry.rating,
        createdAt: writer.now,
      },
    ]),
  );
  return id;
}

export const takeBackVerdict = (core: Core, { entry }: Choice, id: string) =>
  core.journal.write(writer =>
    writer.remove(entry.id, [{ type: 'verdict', id }]),
  );

/** Moves an entry by `steps` among those of its family with the same stars. Negative is up. */
export const moveInRanking = (
  core: Core,
  family: string,
  { id, rating }: Pick<EntrySummary, 'id' | 'rating'>,
  steps: number,
) =>
  core.journal.write(async writer => {
    const [tier] = await readTiers(writer, { family, rating }, ALL);
    const order = tier ? inOrder(tier) : [];
    const from = order.indexOf(id);
    if (!tier || from < 0 || !order[from + steps]) {
      return;
    }
    order.splice(from, 1);
    order.splice(from + steps, 0, id);
    // Entries further down that were never compared stay that way.
    const settled = Math.max(
      from + 1,
      from + steps + 1,
      rankedIds(tier.graph, tier.ids).length,
    );
    const { takenBack, added } = answersForMove(
      tier.answers,
      order.slice(0, settled),
      id,
    );
    await writer.remove(
      id,
      takenBack.map(answer => ({ type: 'verdict', id: answer.id })),
    );
    await writer.save(
      id,
      added.map(answer => ({
        ...answer,
        type: 'verdict',
        id: writer.newId(),
        rating,
        createdAt: writer.now,
      })),
    );
  });
