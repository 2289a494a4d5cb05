import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { PhotoTray } from '@/components/entry/PhotoTray';
import { Notice } from '@/components/feedback/Notice';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { useFormValue } from '@/hooks/editor/useEditorHints';
import type { useFormPhotos } from '@/hooks/editor/useFormPhotos';
import { useLinks } from '@/hooks/useLinks';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import type { EntryForm } from '@/types/drafts';
import type { FoodGuess } from '@/types/food';
import { useSuggestCalories } from './DetailFields';
import { IdentifySection } from './IdentifySection';

export function PhotosField({
  sources,
  adding,
  add,
  makeCover,
  remove,
}: ReturnType<typeof useFormPhotos>) {
  const photos = useFormValue('photos');
  const { thumbnail } = usePhotoUris();
  const { openSettings } = useLinks();
  const [openIndex, setOpenIndex] = useState(-1);
  const opened = photos[openIndex];

  const { getValues, setValue } = useFormContext<EntryForm>();
  const suggestCalories = useSuggestCalories();

  function accept({ dish, kcal }: Pick<FoodGuess, 'dish' | 'kcal'>) {
    setValue('dishName', dish, { shouldValidate: true });
    if (getValues('caloriesSource') !== 'user') {
      suggestCalories(kcal);
    }
  }

  return (
    <>
      {photos.length + sources.length > 0 && (
        <PhotoTray
          uris={photos.map(thumbnail)}
          sources={sources}
          busy={adding}
          onAdd={add}
          onOpen={setOpenIndex}
        />
      )}
      {!sources.length && (
        <Notice
          icon="camera-off"
          text="The camera and photos are off for Spoonmark. You can save without a photo."
          action={{ text: 'Open settings', onPress: openSettings }}
        />
      )}
      <IdentifySection
        photoId={photos[0]?.localUri ? photos[0].id : null}
        onAccept={accept}
      />
      {opened && (
        <MenuSheet
          title={`Photo ${openIndex + 1} of ${photos.length}`}
          onClose={() => setOpenIndex(-1)}
          items={[
            openIndex > 0 && {
              icon: 'image',
              title: 'Make it the cover',
              onPress: () => makeCover(opened),
            },
            {
              icon: 'trash-2',
              tone: 'danger',
              title: 'Remove photo',
              onPress: () => remove(opened),
            },
          ]}
        />
      )}
    </>
  );
}
