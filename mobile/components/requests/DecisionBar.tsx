import { rejection, verdict, type RequestDetail } from '@lanyard/core/api/requests';
import { kindOf } from '@lanyard/core/rules/kinds';
import type { Decision } from '@lanyard/core/rules/statuses';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Inline, Stack } from '@/components/common/Layout';
import { Hindrance } from '@/components/common/TaskButton';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useHome } from '@/hooks/home';
import { useHasLargeText } from '@/hooks/layout';
import { useDecide } from '@/hooks/requests';
import { useHasSettled } from '@/hooks/settled';
import { useTask } from '@/hooks/task';
import { useIsOnline } from '@/stores/connection';
import { showToast } from '@/stores/toast';
import { PayDialog } from './PayDialog';

const OUTCOMES: Record<Decision, string> = { approve: 'Approved', reject: 'Rejected', pay: 'Marked paid' };

export function DecisionBar({
  request,
  onDecided,
}: {
  request: RequestDetail;
  onDecided: () => unknown;
}): ReactElement {
  const { id, version, actions, requesterName } = request;
  const { figure } = kindOf(request).summary(request, useHome().company.currency);
  const form = useCheckedForm(verdict.pick({ comment: true }), { comment: '' });
  const decide = useDecide(request);
  const isOnline = useIsOnline();
  const availability = { disabled: !isOnline, ignoresPresses: !useHasSettled(`${id} ${version}`) };
  const hasLargeText = useHasLargeText();
  const Buttons = hasLargeText ? Stack : Inline;
  const [pressed, setPressed] = useState<Decision>();

  async function send(decision: Decision, comment?: string | null): Promise<void> {
    await decide(decision, { version, comment });
    form.reset();
    showToast(`${OUTCOMES[decision]}: ${figure}`);
    await onDecided();
  }

  const task = useTask(async (decision: Decision) => {
    setPressed(decision);
    const { data, error } = (decision === 'reject' ? rejection : verdict).safeParse({
      ...form.getValues(),
      version,
    });
    if (data) await send(decision, data.comment);
    else form.setError('comment', { message: error.issues[0]?.message }, { shouldFocus: true });
  });
  const getButtonProps = (decision: Decision): Omit<ButtonProps, 'label'> => ({
    ...availability,
    busy: task.isBusy && pressed === decision,
    onPress: () => task.run(decision),
  });

  return (
    <Stack gap={8}>
      {actions.includes('reject') && (
        <TextField
          control={form.control}
          name="comment"
          label="Comment"
          icon="chatbubble-outline"
          placeholder="Needed to reject"
        />
      )}
      <Hindrance task={task} />
      <Buttons gap={8}>
        {actions.includes('reject') && <Button label="Reject" look="danger" {...getButtonProps('reject')} />}
        <Stack grow={!hasLargeText}>
          {actions.includes('approve') && (
            <Button label={`Approve ${figure}`} {...getButtonProps('approve')} />
          )}
          {actions.includes('pay') && (
            <Button label={`Mark ${figure} paid`} {...availability} onPress={() => setPressed('pay')} />
          )}
        </Stack>
      </Buttons>
      {actions.includes('reject') && (
        <DiscardGuard form={form} isSubmitting={task.isBusy || pressed === 'pay'} />
      )}
      {pressed === 'pay' && (
        <PayDialog
          figure={figure}
          payee={requesterName}
          onPay={(reference) => send('pay', reference)}
          onClose={() => setPressed(undefined)}
        />
      )}
    </Stack>
  );
}
