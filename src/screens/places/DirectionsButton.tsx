import { ActionButton } from '@/components/forms/ActionButton';
import { useLinks } from '@/hooks/useLinks';
import type { Place } from '@/types/journal';

export function DirectionsButton({
  place,
}: {
  place: Pick<Place, 'name' | 'lat' | 'lng'>;
}) {
  const { openDirections } = useLinks();
  return (
    <ActionButton
      icon="navigation"
      text="Directions"
      grow={1}
      onPress={() => openDirections(place)}
    />
  );
}
