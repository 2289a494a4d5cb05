import { shortened } from '@/rules/import/cellText';
import { rowFacts } from '@/rules/import/rowFacts';
import { rowTitle } from '@/rules/import/wording';
import type { WaitingPlace } from '@/types/imports';
import type { Clock } from '@/types/platform';
import { counted, dotted, singleLine } from '@/utils/text';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface WaitingPlaceItemProps {
  waiting: WaitingPlace;
  offsetAt: Clock['utcOffsetAt'];
  onPin(): void;
  onDiscard(): void;
}

const NOTES_SHOWN = 80;

export function WaitingPlaceItem({
  waiting: { row, rowCount },
  offsetAt,
  onPin,
  onDiscard,
}: WaitingPlaceItemProps) {
  const lines = [
    dotted(row.address, row.city),
    dotted(
      rowFacts(row, offsetAt),
      rowCount > 1 && counted(rowCount - 1, 'more row'),
    ),
    shortened(singleLine(row.notes), NOTES_SHOWN),
  ];
  return (
    <ListRow
      icon="map-pin"
      title={rowTitle(row)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPin}
      control={
        <IconButton
          icon="trash-2"
          look="quiet"
          label={`Discard ${rowTitle(row)}`}
          onPress={onDiscard}
        />
      }
    />
  );
}
