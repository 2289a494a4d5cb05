import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column, Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { GlyphCircle } from '@/components/ui/GlyphCircle';
import { ListRow } from '@/components/ui/ListRow';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { optionalName } from '@/rules/formFields';
import type { Place } from '@/types/journal';
import { useHasLargeText } from '@/theme';
import { NotesField } from '../../tags/NotesAndTagsFields';
import { NoteText } from '../NoteText';

const PROMPT = 'Opening days, how to book, where to sit';
const FOLDED = { lines: 6, beyond: 600 };

function NoteSheet({ place, onClose }: { place: Place; onClose(): void }) {
  const { change } = usePlaceActions();
  const [start] = useState({ notes: place.notes });
  const { form, cancel } = usePlaceForm(
    { ...start, name: '', tagNames: [] },
    optionalName,
    onClose,
  );
  const save = form.handleSubmit(
    async ({ notes }) =>
      (await change(place, { notes: notes.trim() }, start)) && onClose(),
  );
  return (
    <Sheet
      title="Your note"
      onClose={cancel}
      onShown={() => form.setFocus('notes')}>
      <FormProvider {...form}>
        <NotesField placeholder={PROMPT} />
        <ActionButton text="Save" onPress={save} />
      </FormProvider>
    </Sheet>
  );
}

/** The place's note, one tap from editing. */
export function PlaceNote({ place }: { place: Place }) {
  const [editing, setEditing] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && place.notes.length > FOLDED.beyond;
  const large = useHasLargeText();
  const edit = () => setEditing(true);
  return (
    <>
      {place.notes ? (
        <Row style={styles.note}>
          {!large && <GlyphCircle name="edit-3" />}
          <Column fill style={styles.words}>
            <NoteText
              text={place.notes}
              numberOfLines={folded ? FOLDED.lines : undefined}
            />
            {folded && (
              <ActionButton
                kind="text"
                text="Read it all"
                onPress={() => setUnfolded(true)}
              />
            )}
          </Column>
          <ActionButton
            kind="text"
            text="Edit"
            label="Edit note"
            onPress={edit}
          />
        </Row>
      ) : (
        <ListRow
          icon="edit-3"
          title="Add a note"
          subtitle={PROMPT}
          onPress={edit}
        />
      )}
      {editing && <NoteSheet place={place} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', gap: 12 },
  words: { paddingTop: 9 },
});
