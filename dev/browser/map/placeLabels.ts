import L from 'leaflet';
import { metresBetween } from '@/rules/geo';
import { WHOLE_WORLD_METRES } from '@/services/venues/tileSet';
import { FROM_ZOOM, type Label, labelAt, labelsAround } from './labelSources';
import { inView, pointOf } from './pinLayer';

const LETTERING = {
  town: { font: '500 12px', spacing: '0px', maxWidth: 150 },
  district: { font: '500 10px', spacing: '1px', maxWidth: 170 },
  venue: { font: '10px', spacing: '0px', maxWidth: 120 },
};

const INKS = {
  light: {
    town: '#5F5B53',
    district: '#6F6A60',
    venue: '#8A857A',
    dot: '#DAD5CA',
  },
  dark: {
    town: '#B5B5B5',
    district: '#A0A2A6',
    venue: '#85878C',
    dot: '#3A3C40',
  },
};

const pixelOf = (map: L.Map, label: Label) =>
  map.latLngToContainerPoint(inView(map, label));

async function labelsInView(map: L.Map): Promise<Label[]> {
  const centre = pointOf(map.getCenter());
  const zoom = map.getZoom();
  const view = map.getBounds();
  const metres =
    view.getEast() - view.getWest() > 180
      ? WHOLE_WORLD_METRES
      : Math.max(
          metresBetween(centre, view.getNorthEast()),
          metresBetween(centre, view.getSouthEast()),
        );
  const size = map.getSize();
  // The edges are under the search field and buttons, and the very middle is under a pin.
  const middle = L.bounds(size.multiplyBy(0.2), size.multiplyBy(0.8));
  const belowPin = pointOf(
    map.containerPointToLatLng([size.x / 2, size.y * 0.7]),
  );
  const labels = await labelsAround(centre, metres, zoom);
  const isNamed =
    zoom < FROM_ZOOM.districts ||
    labels.some(
      label => label.kind !== 'venue' && middle.contains(pixelOf(map, label)),
    );
  return isNamed ? labels : [...(await labelAt(belowPin)), ...labels];
}

function draw(
  map: L.Map,
  canvas: HTMLCanvasElement,
  labels: Label[],
  dark: boolean,
) {
  const size = map.getSize();
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  canvas.style.width = `${size.x}px`;
  L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));

  const zoom = map.getZoom();
  const ink = INKS[dark ? 'dark' : 'light'];
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(devicePixelRatio, devicePixelRatio);
  const { fontFamily } = getComputedStyle(canvas);
  pen.textBaseline = 'middle';

  const view = L.bounds([0, 0], size);
  const named: L.Bounds[] = [];

  /** A district's name lies across it, and any other stands beside its dot. */
  function write({ kind, name }: Label, at: L.Point): boolean {
    const { font, spacing, maxWidth } = LETTERING[kind];
    pen.font = `${font} ${fontFamily}`;
    pen.letterSpacing = spacing;
    const text = kind === 'district' ? name.toUpperCase() : name;
    const { width } = pen.measureText(text);
    const start = at.add([kind === 'district' ? -width / 2 : 6, 0]);
    const room = L.bounds(
      start.subtract([16, 14]),
      start.add([width + 12, 14]),
    );
    if (width > maxWidth || named.some(other => other.intersects(room))) {
      return false;
    }
    named.push(room);
    pen.fillStyle = ink[kind];
    pen.fillText(text, start.x, start.y);
    return true;
  }

  for (const label of labels) {
    const at = pixelOf(map, label);
    if (!view.contains(at)) {
      continue;
    }
    const { kind } = label;
    const mayName =
      (kind !== 'venue' || zoom >= FROM_ZOOM.venueNames) &&
      !named.some(other => other.contains(at));
    const isNamed = mayName && write(label, at);
    if (kind === 'venue' || (kind === 'town' && isNamed)) {
      pen.fillStyle = ink.dot;
      pen.beginPath();
      pen.arc(at.x, at.y, 2.5, 0, 2 * Math.PI);
      pen.fill();
    }
  }
}

/** Town and district names and, at street zoom, faint venue dots. Gives a function that takes them away. */
export function showPlaceLabels(map: L.Map, dark: boolean): () => void {
  const canvas = L.DomUtil.create('canvas', '', map.getPane('overlayPane'));
  canvas.style.position = 'absolute';
  canvas.style.pointerEvents = 'none';
  let latest = 0;

  function clear() {
    latest++;
    canvas.height = 0;
  }

  async function refresh() {
    const request = ++latest;
    // Labels are a nicety: without a pack, the map is simply plain.
    const labels = await labelsInView(map).catch(() => []);
    if (request === latest) {
      draw(map, canvas, labels, dark);
    }
  }

  const events = { zoomstart: clear, moveend: refresh, resize: refresh };
  map.on(events);
  void refresh();
  return () => {
    clear();
    map.off(events);
    canvas.remove();
  };
}
