import {
  citiesOutside,
  countPins,
  latestPin,
  pinGroups,
  pinsNearest,
} from '@/db/map/pins';
import type { Sql } from '@/db/sql';
import { CLUSTER_CELL, joinOverlapping } from '@/rules/map/clusters';
import { metresBetween } from '@/rules/geo';
import {
  cameraAt,
  cameraFitting,
  gridSteps,
  STREET_ZOOM,
  viewBounds,
  WORLD_VIEW,
} from '@/rules/map/viewport';
import { orderCities } from '@/rules/places/cities';
import type { Point, Size } from '@/types/geo';
import type { MapCamera } from '@/types/map';
import type { Margins, PinFilter, Viewport } from '@/types/pins';

const NEIGHBOURHOOD = { places: 12, metres: 3000, zoom: 14 };
/** Farther pins do not fit beside the user at a phone map's widest zoom. */
const IN_REACH_METRES = 1_500_000;

export async function pinsInView(
  db: Sql,
  filter: PinFilter,
  viewport: Viewport,
) {
  // Half steps keep the groups the same through a small change of zoom.
  const zoom = Math.round(viewport.camera.zoom * 2) / 2;
  const bounds = viewBounds(viewport, CLUSTER_CELL);
  return joinOverlapping(
    await pinGroups(db, filter, bounds, gridSteps(CLUSTER_CELL, zoom)),
    zoom,
  );
}

/** The pin nearest to a point, with those around it. */
export async function nearestPins(db: Sql, filter: PinFilter, point: Point) {
  const places = await pinsNearest(db, filter, point, NEIGHBOURHOOD.places);
  return places.filter(
    place => metresBetween(places[0] ?? place, place) <= NEIGHBOURHOOD.metres,
  );
}

/** The user with their nearest pins; with no position, the last entry or the world. It can be read before the map has a size. */
export async function openingView(
  db: Sql,
  filter: PinFilter,
  user: Point | null,
): Promise<(size: Size, margins?: Margins) => MapCamera> {
  if (!user) {
    const latest = await latestPin(db);
    return () => (latest ? cameraAt(latest, NEIGHBOURHOOD.zoom) : WORLD_VIEW);
  }
  const pins = await nearestPins(db, filter, user);
  const close = pins.filter(pin => metresBetween(user, pin) <= IN_REACH_METRES);
  return (size, margins) =>
    cameraFitting([user, ...close], size, STREET_ZOOM, margins);
}

/** How many pins a filter has, and how many of them are out of view. */
export async function countMatches(
  db: Sql,
  filter: PinFilter,
  viewport: Viewport,
) {
  const [total, seen] = await Promise.all([
    countPins(db, filter),
    countPins(db, filter, viewBounds(viewport)),
  ]);
  return { total, unseen: total - seen };
}

/** The cities of a filter's pins that are out of view, nearest first. */
export const citiesOutOfView = async (
  db: Sql,
  filter: PinFilter,
  viewport: Viewport,
) =>
  orderCities(await citiesOutside(db, filter, viewBounds(viewport)), {
    order: 'distance',
    origin: viewport.camera,
  });
