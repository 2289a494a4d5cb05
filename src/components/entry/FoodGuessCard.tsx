import { isConfident, plausibleGuesses } from '@/rules/food/foodGuess';
import type { DishSuggestion, FoodGuess } from '@/types/food';
import { kcalLabel } from '@/utils/format';
import { ActionButton } from '../forms/ActionButton';
import { Card } from '../layout/Card';
import { ButtonRow, Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { GlyphCircle } from '../ui/GlyphCircle';
import { Meter } from '../ui/Meter';

interface FoodGuessCardProps {
  guess: FoodGuess;
  onAccept(suggestion: DishSuggestion): void;
  onIgnore(): void;
}

export function FoodGuessCard(props: FoodGuessCardProps) {
  return (
    <Card grey role="group" aria-label="Suggestion">
      <Column gap="md">
        {isConfident(props.guess) ? (
          <Suggestion {...props} />
        ) : (
          <Guesses {...props} />
        )}
      </Column>
    </Card>
  );
}

function Suggestion({ guess, onAccept, onIgnore }: FoodGuessCardProps) {
  const { dish, kcal, confidence } = guess;
  // The model is never certain, however its scores round.
  const percent = Math.min(99, Math.round(confidence * 100));
  return (
    <>
      <Verdict
        icon="zap"
        title={dish}
        detail={
          kcal === null
            ? 'No calorie estimate for this dish'
            : `${kcalLabel(kcal)} (estimate)`
        }
      />
      <Row gap="sm">
        <Column fill>
          <Meter fraction={confidence} />
        </Column>
        <AppText kind="small" ink="muted">
          {percent}% sure
        </AppText>
      </Row>
      <ButtonRow>
        <ActionButton text="Ignore" kind="quiet" grow={1} onPress={onIgnore} />
        <ActionButton
          text="Use this"
          grow={2}
          onPress={() => onAccept(guess)}
        />
      </ButtonRow>
    </>
  );
}

function Guesses({ guess, onAccept, onIgnore }: FoodGuessCardProps) {
  const options = plausibleGuesses(guess);
  return (
    <>
      <Verdict
        icon="help-circle"
        title="Not sure"
        detail={
          options.length > 0
            ? 'Tap a guess, or type the name.'
            : 'No dish stands out in the first photo. Type its name instead.'
        }
      />
      <Column gap="sm">
        {options.map(option => (
          <ActionButton
            key={option.dish}
            text={option.dish}
            label={`Use ${option.dish}`}
            kind="quiet"
            onPress={() => onAccept(option)}
          />
        ))}
        <ActionButton text="Ignore" kind="text" onPress={onIgnore} />
      </Column>
    </>
  );
}

function Verdict(props: { icon: GlyphName; title: string; detail: string }) {
  return (
    <Row gap="md">
      <GlyphCircle name={props.icon} />
      <Column fill>
        <AppText kind="heading">{props.title}</AppText>
        <AppText kind="detail" ink="muted">
          {props.detail}
        </AppText>
      </Column>
    </Row>
  );
}
