import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { OverlayScope } from '@/components/common/Overlay';
import { Page } from '@/components/common/Page';
import { SafeScreen } from '@/components/common/SafeScreen';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { HomeContext } from '@/hooks/home';
import { useAnswer } from '@/hooks/server';
import { beginSession, useSession } from '@/stores/session';
import { CodeScreen } from './auth/CodeScreen';
import { SignInScreen } from './auth/SignInScreen';
import { Navigator } from './navigation/Navigator';

/** Chooses between signing in, the code and the app. Under the lock the app stays mounted, with its forms. */
export function Gate(): ReactElement {
  const { phase, userId, challenge } = useSession();
  const [admitted, setAdmitted] = useState<string | null>(null);
  const isLocked = phase === 'locked';
  if (!isLocked && admitted !== userId) setAdmitted(userId);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  if (!userId) return challenge ? <CodeScreen /> : <SignInScreen />;
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.visible}>
        <OverlayScope isVisible={!isLocked}>{admitted === userId && <SignedIn key={userId} />}</OverlayScope>
      </View>
      {isLocked && <CodeScreen />}
    </>
  );
}

function SignedIn(): ReactElement {
  const home = useAnswer('getHome', {});
  const serverUserId = home.data?.user.id;
  useEffect(() => {
    // Browser tabs share the session cookie, so a sign-in in another tab changes this tab's user.
    const { userId, token } = useSession.getState();
    if (userId && serverUserId && serverUserId !== userId) void beginSession(serverUserId, token);
  }, [serverUserId]);

  if (!home.data) {
    return (
      <SafeScreen>
        <Page source={home} footer={home.refusal && <SignOutButton look="link" />} />
      </SafeScreen>
    );
  }
  return (
    <HomeContext value={{ ...home, data: home.data }}>
      <Navigator />
    </HomeContext>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: Platform.select<ViewStyle>({
    // On iOS, `display: 'none'` destroys the native views, including the navigation stack's controllers.
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
