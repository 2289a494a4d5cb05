import { findPlace } from '@/db/places/places';
import { readRecord } from '@/db/records';
import { passOfferedNotes } from '@/db/sync/replacedTexts';
import { restorableTips, tagsOfTips, tipsWithKeys } from '@/db/tips';
import type { Writer } from '@/db/writer';
import { rebaseList } from '@/rules/records/rebase';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import { tagKey } from '@/rules/tags';
import { notesWithLink, tipKey } from '@/rules/tips/tips';
import { alsoCalled } from '@/rules/venues/venueDetails';
import type { PlaceChoice } from '@/types/journal';
import type { JournalRecord } from '@/types/records';
import type { Tip } from '@/types/tips';
import { ExplainedError } from '@/utils/errors';
import { foldText } from '@/utils/fold';
import type { Core } from '../core';
import { addWaitingMeals } from '../import/meals';
import { addRemarks, joinRemarks } from '../places/editPlace';
import { ensurePlace, placeFromChoice } from '../places/ensurePlace';
import { setTags } from '../tags/tagging';

export interface TipInput extends Pick<
  Tip,
  'name' | 'link' | 'town' | 'notes'
> {
  tagNames: string[];
}

async function recordOf(writer: Writer, id: string) {
  const tip = await readRecord(writer, 'tip', id);
  if (!tip) {
    throw new ExplainedError('That tip is no longer in your journal.');
  }
  return tip;
}

const tagNamesOf = async (writer: Writer, id: string) =>
  (await tagsOfTips(writer, [id])).map(tag => tag.name);

const identity = ({ name, town, link }: Pick<Tip, 'name' | 'town' | 'link'>) =>
  [foldText(name), foldText(town ?? ''), link].join('\n');

/** Gives the tip's id. The same tip saved again adds its notes and tags to the first, even from Recently deleted. */
export const saveTip = ({ journal }: Core, { tagNames, ...fields }: TipInput) =>
  journal.write(async writer => {
    const namesakes = await tipsWithKeys(writer, [tipKey(fields.name)]);
    const known = [...namesakes, ...(await restorableTips(writer))].find(
      tip => identity(tip) === identity(fields),
    );
    const tip = known
      ? await recordOf(writer, known.id)
      : {
          ...fields,
          type: 'tip' as const,
          id: writer.newId(),
          createdAt: writer.now,
        };
    if (known && 'deletedAt' in known) {
      await writer.save(tip.id, [tip]);
      await writer.refreshViews();
    }
    const joined = joinRemarks(
      { notes: tip.notes, tagNames: await tagNamesOf(writer, tip.id) },
      { notes: fields.notes, tagNames },
    );
    await writer.save(tip.id, [{ ...tip, notes: joined.notes }]);
    await setTags(writer, tip, joined.tagNames);
    return tip.id;
  });

/** Saves what the user changed since `original`, so that what sync brought meanwhile stays. */
export const changeTip = (
  { journal }: Core,
  id: string,
  { tagNames, ...fields }: TipInput,
  { tagNames: originalNames, ...original }: TipInput,
) =>
  journal.write(async writer => {
    const tip = await recordOf(writer, id);
    const current = tip.deleted ? originalNames : await tagNamesOf(writer, id);
    await writer.saveEdit<'tip'>(
      id,
      { ...tip, ...fields },
      { ...tip, ...original },
    );
    await setTags(
      writer,
      tip,
      rebaseList(originalNames, tagNames, current, tagKey),
    );
  });

/** Its tags and waiting meals come back too, since removing only hid them. */
export const restoreTip = ({ journal }: Core, id: string) =>
  journal.write(async writer => writer.save(id, [await recordOf(writer, id)]));

export const declineVenue = (
  { journal }: Core,
  id: string,
  externalId: string,
) =>
  journal.write(async writer => {
    const tip = await recordOf(writer, id);
    await writer.save(
      id,
      tip.deleted ? [] : [{ ...tip, declined: [...tip.declined, externalId] }],
    );
  });

/** Hands a tip's link, notes, tags and waiting meals over to a place, and removes it. */
export async function settleTip(
  core: Core,
  writer: Writer,
  tip: JournalRecord<'tip'>,
  placeId: string,
) {
  await addWaitingMeals(core, writer, tip.id, placeId);
  await addRemarks(writer, placeId, {
    notes: notesWithLink(tip),
    tagNames: await tagNamesOf(writer, tip.id),
    ...(!(await findPlace(writer, placeId))?.entryCount && { wantToTry: true }),
  });
  await passOfferedNotes(writer, tip.id, placeId);
  await writer.save(tip.id, [{ ...tip, placeId }]);
  await writer.remove(tip.id, [tip]);
}

/** Turns a tip into the chosen place, and gives that place. */
export async function pinTip(core: Core, id: string, choice: PlaceChoice) {
  const chosen = await placeFromChoice(core, choice, '');
  const placeId = await core.journal.write(async writer => {
    const tip = await recordOf(writer, id);
    if (tip.deleted && tip.placeId) {
      return tip.placeId;
    }
    const { address, category, createdAt } = tip;
    const target = await ensurePlace(writer, id, {
      ...alsoCalled(chosen, tip.name),
      ...(isDroppedPin(choice) && {
        name: choice.name.trim() ? chosen.name : tip.name,
        address,
        category,
      }),
      createdAt,
    });
    await settleTip(core, writer, tip, target);
    return target;
  });
  return findPlace(core.journal, placeId);
}
