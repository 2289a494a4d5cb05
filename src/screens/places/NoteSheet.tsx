import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { Sheet } from '@/components/modals/Sheet';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { optionalName } from '@/rules/formFields';
import { NOTE_PROMPT } from '@/rules/places/notes';
import type { Place } from '@/types/journal';
import { NotesField } from '../tags/NotesAndTagsFields';

export function NoteSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose(): void;
}) {
  const { change } = usePlaceActions();
  const { form, close, cancel } = usePlaceForm(
    { kind: 'note', placeId: place.id },
    { notes: place.notes, name: '', tagNames: [] },
    optionalName,
    onClose,
  );
  const save = form.handleSubmit(
    async ({ notes, original }) =>
      (await change(
        place,
        { notes: notes.trim() },
        { notes: original.notes },
      )) && close(),
  );
  return (
    <Sheet
      title="Your note"
      onClose={cancel}
      onShown={() => form.setFocus('notes')}
      footer={<ActionButton text="Save" onPress={save} />}>
      <FormProvider {...form}>
        <NotesField placeholder={NOTE_PROMPT} />
      </FormProvider>
    </Sheet>
  );
}
