import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useInsightsAhead } from '@/hooks/insights/useInsights';
import { useGo } from '@/hooks/useGo';
import { mapByAreaAtom } from '@/store/atoms/map';

export function MapMenu({ onListPlaces }: { onListPlaces?(): void }) {
  const navigation = useNavigation();
  const go = useGo();
  const setByArea = useSetAtom(mapByAreaAtom);
  const [open, setOpen] = useState(false);
  useInsightsAhead(open);
  return (
    <>
      <IconButton
        icon="menu"
        look="floating"
        label="Map menu"
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title="Your map"
          onClose={() => setOpen(false)}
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
            !!onListPlaces && {
              icon: 'list',
              title: 'Places in this area',
              subtitle: 'Everything in view, best first',
              onPress: onListPlaces,
            },
            {
              icon: 'bookmark',
              title: 'Save a place to try',
              subtitle: 'Or press and hold the map',
              onPress: () => navigation.navigate('TipEditor'),
            },
            {
              icon: 'layers',
              title: 'Add from photos',
              subtitle: 'Turn a holiday’s photos into entries',
              onPress: () => navigation.navigate('RollReview'),
            },
          ]}
        />
      )}
    </>
  );
}
