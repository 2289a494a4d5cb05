import { StyleSheet, View } from 'react-native';
import { FamilyCard } from '@/components/families/FamilyCard';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { LongList } from '@/components/layout/LongList';
import { ChipStrip } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useFamilyList } from '@/hooks/families/useFamilyList';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { GAP, useHasLargeText } from '@/theme';
import type { FamilySummary } from '@/types/families';
import { capitalised } from '@/utils/text';

interface FamilyListProps {
  width: number;
  selectedKey?: string;
  onOpen(familyKey: string): void;
}

const CARD_WIDTH = 170;
const CARD_MARGIN = 6;
const keyOf = (family: FamilySummary) => family.key;

export function FamilyList({ width, selectedKey, onOpen }: FamilyListProps) {
  const { query, text, loadMore, searchEntries } = useFamilyList();
  const { thumbnail } = usePhotoUris();
  const fitting = Math.max(2, Math.floor(width / CARD_WIDTH));
  const columns = useHasLargeText() ? Math.floor(fitting / 2) : fitting;

  if (!query.data) {
    return <Pending query={query} />;
  }
  const { families, groups, correction, searched } = query.data;
  if (!families.length) {
    // At the top, as under Entries and Trips.
    return (
      <View>
        {searched ? (
          <BlankState
            icon="search"
            title="No such dish"
            message="Places, notes and tags are searched under Entries."
            action={{
              text: 'Search entries',
              kind: 'outlined',
              onPress: searchEntries,
            }}
          />
        ) : (
          <BlankState
            icon="award"
            title="No dishes yet"
            message="What you log is gathered here by kind, with the best of each on top."
          />
        )}
      </View>
    );
  }
  return (
    <LongList
      subject={text}
      key={columns}
      data={families}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <FamilyCard
            family={item}
            thumbnailUri={thumbnail(item.cover)}
            selected={item.key === selectedKey}
            onPress={onOpen}
          />
        </View>
      )}
      ListHeaderComponent={
        <>
          {correction ? (
            <AppText
              kind="detail"
              ink="muted">{`Showing results for “${correction}”`}</AppText>
          ) : null}
          <ChipStrip>
            {groups.map(({ key, name }) => (
              <Chip
                key={key}
                text={capitalised(name)}
                label={`Your best ${name}`}
                endIcon="chevron-right"
                onPress={() => onOpen(key)}
              />
            ))}
          </ChipStrip>
        </>
      }
      ListHeaderComponentStyle={styles.header}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: GAP.md - CARD_MARGIN, paddingBottom: 88 },
  cell: { flexGrow: 1, padding: CARD_MARGIN },
  header: { paddingHorizontal: CARD_MARGIN },
});
