import L from 'leaflet';
import { PACK_FOLDERS } from '@/constants/venues';
import { metresBetween } from '@/rules/geo';
import { CITY_COLUMNS, TILE_COLUMNS } from '@/rules/venues/layout';
import {
  type Hit,
  openTileSet,
  WHOLE_WORLD_METRES,
} from '@/services/venues/tileSet';
import { browserBundle } from '../files';
import { inView, pointOf } from './pinLayer';

const FROM_ZOOM = { towns: 8, venues: 14, venueNames: 15.5 };
const MAX_NAME_WIDTH = 120;

const INKS = {
  light: { city: '#5F5B53', venue: '#8A857A', dot: '#DAD5CA' },
  dark: { city: '#B5B5B5', venue: '#85878C', dot: '#3A3C40' },
};

const largeCities = openTileSet(browserBundle, PACK_FOLDERS.largeCities, 16);
const towns = openTileSet(browserBundle, PACK_FOLDERS.towns, 32);
const venues = openTileSet(browserBundle, PACK_FOLDERS.venues, 32);

const populationOf = ({ tile, row }: Hit) =>
  tile.number(CITY_COLUMNS.population, row);

/** What is in view, with the first to be named first. */
async function placesInView(map: L.Map): Promise<Hit[]> {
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
  if (zoom >= FROM_ZOOM.venues) {
    return venues.nearest(centre, metres);
  }
  const sets = zoom >= FROM_ZOOM.towns ? [largeCities, towns] : [largeCities];
  const found = await Promise.all(sets.map(set => set.nearest(centre, metres)));
  return found.flat().sort((a, b) => populationOf(b) - populationOf(a));
}

function draw(
  map: L.Map,
  canvas: HTMLCanvasElement,
  places: Hit[],
  dark: boolean,
) {
  const size = map.getSize();
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  canvas.style.width = `${size.x}px`;
  L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));

  const zoom = map.getZoom();
  const areVenues = zoom >= FROM_ZOOM.venues;
  const ink = INKS[dark ? 'dark' : 'light'];
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.font = `${areVenues ? '10px' : '500 12px'} ${getComputedStyle(canvas).fontFamily}`;
  pen.textBaseline = 'middle';

  const view = L.bounds([0, 0], size);
  const named: L.Bounds[] = [];
  for (const { tile, row } of places) {
    const at = map.latLngToContainerPoint(inView(map, tile.pointAt(row)));
    if (!view.contains(at)) {
      continue;
    }
    const name = tile.lines(TILE_COLUMNS.name).at(row);
    const mayName =
      (!areVenues || zoom >= FROM_ZOOM.venueNames) &&
      !named.some(other => other.contains(at));
    const width = mayName ? pen.measureText(name).width : Infinity;
    const room = L.bounds(at.subtract([14, 16]), at.add([width + 20, 16]));
    const isNamed =
      width <= MAX_NAME_WIDTH && !named.some(other => other.intersects(room));
    if (isNamed) {
      named.push(room);
      pen.fillStyle = areVenues ? ink.venue : ink.city;
      pen.fillText(name, at.x + 6, at.y);
    }
    if (isNamed || areVenues) {
      pen.fillStyle = ink.dot;
      pen.beginPath();
      pen.arc(at.x, at.y, 2.5, 0, 2 * Math.PI);
      pen.fill();
    }
  }
}

/** City names and, at street zoom, faint venue dots. Gives a function that takes them away. */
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
    const places = await placesInView(map).catch(() => []);
    if (request === latest) {
      draw(map, canvas, places, dark);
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
