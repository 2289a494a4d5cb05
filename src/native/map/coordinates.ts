import type { Camera, LatLng } from 'react-native-maps';
import type { Point } from '@/types/geo';
import type { MapCamera } from '@/types/map';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

/** Android throws on a camera without a pitch and a heading. */
export const toCamera = (camera: MapCamera): Camera => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  pitch: 0,
  heading: 0,
});
