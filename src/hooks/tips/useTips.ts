import { useAtomValue } from 'jotai';
import type { Sql } from '@/db/sql';
import { findTip, tagsOfTips } from '@/db/tips';
import { NOT_ON_THE_MAP } from '@/rules/tips/tips';
import { declineVenue, pinTip, restoreTip } from '@/services/tips/editTip';
import { offerNear, venuesForTip, whereToLook } from '@/services/tips/findTip';
import { ofCore } from '@/services/queries/sharedQueries';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import { positionAtom, roughPositionAtom } from '@/store/atoms/location';
import { newPinAtom } from '@/store/atoms/map';
import type { PlaceChoice } from '@/types/journal';
import type { Tip, TipOffer } from '@/types/tips';
import { usePlacePicker } from '../places/usePlacePicker';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useCoreQuery, useJournalQuery, useQuery } from '../useQuery';

async function describeTip(db: Sql, id: string | undefined) {
  const tip = id ? await findTip(db, id) : null;
  return tip && { tip, tags: await tagsOfTips(db, [tip.id]) };
}

/** Its data is null when there is no such tip. */
export const useTip = (id: string | undefined) =>
  useJournalQuery(describeTip, id);

export function useTipOffer() {
  const offer = ofCore(offerNear, useAtomValue(roughPositionAtom));
  return useQuery(useAtomValue(firstScreenDrawnAtom) ? offer : null).data;
}

export const useTipVenues = (name: string, town: string) =>
  useCoreQuery(venuesForTip, name, town, useAtomValue(roughPositionAtom));

const UNSAVED = 'The tip could not be saved.';

/** Each verb says whether it was carried out. */
export function useTipActions() {
  const core = useCore();
  const pickPlace = usePlacePicker();
  const { attempt, toast } = useFeedback();

  const pinAt = (tip: Pick<Tip, 'id' | 'name'>, choice: PlaceChoice) =>
    attempt(UNSAVED, async () => {
      const place = await pinTip(core, tip.id, choice);
      core.store.set(newPinAtom, choice);
      toast({ text: `${place?.name ?? tip.name} is on your map` });
    });

  return {
    pinAt,
    async pin(tip: Tip) {
      const [near = core.store.get(positionAtom)] = await whereToLook(
        core,
        tip,
      );
      const choice = await pickPlace({
        title: 'Put it on the map',
        near,
        query: tip.name,
      });
      return !!choice && pinAt(tip, choice);
    },
    restore: (id: string) =>
      attempt('The tip could not be restored.', async () => {
        await restoreTip(core, id);
        toast({ text: `Tip restored to “${NOT_ON_THE_MAP}”` });
      }),
    decline: ({ tip, venue }: TipOffer) =>
      attempt(UNSAVED, () =>
        declineVenue(core, tip.id, venue.externalId ?? ''),
      ),
  };
}
