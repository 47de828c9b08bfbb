import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/common/Page';
import { SafeScreen } from '@/components/common/SafeScreen';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { HomeContext } from '@/hooks/home';
import { useAnswer } from '@/hooks/server';
import { useSession } from '@/stores/session';
import { CodeScreen } from './auth/CodeScreen';
import { SignInScreen } from './auth/SignInScreen';
import { Navigator } from './navigation/Navigator';

/** Chooses between signing in, the code and the app. Under the lock the app stays mounted, with its forms. */
export function Gate(): ReactElement {
  const { phase, userId, challenge } = useSession();
  const [admitted, setAdmitted] = useState<string | null>(null);
  if (phase !== 'locked' && admitted !== userId) setAdmitted(userId);

  if (!userId) return challenge ? <CodeScreen /> : <SignInScreen />;
  return (
    <>
      <View style={phase === 'locked' ? styles.covered : styles.shown}>
        {admitted === userId && <SignedIn key={userId} />}
      </View>
      {phase === 'locked' && <CodeScreen />}
    </>
  );
}

function SignedIn(): ReactElement {
  const home = useAnswer('getHome', {});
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

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: 'none' } });
