import { APP_SCHEME } from '@lanyard/core/rules/addresses';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useIsFocused,
  type LinkingOptions,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashGuard } from '@/components/common/CrashGuard';
import { Stack } from '@/components/common/Layout';
import { OverlayScope } from '@/components/common/Overlay';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TopBar } from '@/components/common/TopBar';
import { useHome } from '@/hooks/home';
import { useIsWide } from '@/hooks/layout';
import { usePushMessages } from '@/hooks/push';
import { refreshStale } from '@/services/cache';
import { getPendingDeepLink, subscribeToDeepLinks } from '@/services/deep-links';
import { device } from '@/services/device';
import { usePalette } from '@/theme';
import { navigationTheme } from '@/theme/libraries';
import { DeferredFeatureScreen } from './DeferredScreens';
import { ADMIN_SETTINGS, FEATURE_SCREENS, mayOpen } from './features';
import type { FeatureScreenName, Screen, StackParams } from './screens';
import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<StackParams>();

export const SCREENS = Object.entries({
  ...FEATURE_SCREENS,
  AdminSettings: ADMIN_SETTINGS,
}) as [FeatureScreenName, Screen][];

const LINKING: Omit<LinkingOptions<StackParams>, 'prefixes'> = {
  getInitialURL: getPendingDeepLink,
  subscribe: subscribeToDeepLinks,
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
      linking={{ ...LINKING, prefixes: [`${APP_SCHEME}://`, device().apiUrl] }}
      theme={navigationTheme(usePalette())}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Lanyard` }}
      onStateChange={refreshStale}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <Shell route={state.routes[state.index]}>{children}</Shell>}
      >
        <Root.Screen
          name="Tabs"
          component={TabNavigator}
          layout={({ children }) => <ScreenOverlayScope>{children}</ScreenOverlayScope>}
        />
        {SCREENS.filter(([, screen]) => mayOpen(user, screen)).map(([name, { title }]) => (
          <Root.Screen
            key={name}
            name={name}
            component={DeferredFeatureScreen}
            options={{ title }}
            layout={({ navigation, children }) => (
              <SafeScreen>
                <TopBar title={title} onBack={navigation.goBack} />
                <CrashGuard onLeave={navigation.goBack}>
                  <ScreenOverlayScope>{children}</ScreenOverlayScope>
                </CrashGuard>
              </SafeScreen>
            )}
          />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}

function ScreenOverlayScope({ children }: { children: ReactNode }): ReactElement {
  return <OverlayScope isVisible={useIsFocused()}>{children}</OverlayScope>;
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
