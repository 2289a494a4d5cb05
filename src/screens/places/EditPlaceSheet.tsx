import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/modals/Sheet';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { finishNotesAndTags, requiredName } from '@/rules/formFields';
import { NOTE_PROMPT } from '@/rules/places/notes';
import { changedFacts, factRules, factsOf } from '@/rules/places/placeFacts';
import { rebaseList } from '@/rules/records/rebase';
import { tagKey } from '@/rules/tags';
import { isLatin } from '@/rules/venues/names';
import type { Place, Tag } from '@/types/journal';
import { NotesField, TagsField } from '../tags/NotesAndTagsFields';
import { PlaceFactFields } from './PlaceFactFields';

interface EditPlaceSheetProps {
  place: Place;
  tags: Tag[];
  onClose(): void;
}

const NAME = requiredName('Enter the name of the place.');

export function EditPlaceSheet({ place, tags, onClose }: EditPlaceSheetProps) {
  const { change } = usePlaceActions();
  const current = {
    ...factsOf(place),
    notes: place.notes,
    tagNames: tags.map(tag => tag.name),
  };
  const [start] = useState(current);
  const { form, close, cancel } = usePlaceForm(
    { kind: 'edit', placeId: place.id },
    start,
    NAME,
    onClose,
    factRules(start),
  );

  // Only what the user changed is saved, so that what sync brought meanwhile stays.
  const save = form.handleSubmit(async values => {
    const { notes, tagNames } = finishNotesAndTags(values);
    const seen = { ...start, ...values.original };
    const changes = {
      ...changedFacts(seen, { ...seen, ...values }),
      ...(values.notes !== seen.notes && { notes }),
      tagNames: rebaseList(seen.tagNames, tagNames, current.tagNames, tagKey),
    };
    const original = {
      ...('name' in changes && { name: seen.name }),
      ...('notes' in changes && { notes: seen.notes }),
    };
    if (await change(place, changes, original)) {
      close();
    }
  });

  return (
    <Sheet
      title="Edit place"
      onClose={cancel}
      footer={<ActionButton text="Save" onPress={save} />}>
      <FormProvider {...form}>
        <FormTextField name="name" label="Place name" autoCapitalize="words" />
        {(start.latinName !== '' || !isLatin(start.name)) && (
          <FormTextField
            name="latinName"
            label="In Latin letters"
            placeholder="Optional"
            autoCapitalize="words"
          />
        )}
        <NotesField placeholder={NOTE_PROMPT} />
        <TagsField />
        <PlaceFactFields start={start} />
      </FormProvider>
    </Sheet>
  );
}
