import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useMemo } from 'react';
import { TapShield } from '@/components/ui/TapShield';
import { useIsStill, usePalette } from '@/theme';
import type { RootRoutes } from '@/types/routes';
import { focusedOnly } from './FocusedOnly';
import { HomeTabs } from './HomeTabs';
import { later } from './later';
import { CurrentToast, WithSheets } from './Overlays';

const Stack = createStackNavigator<RootRoutes>();

const OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Otherwise each screen has a container for the header that it lacks.
  headerMode: 'float',
  cardStyle: { flex: 1 },
  // A detached FlashList has no height, and would mount every row.
  detachPreviousScreen: false,
};

/** Swiping back would take the left edge of a map or gallery. */
const PANS_SIDEWAYS: StackNavigationOptions = { gestureEnabled: false };

export function RootNavigation() {
  const palette = usePalette();
  const still = useIsStill();
  const theme = useMemo(() => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <TapShield>
        <WithSheets>
          <Stack.Navigator
            screenLayout={focusedOnly}
            screenOptions={still ? { ...OPTIONS, animation: 'none' } : OPTIONS}>
            <Stack.Screen name="Tabs" component={HomeTabs} />
            <Stack.Screen name="EntryEditor" component={later('EntryEditor')} />
            <Stack.Screen name="EntryDetail" component={later('EntryDetail')} />
            <Stack.Screen
              name="PhotoViewer"
              options={PANS_SIDEWAYS}
              component={later('PhotoViewer')}
            />
            <Stack.Screen
              name="PlacePicker"
              options={PANS_SIDEWAYS}
              component={later('PlacePicker')}
            />
            <Stack.Screen name="RollReview" component={later('RollReview')} />
            <Stack.Screen name="Family" component={later('Family')} />
            <Stack.Screen name="Place" component={later('Place')} />
            <Stack.Screen name="Insights" component={later('Insights')} />
            <Stack.Screen
              name="FigureEntries"
              component={later('FigureEntries')}
            />
            <Stack.Screen name="Year" component={later('Year')} />
            <Stack.Screen name="Trip" component={later('Trip')} />

            <Stack.Screen name="City" component={later('City')} />
            <Stack.Screen name="Tip" component={later('Tip')} />
            <Stack.Screen name="TipEditor" component={later('TipEditor')} />
            <Stack.Screen name="ExportList" component={later('ExportList')} />
            <Stack.Screen name="Tonight" component={later('Tonight')} />
            <Stack.Screen
              name="RecentlyDeleted"
              component={later('RecentlyDeleted')}
            />
            <Stack.Screen
              name="PrivacyNotice"
              component={later('PrivacyNotice')}
            />
            <Stack.Screen name="People" component={later('People')} />
            <Stack.Screen name="Recovery" component={later('Recovery')} />
            <Stack.Screen name="Credits" component={later('Credits')} />
            <Stack.Screen name="Sync" component={later('Sync')} />
            <Stack.Screen name="Import" component={later('Import')} />
          </Stack.Navigator>
        </WithSheets>
        <CurrentToast />
      </TapShield>
    </NavigationContainer>
  );
}
