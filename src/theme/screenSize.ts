import { useWindowDimensions } from 'react-native';

export const useIsWide = (): boolean => useWindowDimensions().width >= 800;
export const useIsShort = (): boolean => useWindowDimensions().height < 700;
