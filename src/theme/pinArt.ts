import { PIN_TONES, RATINGS } from '@/rules/rating';
import type { PinBadge, PinLook, PinTone } from '@/types/map';

export const PIN_COLORS: Record<PinTone, { fill: string; ink: string }> = {
  gold: { fill: '#F5B323', ink: '#3B2600' },
  green: { fill: '#15803D', ink: '#FFFFFF' },
  grey: { fill: '#6B7280', ink: '#FFFFFF' },
  red: { fill: '#C81E1E', ink: '#FFFFFF' },
};
export const WISH_COLOR = '#2563EB';

const CLUSTER_STEPS = [1000, 500, 200, 100, 50, 20, 10, 9, 8, 7, 6, 5, 4, 3, 2];
const SELECTED_SCALE = 1.3;
const DROP = 'M22 49C17 41 6 32 6 20a16 16 0 0 1 32 0c0 12-11 21-16 29Z';

/** Phones draw pins from images, so clusters show one of a few counts. */
const clusterStep = (count: number) =>
  CLUSTER_STEPS.find(step => step <= count) ?? count;

const BADGE_DISC =
  '<circle cx="35" cy="9" r="8.5" fill="#FFF" stroke="#000" stroke-opacity=".2"/>';

const BADGES: Record<PinBadge, string> = {
  heart:
    '<path d="M35 14.4 30.6 10a2.9 2.9 0 0 1 4.4-3.7 2.9 2.9 0 0 1 4.4 3.7z" fill="#E0342C"/>',
  closed:
    '<g fill="none" stroke="#171717" stroke-width="1.7"><circle cx="35" cy="9" r="5"/><path d="m31.5 5.5 7 7"/></g>',
};

const badgeOf = (look: PinLook) => ('badge' in look ? look.badge : undefined);

const placeLooks = (badge?: PinBadge): PinLook[] => [
  ...RATINGS.map(rating => ({ kind: 'rated' as const, rating, badge })),
  { kind: 'wish', badge },
];

export const ALL_PIN_LOOKS: PinLook[] = [
  ...placeLooks(),
  ...placeLooks('heart'),
  ...placeLooks('closed'),
  ...CLUSTER_STEPS.map(count => ({ kind: 'cluster' as const, count })),
  { kind: 'chosen' },
];

/** Pins with the same name look the same. */
export function pinName(look: PinLook, selected = false): string {
  const detail =
    (look.kind === 'rated' && look.rating) ||
    (look.kind === 'cluster' && clusterStep(look.count));
  return [look.kind, detail, badgeOf(look), selected && 'selected']
    .filter(Boolean)
    .join('_');
}

/** Its size in points, and the fraction across and down that sits on the position. */
export function pinFrame(look: PinLook, selected = false) {
  const scale = selected ? SELECTED_SCALE : 1;
  const isCluster = look.kind === 'cluster';
  return {
    width: Math.round(44 * scale),
    height: Math.round((isCluster ? 44 : 52) * scale),
    anchor: { x: 0.5, y: isCluster ? 0.5 : 49 / 52 },
  };
}

const numeral = (text: string, y: number, size: number, ink: string) =>
  `<text x="22" y="${y}" text-anchor="middle" font-family="Inter, Roboto, Arial, sans-serif" font-size="${size}" font-weight="700" fill="${ink}">${text}</text>`;

const drop = (fill: string, mark: string) =>
  `<ellipse cx="22" cy="49.5" rx="6" ry="2" opacity=".2"/><path d="${DROP}" fill="${fill}" stroke="#FFF" stroke-width="2" stroke-linejoin="round"/>${mark}`;

function shapes(look: PinLook): string {
  switch (look.kind) {
    case 'rated': {
      const { fill, ink } = PIN_COLORS[PIN_TONES[look.rating]];
      return drop(fill, numeral(String(look.rating), 26.5, 18, ink));
    }
    case 'wish':
      return drop(
        WISH_COLOR,
        '<path d="M16 12h12v17l-6-4.5-6 4.5Z" fill="#FFF"/>',
      );
    case 'chosen':
      return drop('#171717', '<circle cx="22" cy="20" r="6" fill="#FF7B75"/>');
    case 'cluster': {
      const step = clusterStep(look.count);
      const text = step < 10 ? `×${step}` : `${step}+`.replace('000', 'k');
      const size = text.length > 3 ? 11 : 14;
      return `<circle cx="22" cy="22" r="21.5" fill="#F24F48" opacity=".3"/><circle cx="22" cy="22" r="17" fill="#262626" stroke="#FFF" stroke-width="2"/>${numeral(text, 22 + size * 0.36, size, '#FFF')}`;
    }
  }
}

function withBadge(look: PinLook): string {
  const badge = badgeOf(look);
  const veil =
    badge === 'closed' ? `<path d="${DROP}" fill="#FFF" opacity=".4"/>` : '';
  return shapes(look) + veil + (badge ? BADGE_DISC + BADGES[badge] : '');
}

export function pinSvg(look: PinLook, selected = false): string {
  const { width, height } = pinFrame(look, selected);
  const box = pinFrame(look);
  return `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="${width}" height="${height}" viewBox="0 0 ${box.width} ${box.height}">${withBadge(look)}</svg>`;
}
