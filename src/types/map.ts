import type { Ref } from 'react';
import type { Point } from './geo';
import type { Rating } from './records';

/** At `zoom` z the world is 256 × 2^z points wide. North is always up. */
export interface MapCamera extends Point {
  zoom: number;
}

export type PinTone = 'gold' | 'green' | 'grey' | 'red';

export type PinBadge = 'heart' | 'closed';

export type PinLook =
  | { kind: 'rated'; rating: Rating; badge?: PinBadge }
  | { kind: 'wish'; badge?: PinBadge }
  /** The pin that the user is placing. */
  | { kind: 'chosen' }
  | { kind: 'cluster'; count: number };

export interface MapMarker extends Point {
  id: string;
  look: PinLook;
  /** What a screen reader says. */
  label: string;
  /** Drawn on one line under the pin, and cut short rather than made wider. */
  caption?: { text: string; width: number };
  selected?: boolean;
  draggable?: boolean;
}

/** A soft circle with a figure at its centre. */
export interface MapArea extends Point {
  id: string;
  /** In metres. */
  radius: number;
  tone: PinTone;
  text: string;
  /** What a screen reader says. */
  label: string;
}

export interface MapHandle {
  moveTo(camera: MapCamera, options?: { animated: boolean }): void;
  /** Gives the focus to this marker or, where it cannot take it, to the map. */
  focus(markerId?: string): void;
}

/** A map that fills its parent. It draws and reports; it decides nothing. */
export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: MapCamera;
  markers: readonly MapMarker[];
  areas?: readonly MapArea[];
  userPosition?: Point | null;
  dark: boolean;
  /** False for a picture of a map, which takes no gestures or focus. */
  interactive: boolean;
  /** Called when a move has ended, whoever made it. */
  onCameraChange?(camera: MapCamera): void;
  onPress?(point: Point): void;
  onLongPress?(point: Point): void;
  onMarkerPress?(id: string): void;
  onAreaPress?(id: string): void;
  onMarkerDragEnd?(id: string, point: Point): void;
}
