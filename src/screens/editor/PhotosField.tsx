import { useState } from 'react';
import { PhotoStage } from '@/components/editor/PhotoStage';
import { Notice } from '@/components/feedback/Notice';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Chip } from '@/components/ui/Chip';
import { useFormValue, usePlaceId } from '@/hooks/editor/useEditorHints';
import { useFoodGuess } from '@/hooks/editor/useFoodGuess';
import type { useFormPhotos } from '@/hooks/editor/useFormPhotos';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { useLinks } from '@/hooks/useLinks';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePreference } from '@/hooks/usePreferences';
import { renamedDish, suggestedCalories } from '@/rules/editor/estimate';
import type { DishSuggestion } from '@/types/food';
import { IdentifySection } from './IdentifySection';

type PhotosFieldProps = ReturnType<typeof useFormPhotos> & {
  onAddFromPhotos?(): void;
};

export function PhotosField({
  sources,
  adding,
  missing,
  add,
  makeCover,
  remove,
  onAddFromPhotos,
}: PhotosFieldProps) {
  const form = useOpenForm();
  const photos = useFormValue('photos');
  const uris = usePhotoUris();
  const { openSettings } = useLinks();
  const hideCalories = usePreference('hideCalories');
  const [openId, setOpenId] = useState<string | null>(null);
  const openIndex = photos.findIndex(photo => photo.id === openId);
  const opened = photos[openIndex];
  const coverId = photos[0]?.localUri ? photos[0].id : null;
  const guess = useFoodGuess(coverId, usePlaceId());

  function accept({ dish, kcal }: DishSuggestion) {
    form.change(renamedDish(form.read(), dish));
    if (!hideCalories && form.read().caloriesSource !== 'user') {
      form.change(suggestedCalories(kcal));
    }
  }

  return (
    <>
      {photos.length + sources.length > 0 && (
        <PhotoStage
          photos={photos.map((photo, index) => ({
            id: photo.id,
            uri: index ? uris.thumbnail(photo) : uris.full(photo),
          }))}
          sources={sources}
          busy={adding}
          alternative={
            onAddFromPhotos && sources.includes('library')
              ? {
                  icon: 'layers',
                  label: 'Several meals',
                  onPress: onAddFromPhotos,
                }
              : undefined
          }
          onAdd={add}
          onOpen={setOpenId}>
          {coverId !== null && guess.status !== 'answered' && (
            <Chip
              look="floating"
              icon="zap"
              text={guess.status === 'busy' ? 'Identifying…' : 'Identify'}
              onPress={guess.identify}
            />
          )}
        </PhotoStage>
      )}
      {missing && <Notice tone="warning" text={missing} />}
      {!sources.length && (
        <Notice
          icon="camera-off"
          text="The camera and photos are off for Spoonmark. You can save without a photo."
          action={{ text: 'Open settings', onPress: openSettings }}
        />
      )}
      <IdentifySection guess={guess} onAccept={accept} />
      {opened && (
        <MenuSheet
          title={`Photo ${openIndex + 1} of ${photos.length}`}
          onClose={() => setOpenId(null)}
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
