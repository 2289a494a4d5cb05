import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/modals/Sheet';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { finishNotesAndTags, requiredName } from '@/rules/forms/formFields';
import { rebaseList } from '@/rules/records/rebase';
import { tagKey } from '@/rules/tags';
import type { Place, Tag } from '@/types/journal';
import { singleLine } from '@/utils/text';
import { NotesField, TagsField } from '../tags/NotesAndTagsFields';

interface EditPlaceSheetProps {
  place: Place;
  tags: Tag[];
  onClose(): void;
}

const NAME = requiredName('Enter the name of the place.');

export function EditPlaceSheet({ place, tags, onClose }: EditPlaceSheetProps) {
  const { change } = usePlaceActions();
  const current = {
    name: place.name,
    notes: place.notes,
    tagNames: tags.map(tag => tag.name),
  };
  const [start] = useState(current);
  const { form, cancel } = usePlaceForm(start, NAME, onClose);

  // Only what the user changed is saved, so that what sync brought meanwhile stays.
  const save = form.handleSubmit(async values => {
    const { notes, tagNames } = finishNotesAndTags(values);
    const changes = {
      ...(values.name !== start.name && { name: singleLine(values.name) }),
      ...(values.notes !== start.notes && { notes }),
      tagNames: rebaseList(start.tagNames, tagNames, current.tagNames, tagKey),
    };
    if (await change(place, changes)) {
      onClose();
    }
  });

  return (
    <Sheet title="Edit place" onClose={cancel}>
      <FormProvider {...form}>
        <FormTextField name="name" label="Place name" autoCapitalize="words" />
        <NotesField placeholder="Opening days, how to book, where to sit" />
        <TagsField />
        <ActionButton text="Save" onPress={save} />
      </FormProvider>
    </Sheet>
  );
}
