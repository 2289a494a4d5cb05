import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { Sheet } from '@/components/modals/Sheet';
import { TagBadge } from '@/components/tag/TagBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useShowEntries } from '@/hooks/useJournalSearch';
import { useTags } from '@/hooks/useTags';
import { tagUseLabel } from '@/rules/tags';
import type { TagUsage } from '@/types/journal';
import { TagForm } from './TagForm';

export function TagsScreen() {
  const query = useTags();
  const tags = query.data;
  const showEntries = useShowEntries();
  const [editing, setEditing] = useState<{ tag?: TagUsage } | null>(null);
  const close = () => setEditing(null);

  const row = (tag: TagUsage) => (
    <ListRow
      title={tag.name}
      subtitle={tagUseLabel(tag)}
      leading={<TagBadge color={tag.color} />}
      onPress={() => showEntries({ tagKeys: [tag.key] })}
      control={
        <IconButton
          icon="edit-2"
          look="quiet"
          label={`Edit ${tag.name}`}
          onPress={() => setEditing({ tag })}
        />
      }
    />
  );

  return (
    <Page
      title="Tags"
      scroll={false}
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
        <RowList items={tags} keyOf={tag => tag.key} row={row} />
      )}
      {editing && (
        <Sheet title={editing.tag ? 'Edit tag' : 'New tag'} onClose={close}>
          <TagForm tag={editing.tag} allTags={tags ?? []} onDone={close} />
        </Sheet>
      )}
    </Page>
  );
}
