import { useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { PickCard } from '@/components/places/PickCard';
import { useLinks } from '@/hooks/useLinks';
import { usePreference } from '@/hooks/usePreferences';
import { useSomewhereNew } from '@/hooks/places/useTonight';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import { distanceLabel } from '@/rules/labels';
import { WishSheet } from '../WishSheet';

export function SomewhereNew({ near, round }: { near: Point; round: number }) {
  const query = useSomewhereNew(near);
  const unit = usePreference('distanceUnit');
  const { openDirections } = useLinks();
  const [wish, setWish] = useState<PlaceChoice | null>(null);
  if (query.data === undefined || query.outdated) {
    return <Pending query={query} />;
  }
  const find = query.data?.[round % query.data.length];
  return (
    <>
      {find ? (
        <PickCard
          name={find.venue.name}
          latinName={find.venue.latinName}
          reason={find.reason}
          standing="Untried"
          distance={distanceLabel(find.metres, unit)}
          thumbnailUri={null}
          onOpen={() => setWish(find.venue)}
          onDirections={() => openDirections(find.venue)}
        />
      ) : (
        <Notice
          icon="compass"
          text={
            query.data
              ? 'The venue list has nothing new nearby in the cuisines that you rate highly.'
              : 'This needs a cuisine that you rate highly: two dishes or more, averaging 4 stars.'
          }
        />
      )}
      {wish && <WishSheet place={wish} onClose={() => setWish(null)} />}
    </>
  );
}
