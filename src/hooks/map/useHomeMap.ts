import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { pinCorners } from '@/db/map/pins';
import { metresBetween } from '@/rules/geo';
import {
  cameraAt,
  cameraClearing,
  isWellInView,
  PIN_ROOM,
  STREET_ZOOM,
} from '@/rules/map/viewport';
import { filtersPins } from '@/rules/places/listing';
import { originOfView } from '@/rules/places/tonight';
import {
  citiesOutOfView,
  nearestPins,
  openingView,
} from '@/services/places/mapView';
import { isLocatedAtom, positionAtom } from '@/store/atoms/location';
import {
  mapCentreAtom,
  newPinAtom,
  NO_PIN_FILTER,
  pinFilterAtom,
  wantedPinsAtom,
} from '@/store/atoms/map';
import type { Point } from '@/types/geo';
import type { MapCamera } from '@/types/map';
import type { PinFilter } from '@/types/pins';
import type { CityCount } from '@/types/places';
import { letScreenUpdate } from '@/utils/async';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useMapCamera } from './useMapCamera';
import { usePinKinds } from './usePins';

const UNMOVED_METRES = 10;
const UNREADABLE = 'Your pins could not be read.';

/** The search field alone, and with the chips and a filter's count; the corner buttons; a pin's sheet. */
const COVERED = { field: 56, top: 156, right: 44, sheet: 300 };

/** It is read while the first screen renders, and again when `occasion` changes. */
function useOpeningView(occasion: string) {
  const { journal, store } = useCore();
  function read() {
    const db = journal.reader(new Set());
    const view = openingView(db, NO_PIN_FILTER, store.get(positionAtom));
    view.catch(logged('map.opening'));
    return { occasion, view };
  }
  const [opening, setOpening] = useState(read);
  if (opening.occasion !== occasion) {
    setOpening(read());
  }
  return opening.view;
}

/** Where the home map looks, and every reason that it moves by itself. */
export function useHomeMap() {
  const { journal, store } = useCore();
  const { attempt } = useFeedback();
  const insets = useSafeAreaInsets();
  const growth = (1 + useWindowDimensions().fontScale) / 2;
  const margins = {
    ...PIN_ROOM,
    top: PIN_ROOM.top + insets.top + COVERED.top * growth,
    right: PIN_ROOM.right + insets.right + COVERED.right,
  };
  const map = useMapCamera(margins);
  const { size, viewport, moveTo, fit } = map;
  const camera = viewport?.camera ?? null;
  const opened = useRef<MapCamera>(null);
  const isDirected = useRef(false);
  const [wanted, setWanted] = useAtom(wantedPinsAtom);
  const located = useAtomValue(isLocatedAtom);

  const kinds = usePinKinds();
  const isEmpty = !!kinds && !kinds.hasRated && !kinds.hasWishes;
  const view = useOpeningView(`${located} ${isEmpty}`);

  // A late first fix, or a journal that arrives whole, moves the map only if nothing else has.
  const open = useEffectEvent(() => {
    const unmoved =
      !camera ||
      !opened.current ||
      metresBetween(camera, opened.current) < UNMOVED_METRES;
    if (size && unmoved) {
      void attempt(UNREADABLE, async () => {
        opened.current = (await view)(size, margins);
        if (!camera || !isDirected.current) {
          moveTo(opened.current, false);
        }
      });
    }
  });
  const measured = !!size;
  useEffect(() => open(), [measured, view]);

  const navigation = useNavigation();
  const reveal = useEffectEvent(() => {
    const pin = store.get(newPinAtom);
    if (!pin || !navigation.isFocused()) {
      return;
    }
    store.set(newPinAtom, null);
    isDirected.current = true;
    store.set(pinFilterAtom, NO_PIN_FILTER);
    if (
      viewport &&
      !(
        isWellInView(viewport, pin, margins) &&
        viewport.camera.zoom > STREET_ZOOM - 3
      )
    ) {
      fit([pin], { animated: false });
    }
  });
  useEffect(() => {
    const stops = [
      store.sub(newPinAtom, () => reveal()),
      navigation.addListener('focus', () => reveal()),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, store]);

  const showPins = (filter: PinFilter) =>
    attempt(UNREADABLE, async () =>
      fit(await pinCorners(journal, filter), { animated: false }),
    );

  const obey = useEffectEvent(({ city, ...filter }: PinFilter) => {
    setWanted(null);
    store.set(newPinAtom, null);
    store.set(pinFilterAtom, filter);
    void showPins({ ...filter, city });
  });
  useEffect(() => (wanted ? obey(wanted) : undefined), [wanted]);

  useEffect(() => store.set(mapCentreAtom, camera), [store, camera]);

  // These two stay the same as the map moves, so the chips are not drawn again.
  const applyFilter = useLatestCallback((filter: PinFilter) => {
    store.set(pinFilterAtom, filter);
    if (viewport && filtersPins(filter)) {
      void attempt(UNREADABLE, async () => {
        // The filter's own pins and count are read first.
        await letScreenUpdate();
        const pins = await nearestPins(
          journal.reader(new Set()),
          filter,
          viewport.camera,
        );
        if (!pins.some(pin => isWellInView(viewport, pin, margins))) {
          fit(pins);
        }
      });
    }
  });
  const tonightOrigin = useLatestCallback(() =>
    viewport ? originOfView(viewport, store.get(positionAtom)) : undefined,
  );

  return {
    ...map,
    showPins,
    /** Filters the pins, and goes to the nearest matches if none is in view. */
    applyFilter,
    tonightOrigin,

    /** Hands over the cities of a filter's pins that are out of view. */
    withUnseenCities: (filter: PinFilter, act: (cities: CityCount[]) => void) =>
      attempt(
        UNREADABLE,
        async () =>
          viewport && act(await citiesOutOfView(journal, filter, viewport)),
      ),

    /** Brings a pin between the controls and its sheet: by the smallest pan, or afresh at `zoom`. */
    showAboveSheet(pin: Point, zoom?: number, sheet = COVERED.sheet) {
      if (viewport) {
        const from = zoom
          ? { ...viewport, camera: cameraAt(pin, zoom) }
          : viewport;
        const { height } = viewport.size;
        // On a small screen the pin may lie among the chips, but never under the search field.
        const bottom = Math.min(
          PIN_ROOM.bottom + sheet * growth,
          height - insets.top - COVERED.field * growth - PIN_ROOM.top,
        );
        const top = Math.min(margins.top, height - bottom);
        const target = cameraClearing(from, [pin], {
          ...PIN_ROOM,
          top,
          bottom,
        });
        if (target !== viewport.camera) {
          moveTo(target, zoom ? false : undefined);
        }
      }
    },
  };
}

export type HomeMap = ReturnType<typeof useHomeMap>;
