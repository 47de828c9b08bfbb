import { CODE_LENGTH } from '@lanyard/core/rules/sign-in';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { DeferredLockedDraftScreen } from '@/app/navigation/DeferredScreens';
import { CodeForm } from '@/components/auth/CodeForm';
import { Button } from '@/components/common/Button';
import { Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { requestCode } from '@/hooks/sign-in';
import { useTask } from '@/hooks/task';
import { useIsOnline } from '@/stores/connection';
import { awaitCode, useSession } from '@/stores/session';

export function CodeScreen(): ReactElement {
  const { challenge, phase } = useSession();
  const isOnline = useIsOnline();
  const [isDrafting, setDrafting] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Back must not reach the covered app, where it would close an open form.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDrafting) setDrafting(false);
      else if (phase === 'locked') BackHandler.exitApp();
      else awaitCode(null);
      return true;
    });
    return () => back.remove();
  }, [isDrafting, phase]);

  if (isDrafting) return <DeferredLockedDraftScreen onClose={() => setDrafting(false)} />;
  return (
    <SafeScreen>
      <Page>
        <Stack gap={12} style={styles.column}>
          <Well icon="chatbubble-ellipses" size={52} />
          <Text variant="title" role="heading" aria-level={1}>
            Confirm it is you
          </Text>
          <Text ink="muted">
            {challenge
              ? `Enter the ${CODE_LENGTH}-digit code that we sent to ${challenge.maskedPhone.replace(' ', '\u00A0')}.`
              : 'Lanyard has been away for a while, so it needs a new code.'}
          </Text>
          {challenge ? <CodeForm {...challenge} /> : <FirstCode />}
          {phase === 'locked' && !isOnline && (
            <Button
              look="plain"
              icon="receipt-outline"
              label="Start a claim draft"
              onPress={() => setDrafting(true)}
            />
          )}
          {phase === 'locked' ? (
            <SignOutButton look="link" />
          ) : (
            <Button look="link" label="Use another account" onPress={() => awaitCode(null)} />
          )}
        </Stack>
      </Page>
    </SafeScreen>
  );
}

/** Asks for the code by itself, as soon as there is a signal. */
function FirstCode(): ReactElement {
  const task = useTask(requestCode);
  const isOnline = useIsOnline();
  const send = useEffectEvent(task.run);
  useEffect(() => {
    if (isOnline) void send();
  }, [isOnline]);
  return (
    <TaskButton
      task={task}
      label="Send a code"
      whenOffline="You are offline. A code will be sent once the signal is back."
    />
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingTop: 24 },
});
