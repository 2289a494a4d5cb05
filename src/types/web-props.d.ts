import 'react-native';

// Props that react-native-web reads and phones ignore.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
  }
  interface SwitchProps {
    activeThumbColor?: string;
  }
}
