import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { GAP, themedStyles } from '@/theme';
import { MapResults, type MapResultsProps } from './MapResults';

interface MapSearchProps extends Omit<MapResultsProps, 'text' | 'onDone'> {
  active: boolean;
  /** For when a pin's sheet needs the room. */
  hidden: boolean;
  /** Beside the field while it rests. */
  menu: ReactNode;
  onActive(active: boolean): void;
  /** Called before a result takes the map elsewhere. */
  onLeave(): void;
}

function hintFor(room: number): string {
  if (room < 240) {
    return 'Search';
  }
  return room < 360 ? 'Place, food or city' : 'Search places, food or a city';
}

/** The field that floats over the map. While it is in use, its results cover the map. */
export function MapSearch({
  active,
  hidden,
  menu,
  onActive,
  onLeave,
  ...results
}: MapSearchProps) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  if (text && !active) {
    setText('');
  }

  const close = useCallback(() => {
    field.current?.blur();
    onActive(false);
    return true;
  }, [onActive]);

  useFocusEffect(
    useCallback(
      () =>
        active && Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', close).remove
          : undefined,
      [active, close],
    ),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={active}
      style={[
        styles.layer,
        active && styles.cover,
        hidden && styles.hidden,
        { paddingTop: top + GAP.sm, paddingRight: right },
      ]}>
      <View style={[styles.bar, active && styles.withBack]}>
        {active && (
          <IconButton icon="arrow-left" label="Close search" onPress={close} />
        )}
        <Column fill>
          <SearchField
            ref={field}
            floating
            label="Search the map"
            placeholder={hintFor(width / fontScale)}
            value={text}
            onFocus={() => onActive(true)}
            onChangeText={setText}
          />
        </Column>
        {!active && menu}
      </View>
      {active && (
        <MapResults
          {...results}
          text={text.trim()}
          onDone={() => {
            close();
            onLeave();
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  cover: { bottom: 0, backgroundColor: palette.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    pointerEvents: 'box-none',
  },
  withBack: { paddingLeft: 6, gap: 2 },
}));
