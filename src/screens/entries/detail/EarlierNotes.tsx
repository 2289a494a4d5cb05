import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { ButtonRow } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { useReplacedNotes } from '@/hooks/sync/useReplacedNotes';

/** The entry's notes as they were before sync replaced them. */
export function EarlierNotes({ entryId }: { entryId: string }) {
  const { versions, bringBack, discard } = useReplacedNotes(entryId);
  return versions.map(version => (
    <Card key={version.notes}>
      <ListRow
        icon="clock"
        tone="warning"
        title="These notes were replaced"
        subtitle={`Another device changed them. This copy is kept for ${KEEP_DELETED_DAYS} days.`}
      />
      <AppText selectable>{version.notes}</AppText>
      <ButtonRow>
        <ActionButton
          kind="quiet"
          text="Discard"
          grow={1}
          onPress={() => discard(version)}
        />
        <ActionButton
          kind="outlined"
          text="Bring back"
          grow={1}
          onPress={() => bringBack(version)}
        />
      </ButtonRow>
    </Card>
  ));
}
