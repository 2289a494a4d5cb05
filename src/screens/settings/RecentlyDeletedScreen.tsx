import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { useCore } from '@/hooks/useCore';
import { useDeletedEntries, useEntryDeletion } from '@/hooks/useEntry';
import type { DeletedEntry } from '@/types/journal';
import type { ScreenProps } from '@/types/routes';
import { counted, dotted } from '@/utils/text';

const PAGE = 50;
const POLICY = `Deleted entries wait here for ${KEEP_DELETED_DAYS} days. Then they and their photos are erased.`;

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>) {
  const [limit, setLimit] = useState(PAGE);
  const query = useDeletedEntries(limit);
  const entries = query.data;
  const { restore } = useEntryDeletion();
  const now = useCore().journal.steadyNow();

  function row({ id, dishName, placeName, deletedAt }: DeletedEntry) {
    const daysLeft = Math.max(
      1,
      KEEP_DELETED_DAYS - Math.floor(Math.max(0, now - deletedAt) / DAY),
    );
    return (
      <ListRow
        title={dishName}
        subtitle={dotted(placeName, `${counted(daysLeft, 'day')} left`)}
        control={
          <ActionButton
            kind="text"
            text="Restore"
            label={`Restore ${dishName}`}
            onPress={() => restore(id)}
          />
        }
      />
    );
  }

  return (
    <Page title="Recently deleted" scroll={false} onBack={navigation.goBack}>
      {!entries && <Pending query={query} />}
      {entries?.length === 0 && (
        <BlankState icon="trash-2" title="Nothing deleted" message={POLICY} />
      )}
      {!!entries?.length && (
        <RowList
          items={entries}
          keyOf={entry => entry.id}
          row={row}
          header={
            <AppText kind="detail" ink="muted">
              {POLICY}
            </AppText>
          }
          onEndReached={() => setLimit(entries.length + PAGE)}
        />
      )}
    </Page>
  );
}
