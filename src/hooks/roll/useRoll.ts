import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import { readRoll, rollSummary } from '@/db/roll/dishes';
import { setRollTagNames } from '@/db/roll/tags';
import { forgetPicks, picksWith } from '@/db/roll/picks';
import { hasUnseenCalories } from '@/rules/roll/dishes';
import { noteCaloriesSeen, suggestDish } from '@/services/roll/editDishes';
import { queuePicks } from '@/services/roll/lifecycle';
import { bringBackPicks, previewUri, stopPicks } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import type { RollDish } from '@/types/roll';
import { explainError } from '@/utils/errors';
import { logError, logged } from '@/utils/log';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useLinks } from '../useLinks';
import { usePreference } from '../usePreferences';
import { useJournalQuery } from '../useQuery';

export const useRoll = () => useJournalQuery(readRoll);

export const useRollSummary = () => useJournalQuery(rollSummary).data;

export function useAsidePhotos() {
  const core = useCore();
  const files = useJournalQuery(picksWith, 'aside').data ?? [];
  return files.map(id => ({ id, uri: previewUri(core, id) }));
}

export function useTagRoll() {
  const { journal } = useCore();
  const { attempt } = useFeedback();
  return (names: string[]) =>
    attempt('The tags could not be kept.', () =>
      journal.write(writer => setRollTagNames(writer, names)),
    );
}

/** Picks photos and makes meals of them, first carrying on with any that were left waiting. */
export function useRollIntake() {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const { openSettings } = useLinks();
  const [picking, setPicking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const prepare = useCallback(() => {
    setFailure(null);
    prepareMeals(core).catch(error => {
      logError('roll.prepare', error);
      setFailure(explainError(error, 'The photos could not be prepared.'));
    });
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
    stop: () => attempt('That could not be stopped.', () => stopPicks(core)),
    bringBack: (files: string[]) =>
      attempt('The photos could not be brought back.', () =>
        bringBackPicks(core, files).then(prepare),
      ),
  };
}

/** Works down the dishes with a new cover, one at a time: each answer changes `dishes`, which starts the next. */
export function useDishSuggestions(dishes: RollDish[]): void {
  const core = useCore();
  const next = dishes.find(
    dish => !dish.skipped && dish.dishSetBy === 'default',
  );
  const coverId = next?.photos[0]?.id;
  const suggest = useEffectEvent(() => next && suggestDish(core, next));
  useEffect(() => {
    // A suggestion that cannot be stored costs only some typing.
    suggest()?.catch(logged('roll.keepSuggestion'));
  }, [next?.id, coverId]);
}

/** Notes the estimates of the dishes that are on screen. */
export function useSeenCalories(shown: RollDish[]): void {
  const core = useCore();
  const hidden = usePreference('hideCalories');
  const fresh = shown
    .filter(dish => !hidden && hasUnseenCalories(dish))
    .map(dish => [dish.id, dish.calories]);
  const key = fresh.join();
  const note = useEffectEvent(() =>
    noteCaloriesSeen(core, Object.fromEntries(fresh)),
  );
  useEffect(() => {
    if (key) {
      note().catch(logged('roll.noteCalories'));
    }
  }, [key]);
}
