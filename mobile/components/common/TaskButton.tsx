import type { ReactElement, ReactNode } from 'react';
import type { Task } from '@/hooks/task';
import { useIsOnline } from '@/stores/connection';
import { Button, type ButtonProps } from './Button';
import { ButtonRow, Stack } from './Layout';
import { Notice } from './Notice';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  task: Task;
  /** Says why the button is off while there is no signal. Null for work that needs none. */
  whenOffline?: string | null;
  /** A second button, which stands before this one. */
  beside?: ReactNode;
}

/** A button that sends something, under the reason why it failed or cannot be used. */
export function TaskButton({ task, whenOffline, beside, disabled, ...button }: Props): ReactElement {
  const isBlocked = !useIsOnline() && whenOffline !== null;
  return (
    <Stack gap={8}>
      <Hindrance task={task} whenOffline={whenOffline} />
      <ButtonRow>
        {beside}
        <Button {...button} onPress={task.run} busy={task.isBusy} disabled={disabled || isBlocked} />
      </ButtonRow>
    </Stack>
  );
}

export function Hindrance({
  task,
  whenOffline = 'You are offline. This can be sent once the signal is back.',
}: { task: Pick<Task, 'refusal'> } & Pick<Props, 'whenOffline'>): ReactElement | null {
  if (!useIsOnline() && whenOffline)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={whenOffline} />;
  return task.refusal && <Notice message={task.refusal.message} />;
}
