import { currentHome } from '@/db/places/home';
import { pinChoice } from '@/rules/places/placeIdentity';
import { setHome } from '@/services/places/home';
import { positionAtom } from '@/store/atoms/location';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useRoughPosition } from '../usePosition';
import { useJournalQuery } from '../useQuery';
import { usePlacePicker } from './usePlacePicker';
import { useSameSpotQuestion } from './useSameSpotQuestion';

const NAME = 'Home';

export function useHome() {
  const core = useCore();
  const here = useRoughPosition();
  const { attempt } = useFeedback();
  const pickPlace = usePlacePicker();
  const confirmPin = useSameSpotQuestion();

  /** Asks where home is, and saves it. Null if the user backs out. */
  async function chooseHome(at?: Point): Promise<Place | null> {
    const fix = core.store.get(positionAtom);
    const near = at ?? (fix && { lat: fix.lat, lng: fix.lng });
    let home: Place | null = null;
    await attempt('Home could not be saved.', async () => {
      const spot = await pickPlace({
        title: 'Where is home?',
        near,
        current: near && pinChoice(near, NAME),
        pinOnly: true,
      });
      const choice = spot && (await confirmPin(pinChoice(spot, NAME)));
      home = choice && (await setHome(core, choice));
    });
    return home;
  }

  /** `home` is undefined while it is being read, and null until one is set. */
  return { home: useJournalQuery(currentHome, here).data, chooseHome };
}
