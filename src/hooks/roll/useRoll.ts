import { useCallback, useEffect, useState } from 'react';
import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import { forgetPicks, readRoll } from '@/db/roll';
import { suggestDish } from '@/services/roll/editMeals';
import { cancelPicks, queuePicks } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import type { RollMeal } from '@/types/roll';
import { explainError } from '@/utils/errors';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useLinks } from '../useLinks';
import { useJournalQuery } from '../useQuery';

export const useRoll = () => useJournalQuery(readRoll);

/** Picks photos and makes meals of them, first carrying on with any that were left waiting. */
export function useRollIntake() {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const { openSettings } = useLinks();
  const [picking, setPicking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const prepare = useCallback(() => {
    setFailure(null);
    prepareMeals(core).catch(error =>
      setFailure(explainError(error, 'The photos could not be prepared.')),
    );
  }, [core]);

  useEffect(prepare, [prepare]);

  async function pick() {
    setPicking(true);
    await attempt('The photos could not be added.', async () => {
      const outcome = await core.device.photoInput.pickPhotos(MAX_ROLL_PHOTOS);
      if (outcome.status === 'picked') {
        await queuePicks(core, outcome.uris);
        prepare();
      } else if (outcome.status === 'denied') {
        toast({
          tone: 'warning',
          text: 'Photos are off for Spoonmark.',
          action: { text: 'Open settings', onPress: openSettings },
        });
      } else if (outcome.status === 'unavailable') {
        toast({ tone: 'warning', text: 'Your photos are not available.' });
      }
    });
    setPicking(false);
  }

  return {
    picking,
    failure,
    pick,
    retry: prepare,
    dismissReport: () =>
      attempt('That could not be dismissed.', () =>
        core.journal.write(forgetPicks),
      ),
    cancel: () =>
      attempt('That could not be cancelled.', () => cancelPicks(core)),
  };
}

/** Works down the meals one at a time: each answer changes `meals`, which starts the next. */
export function useDishSuggestions(meals: RollMeal[]): void {
  const core = useCore();
  const next = meals.find(meal => meal.dishSetBy === 'default');
  const id = next?.id;
  const coverId = next?.photos[0]?.id;
  useEffect(() => {
    if (id && coverId) {
      // A suggestion that cannot be stored costs only some typing.
      suggestDish(core, id, coverId).catch(() => undefined);
    }
  }, [core, id, coverId]);
}
