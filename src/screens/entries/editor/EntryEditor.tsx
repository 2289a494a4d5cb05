import { useRef } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { useEntryForm } from '@/hooks/editor/useEntryForm';
import type { EditorStart } from '@/services/entries/drafts';
import type { EntryForm } from '@/types/drafts';
import { NotesField, TagsField } from '../../tags/NotesAndTagsFields';
import { CaloriesField, TimeField } from './DetailFields';
import { DishField, RatingField } from './DishFields';
import { PhotosField } from './PhotosField';
import { PlaceField } from './PlaceField';
import { PriceField } from './PriceField';

interface EntryEditorProps {
  start: EditorStart;
  onCancel(): void;
  onSaved(form: EntryForm): void;
  onAddAnother(form: EntryForm): void;
}

export function EntryEditor({
  start,
  onCancel,
  onSaved,
  onAddAnother,
}: EntryEditorProps) {
  const { form, photos, save, failure } = useEntryForm(start);
  const scroller = useRef<ScrollView>(null);
  const placeTop = useRef(0);
  const isEdit = start.form.original !== null;

  // A wrong text field takes the focus, which shows it. These cannot.
  function showErrors({
    rating,
    dishName,
    place,
    time,
  }: FieldErrors<EntryForm>) {
    if (rating || place) {
      Keyboard.dismiss();
      scroller.current?.scrollTo({
        y: rating || dishName ? 0 : placeTop.current,
        animated: false,
      });
    } else if (time) {
      scroller.current?.scrollToEnd({ animated: false });
    }
  }

  const saveThen = (next: (saved: EntryForm) => void) =>
    form.handleSubmit(
      async values => (await save(values)) && next(values),
      showErrors,
    );

  const footer = (
    <>
      {failure && <Notice tone="danger" text={failure} />}
      <ButtonRow>
        {!isEdit && (
          <ActionButton
            kind="outlined"
            text="Save and add another"
            grow={1}
            disabled={photos.adding}
            onPress={saveThen(onAddAnother)}
          />
        )}
        <ActionButton
          text="Save"
          grow={4}
          busy={photos.adding}
          onPress={saveThen(onSaved)}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page
        title={isEdit ? 'Edit entry' : 'New entry'}
        left={<IconButton icon="x" label="Cancel" onPress={onCancel} />}
        scrollRef={scroller}
        footer={footer}>
        <Column gap="md">
          <PhotosField {...photos} />
          <RatingField />
          <DishField autoFocus={!isEdit && !start.resumed} />
          <Column
            onLayout={event => (placeTop.current = event.nativeEvent.layout.y)}>
            <PlaceField resumed={start.resumed} />
          </Column>
          <TagsField />
          <NotesField placeholder="What made it good, or not?" />
        </Column>
        <Group title="Details" gap="md">
          <PriceField />
          <TimeField />
          <CaloriesField />
        </Group>
      </Page>
    </FormProvider>
  );
}
