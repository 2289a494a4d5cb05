import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Segments } from '@/components/forms/Segments';
import { Page } from '@/components/layout/Page';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { PickCard } from '@/components/place/PickCard';
import { TagToggles } from '@/components/tag/TagToggles';
import { useLinks } from '@/hooks/useLinks';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel, usePosition } from '@/hooks/usePosition';
import { useTags } from '@/hooks/useTags';
import { useTonight } from '@/hooks/places/useTonight';
import { WORLD_VIEW } from '@/rules/map/viewport';
import { mapCentreAtom } from '@/store/atoms/map';
import type { ScreenProps } from '@/types/routes';

const ORIGINS = [
  { value: true, text: 'Near me' },
  { value: false, text: 'Map centre' },
];

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>) {
  const { position } = usePosition();
  const centre = useAtomValue(mapCentreAtom) ?? WORLD_VIEW;
  const [choice, setChoice] = useState({
    nearMe: true,
    tagKeys: [] as string[],
    round: 0,
  });
  const { nearMe, tagKeys, round } = choice;
  const query = useTonight({
    from: (nearMe && position) || centre,
    tagKeys,
    round,
  });
  const { openDirections } = useLinks();
  const { thumbnail } = usePhotoUris();
  const distanceTo = useDistanceLabel();

  const others = query.data?.hasOthers && (
    <ActionButton
      kind="outlined"
      icon="refresh-cw"
      text="Show others"
      onPress={() => setChoice({ ...choice, round: round + 1 })}
    />
  );

  return (
    <Page title="Tonight" onBack={navigation.goBack} footer={others}>
      <Column gap="sm">
        {position && (
          <Segments
            label="Where to look"
            options={ORIGINS}
            value={nearMe}
            onChange={value =>
              setChoice({ ...choice, nearMe: value, round: 0 })
            }
          />
        )}
        <ChipStrip>
          <TagToggles
            tags={useTags().data ?? []}
            firstFew={8}
            selected={tagKeys}
            onChange={keys => setChoice({ ...choice, tagKeys: keys, round: 0 })}
          />
        </ChipStrip>
        {query.data?.picks.map(({ place, photo, reason }) => (
          <PickCard
            key={place.id}
            place={place}
            reason={reason}
            distance={distanceTo(place)}
            thumbnailUri={thumbnail(photo)}
            onOpen={() => navigation.navigate('Place', { placeId: place.id })}
            onDirections={() => openDirections(place)}
          />
        ))}
      </Column>
      {!query.data && <Pending query={query} />}
      {query.data?.picks.length === 0 && (
        <BlankState
          icon="moon"
          title="No picks around here"
          message={
            tagKeys.length
              ? 'None of your places nearby has those tags.'
              : 'Picks come from places that you rated well or want to try.'
          }
          action={{
            text: 'Back to the map',
            kind: 'outlined',
            onPress: navigation.goBack,
          }}
        />
      )}
    </Page>
  );
}
