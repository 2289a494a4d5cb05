import type { Tone } from '@/types/feedback';

export const LIGHT = {
  dark: false,
  page: '#FFFFFF',
  card: '#FFFFFF',
  tile: '#F5F5F5',
  floating: '#FFFFFF',
  track: '#E5E5E5',
  text: '#171717',
  muted: '#666666',
  line: '#E5E5E5',
  fieldLine: '#8A8A8A',
  /** For icons and marks; too light for text on white. */
  coral: '#F24F48',
  coralTint: '#FDE9E8',
  accent: '#C23B35',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#92400E',
  warningTint: '#FEF6E4',
  star: '#F8B84E',
  starLine: '#C77700',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overPhoto: 'rgba(0, 0, 0, 0.6)',
  onPhoto: '#FFFFFF',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...LIGHT,
  dark: true,
  page: '#0A0A0A',
  card: '#171717',
  tile: '#262626',
  floating: '#404040',
  track: '#404040',
  text: '#EDEDED',
  muted: '#A3A3A3',
  line: '#262626',
  fieldLine: '#737373',
  coral: '#FF7B75',
  coralTint: '#372221',
  accent: '#FF7B75',
  onAccent: '#0A0A0A',
  danger: '#FCA5A5',
  dangerTint: '#331A1A',
  success: '#4ADE80',
  successTint: '#142B1D',
  warning: '#FCD34D',
  warningTint: '#30260F',
  starLine: '#F8B84E',
};

export type Ink = Exclude<keyof Palette, 'dark'>;

export const TONES: Record<Tone, { ink: Ink; tint: Ink }> = {
  accent: { ink: 'coral', tint: 'coralTint' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
};
