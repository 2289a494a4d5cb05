import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useState } from 'react';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { usePlacePicker } from '@/hooks/places/usePlacePicker';
import { mapCentreAtom } from '@/store/atoms/map';
import type { PlaceChoice } from '@/types/journal';
import { WishSheet } from '../places/WishSheet';

export function MapMenu({ onListPlaces }: { onListPlaces?(): void }) {
  const navigation = useNavigation();
  const store = useStore();
  const pickPlace = usePlacePicker();
  const [open, setOpen] = useState(false);
  const [wish, setWish] = useState<PlaceChoice | null>(null);

  async function pickWish() {
    setWish(
      await pickPlace({
        title: 'Save a place to try',
        near: store.get(mapCentreAtom),
      }),
    );
  }

  return (
    <>
      <IconButton
        icon="menu"
        look="floating"
        label="Map menu"
        onPress={() => setOpen(true)}
      />
      {wish && <WishSheet place={wish} onClose={() => setWish(null)} />}
      {open && (
        <MenuSheet
          title="Your map"
          onClose={() => setOpen(false)}
          items={[
            {
              icon: 'moon',
              title: 'Tonight',
              subtitle: 'Three picks from your own places',
              onPress: () => navigation.navigate('Tonight'),
            },
            {
              icon: 'bar-chart-2',
              title: 'Insights',
              subtitle: 'What you like, and where',
              onPress: () => navigation.navigate('Insights'),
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
              onPress: pickWish,
            },
            {
              icon: 'image',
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
