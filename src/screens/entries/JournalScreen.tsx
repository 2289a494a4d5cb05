import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { JobSheet } from '@/components/feedback/JobSheet';
import { Corner } from '@/components/layout/Corner';
import { Page } from '@/components/layout/Page';
import { SIDE_WIDTH, SplitView } from '@/components/layout/SplitView';
import { Row } from '@/components/layout/Stack';
import { selectionTopBar } from '@/components/selection/SelectionBar';
import { IconButton } from '@/components/ui/IconButton';
import { useBulkEdit } from '@/hooks/selection/useBulkEdit';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { useSelection } from '@/hooks/selection/useSelection';
import { useSelectResults } from '@/hooks/selection/useSelectResults';
import { useGo } from '@/hooks/useGo';
import { journalViewAtom } from '@/store/atoms/search';
import { TOUCH_SIZE, useIsWide } from '@/theme';
import type { TripDays } from '@/types/trips';
import { FamilyList } from '../families/FamilyList';
import { FamilyBeside } from '../families/FamilyPage';
import { TripList } from '../trips/TripList';
import { TripBeside } from '../trips/TripScreen';
import { AddEntryButton } from './AddEntryButton';
import { EntryDetail } from './detail/EntryDetail';
import { FilterSheet } from '../search/FilterSheet';
import { JournalMenu } from './journal/JournalMenu';
import { JournalResults } from './journal/JournalResults';
import { SearchBar } from '../search/SearchBar';
import { SelectedEntries } from './journal/SelectedEntries';

const CARD_WIDTH = 300;
const TILE_WIDTH = 150;

export function JournalScreen() {
  const navigation = useNavigation();
  const go = useGo();
  const update = useUpdatePreferences();
  const grid = usePreference('journalLayout') === 'grid';
  const wide = useIsWide();
  const window = useWindowDimensions();
  const width = wide ? SIDE_WIDTH : window.width;
  const [filtering, setFiltering] = useState(false);
  const [besideId, setBesideId] = useState<string>();

  const selection = useSelection();
  const { chosen } = selection;
  const { job, edit } = useBulkEdit(selection.end);
  const selectAll = useSelectResults(selection);
  const wantedView = useAtomValue(journalViewAtom);
  const view = chosen ? 'entries' : wantedView;
  const [besideTrip, setBesideTrip] = useState<TripDays>();
  const [besideKey, setBesideKey] = useState<string>();

  const open = (entryId: string) =>
    wide ? setBesideId(entryId) : go('EntryDetail', { entryId });

  const openFamily = (familyKey: string) =>
    wide ? setBesideKey(familyKey) : go('Family', { familyKey });

  const topBar = chosen
    ? selectionTopBar(chosen.size, {
        onSelectAll: selectAll,
        onEnd: selection.end,
      })
    : {
        title: 'Journal',
        left: (
          <Row style={styles.corner}>
            <JournalMenu onSelect={() => selection.select()} />
            <IconButton
              icon="bar-chart-2"
              label="Insights"
              onPress={() => go('Insights')}
            />
          </Row>
        ),
        right:
          view !== 'entries' ? (
            <Row style={styles.corner} />
          ) : (
            <Row style={styles.corner}>
              <IconButton
                icon={grid ? 'list' : 'grid'}
                label={grid ? 'Show as a list' : 'Show as a photo grid'}
                onPress={() =>
                  update({ journalLayout: grid ? 'list' : 'grid' })
                }
              />
              <IconButton
                icon="sliders"
                label="Filter and sort"
                onPress={() => setFiltering(true)}
              />
            </Row>
          ),
      };

  const list = (
    <Page {...topBar} scroll={false}>
      <SearchBar
        selecting={!!chosen}
        onOpenFilters={() => setFiltering(true)}
      />
      {view === 'trips' && (
        <TripList
          onOpen={trip =>
            wide ? setBesideTrip(trip) : navigation.navigate('Trip', trip)
          }
        />
      )}
      {view === 'dishes' && (
        <FamilyList
          width={width}
          selectedKey={wide ? besideKey : undefined}
          onOpen={openFamily}
        />
      )}
      {view === 'entries' && (
        <JournalResults
          grid={grid}
          columns={Math.max(
            grid ? Math.ceil(3 / Math.max(1, window.fontScale)) : 1,
            Math.floor(width / (grid ? TILE_WIDTH : CARD_WIDTH)),
          )}
          selection={selection}
          onSelectAll={selectAll}
          openId={wide ? besideId : undefined}
          onOpen={open}
        />
      )}
      {chosen ? (
        <SelectedEntries ids={[...chosen]} edit={edit} />
      ) : (
        <Corner>
          <AddEntryButton />
        </Corner>
      )}
      <JobSheet title="Selected entries" job={job} />
      {filtering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Page>
  );

  const entryBeside = besideId ? (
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

  const beside = {
    entries: entryBeside,
    dishes: <FamilyBeside familyKey={besideKey} />,
    trips: (
      <TripBeside
        days={besideTrip}
        onDismissed={() => setBesideTrip(undefined)}
      />
    ),
  };

  return <SplitView side={list} main={wide && beside[view]} />;
}

const styles = StyleSheet.create({ corner: { width: 2 * TOUCH_SIZE } });
