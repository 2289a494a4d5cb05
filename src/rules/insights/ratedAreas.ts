import type { RatedCell } from '@/types/insights';
import type { MapArea } from '@/types/map';
import type { Rating } from '@/types/records';
import { meanLabel } from './wording';
import { countedEntries } from '@/utils/text';
import { RADIANS } from '../geo';
import { GRID_BITS } from '../map/mercator';
import { PIN_TONES } from '../rating';
import { meanOf } from './figures';

/** The width of an area on screen, in points. */
export const AREA_CELL = 84;
const EQUATOR_METRES = 40_075_017;

/** Rings, as shares of the radius, each a little opaque, so that an area fades towards its edge. */
export const AREA_RINGS = [1, 0.82, 0.64];
export const AREA_RING_OPACITY = '33';

/** Its colour is that of its mean rating. How many entries it has makes no difference. */
export function areaOfCell(cell: RatedCell): MapArea {
  const { steps, across, down, lat, lng, entryCount } = cell;
  const text = meanLabel(meanOf(cell));
  return {
    id: [steps, across, down].join(),
    lat,
    lng,
    radius:
      (0.5 * steps * EQUATOR_METRES * Math.cos(lat * RADIANS)) / 2 ** GRID_BITS,
    tone: PIN_TONES[Math.round(meanOf(cell)) as Rating],
    text,
    label: `Area with ${text} stars on average, over ${countedEntries(entryCount)}`,
  };
}
