import { isDroppedPin } from '@/rules/places/placeIdentity';
import {
  type MealCorrection,
  mealCorrectionOf,
} from '@/services/editor/mealCorrection';
import type { EntryForm } from '@/types/drafts';
import { counted } from '@/utils/text';
import { useSameSpotQuestion } from '../places/useSameSpotQuestion';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

/** Gives a function that asks what a save must know first. It answers null if the user backs out. */
export function useSaveQuestions() {
  const { journal } = useCore();
  const { ask } = useFeedback();
  const confirmPin = useSameSpotQuestion();

  function askAbout({ otherIds, place, date }: MealCorrection) {
    const what = [place && 'place', date && 'date']
      .filter(Boolean)
      .join(' and ');
    return ask({
      title: 'Correct the whole meal?',
      message: `This meal has ${counted(otherIds.length, 'other dish', 'other dishes')}, which can take the new ${what} too.`,
      answers: [
        { text: 'Only this dish', kind: 'quiet', value: 'dish' },
        { text: 'The whole meal', kind: 'filled', value: 'meal' },
      ],
    });
  }

  return async (values: EntryForm) => {
    const place =
      values.place && isDroppedPin(values.place) && !values.pinConfirmed
        ? await confirmPin(values.place)
        : values.place;
    const form = { ...values, place };
    const correction = await mealCorrectionOf(journal, form);
    const reach = correction ? await askAbout(correction) : 'dish';
    return place && reach
      ? { form, correction: reach === 'meal' ? correction : null }
      : null;
  };
}
