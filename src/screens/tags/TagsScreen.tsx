import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/modals/Sheet';
import { TagCard } from '@/components/tags/TagCard';
import { IconButton } from '@/components/ui/IconButton';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useTagCards } from '@/hooks/tags/useTags';
import type { TagUsage } from '@/types/journal';
import { useFocusOnShown } from '@/components/modals/useFocusOnShown';
import { LARGE_TEXT_SCALE } from '@/theme';
import { TagForm } from './TagForm';

const CARD_WIDTH = 200;

export function TagsScreen() {
  const navigation = useNavigation();
  const query = useTagCards();
  const tags = query.data;
  const showEntries = useShowEntries();
  const [editing, setEditing] = useState<{ tag?: TagUsage } | null>(null);
  const { cancel, done, onEdit } = useDiscardGuard(() => setEditing(null));
  const [field, focus] = useFocusOnShown();

  const { thumbnail } = usePhotoUris();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    fontScale > LARGE_TEXT_SCALE ? 1 : 2,
    Math.floor(width / (CARD_WIDTH * fontScale)),
  );

  return (
    <Page
      title="Tags"
      scroll={false}
      left={
        <IconButton
          icon="users"
          label="People"
          onPress={() => navigation.navigate('People')}
        />
      }
      right={
        <IconButton
          icon="plus"
          label="New tag"
          onPress={() => setEditing({})}
        />
      }>
      {!tags && <Pending query={query} />}
      {tags?.length === 0 && (
        <BlankState
          icon="tag"
          title="No tags yet"
          message="Tags such as “spicy” or “date night” filter your map and journal."
          action={{ text: 'Create a tag', onPress: () => setEditing({}) }}
        />
      )}
      {!!tags?.length && (
        <LongList
          key={columns}
          data={tags}
          numColumns={columns}
          keyExtractor={tag => tag.key}
          contentContainerStyle={styles.grid}
          renderItem={({ item: tag }) => (
            <TagCard
              tag={tag}
              uri={thumbnail(tag.cover)}
              onOpen={() => showEntries({ tagKeys: [tag.key] })}
              onEdit={() => setEditing({ tag })}
            />
          )}
        />
      )}
      {editing && (
        <Sheet
          title={editing.tag ? 'Edit tag' : 'New tag'}
          onClose={cancel}
          onShown={editing.tag ? undefined : focus}>
          <TagForm
            tag={editing.tag}
            field={field}
            allTags={tags ?? []}
            onEdit={onEdit}
            onDone={done}
          />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10, paddingBottom: 10 },
});
