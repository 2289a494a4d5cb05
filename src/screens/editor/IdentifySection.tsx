import { FoodGuessCard } from '@/components/food/FoodGuessCard';
import { Notice } from '@/components/feedback/Notice';
import type { useFoodGuess } from '@/hooks/editor/useFoodGuess';
import { usePreference } from '@/hooks/usePreferences';
import type { DishSuggestion } from '@/types/food';

interface IdentifySectionProps {
  guess: ReturnType<typeof useFoodGuess>;
  onAccept(suggestion: DishSuggestion): void;
}

/** What came of Identify. */
export function IdentifySection({ guess, onAccept }: IdentifySectionProps) {
  const hideCalories = usePreference('hideCalories');
  if (guess.status === 'failed') {
    return (
      <Notice
        tone="danger"
        text="This photo couldn’t be identified. Try again, or type the name yourself."
      />
    );
  }
  return guess.status === 'answered' ? (
    <FoodGuessCard
      guess={guess.guess}
      hideCalories={hideCalories}
      onAccept={({ dish, kcal }) => {
        guess.dismiss();
        onAccept({ dish, kcal });
      }}
      onIgnore={guess.dismiss}
    />
  ) : null;
}
