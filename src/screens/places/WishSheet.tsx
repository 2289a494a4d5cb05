import { FormProvider, useWatch } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/modals/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { usePlace } from '@/hooks/places/usePlace';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { useSameSpotQuestion } from '@/hooks/places/useSameSpotQuestion';
import { finishNotesAndTags, optionalName } from '@/rules/formFields';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import type { PlaceChoice } from '@/types/journal';
import { NotesField, TagsField } from '../tags/NotesAndTagsFields';
import { NearbyChips } from './NearbyChips';

interface WishSheetProps {
  place: PlaceChoice;
  onClose(): void;
  onSaved?(): void;
}

/** Saves a place as one to try. A dropped pin is offered the places around it. */
export function WishSheet({
  place: offered,
  onClose,
  onSaved,
}: WishSheetProps) {
  const { wish } = usePlaceActions();
  const confirmPin = useSameSpotQuestion();
  const { form, close, cancel } = usePlaceForm(
    { kind: 'wish', place: offered },
    { name: offered.name, notes: '', tagNames: [], instead: null },
    optionalName,
    onClose,
  );
  const place = useWatch({ control: form.control, name: 'instead' }) ?? offered;
  const saved = usePlace(place.placeId).data;

  const save = form.handleSubmit(async values => {
    const choice = isDroppedPin(place)
      ? await confirmPin({ ...place, name: values.name })
      : place;
    if (choice && (await wish(choice, finishNotesAndTags(values)))) {
      onSaved?.();
      close();
    }
  });

  return (
    <Sheet
      title="Want to try"
      onClose={cancel}
      footer={
        <ActionButton
          text="Save"
          busy={form.formState.isSubmitting}
          onPress={save}
        />
      }>
      <FormProvider {...form}>
        {isDroppedPin(place) ? (
          <FormTextField
            name="name"
            label="Place name"
            placeholder="Optional"
            autoCapitalize="words"
          />
        ) : (
          <ListRow
            icon="bookmark"
            title={place.name}
            subtitle={saved?.notes || place.address}
          />
        )}
        {isDroppedPin(offered) && (
          <NearbyChips
            near={offered}
            chosen={place}
            onChoose={choice => form.setValue('instead', choice)}
          />
        )}
        {!!saved?.entryCount && (
          <Notice text="You have been here, so it stays in Been. A note or tag is still saved." />
        )}
        <NotesField placeholder="Who told you about it, and what to order" />
        <TagsField />
      </FormProvider>
    </Sheet>
  );
}
