import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Corner } from '@/components/layout/Corner';
import { Page } from '@/components/layout/Page';
import { SplitView } from '@/components/layout/SplitView';
import { Sheet } from '@/components/modals/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePosition } from '@/hooks/usePosition';
import { pinChoice } from '@/rules/placeIdentity';
import { cameraAt, viewBounds } from '@/rules/map/viewport';
import { useIsWide } from '@/theme';
import type { Bounds, Point } from '@/types/geo';
import { AddEntryButton } from '../entries/AddEntryButton';
import { WishSheet } from '../places/WishSheet';
import { AreaPlaces } from './AreaPlaces';
import { MapOverlay } from './MapOverlay';
import { PinMap } from './PinMap';
import { PinSheet } from './PinSheet';

/** What the map has a sheet open for. */
type Focus = { placeId?: string; area?: Bounds; wishAt?: Point };

export function MapScreen() {
  const map = useMapCamera();
  const { findUser } = usePosition();
  const wide = useIsWide();
  const [{ placeId, area, wishAt }, setFocus] = useState<Focus>({});
  const close = () => setFocus({});
  const openPlace = (id: string) => setFocus({ placeId: id });
  const inView = map.viewport && viewBounds(map.viewport);

  async function goToUser() {
    const fix = await findUser();
    if (fix) {
      map.moveTo(cameraAt(fix));
    }
  }

  const side = wide && (
    <Page title="In this area">
      {inView && <AreaPlaces bounds={inView} onOpen={openPlace} />}
    </Page>
  );

  const main = (
    <View style={StyleSheet.absoluteFill} onLayout={map.onLayout}>
      {map.viewport && (
        <PinMap
          map={map}
          viewport={map.viewport}
          selectedId={placeId}
          onOpenPlace={openPlace}
          onOpenSpot={spot => setFocus({ area: spot })}
          onLongPress={point => setFocus({ wishAt: point })}
        />
      )}
      <MapOverlay
        onFilter={map.applyFilter}
        onListPlaces={
          inView && !wide ? () => setFocus({ area: inView }) : undefined
        }
      />
      <Corner>
        <IconButton
          icon="navigation"
          look="floating"
          label="My location"
          onPress={goToUser}
        />
        <AddEntryButton />
      </Corner>
      {placeId && <PinSheet key={placeId} placeId={placeId} onClose={close} />}
      {wishAt && <WishSheet place={pinChoice(wishAt)} onClose={close} />}
      {area && (
        <Sheet title="In this area" onClose={close}>
          <AreaPlaces bounds={area} onOpen={openPlace} />
        </Sheet>
      )}
    </View>
  );

  return <SplitView side={side} main={main} />;
}
