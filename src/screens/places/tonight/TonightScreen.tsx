import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { PickCard } from '@/components/places/PickCard';
import { TagToggles } from '@/components/tags/TagToggles';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useLinks } from '@/hooks/useLinks';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePreference } from '@/hooks/usePreferences';
import { useTonight } from '@/hooks/places/useTonight';
import { useTags } from '@/hooks/tags/useTags';
import { useGo } from '@/hooks/useGo';
import type { TonightOrigin } from '@/types/places';
import type { ScreenProps } from '@/types/routes';
import { distanceLabel } from '@/rules/labels';
import { OriginSheet } from './OriginSheet';
import { SomewhereNew } from './SomewhereNew';

const MEASURED_FROM: Record<TonightOrigin['kind'], string> = {
  user: 'Distances from where you are',
  map: 'Distances from the middle of the map',
  city: 'Distances from the centre',
};

export function TonightScreen({ navigation, route }: ScreenProps<'Tonight'>) {
  const go = useGo();
  const { query, choice, setChoice, located } = useTonight(route.params?.from);
  const [choosing, setChoosing] = useState(false);
  const [withNew, setWithNew] = useState(false);
  const { from, picks, hasOthers } = query.data ?? {};
  const tags = useTags().data ?? [];
  const unit = usePreference('distanceUnit');
  const { openDirections } = useLinks();
  const { thumbnail } = usePhotoUris();

  const others = (hasOthers || withNew) && (
    <ActionButton
      kind="outlined"
      icon="refresh-cw"
      text="Show others"
      onPress={() => setChoice({ ...choice, round: choice.round + 1 })}
    />
  );

  return (
    <Page title="Tonight" onBack={navigation.goBack} footer={others}>
      {from ? (
        <Column gap="sm">
          <Column>
            <ListRow
              icon={from.kind === 'user' ? 'navigation' : 'map-pin'}
              title={from.name ? `In ${from.name}` : 'Around here'}
              subtitle={MEASURED_FROM[from.kind]}
              detail={
                <AppText kind="label" ink="accent">
                  Change
                </AppText>
              }
              onPress={() => setChoosing(true)}
            />
            <ChipStrip>
              <Chip
                icon="compass"
                text="Somewhere new"
                selected={withNew}
                onPress={() => setWithNew(!withNew)}
              />
              <TagToggles
                tags={tags}
                firstFew={4}
                selected={choice.tagKeys}
                onChange={tagKeys =>
                  setChoice({ ...choice, tagKeys, round: 0 })
                }
              />
            </ChipStrip>
          </Column>
          {withNew && <SomewhereNew near={from} round={choice.round} />}
          {picks?.map(({ place, metres, reason }) => (
            <PickCard
              key={place.id}
              name={place.name}
              latinName={place.latinName}
              reason={reason}
              standing={place.meanRating ?? 'Want to try'}
              distance={distanceLabel(metres, unit)}
              thumbnailUri={thumbnail(place.cover)}
              onOpen={() => go('Place', { placeId: place.id }, 'push')}
              onDirections={() => openDirections(place)}
            />
          ))}
        </Column>
      ) : (
        <Pending query={query} />
      )}
      {picks?.length === 0 && (
        <BlankState
          icon="moon"
          title={
            withNew ? 'None of your own around here' : 'No picks around here'
          }
          message={
            choice.tagKeys.length
              ? 'Nothing that you liked or saved nearby has those tags.'
              : 'Picks come from places that you rated well or want to try.'
          }
          action={{
            text: 'Choose a city',
            kind: 'outlined',
            onPress: () => setChoosing(true),
          }}
        />
      )}
      {choosing && (
        <OriginSheet
          located={located}
          onClose={() => setChoosing(false)}
          onChoose={origin => {
            setChoosing(false);
            setChoice({ ...choice, from: origin, round: 0 });
          }}
        />
      )}
    </Page>
  );
}
