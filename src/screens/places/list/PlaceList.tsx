import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '@/components/feedback/Pending';
import { RowList } from '@/components/layout/RowList';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { type PlaceListState, useTipCount } from '@/hooks/places/usePlaceList';
import { useGo } from '@/hooks/useGo';
import type { Selection } from '@/hooks/selection/useSelection';
import { cityAreaKey, cityTitle } from '@/rules/places/cities';
import { ORDER_NAMES, orderInUse } from '@/rules/places/listing';
import { NOT_ON_THE_MAP } from '@/rules/tips/tips';
import { GAP, TOUCH_SIZE } from '@/theme';
import type { PlaceChoices, PlaceListRow } from '@/types/places';
import { counted, dotted, grouped } from '@/utils/text';
import { TipRow } from '../../tips/TipRow';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  list: PlaceListState;
  selection: Selection;
  header?: ReactElement;
  empty: ReactElement;
  onOpen(placeId: string): void;
}

function keyOf(row: PlaceListRow): string {
  switch (row.kind) {
    case 'place':
      return row.place.id;
    case 'tip':
      return `tip ${row.tip.id}`;
    case 'tips':
      return row.kind;
    default:
      return `${row.kind} ${cityAreaKey(row.city)}`;
  }
}

/** Places under their cities, and then the tips. */
export function PlaceList({
  list,
  selection: { chosen, toggle },
  header,
  empty,
  onOpen,
}: PlaceListProps) {
  const navigation = useNavigation();
  const go = useGo();
  const tipCount = useTipCount(list.query.data);
  const tips = tipCount === null ? 'Tips' : counted(tipCount, 'tip');
  if (!list.query.data) {
    return <Pending query={list.query} />;
  }
  const { rows, listing } = list.query.data;
  const isSection = !!listing.city || !!listing.tipsOnly;
  const orderName = ORDER_NAMES[orderInUse(listing)];

  const link = (section: Partial<PlaceChoices>, content: ReactElement) =>
    isSection || chosen ? (
      <View style={styles.heading}>{content}</View>
    ) : (
      <Tappable
        style={styles.heading}
        onPress={() => go('City', { ...listing, ...section })}>
        {content}
      </Tappable>
    );

  const selectable = (id: string, open: () => void) => ({
    checked: chosen?.has(id),
    onPress: chosen ? () => toggle([id]) : open,
    onLongPress: () => toggle([id]),
  });

  function draw(row: PlaceListRow) {
    switch (row.kind) {
      case 'city':
        return link(
          { city: row.city },
          isSection ? (
            <SectionHeading
              title={counted(row.city.count, 'place')}
              aside={orderName}
            />
          ) : (
            <SectionHeading
              title={cityTitle(row.city)}
              aside={dotted(
                counted(row.city.count, 'place'),
                row === rows[0] && row.city.count > 1 && orderName,
              )}
            />
          ),
        );
      case 'wholeCity':
        return link(
          { city: row.city },
          <AppText kind="label" ink={chosen ? 'muted' : 'accent'}>
            {chosen
              ? `${grouped(row.city.count)} in all`
              : `All ${grouped(row.city.count)} in ${row.city.name ?? 'this area'}`}
          </AppText>,
        );
      case 'tips':
        return link(
          { tipsOnly: true },
          isSection ? (
            <SectionHeading title={tips} aside={ORDER_NAMES.date} />
          ) : (
            <SectionHeading title={NOT_ON_THE_MAP} aside={tips} />
          ),
        );
      case 'tip':
        return (
          <TipRow
            tip={row.tip}
            {...selectable(row.tip.id, () =>
              navigation.navigate('Tip', { tipId: row.tip.id }),
            )}
          />
        );
      case 'place':
        return (
          <PlaceRow
            place={row.place}
            isLocal={row.isLocal}
            {...selectable(row.place.id, () => onOpen(row.place.id))}
          />
        );
    }
  }

  return (
    <RowList
      items={rows}
      listKey={JSON.stringify({ ...listing, origin: null })}
      header={header}
      empty={empty}
      keyOf={keyOf}
      kindOf={row => row.kind}
      row={draw}
      onEndReached={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingTop: GAP.xs,
  },
});
