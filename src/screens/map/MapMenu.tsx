import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { MenuRows } from '@/components/modals/MenuSheet';
import { useSheet } from '@/components/modals/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { useInsightsAhead } from '@/hooks/insights/useInsights';
import { useGo } from '@/hooks/useGo';
import { mapByAreaAtom } from '@/store/atoms/map';
import { ADD_FROM_PHOTOS } from '../roll/menuRow';
import {
  AreaPlaces,
  type AreaPlacesProps,
  useAreaPlacesAhead,
} from './AreaPlaces';

/** `area` is null where the places in view are listed beside the map. */
export function MapMenu({ area }: { area: AreaPlacesProps | null }) {
  const navigation = useNavigation();
  const go = useGo();
  const setByArea = useSetAtom(mapByAreaAtom);
  const [page, setPage] = useState<'menu' | 'area'>();
  const close = () => setPage(undefined);
  useAreaPlacesAhead(page ? area : null);
  useInsightsAhead(page === 'menu');

  const menu = {
    title: 'Your map',
    onClose: close,
    children: (
      <MenuRows
        onClose={close}
        items={[
          {
            icon: 'bar-chart-2',
            title: 'Insights',
            subtitle: 'What you like, and where',
            onPress: () => go('Insights'),
          },
          {
            icon: 'target',
            title: 'Rating by area',
            subtitle: 'Your average stars, in place of the pins',
            onPress: () => setByArea(true),
          },
          !!area && {
            icon: 'list',
            title: 'Places in this area',
            subtitle: 'Everything in view, best first',
            stays: true,
            onPress: () => setPage('area'),
          },
          {
            icon: 'bookmark',
            title: 'Save a place to try',
            subtitle: 'Or press and hold the map',
            onPress: () => navigation.navigate('TipEditor'),
          },
          {
            ...ADD_FROM_PHOTOS,
            onPress: () => navigation.navigate('RollReview'),
          },
        ]}
      />
    ),
  };
  const places = area && {
    title: 'In this area',
    onClose: close,
    children: (
      <AreaPlaces
        {...area}
        onOpen={async place => {
          await area.onOpen(place);
          close();
        }}
      />
    ),
  };
  const show = useSheet(page ? { menu, area: places }[page] : null);

  return (
    <IconButton
      icon="menu"
      look="floating"
      label="Map menu"
      onPress={() => {
        setPage('menu');
        show(menu);
      }}
    />
  );
}
