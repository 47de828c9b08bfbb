import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { HomeScreen } from '@/app/tabs/HomeScreen';
import { ProfileScreen } from '@/app/tabs/ProfileScreen';
import { RequestsScreen } from '@/app/tabs/RequestsScreen';
import { CrashGuard } from '@/components/common/CrashGuard';
import { SafeScreen } from '@/components/common/SafeScreen';
import { useIsWide } from '@/hooks/layout';
import { NotchedBar } from './NotchedBar';
import type { TabParams } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        // In a browser, a tab that is only drawn behind another would still take the keyboard's focus.
        const isHidden = Platform.OS === 'web' && routes[index]?.key !== route.key;
        return { headerShown: false, sceneStyle: isHidden && { display: 'none' } };
      }}
      tabBar={(props) => !isWide && <NotchedBar {...props} />}
      screenLayout={({ children }) => (
        <SafeScreen aboveTabs>
          <CrashGuard>{children}</CrashGuard>
        </SafeScreen>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
