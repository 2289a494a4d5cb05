import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { MapMarker } from '@/types/map';
import type { PinGroup, Viewport } from '@/types/pins';
import { groupMarker } from './clusters';
import { onScreen } from './viewport';

export const CAPTION = { fontSize: 12, height: 20, maxWidth: 132 };

/** On a phone each name is a marker with a view of its own, which is costly. */
export const MAX_CAPTIONS = 24;

/** Farther out, one restaurant's name would stand for a whole region. */
const FROM_ZOOM = 9;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** In ems, erring wide: text cannot be measured before it is drawn. */
function letterWidth(letter: string): number {
  if (letter >= '\u2600' || 'mwMW&'.includes(letter)) {
    return 1.05;
  }
  if (" .,'’ijlft".includes(letter)) {
    return 0.36;
  }
  return letter === letter.toLowerCase() ? 0.62 : 0.74;
}

function captionWidth(text: string): number {
  let width = 8;
  for (const letter of splitGraphemes(text)) {
    width += letterWidth(letter) * CAPTION.fontSize;
    if (width >= CAPTION.maxWidth) {
      return CAPTION.maxWidth;
    }
  }
  return Math.ceil(width);
}

/** What is inked of a marker, which is less than its image. */
function pinBox({ look, selected }: MapMarker, x: number, y: number): Box {
  const scale = selected ? 1.3 : 1;
  const [up, down] = look.kind === 'cluster' ? [22, 22] : [49, 0];
  const side = look.kind === 'cluster' ? 22 : 17;
  return {
    left: x - side * scale,
    right: x + ('badge' in look && look.badge ? 22 : side) * scale,
    top: y - up * scale,
    bottom: y + down,
  };
}

/** The markers of these groups. Pins carry their names where those touch nothing, the best places first. */
export function namedMarkers(
  groups: readonly PinGroup[],
  viewport: Viewport,
  selectedId?: string | null,
): MapMarker[] {
  const pins = groups.map(group => {
    const selected = group.count === 1 && group.placeId === selectedId;
    const marker: MapMarker = { ...groupMarker(group), selected };
    const { x, y } = onScreen(viewport, group);
    const merit =
      10 * Number(selected) +
      (group.closed ? 0 : (group.bestRating ?? 3.5) + Number(group.isFavorite));
    return { group, marker, x, y, merit, box: pinBox(marker, x, y) };
  });
  const { width: right, height: bottom } = viewport.size;
  const view = { left: 0, top: 0, right, bottom };
  const taken = pins.map(pin => pin.box);
  const hopefuls = pins
    .filter(({ group, box }) => group.count === 1 && overlap(box, view))
    .sort((a, b) => b.merit - a.merit || a.y - b.y);

  let left = viewport.camera.zoom < FROM_ZOOM ? 0 : MAX_CAPTIONS;
  for (const { group, marker, x, y } of hopefuls) {
    if (!left) {
      break;
    }
    const width = captionWidth(group.name);
    const box = {
      left: x - width / 2,
      right: x + width / 2,
      top: y,
      bottom: y + CAPTION.height,
    };
    if (!taken.some(other => overlap(box, other))) {
      marker.caption = { text: group.name, width };
      taken.push(box);
      left--;
    }
  }
  return pins.map(pin => pin.marker);
}
