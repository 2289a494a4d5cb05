import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { PhotoChoices } from '@/components/roll/PhotoChoices';
import { AppText } from '@/components/ui/AppText';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useDishActions } from '@/hooks/roll/useDishActions';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { dishTitle } from '@/rules/roll/wording';
import { CORNER } from '@/theme';
import { toggled } from '@/utils/collections';
import type { DishSheetProps } from './DishSheet';

export function PhotosSheet({ dish, onClose }: DishSheetProps) {
  const { full, thumbnail } = usePhotoUris();
  const [cover, another] = dish.photos;
  return (
    <Sheet title={dishTitle(dish)} onClose={onClose}>
      {cover && !another ? (
        <PhotoTile
          uri={full(cover)}
          previewUri={thumbnail(cover)}
          style={[styles.photo, { aspectRatio: cover.width / cover.height }]}
        />
      ) : (
        <SplitChoices dish={dish} onClose={onClose} />
      )}
    </Sheet>
  );
}

function SplitChoices({ dish, onClose }: DishSheetProps) {
  const { split, makeCover } = useDishActions(dish);
  const { thumbnail } = usePhotoUris();
  const [chosen, setChosen] = useState<string[]>([]);
  const others = dish.photos.slice(1);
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
        photos={dish.photos.map((photo, index) => ({
          id: photo.id,
          label: `Photo ${index + 1}`,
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
          disabled={!chosen.length || chosen.length === dish.photos.length}
          onPress={closeAnd(() => split([chosen]))}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: CORNER.tile } });
