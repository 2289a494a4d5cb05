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
import { useUndoneImports } from '@/hooks/import/usePastImports';
import { useCore } from '@/hooks/useCore';
import { useEntryDeletion } from '@/hooks/entries/useEntry';
import { useRecentlyDeleted } from '@/hooks/entries/useRecentlyDeleted';
import { useTipActions } from '@/hooks/tips/useTips';
import { countsLabel } from '@/rules/import/wording';
import type { ScreenProps } from '@/types/routes';
import { counted, dotted } from '@/utils/text';

const POLICY = `Deleted entries, removed tips and undone imports wait here for ${KEEP_DELETED_DAYS} days. Then they and their photos are erased.`;

interface Deleted {
  id: string;
  title: string;
  about: string | null;
  deletedAt: number;
  restore(id: string): void;
}

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>) {
  const query = useRecentlyDeleted();
  const deleted = query.data;
  const restorers = {
    entry: useEntryDeletion().restore,
    tip: useTipActions().restore,
  };
  const undone = useUndoneImports();
  const items: Deleted[] = [
    ...(undone.imports ?? []).map(past => ({
      ...past,
      title: past.fileName,
      about: dotted('Undone import', countsLabel(past.undone)),
      restore: undone.restore,
    })),
    ...(deleted ?? []).map(one => ({ ...one, restore: restorers[one.kind] })),
  ];
  const now = useCore().journal.steadyTime().steady;

  function row({ id, title, about, deletedAt, restore }: Deleted) {
    const daysLeft = Math.max(
      1,
      KEEP_DELETED_DAYS - Math.floor(Math.max(0, now - deletedAt) / DAY),
    );
    return (
      <ListRow
        title={title}
        subtitle={dotted(about, `${counted(daysLeft, 'day')} left`)}
        control={
          <ActionButton
            kind="text"
            text="Restore"
            label={`Restore ${title}`}
            onPress={() => restore(id)}
          />
        }
      />
    );
  }

  return (
    <Page title="Recently deleted" scroll={false} onBack={navigation.goBack}>
      {!deleted && <Pending query={query} />}
      {deleted && undone.imports && !items.length && (
        <BlankState icon="trash-2" title="Nothing deleted" message={POLICY} />
      )}
      {deleted && items.length > 0 && (
        <RowList
          items={items}
          keyOf={item => item.id}
          row={row}
          header={
            <AppText kind="detail" ink="muted">
              {POLICY}
            </AppText>
          }
          onEndReached={query.showMore}
        />
      )}
      <JobSheet title="Restore" job={undone.job} />
    </Page>
  );
}
