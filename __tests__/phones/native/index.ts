import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { View } from 'react-native';
import './clouds';
import './map';
import './media';
import './storage';
import './system';

// This folder stands in for native code. The app's JavaScript runs, and so does its libraries'.

jest.unmock('expo-file-system/legacy');

// React Native's mock lacks it. Here sizes come by `onLayout`.
View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

// Metro takes these from their source. In the compiled copies, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-zoom-toolkit', () =>
  require('../../../node_modules/react-native-zoom-toolkit/src'),
);
