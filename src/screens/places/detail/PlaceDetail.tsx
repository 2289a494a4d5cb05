import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { HeroPage } from '@/components/layout/HeroPage';
import { Later } from '@/components/layout/Later';
import { Page } from '@/components/layout/Page';
import { HeartButton } from '@/components/places/HeartButton';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePlaceHistory } from '@/hooks/places/usePlaceHistory';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { useIsShort } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { MiniMap } from '../MiniMap';
import { PlaceButtons } from '../PlaceButtons';
import { PlaceMenu, type PlaceSheet } from '../PlaceMenu';
import { PlaceDishes } from './PlaceDishes';
import { PlaceSummary } from './PlaceSummary';
import { PlaceVisits } from './PlaceVisits';
import { PlaceWhereabouts } from './PlaceWhereabouts';

interface PlaceDetailProps {
  placeId: string;
  firstSheet?: PlaceSheet;
  /** Left out beside a list. */
  onBack?(): void;
}

const SECTIONS_IN_A_SCREEN = 2;

export function PlaceDetail({ placeId, firstSheet, onBack }: PlaceDetailProps) {
  const go = useGo();
  const { query, showMore } = usePlaceHistory(placeId);
  const { change } = usePlaceActions();
  const { full, thumbnail } = usePhotoUris();
  const short = useIsShort();
  const [sheet, setSheet] = useState(firstSheet ?? null);

  if (!query.data) {
    return (
      <Page title="Place" onBack={onBack}>
        {query.data === null ? (
          <BlankState
            icon="map-pin"
            title="This place is no longer in your journal"
            message="It was removed, here or on another device."
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }

  const { place, dishes, visits } = query.data;
  const sections = Object.values(dishes).filter(({ count }) => count).length;
  const photo = full(place.cover);
  const openEntry = (entryId: string) => go('EntryDetail', { entryId }, 'push');
  const hero = (height: number) =>
    photo ? (
      <PhotoTile
        uri={photo}
        previewUri={thumbnail(place.cover)}
        style={{ height }}
      />
    ) : (
      <MiniMap place={place} style={{ height }} />
    );
  const heart = (look: 'plain' | 'overPhoto') => (
    <HeartButton
      look={look}
      filled={place.isFavorite}
      onPress={() => change(place, { isFavorite: !place.isFavorite })}
    />
  );

  return (
    <HeroPage
      title={place.name}
      heroHeight={short ? 180 : 256}
      hero={hero}
      control={heart}
      actions={[
        {
          icon: 'more-horizontal',
          label: 'Place menu',
          onPress: () => setSheet('menu'),
        },
      ]}
      footer={<PlaceButtons place={place} />}
      onBack={onBack}>
      <PlaceSummary {...query.data} onEdit={setSheet} />
      <PlaceDishes
        dishes={dishes}
        atHome={place.isHome}
        onOpen={openEntry}
        onMore={showMore}
      />
      <Later unless={sections < SECTIONS_IN_A_SCREEN}>
        {visits.length > 0 && (
          <PlaceVisits
            visits={visits}
            count={place.visitCount}
            onOpen={openEntry}
            onMore={() => showMore('visits')}
          />
        )}
        <PlaceWhereabouts place={place} withMap={!!photo} />
      </Later>
      <PlaceMenu
        place={place}
        tags={query.data.tags}
        sheet={sheet}
        onSheet={setSheet}
        onGone={onBack}
      />
    </HeroPage>
  );
}

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>) {
  return (
    <PlaceDetail
      key={route.params.placeId}
      placeId={route.params.placeId}
      firstSheet={route.params.sheet}
      onBack={navigation.goBack}
    />
  );
}
