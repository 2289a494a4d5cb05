import type { Place } from '@/types/journal';
import type { MapMarker, PinLook } from '@/types/map';
import type { PinGroup } from '@/types/pins';
import { starsLabel } from '@/rules/labels';
import { counted } from '@/utils/text';
import { toWorld } from './mercator';
import { worldWidth } from './viewport';

/** Places are first grouped by squares of this many points, which bounds the markers. */
export const CLUSTER_CELL = 52;
const OVERLAP = 42;

/** Joins the groups whose markers would overlap across the edge of a square. */
export function joinOverlapping(
  groups: readonly PinGroup[],
  zoom: number,
): PinGroup[] {
  const reach = OVERLAP / worldWidth(zoom);
  const kept: { group: PinGroup; x: number; y: number }[] = [];
  for (const group of [...groups].sort((a, b) => b.count - a.count)) {
    const { x, y } = toWorld(group);
    const host = kept.find(
      other => (other.x - x) ** 2 + (other.y - y) ** 2 < reach ** 2,
    )?.group;
    if (host) {
      host.count += group.count;
      host.south = Math.min(host.south, group.south);
      host.north = Math.max(host.north, group.north);
      host.west = Math.min(host.west, group.west);
      host.east = Math.max(host.east, group.east);
    } else {
      kept.push({ group: { ...group }, x, y });
    }
  }
  return kept.map(({ group }) => group);
}

type Pinned = Pick<
  Place,
  'id' | 'name' | 'lat' | 'lng' | 'bestRating' | 'isFavorite' | 'closed'
>;

export const groupOfOne = ({ id, ...place }: Pinned): PinGroup => ({
  ...place,
  placeId: id,
  count: 1,
  south: place.lat,
  north: place.lat,
  west: place.lng,
  east: place.lng,
});

export function placeMarker(place: Pinned): MapMarker {
  const { id, name, lat, lng, bestRating, isFavorite, closed } = place;
  const heart = isFavorite ? 'heart' : undefined;
  const badge = closed ? 'closed' : heart;
  const look: PinLook = bestRating
    ? { kind: 'rated', rating: bestRating, badge }
    : { kind: 'wish', badge };
  const label = [
    name,
    bestRating ? `best rating ${starsLabel(bestRating)}` : 'want to try',
    isFavorite && 'favourite',
    closed && 'closed',
  ];
  return { id, lat, lng, look, label: label.filter(Boolean).join(', ') };
}

export function groupMarker(group: PinGroup): MapMarker {
  const { placeId: id, count, lat, lng } = group;
  return count === 1
    ? placeMarker({ ...group, id })
    : {
        id,
        lat,
        lng,
        look: { kind: 'cluster', count },
        label: `${counted(count, 'place')} here`,
      };
}
