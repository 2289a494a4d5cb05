import {
  withChosenGuess,
  withoutCalories,
  withPhotos,
  withTypedName,
} from '@/rules/roll/dishes';
import { fitInOneEntry, joinQuestion } from '@/rules/roll/joining';
import { suggestDishNames } from '@/services/editor/dishNames';
import { changeDish, joinDishes, splitDish } from '@/services/roll/editDishes';
import type { DishSuggestion } from '@/types/food';
import type { RollDish, RollPhoto } from '@/types/roll';
import { starsLabel } from '@/rules/labels';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

export const NOT_KEPT = 'That change could not be kept.';

/** Each verb stores its change at once, and says whether it could. */
export function useDishActions(dish: RollDish) {
  const core = useCore();
  const { ask, attempt, toast } = useFeedback();

  const change = (edit: (stored: RollDish) => RollDish) =>
    attempt(NOT_KEPT, () => changeDish(core, dish.id, edit));

  async function join(first: RollDish, second: RollDish) {
    const question = fitInOneEntry(first, second)
      ? joinQuestion(first, second)
      : null;
    const ratings = question?.ratings ?? [];
    const ways = ratings.length
      ? ratings.map(rating => `Keep ${starsLabel(rating)}`)
      : ['Join'];
    const answer =
      question &&
      (await ask({
        title: 'Join these into one entry?',
        message: question.message,
        answers: [
          ...ways.map(text => ({
            text,
            kind: 'outlined' as const,
            value: text,
          })),
          { text: 'Cancel', kind: 'quiet', value: null },
        ],
      }));
    if (question && !answer) {
      return;
    }
    const rating = ratings[ways.indexOf(answer ?? '')];
    const undo = await joinDishes(core, first.id, second.id, rating);
    if (undo) {
      const onPress = () => attempt('That could not be undone.', undo);
      toast({
        text: 'Joined into one entry',
        action: { text: 'Undo', onPress },
      });
    }
  }

  return {
    skip: (skipped: boolean) => change(stored => ({ ...stored, skipped })),
    rename: (name: string) => change(stored => withTypedName(stored, name)),
    acceptGuess: (guess: DishSuggestion) =>
      change(stored => withChosenGuess(stored, guess)),
    clearCalories: () => change(withoutCalories),
    makeCover: (cover: RollPhoto) =>
      change(stored =>
        withPhotos(stored, [
          cover,
          ...stored.photos.filter(({ id }) => id !== cover.id),
        ]),
      ),
    split: (photoIds: string[][], options?: { skipped: boolean }) =>
      attempt(NOT_KEPT, () => splitDish(core, dish.id, photoIds, options)),
    join: (first: RollDish, second: RollDish) =>
      attempt(NOT_KEPT, () => join(first, second)),
  };
}

export const useDishCompletions = (dish: RollDish, typed: string) =>
  useJournalQuery(suggestDishNames, typed, dish.place?.placeId ?? null).data ??
  [];
