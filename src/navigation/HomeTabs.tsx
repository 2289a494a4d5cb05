import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useRecoveryNews } from '@/hooks/recovery/useRecovery';
import { useInterruptedDraft } from '@/hooks/editor/useDrafts';
import { JournalScreen } from '@/screens/entries/JournalScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncSheets } from '@/screens/sync/SyncSheets';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import type { TabRoutes } from '@/types/routes';
import { focusedOnly } from './FocusedOnly';
import { TabsAhead } from './TabsAhead';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => (
  <>
    <BottomTabs {...props} />
    <TabsAhead navigation={props.navigation} />
  </>
);

export function HomeTabs() {
  useInterruptedDraft();
  useRecoveryNews();
  return (
    <>
      <Tabs.Navigator
        tabBar={tabBar}
        screenLayout={focusedOnly}
        screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Journal" getComponent={() => JournalScreen} />
        <Tabs.Screen name="Places" getComponent={() => PlacesScreen} />
        <Tabs.Screen name="Tags" getComponent={() => TagsScreen} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
      <SyncSheets />
    </>
  );
}
