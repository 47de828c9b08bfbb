import { smsCode } from '@lanyard/core/api/auth';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Stack } from '@/components/common/Layout';
import { TaskButton } from '@/components/common/TaskButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { confirmCode, requestCode } from '@/hooks/sign-in';
import { useTask } from '@/hooks/task';
import { useTicking } from '@/hooks/ticking';
import { FONTS } from '@/theme/type';
import { refusalOf } from '@/utils/refusals';

const codeForm = z.object({ code: smsCode });

export function CodeForm({
  challengeId,
  resendDeadline,
}: {
  challengeId: string;
  resendDeadline: number;
}): ReactElement {
  const form = useCheckedForm(codeForm, { code: '' });
  const confirm = useSubmit(form, ({ code }) =>
    confirmCode(challengeId, code).catch((error: unknown) => {
      // Emptied, so that a tap on Confirm cannot spend a second try on the same digits.
      if (refusalOf(error).code === 'wrong_code') form.setValue('code', '');
      throw error;
    }),
  );

  return (
    <Stack gap={12}>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.digits}
        onChangeText={(typed) => smsCode.safeParse(typed).success && confirm.run()}
        onSubmitEditing={() => confirm.run()}
      />
      <SubmitButton
        control={form.control}
        task={confirm}
        label="Confirm"
        whenOffline="You are offline. The code can be checked once the signal is back."
      />
      <Resend deadline={resendDeadline} />
    </Stack>
  );
}

function Resend({ deadline }: { deadline: number }): ReactElement {
  const seconds = useTicking((now) => Math.max(0, Math.ceil((deadline - now) / 1000)));
  const task = useTask(requestCode);
  return (
    <TaskButton
      task={task}
      look="link"
      label={seconds ? `Resend in ${seconds} s` : 'Resend'}
      disabled={seconds > 0}
      whenOffline={null}
    />
  );
}

const styles = StyleSheet.create({ digits: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: 8 } });
