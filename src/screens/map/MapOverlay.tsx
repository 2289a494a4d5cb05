import { useAtomValue } from 'jotai';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/feedback/Notice';
import { useCardStyles } from '@/components/layout/Card';
import { TagToggles } from '@/components/tag/TagToggles';
import { Chip } from '@/components/ui/Chip';
import { useLinks } from '@/hooks/useLinks';
import { usePinKinds } from '@/hooks/map/usePins';
import { usePosition } from '@/hooks/usePosition';
import { useTags } from '@/hooks/useTags';
import { pinFilterAtom } from '@/store/atoms/map';
import { GAP, LIFT, TOUCH_SIZE } from '@/theme';
import type { PinFilter } from '@/types/pins';
import { EmptyJournal } from '../entries/journal/EmptyJournal';
import { MapMenu } from './MapMenu';

interface MapOverlayProps {
  onFilter(filter: PinFilter): void;
  onListPlaces?(): void;
}

/** What floats over the map: its chips, menu, location banner and empty state. */
export function MapOverlay({ onFilter, onListPlaces }: MapOverlayProps) {
  const { top, right } = useSafeAreaInsets();
  const { card } = useCardStyles();
  const filter = useAtomValue(pinFilterAtom);
  const kinds = usePinKinds();
  const { access } = usePosition();
  const { openSettings } = useLinks();

  return (
    <View style={[styles.overlay, { top: top + GAP.sm, right }]}>
      <View style={styles.bar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}>
          {(kinds?.hasWishes || filter.wishesOnly) && (
            <Chip
              look="floating"
              icon="bookmark"
              text="Want to try"
              selected={filter.wishesOnly}
              onPress={() =>
                onFilter({ ...filter, wishesOnly: !filter.wishesOnly })
              }
            />
          )}
          <TagToggles
            look="floating"
            tags={useTags().data ?? []}
            firstFew={8}
            selected={filter.tagKeys}
            onChange={tagKeys => onFilter({ ...filter, tagKeys })}
          />
        </ScrollView>
        <MapMenu onListPlaces={onListPlaces} />
      </View>
      {(access === 'denied' || access === 'off') && (
        <View style={styles.banner}>
          <Notice
            tone="warning"
            icon="map-pin"
            text={
              access === 'off'
                ? 'Location is off on this device.'
                : 'Location is off for Spoonmark.'
            }
            action={{ text: 'Open settings', onPress: openSettings }}
          />
        </View>
      )}
      {kinds && !kinds.hasRated && !kinds.hasWishes && (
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
    gap: GAP.xs,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: GAP.md,
    pointerEvents: 'box-none',
  },
  // The chips slide under the menu button.
  strip: { flexGrow: 0, marginRight: -TOUCH_SIZE / 2 },
  chips: {
    gap: GAP.sm,
    paddingLeft: GAP.md,
    paddingRight: GAP.xl,
    paddingVertical: 6,
  },
  banner: { width: '92%', maxWidth: 420, alignSelf: 'center' },
  empty: { flexGrow: 0, boxShadow: LIFT.floating },
});
