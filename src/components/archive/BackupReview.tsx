import { useState } from 'react';
import { bringBackOffers, type DeletedKind } from '@/rules/archive/bringBack';
import type { BackupSummary } from '@/types/archive';
import type { MealTime } from '@/types/records';
import { toggled } from '@/utils/collections';
import { mealClockLabel, mealDateLabel } from '@/rules/labels';
import { counted, countedEntries } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { Group } from '../layout/Group';
import { ButtonRow } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { HoldingTiles } from './HoldingTiles';

interface BackupReviewProps {
  summary: BackupSummary;
  /** The time of the export, on this device's clock. */
  exported: MealTime;
  onRestore(bringBack: DeletedKind[]): void;
  onCancel(): void;
}

const ICONS: Record<DeletedKind, GlyphName> = {
  entries: 'book-open',
  places: 'map-pin',
  tips: 'bookmark',
  photos: 'image',
  tags: 'tag',
  tagLinks: 'link',
};

function effectOf(summary: BackupSummary, hasOffers: boolean): string {
  const { newEntries, updatedEntries, addsAnything } = summary;
  if (!addsAnything) {
    return hasOffers
      ? 'Apart from what has been deleted since, this backup has nothing to add. Your newer changes stay.'
      : 'Your journal already has everything in this backup, or a newer version of it.';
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
  exported,
  onRestore,
  onCancel,
}: BackupReviewProps) {
  const [bringBack, setBringBack] = useState<DeletedKind[]>([]);
  const { deleted, photosMissing, addsAnything } = summary;
  const offers = bringBackOffers(deleted);
  return (
    <>
      <AppText kind="detail" ink="muted">
        Exported on {mealDateLabel(exported)} at {mealClockLabel(exported)}
      </AppText>
      <HoldingTiles holdings={summary} />
      <AppText>{effectOf(summary, offers.length > 0)}</AppText>
      {photosMissing > 0 && (
        <Notice
          tone="warning"
          text={`${counted(photosMissing, 'photo is', 'photos are')} not in this file. Sync, or a zip that has the photos, can fill them in later.`}
        />
      )}
      {offers.length > 0 && (
        <Group title="Deleted since this backup">
          {offers.map(({ kind, title }) => (
            <ListRow
              key={kind}
              icon={ICONS[kind]}
              title={title}
              choice={{ role: 'checkbox', checked: bringBack.includes(kind) }}
              onPress={() => setBringBack(toggled(bringBack, kind))}
            />
          ))}
        </Group>
      )}
      <ButtonRow>
        <ActionButton kind="quiet" text="Cancel" grow={1} onPress={onCancel} />
        <ActionButton
          text="Restore"
          grow={1}
          disabled={!addsAnything && !bringBack.length}
          onPress={() => onRestore(bringBack)}
        />
      </ButtonRow>
    </>
  );
}
