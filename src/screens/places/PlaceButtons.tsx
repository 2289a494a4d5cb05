import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/layout/Stack';
import { useGo } from '@/hooks/useGo';
import type { Place } from '@/types/journal';
import { DirectionsButton } from './DirectionsButton';

export function PlaceButtons({ place }: { place: Place }) {
  const go = useGo();
  return (
    <ButtonRow>
      <ActionButton
        kind="outlined"
        text="Add a dish"
        grow={1}
        onPress={() => go('EntryEditor', { placeId: place.id }, 'push')}
      />
      <DirectionsButton place={place} />
    </ButtonRow>
  );
}
