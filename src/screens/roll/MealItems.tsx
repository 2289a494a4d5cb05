import { StyleSheet } from 'react-native';
import { ChipWrap } from '@/components/layout/Stack';
import { type DishPart, DishRow } from '@/components/roll/DishRow';
import { MealHead } from '@/components/roll/MealHead';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useTownAt } from '@/hooks/places/useTownAt';
import { useDishActions } from '@/hooks/roll/useDishActions';
import { useMealActions } from '@/hooks/roll/useMealActions';
import { useHostViews } from '@/hooks/useCore';
import { useNow } from '@/hooks/useToday';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePreference } from '@/hooks/usePreferences';
import { wallClock } from '@/rules/meals/mealTime';
import { barePinOf } from '@/rules/roll/places';
import { CORNER, usePalette } from '@/theme';
import type { PlaceChoice } from '@/types/journal';
import type { Rating } from '@/types/records';
import type { RollDish, RollMeal } from '@/types/roll';
import { counted, dotted } from '@/utils/text';
import { NearbyChips } from '../places/NearbyChips';

interface MealItemProps {
  meal: RollMeal;
  offer?: PlaceChoice;
  onChooseTime(): void;
  onRate(dishes: RollDish[], rating: Rating): void;
}

export function MealItem({ offer, ...head }: MealItemProps) {
  const { choosePlace, acceptPlace } = useMealActions(head.meal);
  const pin = barePinOf(head.meal);
  const offers = offer ? (
    <ChipWrap>
      <Chip
        look="tinted"
        icon="check"
        text={`Also at ${offer.name}?`}
        onPress={() => acceptPlace(offer)}
      />
    </ChipWrap>
  ) : (
    pin && (
      <NearbyChips
        key={head.meal.id}
        near={pin}
        chosen={null}
        onChoose={place => place && acceptPlace(place)}
      />
    )
  );
  return (
    <MealHead
      {...head}
      town={useTownAt(head.meal.lead.place)}
      now={useNow()}
      offers={offers}
      onChoosePlace={() => choosePlace()}
    />
  );
}

interface DishItemProps {
  dish: RollDish;
  onOpen(part: DishPart): void;
  onRate(rating: Rating): void;
}

export function DishItem({ dish, ...row }: DishItemProps) {
  const { skip, acceptGuess } = useDishActions(dish);
  const now = useNow();
  const hideCalories = usePreference('hideCalories');
  const coverUri = usePhotoUris().thumbnail(dish.photos[0]);
  return dish.skipped ? (
    <ListRow
      title="Skipped"
      subtitle={dotted(dish.dishName, counted(dish.photos.length, 'photo'))}
      leading={<PhotoTile uri={coverUri} style={styles.skipped} />}
      control={
        <IconButton
          icon="rotate-ccw"
          label="Bring back"
          onPress={() => skip(false)}
        />
      }
    />
  ) : (
    <DishRow
      {...row}
      dish={dish}
      coverUri={coverUri}
      now={now}
      hideCalories={hideCalories}
      onGuess={acceptGuess}
    />
  );
}

interface MealTimePickerProps {
  meal: RollMeal;
  visible: boolean;
  onClose(): void;
}

export function MealTimePicker({
  meal,
  visible,
  onClose,
}: MealTimePickerProps) {
  const { DatePicker } = useHostViews();
  const { setTime } = useMealActions(meal);
  return (
    <DatePicker
      visible={visible}
      title="Date and time"
      mode="datetime"
      value={wallClock(meal.lead.time)}
      dark={usePalette().dark}
      onCancel={onClose}
      onConfirm={reading => {
        onClose();
        void setTime(reading);
      }}
    />
  );
}

const styles = StyleSheet.create({
  skipped: {
    width: 48,
    height: 48,
    borderRadius: CORNER.control,
    opacity: 0.5,
  },
});
