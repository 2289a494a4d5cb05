import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowList } from '@/components/layout/RowList';
import { MealCard, type MealPart } from '@/components/roll/MealCard';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useMealActions } from '@/hooks/roll/useMealActions';
import { useDishSuggestions } from '@/hooks/roll/useRoll';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePosition } from '@/hooks/usePosition';
import { placeAroundThen } from '@/rules/roll/meals';
import { mealWhen } from '@/rules/roll/wording';
import { CORNER } from '@/theme';
import type { Rating } from '@/types/records';
import type { RollMeal } from '@/types/roll';
import { counted, dotted } from '@/utils/text';
import { MealSheets } from './MealSheets';

interface MealListProps {
  meals: RollMeal[];
  onRate(id: string, rating: Rating): void;
}

export function MealList({ meals, onRate }: MealListProps) {
  // Held here and not in a row, because the list recycles its rows.
  const [open, setOpen] = useState<{ id: string; part: MealPart | null }>();
  const wanted = meals.filter(meal => !meal.skipped);
  const opened = wanted.find(meal => meal.id === open?.id);
  useDishSuggestions(wanted);

  const header = (
    <AppText kind="detail" ink="muted">
      Rate each meal. Tap anything to correct it.
    </AppText>
  );

  const renderMeal = (meal: RollMeal) => (
    <MealRow
      meal={meal}
      meals={meals}
      onRate={rating => onRate(meal.id, rating)}
      onOpen={part => setOpen({ id: meal.id, part })}
    />
  );

  return (
    <>
      <RowList
        items={meals}
        header={header}
        keyOf={meal => meal.id}
        row={renderMeal}
      />
      {open && opened && (
        <MealSheets
          key={open.id}
          meal={opened}
          meals={wanted}
          part={open.part}
          onOpen={part => setOpen({ id: open.id, part })}
        />
      )}
    </>
  );
}

interface MealRowProps {
  meal: RollMeal;
  meals: RollMeal[];
  onOpen(part: MealPart): void;
  onRate(rating: Rating): void;
}

function MealRow({ meal, meals, onOpen, onRate }: MealRowProps) {
  const { skip, choosePlace } = useMealActions(meal);
  const { thumbnail } = usePhotoUris();
  const { position } = usePosition();
  return meal.skipped ? (
    <ListRow
      title="Skipped"
      subtitle={dotted(counted(meal.photos.length, 'photo'), mealWhen(meal))}
      leading={
        <PhotoTile uri={thumbnail(meal.photos[0])} style={styles.skipped} />
      }
      control={
        <IconButton
          icon="rotate-ccw"
          label="Bring back"
          onPress={() => skip(false)}
        />
      }
    />
  ) : (
    <MealCard
      meal={meal}
      thumbnailUris={meal.photos.map(thumbnail)}
      onOpen={onOpen}
      onChoosePlace={() =>
        choosePlace(placeAroundThen(meal, meals) ?? position)
      }
      onRate={onRate}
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
