import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column, Row } from '@/components/layout/Stack';
import { GlyphCircle } from '@/components/ui/GlyphCircle';
import { ListRow } from '@/components/ui/ListRow';
import { NOTE_PROMPT } from '@/rules/places/notes';
import type { Place } from '@/types/journal';
import { useHasLargeText } from '@/theme';
import { NoteText } from '../NoteText';

const FOLDED = { lines: 6, beyond: 600 };

/** The place's note, one tap from editing. */
export function PlaceNote({ place, onEdit }: { place: Place; onEdit(): void }) {
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && place.notes.length > FOLDED.beyond;
  const large = useHasLargeText();
  return place.notes ? (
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
        onPress={onEdit}
      />
    </Row>
  ) : (
    <ListRow
      icon="edit-3"
      title="Add a note"
      subtitle={NOTE_PROMPT}
      onPress={onEdit}
    />
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', gap: 12 },
  words: { paddingTop: 9 },
});
