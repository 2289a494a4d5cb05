import { placesUnderPin } from '@/services/places/suggestPlaces';
import type { PlaceChoice } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

/**
 * Gives a function that offers the saved places under a new pin. It answers the one
 * chosen, the pin itself, or null if the user backs out.
 */
export function useSameSpotQuestion() {
  const core = useCore();
  const { ask } = useFeedback();
  return async (pin: PlaceChoice): Promise<PlaceChoice | null> => {
    const places = await placesUnderPin(core, pin);
    if (!places.length) {
      return pin;
    }
    const choices = [...places, pin];
    const answer = await ask({
      title: 'Is it this place?',
      message: `Your journal already has ${places.length > 1 ? 'these places' : 'a place'} on this spot.`,
      answers: choices.map((choice, index) => ({
        text: choice === pin ? 'New place' : choice.name,
        kind: choice === pin ? 'quiet' : 'outlined',
        value: String(index),
      })),
    });
    return answer === null ? null : (choices[Number(answer)] ?? null);
  };
}
