import { BlankState } from '@/components/feedback/BlankState';
import { JobSheet } from '@/components/feedback/JobSheet';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { DAY } from '@/constants/time';
import {
  type Deleted,
  useRecentlyDeleted,
} from '@/hooks/entries/useRecentlyDeleted';
import { useCore } from '@/hooks/useCore';
import type { ScreenProps } from '@/types/routes';
import { counted, dotted } from '@/utils/text';

const POLICY = `Deleted entries, removed tips and undone imports wait here for ${KEEP_DELETED_DAYS} days. Then they and their photos are erased.`;

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>) {
  const { query, items, job, restore, showMore } = useRecentlyDeleted();
  const now = useCore().journal.steadyTime().steady;

  function row(item: Deleted) {
    const daysLeft = Math.max(
      1,
      KEEP_DELETED_DAYS - Math.floor(Math.max(0, now - item.deletedAt) / DAY),
    );
    return (
      <ListRow
        title={item.title}
        subtitle={dotted(item.about, `${counted(daysLeft, 'day')} left`)}
        control={
          <ActionButton
            kind="text"
            text="Restore"
            label={`Restore ${item.title}`}
            onPress={() => restore(item)}
          />
        }
      />
    );
  }

  return (
    <Page title="Recently deleted" scroll={false} onBack={navigation.goBack}>
      {!items && <Pending query={query} />}
      {items?.length === 0 && (
        <BlankState icon="trash-2" title="Nothing deleted" message={POLICY} />
      )}
      {!!items?.length && (
        <RowList
          items={items}
          keyOf={item => item.id}
          row={row}
          header={
            <AppText kind="detail" ink="muted">
              {POLICY}
            </AppText>
          }
          onEndReached={showMore}
        />
      )}
      <JobSheet title="Restore" job={job} />
    </Page>
  );
}
