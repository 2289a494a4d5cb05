import type { ReactNode } from 'react';
import { View } from 'react-native';
import { newPlaceLabel } from '@/rules/editor/sources';
import { FUTURE_MEAL, isFutureMeal } from '@/rules/meals/mealTime';
import { ratedTogether } from '@/rules/roll/dishes';
import { dishWhen } from '@/rules/roll/wording';
import { CORNER, GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import type { Rating } from '@/types/records';
import type { RollDish, RollMeal } from '@/types/roll';
import { dotted } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { StarPicker } from '../forms/StarPicker';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

interface MealHeadProps {
  meal: RollMeal;
  town: string | null;
  now: number;
  /** Places that it may have been at. */
  offers: ReactNode;
  onChoosePlace(): void;
  onChooseTime(): void;
  onRate(dishes: RollDish[], rating: Rating): void;
}

/** What the dishes of a meal share: a place, a time and, in one tap, a rating. */
export function MealHead({ meal, town, now, offers, ...on }: MealHeadProps) {
  const styles = useStyles();
  const { place } = meal.lead;
  const where = place && (place.name || newPlaceLabel(town));
  const about = place?.name && dotted(place.latinName, town);
  const when = dishWhen(meal.lead);
  const together = ratedTogether(meal);
  return (
    <View role="group" aria-label={dotted('Meal', when)} style={styles.head}>
      <View style={styles.line}>
        <Tappable
          aria-label={where ? dotted(`Place: ${where}`, about) : undefined}
          onPress={on.onChoosePlace}
          style={styles.fact}>
          <Glyph name="map-pin" size={18} ink="accent" />
          <View style={styles.words}>
            <AppText
              kind="heading"
              ink={where ? 'text' : 'accent'}
              numberOfLines={2}>
              {where ?? 'Choose a place'}
            </AppText>
            {about ? (
              <AppText kind="small" ink="muted" numberOfLines={2}>
                {about}
              </AppText>
            ) : null}
          </View>
        </Tappable>
        <Tappable
          aria-label={when ? `Date and time: ${when}` : undefined}
          onPress={on.onChooseTime}
          style={styles.fact}>
          <AppText kind="label" ink={when ? 'muted' : 'accent'}>
            {when ?? 'Set the date'}
          </AppText>
        </Tappable>
      </View>
      {isFutureMeal(meal.lead.time, now) && (
        <Notice
          tone="warning"
          text={FUTURE_MEAL}
          action={{ text: 'Change it', onPress: on.onChooseTime }}
        />
      )}
      {offers}
      {together && (
        <View style={styles.together}>
          <AppText kind="label" style={styles.prompt}>
            {together.label}
          </AppText>
          <StarPicker
            compact
            label={together.label}
            value={together.rating}
            onChange={rating => on.onRate(together.dishes, rating)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  head: {
    marginTop: 12,
    paddingTop: GAP.sm,
    gap: GAP.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  fact: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: { flexShrink: 1, paddingVertical: GAP.xs },
  prompt: { flex: 1 },
  together: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
    paddingLeft: 12,
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
}));
