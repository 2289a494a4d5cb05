import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/layout/Stack';
import type { Place } from '@/types/journal';
import type { ScreenProps } from '@/types/routes';
import { DirectionsButton } from './DirectionsButton';

export function PlaceButtons({ place }: { place: Place }) {
  const { push } = useNavigation<ScreenProps<'Place'>['navigation']>();
  return (
    <ButtonRow>
      <ActionButton
        kind="outlined"
        text="Add a dish"
        grow={1}
        onPress={() => push('EntryEditor', { placeId: place.id })}
      />
      <DirectionsButton place={place} />
    </ButtonRow>
  );
}
