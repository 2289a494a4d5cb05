import NetInfo from '@react-native-community/netinfo';
import { NavigationContext } from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import MapView from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { EarlyPins } from '@/native/map/EarlyPins';
import { MapSurface } from '@/native/map/MapSurface';
import { ALL_PIN_LOOKS, pinName } from '@/theme/pinArt';
import { PIN_IMAGES } from '../../assets/pins';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  Marker: 'Marker',
  Circle: 'Circle',
  default: class extends require('react').Component {
    setCamera = jest.fn();
    animateCamera = jest.fn();
    getCamera = jest.fn();
    render = () => this.props.children;
  },
}));

const LISBON = { lat: 38.7, lng: -9.1, zoom: 12 };
const OSAKA = { lat: 34.7, lng: 135.5, zoom: 15.5 };
const NATIVE_OSAKA = {
  center: { latitude: 34.7, longitude: 135.5 },
  zoom: 15.5,
  pitch: 0,
  heading: 0,
};
const PIN = {
  ...LISBON,
  id: 'tasca',
  label: 'Tasca, 4 stars',
  look: { kind: 'rated', rating: 4 },
};

async function show(props = {}, wrapper) {
  const ref = createRef();
  await renderAsync(
    <MapSurface
      ref={ref}
      label="Map"
      initialCamera={LISBON}
      markers={[PIN]}
      dark={false}
      interactive
      {...props}
    />,
    { wrapper },
  );
  return ref.current;
}

const map = () => screen.UNSAFE_getByType(MapView).instance;
const pin = () => screen.UNSAFE_getByType('Marker').props;
const connect = isConnected =>
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

test('every pin that the app can ask for has an image', () => {
  const names = ALL_PIN_LOOKS.flatMap(look => [
    pinName(look),
    pinName(look, true),
  ]);
  expect(Object.keys(PIN_IMAGES)).toEqual(names);
});

describe('on Android', () => {
  let system;
  beforeEach(() => {
    system = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => system.restore());

  test('a move made before the map is ready waits for it', async () => {
    const handle = await show();
    act(() => handle.moveTo(OSAKA));
    expect(map().setCamera).not.toHaveBeenCalled();
    act(map().props.onMapReady);
    expect(map().setCamera.mock.calls).toEqual([[NATIVE_OSAKA]]);
    handle.moveTo(OSAKA);
    expect(map().animateCamera.mock.calls).toEqual([[NATIVE_OSAKA]]);
  });

  test('a map that was left before it was ready is made again, and one out of sight uses no location', async () => {
    const listeners = {};
    let focused = true;
    const navigation = {
      isFocused: () => focused,
      addListener(event, listener) {
        listeners[event] = listener;
      },
    };
    function turn(event) {
      focused = event === 'focus';
      act(listeners[event]);
    }
    await show({ userPosition: LISBON }, ({ children }) => (
      <NavigationContext value={navigation}>{children}</NavigationContext>
    ));
    const first = map();
    turn('blur');
    expect(map().props.showsUserLocation).toBe(false);
    turn('focus');
    const second = map();
    expect(second).not.toBe(first);

    act(second.props.onMapReady);
    turn('blur');
    turn('focus');
    expect(map()).toBe(second);
    expect(map().props.showsUserLocation).toBe(true);
  });
});

describe('on iOS', () => {
  test('a map that never gets ready still moves, says where it is, and has pins to tap', async () => {
    const listeners = { onCameraChange: jest.fn(), onMarkerPress: jest.fn() };
    const handle = await show(listeners);
    const layout = { width: 400, height: 600 };
    fireEvent(screen.UNSAFE_getByType(EarlyPins).children[0], 'layout', {
      nativeEvent: { layout },
    });
    fireEvent.press(screen.getByRole('button', { name: PIN.label }));
    expect(listeners.onMarkerPress).toHaveBeenCalledWith('tasca');
    expect(JSON.stringify(screen.toJSON())).toContain('"left":178,"top":251');

    act(() => handle.moveTo(OSAKA));
    expect(map().setCamera.mock.calls).toEqual([[NATIVE_OSAKA]]);
    map().getCamera.mockResolvedValue(NATIVE_OSAKA);
    await act(map().props.onRegionChangeComplete);
    expect(listeners.onCameraChange.mock.calls).toEqual([[OSAKA]]);
    act(map().props.onMapReady);
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('a tap on a pin leaves the map where it was', async () => {
    await show({ initialCamera: OSAKA });
    pin().onPress();
    expect(map().setCamera.mock.calls).toEqual([[NATIVE_OSAKA]]);
  });

  test('a touch on the map holds its page still', async () => {
    await show({}, ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 0 }}>
        <Page title="Insights">{children}</Page>
      </SafeAreaInsetsContext>
    ));
    const scrolls = () =>
      screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;
    fireEvent(screen.getByLabelText('Map'), 'touchStart');
    expect(scrolls()).toBe(false);
    fireEvent(screen.getByLabelText('Map'), 'touchCancel');
    expect(scrolls()).toBe(true);
  });
});

test('reconnecting makes a new map where the user left the old one', async () => {
  const onCameraChange = jest.fn();
  await show({ onCameraChange });
  const first = map();
  act(first.props.onMapReady);
  first.getCamera.mockResolvedValue(NATIVE_OSAKA);
  await first.props.onRegionChangeComplete();
  expect(onCameraChange.mock.calls).toEqual([[OSAKA]]);

  connect(true);
  connect(false);
  expect(map()).toBe(first);
  connect(true);
  expect(map()).not.toBe(first);
  expect(map().props.initialCamera).toEqual(NATIVE_OSAKA);
});

test('presses and drags are reported as points', async () => {
  const listeners = { onPress: jest.fn(), onMarkerDragEnd: jest.fn() };
  await show(listeners);
  const event = { nativeEvent: { coordinate: NATIVE_OSAKA.center } };
  map().props.onPoiClick(event);
  pin().onDragEnd(event);
  const point = { lat: 34.7, lng: 135.5 };
  expect(listeners.onPress).toHaveBeenCalledWith(point);
  expect(listeners.onMarkerDragEnd).toHaveBeenCalledWith('tasca', point);
});

test.each([
  [true, PIN.label],
  [false, undefined],
])(
  'with a screen reader %s, a pin has the title %s',
  async (enabled, title) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(enabled);
    await show();
    expect(pin().title).toBe(title);
  },
);

test('a pin’s name is a second, untracked marker that opens the same pin', async () => {
  const onMarkerPress = jest.fn();
  const named = { ...PIN, caption: { text: 'Tasca', width: 48 } };
  await show({ markers: [named, { ...PIN, id: 'other' }], onMarkerPress });
  const markers = screen.UNSAFE_getAllByType('Marker');
  expect(markers.map(({ props }) => props.tracksViewChanges)).toEqual([
    false,
    false,
    false,
  ]);
  expect(markers[2]).toHaveTextContent('Tasca');
  markers[2].props.onPress();
  expect(onMarkerPress).toHaveBeenCalledWith('tasca');
});
