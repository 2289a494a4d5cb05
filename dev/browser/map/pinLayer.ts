import L from 'leaflet';
import { wrapLongitude } from '@/rules/geo';
import { CAPTION } from '@/rules/map/captions';
import { pinFrame, pinName, pinSvg } from '@/theme/pinArt';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';

export const pointOf = ({ lat, lng }: L.LatLng): Point => ({
  lat,
  lng: wrapLongitude(lng),
});

/** The point in the copy of the world that the map is looking at. */
export function inView(map: L.Map, { lat, lng }: Point): L.LatLng {
  const centre = map.getCenter().lng;
  return L.latLng(lat, centre + wrapLongitude(lng - centre));
}

function iconOf({ look, selected }: MapMarker) {
  const { width, height, anchor } = pinFrame(look, selected);
  return L.divIcon({
    className: '',
    iconSize: [width, height],
    iconAnchor: [width * anchor.x, height * anchor.y],
  });
}

function showCaption(pin: HTMLElement, { caption, look, selected }: MapMarker) {
  if (pin.textContent === (caption?.text ?? '')) {
    return;
  }
  pin.replaceChildren();
  if (caption) {
    const { height, anchor } = pinFrame(look, selected);
    const name = L.DomUtil.create('span', 'pin-caption', pin);
    name.textContent = caption.text;
    name.dir = 'auto';
    name.style.cssText = `top: ${height * anchor.y}px; width: ${caption.width}px;
      font-size: ${CAPTION.fontSize}px; line-height: ${CAPTION.height}px`;
  }
}

export function focusPin(map: L.Map, id?: string) {
  const host = map.getContainer();
  const pins = [...host.querySelectorAll<HTMLElement>('[data-pin]')];
  (pins.find(pin => pin.dataset.pin === id) ?? host).focus({
    preventScroll: true,
  });
}

interface PinEvents {
  interactive: boolean;
  onPress(id: string): void;
  onDragEnd(id: string, point: Point): void;
}

/** Gives a function that shows exactly the markers handed to it, keeping those that stay. */
export function createPinLayer(
  map: L.Map,
  { interactive, onPress, onDragEnd }: PinEvents,
) {
  let shown = new Map<string, L.Marker>();

  function addPin(marker: MapMarker) {
    const pin = L.marker(inView(map, marker), {
      icon: iconOf(marker),
      interactive,
      keyboard: interactive,
      autoPanOnFocus: false,
      draggable: marker.draggable,
      zIndexOffset: marker.selected || marker.draggable ? 1000 : 0,
    });
    pin
      .on('click', () => onPress(marker.id))
      .on(
        'keypress',
        event => event.originalEvent.key === 'Enter' && onPress(marker.id),
      )
      .on('dragend', () => onDragEnd(marker.id, pointOf(pin.getLatLng())))
      .addTo(map);
    const picture = encodeURIComponent(pinSvg(marker.look, marker.selected));
    pin
      .getElement()
      ?.style.setProperty('background', `url("data:image/svg+xml,${picture}")`);
    return pin;
  }

  return (markers: readonly MapMarker[]) => {
    const focused = map.getContainer().querySelector<HTMLElement>(':focus');
    const next = new Map<string, L.Marker>();
    for (const marker of markers) {
      const key = [
        marker.id,
        pinName(marker.look, marker.selected),
        marker.draggable,
      ].join();
      const pin = shown.get(key) ?? addPin(marker);
      const element = pin.getElement();
      const spot = inView(map, marker);
      const isDragged = element?.classList.contains('leaflet-drag-target');
      if (!isDragged && !spot.equals(pin.getLatLng())) {
        pin.setLatLng(spot);
      }
      if (element && interactive) {
        element.dataset.pin = marker.id;
        element.setAttribute('aria-label', marker.label);
        showCaption(element, marker);
      }
      next.set(key, pin);
      shown.delete(key);
    }
    shown.forEach(pin => pin.remove());
    shown = next;
    if (focused && !focused.isConnected) {
      focusPin(map, focused.dataset.pin);
    }
  };
}
