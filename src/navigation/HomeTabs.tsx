import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useRecoveryNews } from '@/hooks/recovery/useRecovery';
import { useInterruptedDraft } from '@/hooks/editor/useDrafts';
import { HostContext } from '@/hooks/useCore';
import { MapScreen } from '@/screens/map/MapScreen';
import { InterruptedForm } from '@/screens/places/InterruptedForm';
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

function News() {
  useInterruptedDraft();
  useRecoveryNews();
  return (
    <>
      <SyncSheets />
      <InterruptedForm />
    </>
  );
}

/** The navigators mount while the journal opens, and their screens once it has. */
function OnceOpen({ children }: { children: ReactNode }) {
  return useContext(HostContext) && children;
}

const tabLayout = ({ children }: { children: ReactNode }) =>
  focusedOnly({ children: <OnceOpen>{children}</OnceOpen> });

export function HomeTabs() {
  return (
    <>
      <Tabs.Navigator
        tabBar={tabBar}
        screenLayout={tabLayout}
        screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Journal" component={later('Journal')} />
        <Tabs.Screen name="Places" component={later('Places')} />
        <Tabs.Screen name="Tags" component={later('Tags')} />
        <Tabs.Screen name="Settings" component={later('Settings')} />
      </Tabs.Navigator>
      <OnceOpen>
        <News />
      </OnceOpen>
    </>
  );
}
