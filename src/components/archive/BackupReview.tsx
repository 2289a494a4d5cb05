import { format } from 'date-fns/format';
import { useState } from 'react';
import type { BackupSummary } from '@/types/archive';
import { counted, countedEntries } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { ButtonRow } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { HoldingTiles } from './HoldingTiles';

interface BackupReviewProps {
  summary: BackupSummary;
  onRestore(bringBack: boolean): void;
  onCancel(): void;
}

function effectOf(summary: BackupSummary): string {
  const { newEntries, updatedEntries, deletedEntries, addsAnything } = summary;
  if (!addsAnything) {
    return `Your journal already has everything ${deletedEntries ? 'else ' : ''}in this backup.`;
  }
  const effects = [
    newEntries && `adds ${countedEntries(newEntries)}`,
    updatedEntries && `updates ${countedEntries(updatedEntries)}`,
  ];
  const effect =
    effects.filter(Boolean).join(' and ') ||
    'adds or updates places, tags or photos';
  return `Restoring ${effect}. Nothing is erased, and your newer changes stay.`;
}

export function BackupReview({
  summary,
  onRestore,
  onCancel,
}: BackupReviewProps) {
  const [bringBack, setBringBack] = useState(false);
  const { exportedAt, deletedEntries, photosMissing, addsAnything } = summary;
  return (
    <>
      <AppText kind="detail" ink="muted">
        Exported on {format(exportedAt, "d MMMM yyyy 'at' HH:mm")}
      </AppText>
      <HoldingTiles holdings={summary} />
      <AppText>{effectOf(summary)}</AppText>
      {photosMissing > 0 && (
        <Notice
          tone="warning"
          text={`${counted(photosMissing, 'photo is', 'photos are')} not in this file. Sync, or a zip that has the photos, can fill them in later.`}
        />
      )}
      {deletedEntries > 0 && (
        <ListRow
          icon="rotate-ccw"
          title={`Bring back ${counted(deletedEntries, 'deleted entry', 'deleted entries')}`}
          subtitle="Deleted since this backup was made"
          choice={{ role: 'checkbox', checked: bringBack }}
          onPress={() => setBringBack(!bringBack)}
        />
      )}
      <ButtonRow>
        <ActionButton kind="quiet" text="Cancel" grow={1} onPress={onCancel} />
        <ActionButton
          text="Restore"
          grow={1}
          disabled={!addsAnything && !bringBack}
          onPress={() => onRestore(bringBack)}
        />
      </ButtonRow>
    </>
  );
}
