import type { DishSuggestion } from '@/types/food';
import { ChipWrap } from '../layout/Stack';
import { Chip } from '../ui/Chip';

interface GuessChipsProps {
  guesses: DishSuggestion[];
  onPress(guess: DishSuggestion): void;
}

export function GuessChips({ guesses, onPress }: GuessChipsProps) {
  return (
    <ChipWrap>
      {guesses.map(guess => (
        <Chip
          key={guess.dish}
          text={guess.dish}
          label={`Use ${guess.dish}`}
          onPress={() => onPress(guess)}
        />
      ))}
    </ChipWrap>
  );
}
