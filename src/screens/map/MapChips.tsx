import { useAtom } from 'jotai';
import { ScrollView, StyleSheet } from 'react-native';
import { TagToggles } from '@/components/tags/TagToggles';
import { Chip } from '@/components/ui/Chip';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { useMapSearchAhead } from '@/hooks/map/useMapSearch';
import { useTonightAhead } from '@/hooks/places/useTonight';
import { useGo } from '@/hooks/useGo';
import { SHELF_NAMES } from '@/rules/places/listing';
import { mapByAreaAtom } from '@/store/atoms/map';
import { GAP } from '@/theme';
import type { Tag } from '@/types/journal';
import type { PinFilter } from '@/types/pins';

interface MapChipsProps extends Pick<HomeMap, 'applyFilter' | 'tonightOrigin'> {
  filter: PinFilter;
  tags: Tag[];
  hasWishes: boolean;
}

export function MapChips({
  filter,
  tags,
  hasWishes,
  applyFilter,
  tonightOrigin,
}: MapChipsProps) {
  const go = useGo();
  useTonightAhead();
  useMapSearchAhead();
  const [byArea, setByArea] = useAtom(mapByAreaAtom);
  const change = (changes: Partial<PinFilter>) =>
    applyFilter({ ...filter, ...changes });
  const wishesOnly = filter.shelf === 'wish';

  const applied = (
    text: string | null | undefined | false,
    without: Partial<PinFilter>,
  ) =>
    text ? (
      <Chip
        look="floating"
        selected
        text={text}
        endIcon="x"
        onPress={() => change(without)}
      />
    ) : null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {byArea && (
        <Chip
          look="floating"
          selected
          text="Rating by area"
          endIcon="x"
          onPress={() => setByArea(false)}
        />
      )}
      {applied(filter.text?.trim(), { text: '' })}
      {applied(filter.cuisine, { cuisine: null })}
      {applied(filter.shelf === 'favourite' && SHELF_NAMES.favourite, {
        shelf: null,
      })}
      <Chip
        look="floating"
        icon="moon"
        text="Tonight"
        onPress={() => go('Tonight', { from: tonightOrigin() })}
      />
      {(hasWishes || wishesOnly) && (
        <Chip
          look="floating"
          icon="bookmark"
          text={SHELF_NAMES.wish}
          selected={wishesOnly}
          onPress={() => change({ shelf: wishesOnly ? null : 'wish' })}
        />
      )}
      <TagToggles
        look="floating"
        tags={tags}
        firstFew={8}
        selected={filter.tagKeys}
        onChange={tagKeys => change({ tagKeys })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  chips: {
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingBottom: 6,
  },
});
