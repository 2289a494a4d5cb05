import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Later } from '@/components/layout/Later';
import { SplitView } from '@/components/layout/SplitView';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import {
  type PlaceListData,
  usePlaceList,
  useTipCount,
} from '@/hooks/places/usePlaceList';
import { useSelection } from '@/hooks/selection/useSelection';
import { useGo } from '@/hooks/useGo';
import { cityAreaKey, cityTitle } from '@/rules/places/cities';
import { isNarrowed } from '@/rules/places/listing';
import { NOT_ON_THE_MAP } from '@/rules/tips/tips';
import { placeChoicesAtom } from '@/store/atoms/places';
import { useIsWide } from '@/theme';
import { dotted, grouped } from '@/utils/text';
import { TipOfferCard } from '../tips/TipOffer';
import { CityAhead } from './CityAhead';
import { PlaceDetail } from './detail/PlaceDetail';
import { PlaceListPage } from './list/PlaceListPage';

const FIRST_CITIES = 5;

/** Leads straight to a city, or to the tips, from the top of a long list. */
function Shortcuts({ list }: { list: PlaceListData }) {
  const { cities, hasTips, listing } = list;
  const tipCount = useTipCount(list);
  const go = useGo();
  const [limit, setLimit] = useState(FIRST_CITIES);
  return (
    <ChipStrip>
      {hasTips && (
        <Chip
          look="tinted"
          text={dotted(NOT_ON_THE_MAP, tipCount !== null && grouped(tipCount))}
          onPress={() => go('City', { ...listing, tipsOnly: true })}
        />
      )}
      {cities.slice(0, limit).map(city => (
        <Chip
          key={cityAreaKey(city)}
          text={dotted(cityTitle(city), grouped(city.count))}
          onPress={() => go('City', { ...listing, city })}
        />
      ))}
      {cities.length > limit && (
        <Chip
          look="tinted"
          text="More cities"
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </ChipStrip>
  );
}

const ROWS_IN_VIEW = 7;

export function PlacesScreen() {
  const { navigate } = useNavigation();
  const go = useGo();
  const wide = useIsWide();
  const [choices, setChoices] = useAtom(placeChoicesAtom);
  const [menu, setMenu] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const list = usePlaceList(choices);
  const selection = useSelection();
  const { data } = list.query;
  const firstCity = data?.cities[0];
  const hasAny = !!data?.rows.length;
  const firstId = data?.rows.find(row => row.kind === 'place')?.place.id;
  if (wide && !openId && firstId) {
    setOpenId(firstId);
  }

  const header = data && (
    <Column gap="sm">
      {!isNarrowed(choices) && (
        <>
          <TipOfferCard />
          {hasAny && (
            <Card style={styles.tonight}>
              <ListRow
                icon="moon"
                title="Where tonight?"
                subtitle="Picks for here, or for any city"
                onPress={() => go('Tonight')}
              />
            </Card>
          )}
        </>
      )}
      {data.listing.shelf === 'wish' && data.rows.length > ROWS_IN_VIEW && (
        <Shortcuts list={data} />
      )}
    </Column>
  );

  return (
    <>
      <SplitView
        side={
          <PlaceListPage
            bar={{
              title: 'Places',
              left: (
                <IconButton
                  icon="menu"
                  label="Places menu"
                  onPress={() => setMenu(true)}
                />
              ),
              right: (
                <IconButton
                  icon="plus"
                  label="Save a place to try"
                  onPress={() => navigate('TipEditor')}
                />
              ),
            }}
            choices={choices}
            list={list}
            selection={selection}
            header={header}
            onChange={setChoices}
            onOpen={placeId =>
              wide ? setOpenId(placeId) : go('Place', { placeId })
            }
          />
        }
        main={wide && openId && <PlaceDetail key={openId} placeId={openId} />}
      />
      {data && firstCity && !isNarrowed(data.listing) && (
        <Later key={data.listing.shelf}>
          <CityAhead choices={{ ...data.listing, city: firstCity }} />
        </Later>
      )}
      {menu && (
        <MenuSheet
          title="Your places"
          onClose={() => setMenu(false)}
          items={[
            hasAny && {
              icon: 'check-circle',
              title: 'Select places',
              subtitle: 'Tag or remove several at once',
              onPress: selection.select,
            },
            hasAny && {
              icon: 'share',
              title: 'Export this list',
              subtitle: 'As text, a map file or a spreadsheet',
              onPress: list.exportList,
            },
            {
              icon: 'clipboard',
              title: 'Paste a list',
              subtitle: 'Places from a note or a message',
              onPress: () => navigate('Import', { paste: true }),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tonight: { paddingVertical: 2, paddingHorizontal: 12 },
});
