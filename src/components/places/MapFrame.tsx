import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, themedStyles } from '@/theme';

/** Its size on the narrowest phone. */
export const MAP_FRAME = { width: 288, height: 240 };

/** Holds a map among the sections of a page. */
export function MapFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  frame: {
    height: MAP_FRAME.height,
    borderRadius: CORNER.card,
    overflow: 'hidden',
    backgroundColor: palette.tile,
  },
}));
