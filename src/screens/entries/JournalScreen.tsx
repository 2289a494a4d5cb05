import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Corner } from '@/components/layout/Corner';
import { Page } from '@/components/layout/Page';
import { SIDE_WIDTH, SplitView } from '@/components/layout/SplitView';
import { IconButton } from '@/components/ui/IconButton';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { useIsWide } from '@/theme';
import { AddEntryButton } from './AddEntryButton';
import { EntryDetail } from './detail/EntryDetail';
import { FilterSheet } from './journal/FilterSheet';
import { JournalResults } from './journal/JournalResults';
import { SearchBar } from './journal/SearchBar';

const CARD_WIDTH = 300;
const TILE_WIDTH = 150;

export function JournalScreen() {
  const navigation = useNavigation();
  const update = useUpdatePreferences();
  const grid = usePreference('journalLayout') === 'grid';
  const wide = useIsWide();
  const window = useWindowDimensions();
  const width = wide ? SIDE_WIDTH : window.width;
  const [filtering, setFiltering] = useState(false);
  const [besideId, setBesideId] = useState<string>();

  const open = useCallback(
    (entryId: string) =>
      wide
        ? setBesideId(entryId)
        : navigation.navigate('EntryDetail', { entryId }),
    [wide, navigation],
  );

  const list = (
    <Page
      title="Journal"
      scroll={false}
      left={
        <IconButton
          icon={grid ? 'list' : 'grid'}
          label={grid ? 'Show as a list' : 'Show as a photo grid'}
          onPress={() => update({ journalLayout: grid ? 'list' : 'grid' })}
        />
      }
      right={
        <IconButton
          icon="sliders"
          label="Filter and sort"
          onPress={() => setFiltering(true)}
        />
      }>
      <SearchBar onOpenFilters={() => setFiltering(true)} />
      <JournalResults
        grid={grid}
        columns={Math.max(
          grid ? 3 : 1,
          Math.floor(width / (grid ? TILE_WIDTH : CARD_WIDTH)),
        )}
        selectedId={wide ? besideId : undefined}
        onOpen={open}
      />
      <Corner>
        <AddEntryButton />
      </Corner>
      {filtering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Page>
  );

  const beside = besideId ? (
    <EntryDetail
      key={besideId}
      entryId={besideId}
      onDeleted={() => setBesideId(undefined)}
    />
  ) : (
    <BlankState
      icon="book-open"
      title="Choose an entry"
      message="Its photos, notes and place show here."
    />
  );

  return <SplitView side={list} main={wide && beside} />;
}
