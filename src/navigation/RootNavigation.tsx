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
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/components/modals/SheetHost';
import { TapShield } from '@/components/ui/TapShield';
import { EntryDetailScreen } from '@/screens/entries/detail/EntryDetail';
import { PhotoViewerScreen } from '@/screens/entries/detail/PhotoViewerScreen';
import { EntryEditorScreen } from '@/screens/editor/EntryEditorScreen';
import { RollReviewScreen } from '@/screens/roll/RollReviewScreen';
import { FamilyScreen } from '@/screens/families/FamilyPage';
import { FigureEntriesScreen } from '@/screens/insights/FigureEntriesScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { YearScreen } from '@/screens/insights/YearScreen';
import { TripScreen } from '@/screens/trips/TripScreen';
import { ExportListScreen } from '@/screens/lists/ExportListScreen';
import { CityScreen } from '@/screens/places/CityScreen';
import { PlaceScreen } from '@/screens/places/detail/PlaceDetail';
import { PlacePickerScreen } from '@/screens/picker/PlacePickerScreen';
import { TonightScreen } from '@/screens/places/tonight/TonightScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { PrivacyNoticeScreen } from '@/screens/settings/PrivacyNoticeScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { PeopleScreen } from '@/screens/tags/PeopleScreen';
import { TipEditorScreen } from '@/screens/tips/TipEditorScreen';
import { TipScreen } from '@/screens/tips/TipScreen';
import { usePalette } from '@/theme';
import type { RootRoutes } from '@/types/routes';
import { focusedOnly } from './FocusedOnly';
import { HomeTabs } from './HomeTabs';
import { CurrentToast, OpenQuestion } from './Overlays';

const Stack = createStackNavigator<RootRoutes>();

const OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // A detached FlashList has no height, and would mount every row.
  detachPreviousScreen: false,
};

/** Swiping back would take the left edge of a map or gallery. */
const PANS_SIDEWAYS: StackNavigationOptions = { gestureEnabled: false };

export function RootNavigation() {
  const palette = usePalette();
  const still = useReducedMotion();
  const theme = useMemo(() => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);

  // With `getComponent`, phones load a screen's code when it first opens.
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <TapShield>
        <SheetHost>
          <Stack.Navigator
            screenLayout={focusedOnly}
            screenOptions={still ? { ...OPTIONS, animation: 'none' } : OPTIONS}>
            <Stack.Screen name="Tabs" component={HomeTabs} />
            <Stack.Screen
              name="EntryEditor"
              getComponent={() => EntryEditorScreen}
            />
            <Stack.Screen
              name="EntryDetail"
              getComponent={() => EntryDetailScreen}
            />
            <Stack.Screen
              name="PhotoViewer"
              options={PANS_SIDEWAYS}
              getComponent={() => PhotoViewerScreen}
            />
            <Stack.Screen
              name="PlacePicker"
              options={PANS_SIDEWAYS}
              getComponent={() => PlacePickerScreen}
            />
            <Stack.Screen
              name="RollReview"
              getComponent={() => RollReviewScreen}
            />
            <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
            <Stack.Screen name="Place" getComponent={() => PlaceScreen} />
            <Stack.Screen name="Insights" getComponent={() => InsightsScreen} />
            <Stack.Screen
              name="FigureEntries"
              getComponent={() => FigureEntriesScreen}
            />
            <Stack.Screen name="Year" getComponent={() => YearScreen} />
            <Stack.Screen name="Trip" getComponent={() => TripScreen} />

            <Stack.Screen name="City" getComponent={() => CityScreen} />
            <Stack.Screen name="Tip" getComponent={() => TipScreen} />
            <Stack.Screen
              name="TipEditor"
              getComponent={() => TipEditorScreen}
            />
            <Stack.Screen
              name="ExportList"
              getComponent={() => ExportListScreen}
            />
            <Stack.Screen name="Tonight" getComponent={() => TonightScreen} />
            <Stack.Screen
              name="RecentlyDeleted"
              getComponent={() => RecentlyDeletedScreen}
            />
            <Stack.Screen
              name="PrivacyNotice"
              getComponent={() => PrivacyNoticeScreen}
            />
            <Stack.Screen name="People" getComponent={() => PeopleScreen} />
            <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
            <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
            <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          </Stack.Navigator>
          <OpenQuestion />
        </SheetHost>
        <CurrentToast />
      </TapShield>
    </NavigationContainer>
  );
}
