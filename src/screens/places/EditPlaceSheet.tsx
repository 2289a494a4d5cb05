import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/modals/Sheet';
import { usePlaceActions } from '@/hooks/usePlaceActions';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { finishNotesAndTags, requiredName } from '@/rules/formFields';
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
  const start = {
    name: place.name,
    notes: place.notes,
    tagNames: tags.map(tag => tag.name),
  };
  const { form, cancel } = usePlaceForm(start, NAME, onClose);

  const save = form.handleSubmit(async values => {
    if (
      await change(place, {
        name: singleLine(values.name),
        ...finishNotesAndTags(values),
      })
    ) {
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
