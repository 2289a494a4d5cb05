import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { MonthBars } from '@/components/insights/MonthBars';
import { Mosaic } from '@/components/insights/Mosaic';
import { Group } from '@/components/layout/Group';
import { HeroPage } from '@/components/layout/HeroPage';
import { Page } from '@/components/layout/Page';
import { ChipWrap, Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useOpenFigure, useYearInFood } from '@/hooks/insights/useInsights';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePreference } from '@/hooks/usePreferences';
import { useToday } from '@/hooks/useToday';
import { scopeOfMonth } from '@/rules/insights/figures';
import { localDay } from '@/rules/meals/mealTime';
import type { YearInFood } from '@/services/insights/readYear';
import type { ScreenProps } from '@/types/routes';
import { dayLabel, distanceLabel, placeLabel } from '@/rules/labels';
import { capitalised, countedDishes, dotted } from '@/utils/text';
import { TotalsStrip } from './Overview';
import { DishRow, SpendingRows, VisitedRow } from './Rows';

function Firsts({ review }: { review: YearInFood }) {
  const { year, firstCities, firstDishes, newDishCount } = review;
  const open = useOpenFigure(year);
  return (
    firstCities.length + firstDishes.length > 0 && (
      <Group
        title="Firsts"
        aside={
          newDishCount
            ? `${countedDishes(newDishCount)} new to your journal`
            : 'New to your journal'
        }>
        <ChipWrap>
          {firstDishes.map(({ key, name }) => (
            <Chip
              key={key}
              look="tinted"
              text={capitalised(name)}
              onPress={() => open(capitalised(name), { family: key })}
            />
          ))}
          {firstCities.map(city => (
            <Chip
              key={city.countryCode + city.metro}
              icon="map-pin"
              text={city.metro}
              onPress={() => open(city.metro, city)}
            />
          ))}
        </ChipWrap>
      </Group>
    )
  );
}

function YearSections({ review }: { review: YearInFood }) {
  const {
    year,
    entryCount,
    countries,
    furthest,
    mostVisited: [regular],
  } = review;
  const open = useOpenFigure(year);
  const openAnyYear = useOpenFigure(null);
  const unit = usePreference('distanceUnit');
  const soFar = useToday().startsWith(year) ? ' so far' : '';
  const where = countries.length > 1 ? ` in ${countries.length} countries` : '';
  return (
    <>
      <Column gap="md">
        <Column gap="xs">
          <AppText role="heading" aria-level={1} kind="title">
            Your {year} in food
          </AppText>
          <AppText kind="detail" ink="muted">
            {countedDishes(entryCount) + where + soFar}
          </AppText>
        </Column>
        <TotalsStrip totals={review} />
      </Column>
      <Group title="Dishes of the year">
        {review.dishes.map((entry, index) => (
          <DishRow
            key={entry.id}
            entry={entry}
            rank={index + 1}
            subtitle={dotted(
              entry.place.city ?? entry.place.name,
              dayLabel(localDay(entry), 'MMMM'),
            )}
          />
        ))}
      </Group>
      <Firsts review={review} />
      {regular && regular.visitCount > 1 && (
        <Group title="Your regular">
          <VisitedRow place={regular} />
        </Group>
      )}
      {furthest && (
        <Group
          title="Furthest meal"
          aside={`${distanceLabel(furthest.metres, unit)} from ${furthest.from}`}>
          <DishRow
            entry={furthest.entry}
            subtitle={dotted(
              placeLabel(furthest.entry.place),
              furthest.entry.place.city,
            )}
          />
        </Group>
      )}
      <Group title="Month by month">
        <MonthBars
          months={review.months}
          onOpen={(month, name) => openAnyYear(name, scopeOfMonth(month))}
        />
      </Group>
      <SpendingRows spending={review.spending} onOpen={open} />
    </>
  );
}

export function YearScreen({ navigation, route }: ScreenProps<'Year'>) {
  const { year } = route.params;
  const query = useYearInFood(year);
  const { full, thumbnail } = usePhotoUris();
  const review = query.data;
  const title = `Your ${year} in food`;
  if (!review?.entryCount) {
    return (
      <Page title={title} onBack={navigation.goBack}>
        {review ? (
          <BlankState
            icon="calendar"
            title={`No entries in ${year}`}
            message="A year gets its page with its first dish."
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }
  const uris = review.mosaic.flatMap(
    photo => (review.mosaic.length < 6 ? full : thumbnail)(photo) ?? [],
  );
  return (
    <HeroPage
      title={title}
      heroHeight={uris.length ? 320 : 160}
      hero={height => <Mosaic uris={uris} height={height} />}
      actions={[]}
      onBack={navigation.goBack}>
      <YearSections review={review} />
    </HeroPage>
  );
}
