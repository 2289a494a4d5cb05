import { savedChoice } from '@/rules/places/placeIdentity';
import { wishNews } from '@/rules/tips/tips';
import {
  changePlace,
  mergePlaces,
  type PlaceChanges,
  type Remarks,
  saveWish,
} from '@/services/places/editPlace';
import { movePlace } from '@/services/places/movePlace';
import { newPinAtom } from '@/store/atoms/map';
import type { Place, PlaceChoice } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { usePlacePicker } from './usePlacePicker';

const UNSAVED = 'The place could not be saved.';

/** Each verb says whether it was carried out. */
export function usePlaceActions() {
  const core = useCore();
  const pickPlace = usePlacePicker();
  const { attempt, confirm, toast } = useFeedback();

  const change = (
    place: Place,
    changes: PlaceChanges,
    original?: PlaceChanges,
  ) => attempt(UNSAVED, () => changePlace(core, place.id, changes, original));

  return {
    change,

    wish: (choice: PlaceChoice, remarks: Remarks) =>
      attempt(UNSAVED, async () => {
        const before = await saveWish(core, choice, remarks);
        core.store.set(newPinAtom, choice);
        toast({ text: wishNews(before, remarks) });
      }),

    async unwish(place: Place) {
      const done = await change(place, { wantToTry: false });
      if (done) {
        const action = {
          text: 'Undo',
          onPress: () => change(place, { wantToTry: true }),
        };
        toast({ text: 'Removed from Want to try', action });
      }
      return done;
    },

    async move(place: Place) {
      const current = savedChoice(place);
      const pin = await pickPlace({
        title: 'Move the pin',
        near: place,
        current,
        pinOnly: true,
      });
      return (
        !!pin &&
        attempt(UNSAVED, async () => {
          const before = await movePlace(core, place.id, pin);
          toast({
            text: 'Pin moved',
            action: { text: 'Undo', onPress: () => change(place, before) },
          });
        })
      );
    },

    merge: async (place: Place, into: Place) =>
      (await confirm({
        title: `Merge into “${into.name}”?`,
        message: `The dishes, notes and tags of “${place.name}” will move there, and its pin will go. This cannot be undone.`,
        verb: 'Merge',
      })) &&
      attempt('The places could not be merged.', () =>
        mergePlaces(core, place.id, into.id),
      ),
  };
}
