import type { MapStyleElement } from 'react-native-maps';
import { DARK } from '@/theme/palettes';

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] });

/** Google's own place icons would compete with the journal's pins. */
export const LIGHT_MAP: MapStyleElement[] = [
  {
    featureType: 'poi',
    elementType: 'labels.icon',
    stylers: [{ visibility: 'off' }],
  },
];

export const DARK_MAP: MapStyleElement[] = [
  ...LIGHT_MAP,
  paint('all', 'geometry', DARK.tile),
  paint('all', 'labels.text.fill', DARK.muted),
  paint('all', 'labels.text.stroke', DARK.card),
  paint('administrative', 'geometry.stroke', DARK.fieldLine),
  paint('poi.park', 'geometry', DARK.successTint),
  paint('road', 'geometry.fill', DARK.track),
  paint('water', 'geometry', '#101B26'),
];
