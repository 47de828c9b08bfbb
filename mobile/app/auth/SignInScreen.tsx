import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Hill } from '@/components/auth/Hill';
import { Mark } from '@/components/auth/Mark';
import { Card } from '@/components/common/Card';
import { Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { useIsCramped } from '@/hooks/layout';
import { useSignIn } from '@/hooks/sign-in';
import { useSession } from '@/stores/session';
import { usePalette } from '@/theme';
import { GUTTER } from '@/theme/metrics';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const isCramped = useIsCramped();
  const notice = useSession((session) => session.notice);
  return (
    <SafeScreen>
      <Hill />
      <ScrollView contentContainerStyle={styles.page}>
        <Stack style={styles.wordmark}>
          <Mark size={84} color={usePalette().brand} />
          <Text variant="clock" role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
            Lanyard
          </Text>
          <Text variant="capitals" ink="muted" centred style={styles.company}>
            {signIn.companyName ?? 'The staff app'}
          </Text>
        </Stack>
        <Card>
          {notice !== null && !signIn.refusal && <Notice message={notice} />}
          <TaskButton
            task={signIn}
            icon={isCramped ? undefined : 'logo-microsoft'}
            label="Sign in with work account"
            whenOffline="You are offline. Signing in needs a signal."
          />
          <Text variant="caption" ink="muted" centred>
            For help, ask your administrator or IT support.
          </Text>
        </Card>
      </ScrollView>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    justifyContent: 'center',
    gap: 48,
    padding: GUTTER,
    paddingBottom: 140,
  },
  wordmark: { alignItems: 'center' },
  company: { letterSpacing: 2 },
});
