import { NativeModules, UIManager } from 'react-native';

let camera;

UIManager.hasViewManagerConfig.mockImplementation(name =>
  name.startsWith('AIR'),
);
NativeModules.RNMapsAirModule = { getCamera: async () => camera };

const renderer = jest.requireMock(
  'react-native/Libraries/ReactNative/RendererProxy',
);
renderer.dispatchCommand = (view, command, [json]) => {
  if (command.endsWith('Camera')) {
    camera = JSON.parse(json);
    view.props.onRegionChangeComplete({ nativeEvent: {} });
  }
};
