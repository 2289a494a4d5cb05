import 'react-native';

// Props that react-native-web reads and phones ignore.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    dataSet?: Record<string, unknown>;
  }
  interface TextProps {
    dataSet?: Record<string, unknown>;
  }
  interface SwitchProps {
    activeThumbColor?: string;
  }
}
