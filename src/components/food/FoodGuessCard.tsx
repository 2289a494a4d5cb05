import { useState } from 'react';
import { isConfident, plausibleGuesses } from '@/rules/food/foodGuess';
import { CORNER, GAP, themedStyles } from '@/theme';
import type { DishGuess, DishSuggestion, FoodGuess } from '@/types/food';
import { kcalLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { ActionButton } from '../forms/ActionButton';
import { Card } from '../layout/Card';
import { ButtonRow, Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { GlyphCircle } from '../ui/GlyphCircle';
import { IconButton } from '../ui/IconButton';
import { Meter } from '../ui/Meter';
import { Tappable } from '../ui/Tappable';

interface FoodGuessCardProps {
  guess: FoodGuess;
  hideCalories: boolean;
  onAccept(suggestion: DishSuggestion): void;
  onIgnore(): void;
}

const EATEN = { here: 'You’ve had it here', before: 'From your journal' };

export function FoodGuessCard({
  guess,
  hideCalories,
  onAccept,
  onIgnore,
}: FoodGuessCardProps) {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const sure = isConfident(guess);
  const others = plausibleGuesses(guess).slice(sure ? 1 : 0);
  const title = sure ? guess.dish : 'Not sure';
  useAnnouncement(title);

  const factsOf = ({ eaten, kcal }: DishGuess) =>
    [
      eaten && EATEN[eaten],
      !hideCalories && kcal !== null && `${kcalLabel(kcal)} (estimate)`,
    ].filter(Boolean);
  const noteOn = (other: DishGuess) => dotted(...factsOf(other));
  const advice = others.length
    ? 'Tap a guess, or type the name.'
    : 'No dish stands out in the first photo. Type its name instead.';
  const detail = sure ? factsOf(guess).join('\n') : advice;

  return (
    <Card grey role="group" aria-label="Suggestion" style={styles.card}>
      <Row style={styles.verdict}>
        <GlyphCircle name={sure ? 'zap' : 'help-circle'} />
        <Column fill role="status">
          <AppText kind="heading" numberOfLines={3}>
            {title}
          </AppText>
          {detail ? (
            <AppText kind="detail" ink="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
        <IconButton icon="x" label="Ignore" onPress={onIgnore} />
      </Row>
      {sure && <Meter fraction={guess.confidence} />}
      {sure && (
        <ButtonRow>
          {others.length > 0 && (
            <ActionButton
              text={unfolded ? 'Hide others' : 'Other guesses'}
              kind="quiet"
              grow={1}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          <ActionButton
            text="Use this"
            grow={1}
            onPress={() => onAccept(guess)}
          />
        </ButtonRow>
      )}
      {(unfolded || !sure) && others.length > 0 && (
        <Column gap="sm">
          {others.map(other => (
            <Tappable
              key={other.dish}
              aria-label={`Use ${other.dish} ${noteOn(other)}`.trim()}
              onPress={() => onAccept(other)}
              style={styles.other}>
              <Column fill>
                <AppText kind="item" numberOfLines={2}>
                  {other.dish}
                </AppText>
                {noteOn(other) ? (
                  <AppText kind="small" ink="muted">
                    {noteOn(other)}
                  </AppText>
                ) : null}
              </Column>
              <Glyph name="arrow-down-left" size={18} ink="accent" />
            </Tappable>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 12 },
  verdict: { gap: 12, marginRight: -GAP.sm },
  other: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: 12,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.control,
    backgroundColor: palette.card,
  },
}));
