import { StyleSheet } from 'react-native';
import { MonthBars } from '@/components/insights/MonthBars';
import { Group } from '@/components/layout/Group';
import { AppText } from '@/components/ui/AppText';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { useOpenFigure } from '@/hooks/insights/useInsights';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { scopeOfMonth } from '@/rules/insights/figures';
import { countryName } from '@/rules/venues/areaNames';
import type { Insights } from '@/services/insights/readInsights';
import { dayLabel, priceLabel, placeLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { RatingBars, TotalBars } from './Bars';
import { DishRow, SpendingRows, VisitedRow } from './Rows';

const TOP = 5;

export function Breakdowns({ insights }: { insights: Insights }) {
  const {
    year,
    pageYear,
    months,
    cities,
    countries,
    bestValue,
    mostVisited,
    topTags,
  } = insights;
  const go = useGo();
  const open = useOpenFigure(year);
  const openAnyYear = useOpenFigure(null);
  const { full } = usePhotoUris();
  const span = [months[0], months.at(-1)].map(
    end => end && dayLabel(`${end.month}-01`, 'MMM yyyy'),
  );
  return (
    <>
      <TotalBars
        title="Cities"
        few={TOP}
        year={year}
        by="count"
        rows={cities.map(({ metro, countryCode, ...totals }) => ({
          ...totals,
          name: metro,
          scope: { metro, countryCode },
        }))}
      />
      {countries.length > 1 && (
        <TotalBars
          title="Countries"
          few={TOP}
          year={year}
          by="count"
          rows={countries.map(({ countryCode, ...totals }) => ({
            ...totals,
            name: countryName(countryCode) ?? countryCode,
            scope: { countryCode },
          }))}
        />
      )}
      <Group title="Month by month" aside={year ?? span.join(' to ')}>
        <MonthBars
          months={months}
          onOpen={(month, name) => openAnyYear(name, scopeOfMonth(month))}
        />
      </Group>
      {pageYear && (
        <PhotoCard
          uri={full(insights.yearCover)}
          title={`Your ${pageYear} in food`}
          caption="The dishes, places and figures of the year"
          style={styles.year}
          onPress={() => go('Year', { year: pageYear })}
        />
      )}
      <SpendingRows spending={insights.spending} onOpen={open} />
      {bestValue.length > 0 && (
        <Group title="Best value" aside="Most stars, then lowest price">
          {bestValue.map(entry => (
            <DishRow
              key={entry.id}
              entry={entry}
              subtitle={dotted(
                priceLabel(entry.priceAmount ?? 0, entry.currency),
                placeLabel(entry.place),
              )}
            />
          ))}
        </Group>
      )}
      <TotalBars
        title="People"
        year={year}
        by="count"
        rows={insights.company.map(person => ({
          ...person,
          color: undefined,
          scope: { tagKey: person.key },
        }))}
      />
      <TotalBars
        title="Top tags"
        year={year}
        by="mean"
        rows={topTags.map(tag => ({ ...tag, scope: { tagKey: tag.key } }))}
      />
      {!topTags.length && (
        <Group title="Top tags">
          <AppText kind="detail" ink="muted">
            Tag your entries to see which kinds you rate highest.
          </AppText>
        </Group>
      )}
      {mostVisited.length > 0 && (
        <Group title="Most visited">
          {mostVisited.map(place => (
            <VisitedRow key={place.id} place={place} />
          ))}
        </Group>
      )}
      <RatingBars year={year} distribution={insights.distribution} />
    </>
  );
}

const styles = StyleSheet.create({ year: { minHeight: 148 } });
