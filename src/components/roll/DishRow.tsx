import { View } from 'react-native';
import { isReady } from '@/rules/roll/dishes';
import { dishNote, dishTitle, dishWhen, needsNote } from '@/rules/roll/wording';
import { CORNER, GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import type { DishSuggestion } from '@/types/food';
import type { Rating } from '@/types/records';
import type { RollDish } from '@/types/roll';
import { counted, dotted } from '@/utils/text';
import { StarPicker } from '../forms/StarPicker';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';
import { GuessChips } from './GuessChips';

export type DishPart = 'photos' | 'name' | 'menu';

interface DishRowProps {
  dish: RollDish;
  coverUri: string | null;
  now: number;
  hideCalories: boolean;
  onOpen(part: DishPart): void;
  onGuess(guess: DishSuggestion): void;
  onRate(rating: Rating): void;
}

export function DishRow({
  dish,
  coverUri,
  now,
  hideCalories,
  onOpen,
  onGuess,
  onRate,
}: DishRowProps) {
  const styles = useStyles();
  const name = dish.dishName.trim();
  const note = dishNote(dish, hideCalories);
  const needs = needsNote(dish, now);
  const shots = dish.photos.length;
  return (
    <View
      role="group"
      aria-label={dotted(dishTitle(dish), dishWhen(dish))}
      style={styles.dish}>
      <View style={styles.top}>
        <View style={styles.frame}>
          <Tappable
            aria-label={counted(shots, 'photo')}
            onPress={() => onOpen('photos')}>
            <PhotoTile uri={coverUri} style={styles.photo} />
            {shots > 1 && (
              <Row aria-hidden style={styles.shots}>
                <Glyph name="layers" size={12} ink="onPhoto" />
                <AppText kind="small" ink="onPhoto">
                  {shots}
                </AppText>
              </Row>
            )}
          </Tappable>
          {isReady(dish, now) && (
            <View
              accessible
              role="img"
              aria-label="Ready to save"
              style={styles.ready}>
              <Glyph name="check" size={14} ink="success" />
            </View>
          )}
        </View>
        <View style={styles.words}>
          <Row>
            <Tappable onPress={() => onOpen('name')} style={styles.name}>
              <AppText
                kind="item"
                ink={name ? 'text' : 'accent'}
                numberOfLines={2}>
                {name || 'Name the dish'}
              </AppText>
              {note ? (
                <AppText kind="small" ink="muted">
                  {note}
                </AppText>
              ) : null}
            </Tappable>
            <IconButton
              icon="more-horizontal"
              label="Split, join or skip"
              onPress={() => onOpen('menu')}
            />
          </Row>
          <StarPicker compact value={dish.rating} onChange={onRate} />
        </View>
      </View>
      {!name && dish.guesses.length > 0 && (
        <Column style={styles.guesses}>
          <GuessChips guesses={dish.guesses} onPress={onGuess} />
        </Column>
      )}
      {needs && (
        <AppText
          aria-live="polite"
          kind="small"
          ink="warning"
          style={styles.guesses}>
          {needs}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dish: { paddingVertical: 6 },
  top: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  // On a narrow phone the photo gives way, since five stars need their full width.
  frame: { width: 104, flexShrink: 1 },
  photo: { height: 96, borderRadius: CORNER.tile },
  words: { flex: 1, minWidth: 5 * TOUCH_SIZE + 2, marginRight: -GAP.sm },
  name: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 10,
  },
  shots: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    gap: GAP.xs,
    paddingHorizontal: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
  ready: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: GAP.xs,
    borderRadius: CORNER.round,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  guesses: { paddingTop: GAP.xs },
}));
