import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { PhotoChoices } from '@/components/roll/PhotoChoices';
import { AppText } from '@/components/ui/AppText';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useMealActions } from '@/hooks/roll/useMealActions';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { mealTitle } from '@/rules/roll/wording';
import { CORNER } from '@/theme';
import { toggled } from '@/utils/collections';
import type { MealSheetProps } from './DishSheet';

export function PhotosSheet({ meal, onClose }: MealSheetProps) {
  const { full, thumbnail } = usePhotoUris();
  const [cover, another] = meal.photos;
  return (
    <Sheet title={mealTitle(meal)} onClose={onClose}>
      {cover && !another ? (
        <PhotoTile
          uri={full(cover)}
          previewUri={thumbnail(cover)}
          style={[styles.photo, { aspectRatio: cover.width / cover.height }]}
        />
      ) : (
        <SplitChoices meal={meal} onClose={onClose} />
      )}
    </Sheet>
  );
}

function SplitChoices({ meal, onClose }: MealSheetProps) {
  const { split, makeCover } = useMealActions(meal);
  const { thumbnail } = usePhotoUris();
  const [chosen, setChosen] = useState<string[]>([]);
  const others = meal.photos.slice(1);
  const newCover =
    chosen.length === 1 && others.find(photo => chosen.includes(photo.id));

  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };

  return (
    <>
      <AppText kind="detail" ink="muted">
        Choose the photos that show another dish, or that you do not want.
      </AppText>
      <PhotoChoices
        photos={meal.photos.map(photo => ({
          id: photo.id,
          uri: thumbnail(photo),
        }))}
        chosen={chosen}
        onToggle={id => setChosen(toggled(chosen, id))}
      />
      {newCover ? (
        <ActionButton
          kind="text"
          text="Make it the cover"
          onPress={closeAnd(() => makeCover(newCover))}
        />
      ) : (
        <ActionButton
          kind="text"
          text="Make each photo an entry"
          onPress={closeAnd(() => split(others.map(photo => [photo.id])))}
        />
      )}
      <ButtonRow>
        <ActionButton
          kind="quiet"
          text="Leave out"
          grow={1}
          disabled={!chosen.length}
          onPress={closeAnd(() => split([chosen], { skipped: true }))}
        />
        <ActionButton
          text="Split off"
          grow={2}
          disabled={!chosen.length || chosen.length === meal.photos.length}
          onPress={closeAnd(() => split([chosen]))}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: CORNER.tile } });
