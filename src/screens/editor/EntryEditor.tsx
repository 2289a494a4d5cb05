import { useEffect, useRef, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { PastDishes } from '@/components/editor/PastDishes';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { ActionButton } from '@/components/forms/ActionButton';
import { untouchable } from '@/components/layout/Inert';
import { Page } from '@/components/layout/Page';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { SECOND } from '@/constants/time';
import { useDishesHadHere, useTable } from '@/hooks/editor/useEditorHints';
import { useEntryForm } from '@/hooks/editor/useEntryForm';
import { usePreference } from '@/hooks/usePreferences';
import type { EditorStart } from '@/services/editor/drafts';
import type { EntryForm } from '@/types/drafts';
import { NotesField } from '../tags/NotesAndTagsFields';
import { CaloriesField } from './CaloriesField';
import { DetailChips } from './DetailChips';
import { DishField, RatingField } from './DishFields';
import { PhotosField } from './PhotosField';
import { PlaceField } from './PlaceField';
import { TimeField, type TimeFieldProps } from './TimeField';

interface EntryEditorProps {
  start: EditorStart;
  onCancel(): void;
  onSaved(form: EntryForm): Promise<void>;
  onAddAnother(form: EntryForm): void;
  onAddFromPhotos(): void;
}

export function EntryEditor({ start, ...on }: EntryEditorProps) {
  const { form, photos, checked, save, saving, failure } = useEntryForm(start);
  const hideCalories = usePreference('hideCalories');
  const savedNote = useSavedNote(start.justSaved);
  const scroller = useRef<ScrollView>(null);
  const placeTop = useRef(0);
  const isEdit = start.form.original !== null;

  function showErrors(errors: FieldErrors<EntryForm>) {
    const { rating, dishName, place, time, price, tagText } = errors;
    if (rating || place || time) {
      Keyboard.dismiss();
    }
    if (rating || dishName) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    } else if (place || time || price || tagText) {
      scroller.current?.scrollTo({ y: placeTop.current, animated: false });
    }
  }

  async function saveThen(next: (saved: EntryForm) => unknown) {
    await photos.settled();
    const values = await checked(showErrors);
    if (values && (await save(values))) {
      await next(values);
    }
  }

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
            onPress={() => saveThen(on.onAddAnother)}
          />
        )}
        <ActionButton
          text="Save"
          grow={4}
          busy={photos.adding}
          onPress={() => saveThen(on.onSaved)}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page
        title={isEdit ? 'Edit entry' : (savedNote ?? 'New entry')}
        left={<IconButton icon="x" label="Cancel" onPress={on.onCancel} />}
        scrollRef={scroller}
        footer={footer}>
        <Column gap="sm" {...untouchable(saving)}>
          <PhotosField
            {...photos}
            onAddFromPhotos={isEdit ? undefined : on.onAddFromPhotos}
          />
          <Column gap="xs">
            <RatingField />
            <DishField autoFocus={!isEdit && !start.resumed} />
          </Column>
          <Column
            gap="xs"
            onLayout={event => (placeTop.current = event.nativeEvent.layout.y)}>
            <MealFields start={start} onFollowPhoto={photos.follow} />
          </Column>
          <Column gap="md">
            {!isEdit && <HadHere />}
            <NotesField placeholder="What made it good, or not?" />
            {!hideCalories && <CaloriesField />}
          </Column>
        </Column>
      </Page>
    </FormProvider>
  );
}

/** The fields that a dish shares with the rest of its meal. */
function MealFields({ start, onFollowPhoto }: TimeFieldProps) {
  const table = useTable(start.table);
  return (
    <>
      <PlaceField start={start} table={table} />
      <TimeField start={start} onFollowPhoto={onFollowPhoto} />
      <DetailChips table={table} />
    </>
  );
}

function HadHere() {
  const dishes = useDishesHadHere();
  return dishes.length > 0 && <PastDishes dishes={dishes} />;
}

/** Stands in the title for a moment, where a toast would cover the fields. */
function useSavedNote(dishName?: string) {
  const [note, setNote] = useState(dishName && `Saved: ${dishName}`);
  useAnnouncement(note);
  useEffect(() => {
    const timer = setTimeout(() => setNote(undefined), 3 * SECOND);
    return () => clearTimeout(timer);
  }, []);
  return note;
}
