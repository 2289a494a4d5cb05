import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { location } from '@/native/location';
import { network } from '@/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
}));

test.each([
  [true, 'granted', 'granted'],
  [true, 'undetermined', 'undetermined'],
  [true, 'denied', 'denied'],
  [false, 'denied', 'off'],
  [false, 'granted', 'off'],
])(
  'location services %s with permission %s is %s',
  async (enabled, status, access) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    expect(await location.access()).toBe(access);
  },
);

test.each([
  [12.5, 12.5],
  [0, null],
  [-1, null],
  [null, null],
])(
  'a fix with accuracy %s is good to %s metres',
  async (reported, accuracy) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: -33.87, longitude: -70.65, accuracy: reported },
      timestamp: 1_700_000_000_000.4,
    });
    expect(await location.current()).toEqual({
      lat: -33.87,
      lng: -70.65,
      accuracy,
      takenAt: 1_700_000_000_000,
    });
  },
);

test('a phone that has never had a fix gives none', async () => {
  expect(await location.lastKnown()).toBeNull();
});

test('the network library is told never to ping', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [
    'wifi',
    true,
    { isConnectionExpensive: false },
    { online: true, wifi: true },
  ],
  [
    'wifi',
    true,
    { isConnectionExpensive: true },
    { online: true, wifi: false },
  ],
  ['vpn', true, { isConnectionExpensive: false }, { online: true, wifi: true }],
  [
    'cellular',
    true,
    { isConnectionExpensive: false },
    { online: true, wifi: false },
  ],
  ['none', false, null, { online: false, wifi: false }],
  ['unknown', null, null, { online: true, wifi: false }],
])('%s, connected %s, %j is %j', async (type, isConnected, details, state) => {
  NetInfo.fetch.mockResolvedValue({
    type,
    isConnected,
    details,
    isInternetReachable: false,
  });
  expect(await network.current()).toEqual(state);
});
