import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { HeroPage } from '@/components/layout/HeroPage';
import { Page } from '@/components/layout/Page';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { countFigure, FigureStrip } from '@/components/ui/FigureStrip';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useOpenFigure } from '@/hooks/insights/useInsights';
import { useTrip } from '@/hooks/trips/useTrips';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import type { TripInFull } from '@/services/trips/readTrips';
import type { EntryScope } from '@/types/insights';
import type { ScreenProps } from '@/types/routes';
import type { TripDays } from '@/types/trips';
import { daysLabel } from '@/rules/insights/wording';
import { priceLabel } from '@/rules/labels';
import { countedDishes, dotted } from '@/utils/text';
import { SpendingRows } from '../insights/Rows';
import { ReplacedTexts } from '../sync/ReplacedTexts';
import { TripDiary } from './TripDiary';
import { TripMap } from './TripMap';
import { TripMenu } from './TripMenu';

function TripSections({ trip, onMore }: { trip: TripInFull; onMore(): void }) {
  const {
    title,
    fromDay,
    toDay,
    squares,
    entryCount,
    places,
    spending,
    best,
    entries,
  } = trip;
  const go = useGo();
  const { thumbnail } = usePhotoUris();
  const openFigure = useOpenFigure(null);
  const open = (name: string, scope?: EntryScope) =>
    openFigure(name, { fromDay, toDay, squares, ...scope });
  const figures = [
    countFigure(entryCount, 'dish', 'dishes'),
    countFigure(places.length, 'place'),
    ...spending.slice(0, spending.length === 1 ? 1 : 0).map(paid => ({
      value: priceLabel(paid.amount, paid.currency || null),
      caption:
        paid.entryCount < entryCount
          ? `on ${countedDishes(paid.entryCount)}`
          : 'spent',
    })),
  ];
  return (
    <>
      <Column gap="md">
        <Column gap="xs">
          <AppText role="heading" aria-level={1} kind="title">
            {title}
          </AppText>
          <AppText kind="detail" ink="muted">
            {daysLabel(fromDay, toDay)}
          </AppText>
        </Column>
        <FigureStrip
          figures={figures.map(figure => ({
            ...figure,
            onPress: () => open(title),
          }))}
        />
        {trip.choiceIds.map(id => (
          <ReplacedTexts key={id} recordId={id} />
        ))}
      </Column>
      {best.length > 0 && (
        <Group title="The best of it">
          <ChipStrip>
            {best.map(({ id, cover, dishName, rating, place }) => (
              <PhotoCard
                key={id}
                uri={thumbnail(cover)}
                title={dishName}
                caption={dotted(`★ ${rating}`, place.city)}
                onPress={() => go('EntryDetail', { entryId: id })}
              />
            ))}
          </ChipStrip>
        </Group>
      )}
      <TripMap key={fromDay + toDay} places={places} title={title} />
      <TripDiary entries={entries} />
      {entries.length < entryCount && (
        <ActionButton kind="outlined" text="Show more days" onPress={onMore} />
      )}
      {spending.length > 1 && (
        <SpendingRows spending={spending} onOpen={open} />
      )}
    </>
  );
}

interface TripPageProps {
  days: TripDays;
  onBack?(): void;
  onDismissed(): void;
}

export function TripPage({ days, onBack, onDismissed }: TripPageProps) {
  const query = useTrip(days);
  const trip = query.data;
  const uri = usePhotoUris().full(trip?.cover);
  if (!trip) {
    return (
      <Page title="Trip" onBack={onBack}>
        {trip === null ? (
          <BlankState
            icon="compass"
            title="This trip is no longer in your journal"
            message="Its entries were deleted, or no longer make a trip."
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }
  return (
    <HeroPage
      title={trip.title}
      heroHeight={uri ? 260 : 140}
      hero={height => <PhotoTile uri={uri} markSize={56} style={{ height }} />}
      actions={[]}
      control={look => (
        <TripMenu trip={trip} look={look} onDismissed={onDismissed} />
      )}
      onBack={onBack}>
      <TripSections trip={trip} onMore={query.showMore} />
    </HeroPage>
  );
}

export function TripBeside({
  days,
  onDismissed,
}: Partial<TripPageProps> & Pick<TripPageProps, 'onDismissed'>) {
  return days ? (
    <TripPage key={days.fromDay} days={days} onDismissed={onDismissed} />
  ) : (
    <BlankState
      icon="compass"
      title="Choose a trip"
      message="Its best dishes, map and days show here."
    />
  );
}

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>) {
  return (
    <TripPage
      days={route.params}
      onBack={navigation.goBack}
      onDismissed={navigation.goBack}
    />
  );
}
