import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { SheetSlot } from '@/components/modals/SheetSlot';
import { AppText } from '@/components/ui/AppText';
import { useDistanceLabel } from '@/hooks/usePosition';
import { useGo } from '@/hooks/useGo';
import { whereLabel } from '@/rules/labels';
import { categoryLabel } from '@/rules/venues/venueCategory';
import type { PlaceSuggestion } from '@/types/venues';
import { dotted } from '@/utils/text';
import { DirectionsButton } from '../places/DirectionsButton';

interface VenueSheetProps {
  venue: PlaceSuggestion;
  onWish(venue: PlaceSuggestion): void;
  onClose(): void;
}

/** A venue that was found on the map and is not in the journal. */
export function VenueSheet({ venue, onWish, onClose }: VenueSheetProps) {
  const go = useGo();
  const distanceTo = useDistanceLabel();
  const children = (
    <>
      <AppText kind="detail" ink="muted">
        {dotted(
          venue.latinName,
          venue.cuisine ?? categoryLabel(venue.category),
          whereLabel(venue),
          distanceTo(venue),
        )}
      </AppText>
      <Column gap="sm">
        <ActionButton
          kind="quiet"
          icon="bookmark"
          text="Save to try"
          onPress={() => onWish(venue)}
        />
        <ButtonRow>
          <ActionButton
            kind="outlined"
            text="Add a dish"
            grow={1}
            onPress={() => go('EntryEditor', { place: venue })}
          />
          <DirectionsButton place={venue} />
        </ButtonRow>
      </Column>
    </>
  );
  return (
    <SheetSlot docked content={{ title: venue.name, onClose, children }} />
  );
}
