import { ListRow } from '@/components/ui/ListRow';
import { useProblemLog } from '@/hooks/useProblemLog';

export function ProblemLogRow() {
  const { isEmpty, share } = useProblemLog();
  return isEmpty ? (
    <ListRow icon="activity" title="Problem log" subtitle="Nothing so far" />
  ) : (
    <ListRow
      icon="activity"
      title="Export the problem log"
      subtitle="Error codes and times, with nothing from your journal"
      onPress={share}
    />
  );
}
