import L from 'leaflet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { ScrollHoldContext } from '@/components/layout/PageScroll';
import type { MapSurfaceProps } from '@/types/map';
import { areaLayer } from './areaLayer';
import { GroundLayer } from './groundLayer';
import { createPinLayer, focusPin, inView, pointOf } from './pinLayer';
import { showPlaceLabels } from './placeLabels';
import 'leaflet/dist/leaflet.css';
import './map.css';

function createMap(element: HTMLElement, props: () => MapSurfaceProps) {
  const { interactive, initialCamera } = props();
  const map = L.map(element, {
    center: initialCamera,
    zoom: initialCamera.zoom,
    minZoom: 1,
    maxZoom: 20,
    zoomSnap: 0,
    zoomAnimation: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    dragging: interactive,
    keyboard: interactive,
    touchZoom: interactive,
    scrollWheelZoom: interactive,
    doubleClickZoom: interactive,
    wheelPxPerZoomLevel: 30,
    tapHold: interactive,
  })
    .on('moveend', () =>
      props().onCameraChange?.({
        ...pointOf(map.getCenter()),
        zoom: map.getZoom(),
      }),
    )
    .on('click', event => props().onPress?.(pointOf(event.latlng)))
    .on('contextmenu', event => props().onLongPress?.(pointOf(event.latlng)));

  // Leaflet knows a long press by touch and a right click, but not a held mouse button.
  map.on('mousedown', event => {
    const timer = setTimeout(
      () => props().onLongPress?.(pointOf(event.latlng)),
      600,
    );
    map.once('mouseup movestart mouseout contextmenu unload', () =>
      clearTimeout(timer),
    );
  });

  if (interactive) {
    L.control.scale({ imperial: false }).addTo(map);
  }
  const showPins = createPinLayer(map, {
    interactive,
    onPress: id => props().onMarkerPress?.(id),
    onDragEnd: (id, point) => props().onMarkerDragEnd?.(id, point),
  });
  return { map, showPins };
}

function show(map: L.Map, layer: L.Layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

export function MapSurface(props: MapSurfaceProps) {
  const { ref, label, markers, areas, userPosition, dark, interactive } = props;
  const element = useRef<HTMLDivElement>(null);
  const surface = useRef<ReturnType<typeof createMap>>(undefined);
  const latestProps = useEffectEvent(() => props);

  useEffect(() => {
    const host = element.current as HTMLElement;
    const created = createMap(host, () => latestProps());
    const resizing = new ResizeObserver(
      () => host.clientWidth && created.map.invalidateSize(),
    );
    resizing.observe(host);
    surface.current = created;
    return () => {
      resizing.disconnect();
      created.map.off().remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveTo(camera, options) {
      const map = surface.current?.map;
      if (options?.animated && map?.getSize().x) {
        map.flyTo(inView(map, camera), camera.zoom, { duration: 0.4 });
      } else {
        map?.setView(inView(map, camera), camera.zoom, { animate: false });
      }
    },
    focus: id => surface.current && focusPin(surface.current.map, id),
  }));

  const isInPage = !!useContext(ScrollHoldContext);
  useEffect(() => {
    if (isInPage) {
      surface.current?.map.scrollWheelZoom.disable();
    }
  }, [isInPage]);

  useEffect(
    () => surface.current && show(surface.current.map, new GroundLayer(dark)),
    [dark],
  );

  useEffect(
    () => surface.current && showPlaceLabels(surface.current.map, dark),
    [dark],
  );

  useEffect(() => {
    const { map, showPins } = surface.current ?? {};
    const place = () => showPins?.(markers);
    place();
    map?.on('moveend', place);
    return () => {
      map?.off('moveend', place);
    };
  }, [markers]);

  useEffect(() => {
    const map = surface.current?.map;
    if (map && areas) {
      const press = (id: string) => latestProps().onAreaPress?.(id);
      return show(map, areaLayer(map, areas, press));
    }
  }, [areas]);

  useEffect(() => {
    const map = surface.current?.map;
    if (map && userPosition) {
      const icon = L.divIcon({
        className: 'user-position',
        iconSize: [16, 16],
      });
      const options = {
        icon,
        interactive: false,
        keyboard: false,
        zIndexOffset: -1000,
      };
      return show(map, L.marker(inView(map, userPosition), options));
    }
  }, [userPosition]);

  return (
    <div
      className="map-surface"
      data-dark={dark}
      data-interactive={interactive}>
      <div
        ref={element}
        role={interactive ? 'group' : 'img'}
        aria-label={label}
      />
    </div>
  );
}
