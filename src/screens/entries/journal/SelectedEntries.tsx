import { useState } from 'react';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { useExportEntries } from '@/hooks/lists/useExportEntries';
import type { BulkEdit } from '@/hooks/selection/useBulkEdit';
import { useHostViews } from '@/hooks/useCore';
import { useEntryBulkActions } from '@/hooks/entries/useEntryBulkActions';
import { useToday } from '@/hooks/useToday';
import { usePalette } from '@/theme';
import { RetagSheet } from '../../tags/RetagSheet';

interface SelectedEntriesProps {
  ids: string[];
  edit: BulkEdit;
}

/** What can be done to the ticked entries. */
export function SelectedEntries({ ids, edit }: SelectedEntriesProps) {
  const { DatePicker } = useHostViews();
  const { firstDay, move, redate, remove } = useEntryBulkActions(ids, edit);
  const exportEntries = useExportEntries();
  const today = useToday();
  const [asking, setAsking] = useState<'tags' | 'date' | null>(null);

  return (
    <>
      <SelectionBar
        count={ids.length}
        actions={[
          { icon: 'tag', text: 'Tag', onPress: () => setAsking('tags') },
          { icon: 'map-pin', text: 'Move', onPress: move },
          { icon: 'calendar', text: 'Date', onPress: () => setAsking('date') },
          { icon: 'share', text: 'Export', onPress: () => exportEntries(ids) },
          { icon: 'trash-2', text: 'Delete', danger: true, onPress: remove },
        ]}
      />
      {asking === 'tags' && (
        <RetagSheet
          type="entry"
          ids={ids}
          edit={edit}
          onClose={() => setAsking(null)}
        />
      )}
      <DatePicker
        title="New date"
        mode="date"
        visible={asking === 'date'}
        value={`${firstDay ?? today}T12:00`}
        dark={usePalette().dark}
        onCancel={() => setAsking(null)}
        onConfirm={reading => {
          setAsking(null);
          void redate(reading.slice(0, today.length));
        }}
      />
    </>
  );
}
