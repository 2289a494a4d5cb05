import * as Location from 'expo-location';
import type {
  LocationAccess,
  LocationSource,
  PositionFix,
} from '@/types/platform';

/** With location services off, iOS reports every app as denied. */
const accessBy =
  (permission: () => Promise<Location.LocationPermissionResponse>) =>
  async (): Promise<LocationAccess> =>
    (await Location.hasServicesEnabledAsync())
      ? (await permission()).status
      : 'off';

const toFix = ({
  coords,
  timestamp,
}: Location.LocationObject): PositionFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // With no estimate, Android says 0 and iOS a negative number.
  accuracy: coords.accuracy && coords.accuracy > 0 ? coords.accuracy : null,
  takenAt: Math.round(timestamp),
});

export const location: LocationSource = {
  access: accessBy(Location.getForegroundPermissionsAsync),
  requestAccess: accessBy(Location.requestForegroundPermissionsAsync),
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position ? toFix(position) : null;
  },
  current: () =>
    Location.getCurrentPositionAsync({
      // The default is good to 100 m, which cannot tell one restaurant from the next.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toFix),
};
