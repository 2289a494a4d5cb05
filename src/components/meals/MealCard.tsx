import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { companyAt, mealTotal, occasionOf } from '@/rules/meals/wording';
import { localDay } from '@/rules/meals/mealTime';
import { CORNER, GAP, TOUCH_SIZE, useHasLargeText } from '@/theme';
import type { EntrySummary, Meal, Photo } from '@/types/journal';
import { placeLabel, recentDayLabel } from '@/rules/labels';
import { counted, dotted } from '@/utils/text';
import { ActionButton } from '../forms/ActionButton';
import { useCardStyles } from '../layout/Card';
import { selectable, SelectMark } from '../selection/SelectMark';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { Stars } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';
import { entryGestures } from '../entries/EntryCard';

interface MealCardProps {
  meal: Meal;
  today: string;
  /** The dish that is open beside the list. */
  openId?: string;
  /** The ticked entries, while selecting. */
  chosen?: ReadonlySet<string> | null;
  thumbnailOf(photo: Photo | null): string | null;
  onOpen(entryId: string): void;
  onOpenPlace(placeId: string): void;
  onToggle?(entryIds: string[]): void;
}

const ACROSS = 3;
const FIRST_DISHES = 2 * ACROSS;
const MORE_DISHES = 8 * ACROSS;

/** Several dishes eaten together: as photos, or as a menu when none has one. */
export const MealCard = memo(function TableCard(props: MealCardProps) {
  const { meal, today, chosen, onToggle } = props;
  const card = useCardStyles();
  const [limit, setLimit] = useRecyclingState(FIRST_DISHES, [meal.id]);
  const { dishes } = meal;
  const [first] = dishes;
  const { name, city } = first.place;
  const total = mealTotal(meal);
  const company = companyAt(dishes);
  const shown = dishes.slice(0, limit);
  const pictured = shown.some(dish => dish.cover);
  const large = useHasLargeText();
  const across = large || [2, 4].includes(shown.length) ? 2 : ACROSS;
  const ids = dishes.map(dish => dish.id);
  const ticked = chosen ? ids.every(id => chosen.has(id)) : undefined;
  const toggleAll = () => onToggle?.(ids);

  return (
    <View
      role="group"
      style={[card.card, styles.card, ticked && card.selected]}>
      <Tappable
        {...selectable(ticked)}
        onPress={chosen ? toggleAll : () => props.onOpenPlace(first.place.id)}
        onLongPress={toggleAll}
        style={styles.head}>
        <View style={[styles.headLine, styles.wrapping]}>
          <AppText kind="strong" numberOfLines={2} style={styles.name}>
            {placeLabel(first.place)}
          </AppText>
          {total && <AppText kind="strong">{total.text}</AppText>}
          {ticked !== undefined && (
            <SelectMark ticked={ticked} style={styles.headMark} />
          )}
        </View>
        <View style={styles.headLine}>
          <AppText
            kind="small"
            ink="muted"
            numberOfLines={3}
            style={styles.words}>
            {dotted(
              occasionOf(first),
              recentDayLabel(localDay(first), today),
              city && !name.endsWith(city) && city,
              company && `with ${company}`,
            )}
          </AppText>
          {total?.note && (
            <AppText kind="small" ink="muted">
              {total.note}
            </AppText>
          )}
        </View>
      </Tappable>
      <View style={pictured && styles.plates}>
        {shown.map((dish, index) => (
          <Dish
            key={index}
            {...props}
            dish={dish}
            across={pictured ? across : 0}
          />
        ))}
      </View>
      {shown.length < dishes.length && (
        <ActionButton
          kind="text"
          text={counted(
            dishes.length - shown.length,
            'more dish',
            'more dishes',
          )}
          onPress={() => setLimit(limit + MORE_DISHES)}
        />
      )}
    </View>
  );
});

interface DishProps extends MealCardProps {
  dish: EntrySummary;
  /** How many photos share a row; 0 for a line of the menu. */
  across: number;
}

function Dish({ dish, across, chosen, ...props }: DishProps) {
  const card = useCardStyles();
  const large = useHasLargeText();
  const ticked = chosen?.has(dish.id);
  return (
    <Tappable
      {...entryGestures({ ...props, entry: dish, ticked })}
      style={
        across
          ? [styles.plate, { width: `${Math.floor(10_000 / across) / 100}%` }]
          : [large ? styles.tall : styles.line, card.ruled]
      }>
      {across > 0 && (
        <PhotoTile
          uri={props.thumbnailOf(dish.cover)}
          markSize={28}
          style={across === ACROSS ? styles.photo : styles.widePhoto}
        />
      )}
      <AppText
        kind="label"
        ink={dish.id === props.openId ? 'accent' : 'text'}
        numberOfLines={across && !large ? 1 : 2}
        style={across ? styles.caption : !large && styles.words}>
        {dish.dishName}
      </AppText>
      <Stars rating={dish.rating} size={across ? 14 : 16} />
      {ticked !== undefined && (
        <SelectMark
          ticked={ticked}
          style={(across > 0 || large) && styles.mark}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14, paddingBottom: GAP.xs },
  head: { paddingTop: 14, paddingBottom: 10 },
  headLine: { flexDirection: 'row', gap: GAP.sm },
  headMark: { marginTop: -4 },
  words: { flex: 1 },
  // Large text puts the total on a line of its own.
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: '50%' },
  plates: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP.xs },
  plate: { paddingHorizontal: GAP.xs, paddingBottom: 10 },
  photo: { aspectRatio: 1.1, borderRadius: CORNER.tile },
  widePhoto: { aspectRatio: 1.6, borderRadius: CORNER.tile },
  caption: { marginTop: GAP.xs },
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
  },
  tall: { paddingVertical: GAP.sm, paddingRight: GAP.xl, gap: GAP.xs },
  mark: { position: 'absolute', top: 6, right: 10 },
});
