import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useRecoveryNews } from '@/hooks/recovery/useRecovery';
import { useInterruptedDraft } from '@/hooks/editor/useDrafts';
import { MapScreen } from '@/screens/map/MapScreen';
import { SyncSheets } from '@/screens/sync/SyncSheets';
import type { TabRoutes } from '@/types/routes';
import { focusedOnly } from './FocusedOnly';
import { later } from './later';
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
        <Tabs.Screen name="Journal" component={later('Journal')} />
        <Tabs.Screen name="Places" component={later('Places')} />
        <Tabs.Screen name="Tags" component={later('Tags')} />
        <Tabs.Screen name="Settings" component={later('Settings')} />
      </Tabs.Navigator>
      <SyncSheets />
    </>
  );
}
