import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/modals/Sheet';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { finishNotesAndTags, requiredName } from '@/rules/formFields';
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
  const { form, cancel } = usePlaceForm(start, NAME, onClose, factRules(start));

  // Only what the user changed is saved, so that what sync brought meanwhile stays.
  const save = form.handleSubmit(async values => {
    const { notes, tagNames } = finishNotesAndTags(values);
    const changes = {
      ...changedFacts(start, { ...start, ...values }),
      ...(values.notes !== start.notes && { notes }),
      tagNames: rebaseList(start.tagNames, tagNames, current.tagNames, tagKey),
    };
    const original = {
      ...('name' in changes && { name: start.name }),
      ...('notes' in changes && { notes: start.notes }),
    };
    if (await change(place, changes, original)) {
      onClose();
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
        <NotesField placeholder="Opening days, how to book, where to sit" />
        <TagsField />
        <PlaceFactFields start={start} />
      </FormProvider>
    </Sheet>
  );
}
