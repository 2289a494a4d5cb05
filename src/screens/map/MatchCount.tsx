import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { useMatches } from '@/hooks/map/usePins';
import { cityTitle } from '@/rules/places/cities';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import { CORNER, GAP, LIFT, themedStyles, TOUCH_SIZE } from '@/theme';
import type { PinFilter, Viewport } from '@/types/pins';
import type { CityArea } from '@/types/places';
import { counted, grouped } from '@/utils/text';

interface MatchCountProps {
  map: HomeMap;
  viewport: Viewport;
  filter: PinFilter;
}

const NEAREST_CITIES = 30;

/** How many places a filter matches, and the way to those out of view. */
export function MatchCount({ map, viewport, filter }: MatchCountProps) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const { data } = useMatches(filter, viewport);
  const count =
    data &&
    (data.total
      ? counted(data.total, 'place matches', 'places match')
      : 'No places match');
  useAnnouncement(count);
  if (!data) {
    return null;
  }
  const { total, unseen, cities } = data;
  const show = (city?: CityArea) => map.showPins({ ...filter, city });
  const action = total
    ? unseen > 0 && {
        text: `${grouped(unseen)} out of view`,
        onPress: () =>
          cities.length > 1 ? setChoosing(true) : show(cities[0]),
      }
    : { text: 'Clear filters', onPress: () => map.applyFilter(NO_PIN_FILTER) };

  return (
    <View style={styles.pill}>
      <AppText role="status" kind="label">
        {count}
      </AppText>
      {action && (
        <Tappable style={styles.action} onPress={action.onPress}>
          <AppText kind="label" ink="accent">
            {action.text}
          </AppText>
        </Tappable>
      )}
      {choosing && (
        <MenuSheet
          title="Out of view"
          onClose={() => setChoosing(false)}
          items={cities.slice(0, NEAREST_CITIES).map(city => ({
            icon: 'map',
            title: cityTitle(city),
            subtitle: counted(city.count, 'place'),
            onPress: () => show(city),
          }))}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 12,
    minHeight: TOUCH_SIZE,
    maxWidth: '92%',
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.panel,
    backgroundColor: palette.card,
    boxShadow: LIFT.floating,
  },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
