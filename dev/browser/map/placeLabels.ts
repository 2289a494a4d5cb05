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

const PINS_SETTLE = 150;
/** Pixels between a name and its spot. Further off, it would name somewhere else. */
const FURTHEST_ASIDE = 36;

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
  // The top is under the search field, the foot under a pin's sheet and the very middle under a pin.
  const middle = L.bounds(size.multiplyBy(0.2), [size.x * 0.8, size.y * 0.55]);
  const abovePin = pointOf(
    map.containerPointToLatLng([size.x / 2, size.y * 0.26]),
  );
  const labels = await labelsAround(centre, metres, zoom);
  const isNamed =
    zoom < FROM_ZOOM.districts ||
    labels.some(
      label => label.kind !== 'venue' && middle.contains(pixelOf(map, label)),
    );
  return isNamed ? labels : [...(await labelAt(abovePin)), ...labels];
}

/** What each pin and its name cover. */
function pinBoxes(map: L.Map): L.Bounds[] {
  const host = map.getContainer();
  const { x, y } = host.getBoundingClientRect();
  return [...host.querySelectorAll('.leaflet-marker-icon, .pin-caption')].map(
    element => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return L.bounds([left - x, top - y], [right - x, bottom - y]).pad(-0.1);
    },
  );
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
  const taken = pinBoxes(map);
  /** Only the largest area under a pin steps aside for it. */
  const pins = new Set(taken);
  const districts = new Set<string>();

  function dot({ x, y }: L.Point) {
    pen.fillStyle = ink.dot;
    pen.beginPath();
    pen.arc(x, y, 2.5, 0, 2 * Math.PI);
    pen.fill();
  }

  /** A district's name lies across it, and any other stands beside its dot. */
  function write({ kind, name }: Label, at: L.Point): boolean {
    const { font, spacing, maxWidth } = LETTERING[kind];
    pen.font = `${font} ${fontFamily}`;
    pen.letterSpacing = spacing;
    const text = kind === 'district' ? name.toUpperCase() : name;
    const { width } = pen.measureText(text);
    const inked = (from: L.Point) =>
      L.bounds(from.subtract([0, 7]), from.add([width, 7]));
    const usual = at.add([kind === 'district' ? -width / 2 : 6, 0]);
    const over =
      kind === 'venue'
        ? []
        : [...pins].filter(pin => pin.intersects(inked(usual)));
    over.forEach(pin => pins.delete(pin));
    const edges = over.flatMap(pin => [
      pin.getTopLeft().x,
      pin.getTopRight().x,
    ]);
    const aside = [Math.max(...edges) + 2, Math.min(...edges) - 2 - width]
      .filter(
        x => x - at.x < FURTHEST_ASIDE && at.x - x - width < FURTHEST_ASIDE,
      )
      .map(x => L.point(x, at.y));
    const start = [usual, ...aside].find(
      from => !taken.some(other => other.intersects(inked(from))),
    );
    if (!start || width > maxWidth) {
      return false;
    }
    taken.push(L.bounds(start.subtract([28, 21]), start.add([width + 28, 21])));
    pen.fillStyle = ink[kind];
    pen.fillText(text, start.x, start.y);
    return true;
  }

  const shown = labels
    .map(label => ({ ...label, at: pixelOf(map, label) }))
    .filter(({ at }) => view.contains(at));
  shown.forEach(({ kind, at }) => kind === 'venue' && dot(at));
  for (const label of shown) {
    const { kind, name, at } = label;
    if (kind === 'town' && write(label, at)) {
      dot(at);
    } else if (
      kind === 'district' &&
      !districts.has(name) &&
      write(label, at)
    ) {
      districts.add(name);
    } else if (
      kind === 'venue' &&
      zoom >= FROM_ZOOM.venueNames &&
      !taken.some(other => other.contains(at))
    ) {
      write(label, at);
    }
  }
}

/** Town and district names and, at street zoom, faint venue dots. Gives a function that takes them away. */
export function showPlaceLabels(map: L.Map, dark: boolean): () => void {
  const canvas = L.DomUtil.create('canvas', '', map.getPane('overlayPane'));
  canvas.style.position = 'absolute';
  canvas.style.pointerEvents = 'none';
  let latest = 0;
  let drawn: Label[] | null = null;
  let redraw: ReturnType<typeof setTimeout> | undefined;

  function clear() {
    latest++;
    drawn = null;
    canvas.height = 0;
  }

  async function refresh() {
    const request = ++latest;
    // Labels are a nicety: without a pack, the map is simply plain.
    const labels = await labelsInView(map).catch(() => []);
    if (request === latest) {
      drawn = labels;
      draw(map, canvas, labels, dark);
    }
  }

  function pinsChanged() {
    clearTimeout(redraw);
    redraw = setTimeout(
      () => drawn && draw(map, canvas, drawn, dark),
      PINS_SETTLE,
    );
  }

  const events = {
    zoomstart: clear,
    moveend: refresh,
    resize: refresh,
    layeradd: pinsChanged,
    layerremove: pinsChanged,
  };
  map.on(events);
  const first = requestIdleCallback(refresh, { timeout: 1000 });
  return () => {
    cancelIdleCallback(first);
    clear();
    map.off(events);
    canvas.remove();
  };
}
