import { useAtomValue } from 'jotai';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCardStyles } from '@/components/layout/Card';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { usePinKinds } from '@/hooks/map/usePins';
import { useTags } from '@/hooks/tags/useTags';
import { filtersPins } from '@/rules/places/listing';
import { pinFilterAtom } from '@/store/atoms/map';
import { CONTROL_HEIGHT, GAP, LIFT, TYPE, useHasLargeText } from '@/theme';
import { EmptyJournal } from '../entries/journal/EmptyJournal';
import { TipOfferNotice } from '../tips/TipOffer';
import { LocationNotice } from './LocationNotice';
import { MapChips } from './MapChips';
import { MatchCount } from './MatchCount';

interface MapOverlayProps {
  map: HomeMap;
  /** Leaves the map clear for a selected pin. */
  quiet: boolean;
}

/** What floats under the map's search field: its chips, notices and empty state. */
export function MapOverlay({ map, quiet }: MapOverlayProps) {
  const { top, right } = useSafeAreaInsets();
  const fieldHeight =
    CONTROL_HEIGHT +
    TYPE.label.lineHeight * Math.max(0, useWindowDimensions().fontScale - 1);
  const large = useHasLargeText();
  const { card } = useCardStyles();
  const filter = useAtomValue(pinFilterAtom);
  const kinds = usePinKinds();
  const tags = useTags().data ?? [];

  const isEmpty = kinds && !kinds.hasRated && !kinds.hasWishes;

  return (
    <View
      style={[
        styles.overlay,
        { top: top + GAP.sm + fieldHeight + GAP.xs, right },
      ]}>
      {kinds && !isEmpty && !(quiet && large) && (
        <MapChips
          applyFilter={map.applyFilter}
          tonightOrigin={map.tonightOrigin}
          filter={filter}
          tags={tags}
          hasWishes={kinds.hasWishes}
        />
      )}
      {!quiet && !isEmpty && map.viewport && filtersPins(filter) && (
        <MatchCount map={map} viewport={map.viewport} filter={filter} />
      )}
      {!quiet && <LocationNotice style={styles.banner} />}
      {!quiet && !filtersPins(filter) && <TipOfferNotice />}
      {!quiet && isEmpty && (
        <ScrollView style={[card, styles.banner, styles.empty]}>
          <EmptyJournal title="No food pinned yet" />
        </ScrollView>
      )}
    </View>
  );
}

const CORNER_BUTTONS_HEIGHT = 136;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    bottom: CORNER_BUTTONS_HEIGHT,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '92%',
    maxWidth: 420,
    alignSelf: 'center',
    marginTop: GAP.sm,
  },
  empty: { flexGrow: 0, boxShadow: LIFT.floating },
});
