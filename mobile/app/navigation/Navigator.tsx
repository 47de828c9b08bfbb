import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@lanyard/core/rules/addresses';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type LinkingOptions,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdminSettingsScreen } from '@/app/admin/AdminSettingsScreen';
import { CrashGuard } from '@/components/common/CrashGuard';
import { Stack } from '@/components/common/Layout';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TopBar } from '@/components/common/TopBar';
import { useHome } from '@/hooks/home';
import { useIsWide } from '@/hooks/layout';
import { usePushMessages } from '@/hooks/push';
import { refreshStale } from '@/services/cache';
import { usePalette } from '@/theme';
import { navigationTheme } from '@/theme/libraries';
import { ADMIN_SETTINGS, FEATURE_SCREENS, mayOpen } from './features';
import type { Screen, ScreenName, StackParams } from './screens';
import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<StackParams>();

export const SCREENS = Object.entries({
  ...FEATURE_SCREENS,
  AdminSettings: { ...ADMIN_SETTINGS, component: AdminSettingsScreen },
}) as [ScreenName, Screen][];

const LINKING: LinkingOptions<StackParams> = {
  prefixes: [`${APP_SCHEME}://`],
  filter: (url) => !url.includes(SIGN_IN_RETURN_PATH),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Requests: 'requests', Profile: 'profile' } },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};

export function Navigator(): ReactElement {
  const { user } = useHome();
  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme(usePalette())}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Lanyard` }}
      onStateChange={refreshStale}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <Shell route={state.routes[state.index]}>{children}</Shell>}
      >
        <Root.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.filter(([, screen]) => mayOpen(user, screen)).map(([name, { title, component }]) => (
          <Root.Screen
            key={name}
            name={name}
            component={component}
            options={{ title }}
            layout={({ navigation, children }) => (
              <SafeScreen>
                <TopBar title={title} onBack={navigation.goBack} />
                <CrashGuard onLeave={navigation.goBack}>{children}</CrashGuard>
              </SafeScreen>
            )}
          />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}

function Shell({ route, children }: { route?: Route<string>; children: ReactNode }): ReactElement {
  usePushMessages();
  const current = route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route?.name;
  return (
    <View style={styles.shell}>
      {useIsWide() && <SideRail current={current} />}
      <Stack grow gap={0}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' } });
