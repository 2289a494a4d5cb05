import type { ComponentType } from 'react';
import type { Cloud } from './cloud';
import type { BundledFiles, Documents, FileSystem } from './files';
import type { FoodIdentifier } from './food';
import type { DistanceUnit, Point } from './geo';
import type { MapSurfaceProps } from './map';
import type { ImageTools, PhotoInput } from './photos';
import type { Appearance } from './preferences';
import type { SqlDriver } from './sql';
import type { Gazetteer, PlaceSearch } from './venues';
import type { WatchLink } from './watch';
import type { ZipTools } from './zip';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Milliseconds since the device started, sleep included. Setting the date does not move it. */
  uptime(): number;
  /** Minutes east of UTC at that instant, in a zone such as `Asia/Tokyo`, or else where the device is now. */
  utcOffsetAt(instant: number, zone?: string): number;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** `off` means that location services are off for the whole device. */
export type LocationAccess = 'granted' | 'denied' | 'undetermined' | 'off';

export interface PositionFix extends Point {
  /** In metres; null when the device does not say. */
  accuracy: number | null;
  takenAt: number;
}

export interface LocationSource {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  lastKnown(): Promise<PositionFix | null>;
  /** May reject, and may never answer. */
  current(): Promise<PositionFix>;
}

export interface NetworkState {
  online: boolean;
  wifi: boolean;
}

export interface Network {
  current(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface Links {
  /** The kind of link that the device's maps app answers. */
  mapsScheme: 'geo' | 'maps';
  /** Rejects when no app answers. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface RegionFormats {
  /** Gives the order of day and month, and the currency signs. */
  locale: string;
  hour12: boolean;
  decimalMark: string;
  groupMark: string;
}

/** The device's own face, fingerprint or passcode check. */
export interface DeviceLock {
  /** Whether the camera, pickers and system prompts send the app to the background. */
  promptsLeaveApp: boolean;
  hasPasscode(): Promise<boolean>;
  verify(reason: string): Promise<boolean>;
  hideInSwitcher(hidden: boolean): Promise<void>;
}

export interface DatePickerProps {
  visible: boolean;
  title: string;
  mode: 'date' | 'datetime';
  /** A wall-clock reading with no zone: `YYYY-MM-DDTHH:mm`, in both modes. */
  value: string;
  dark: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that the app needs from its host, apart from views. */
export interface Device {
  openDatabase(): Promise<SqlDriver>;
  /** Moves the closed database's file to a `FileSystem` URI, so that the next one opens empty. */
  moveDatabase(to: string): Promise<void>;
  settings: KeyValueStore;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
  /** Without `formats`, they are British. */
  region: {
    currency: string | null;
    distanceUnit: DistanceUnit;
    formats?: RegionFormats;
  };
  lock: DeviceLock;
  hapticTap(): void;
  /** Makes the keyboard and system dialogs match the app. */
  applyAppearance(appearance: Appearance): void;
  onForeground(listener: () => void): Unsubscribe;
  /** The app has left the screen, and may be stopped within seconds. */
  onBackground(listener: () => void): Unsubscribe;
  files: FileSystem;
  bundled: BundledFiles;
  documents: Documents;
  zip: ZipTools;
  photoInput: PhotoInput;
  images: ImageTools;
  location: LocationSource;
  network: Network;
  links: Links;
  placeSearch: PlaceSearch;
  gazetteer: Gazetteer;
  foodIdentifier: FoodIdentifier;
  /** The platform's own cloud, and one that the user may choose in its place. */
  cloud: Cloud;
  secondCloud?: Cloud;
  watch: WatchLink;
}

export interface HostViews {
  MapSurface: ComponentType<MapSurfaceProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Platform {
  device: Device;
  views: HostViews;
}
