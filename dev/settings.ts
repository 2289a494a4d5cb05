import type { Point } from '@/types/geo';
import type { CloudCondition } from './cloud/standIn';
import type { FakeFoodMode } from './fakes/foodIdentifier';
import type { FakePlaceSearchMode } from './fakes/placeSearch';
import type { SamplePlace } from './sample/types';

/** The pretend world around the previewed devices. The studio's controls and tests change it. */
export interface PreviewSettings {
  position: Point;
  /** Of each fix, in metres. */
  accuracy: number;
  /** `silent` is allowed, but never gives a fix. */
  location: 'allowed' | 'denied' | 'silent';
  cameraAllowed: boolean;
  photosAllowed: boolean;
  mapsApp: boolean;
  passcode: 'right' | 'wrong' | 'none';
  /** These three apply to the first device alone. An iPhone has iCloud as well, from its next launch. */
  airplane: boolean;
  mobileData: boolean;
  iphone: boolean;
  diskFull: boolean;
  largeText: boolean;
  venues: 'bundled' | FakePlaceSearchMode;
  food: 'model' | FakeFoodMode;
  account: string;
  cloud: CloudCondition;
  size: 'small' | 'phone' | 'tablet';
  secondDevice: boolean;
}

/** Something for a device to do before the app next starts. */
export type Errand =
  | { kind: 'reset' }
  | { kind: 'mishap'; harm: 'lose' | 'cut' | 'zero' }
  | { kind: 'sample' }
  | { kind: 'places'; places: SamplePlace[] }
  | { kind: 'generate'; entries: number; seed: number; toTry?: number };

export const CENTRAL_LISBON = { lat: 38.7107, lng: -9.1395 };

const INITIAL: PreviewSettings = {
  position: CENTRAL_LISBON,
  accuracy: 10,
  location: 'allowed',
  cameraAllowed: true,
  photosAllowed: true,
  mapsApp: true,
  passcode: 'right',
  airplane: false,
  mobileData: false,
  iphone: false,
  diskFull: false,
  largeText: false,
  venues: 'bundled',
  food: 'model',
  account: '',
  cloud: 'normal',
  size: 'phone',
  secondDevice: false,
};

const KEY = 'preview';

export const DEVICE_NAME =
  new URLSearchParams(location.search).get('device') || 'first';

let parsed = { text: null as string | null, settings: INITIAL };

export function readSettings(): PreviewSettings {
  const text = localStorage.getItem(KEY);
  if (text !== parsed.text) {
    parsed = { text, settings: { ...INITIAL, ...JSON.parse(text ?? '{}') } };
  }
  return parsed.settings;
}

export function changeSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...readSettings(), ...changes }));
  dispatchEvent(new Event('storage'));
}

export function onSettingsChange(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

/** Each browser gets a cloud account of its own, so that it starts empty. */
export const openNewAccount = () =>
  changeSettings({
    account: `preview-${crypto.randomUUID().slice(0, 8)}@example.com`,
  });

if (!readSettings().account) {
  openNewAccount();
}

export const leaveErrand = (device: string, errand: Errand): void =>
  localStorage.setItem(`errand/${device}`, JSON.stringify(errand));

export function takeErrand(): Errand | null {
  const text = localStorage.getItem(`errand/${DEVICE_NAME}`);
  localStorage.removeItem(`errand/${DEVICE_NAME}`);
  return JSON.parse(text ?? 'null');
}
