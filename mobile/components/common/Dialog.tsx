import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTask } from '@/hooks/task';
import { themed } from '@/theme';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { TaskButton } from './TaskButton';
import { Text } from './Text';

const MAX_WIDTH = 440;

interface DialogProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  onClose,
  footer,
  children,
}: DialogProps & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_WIDTH);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.dialog, { width }]}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ?? <Button label="Close" look="plain" onPress={onClose} />}
      </View>
    </Overlay>
  );
}

interface ConfirmProps extends DialogProps {
  message: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
  worksOffline?: boolean;
  /** The dialog closes when this has succeeded, and shows the refusal when it has not. */
  onConfirm: () => unknown;
}

export function Confirm({
  message,
  confirm,
  cancel = 'Cancel',
  danger,
  worksOffline,
  onConfirm,
  children,
  ...dialog
}: ConfirmProps): ReactElement {
  const task = useTask(async () => {
    await onConfirm();
    dialog.onClose();
  });
  const buttons = (
    <TaskButton
      task={task}
      label={confirm}
      look={danger ? 'danger' : 'main'}
      whenOffline={worksOffline ? null : undefined}
      beside={<Button label={cancel} look="plain" onPress={dialog.onClose} />}
    />
  );
  return (
    <Dialog {...dialog} footer={buttons}>
      <Text>{message}</Text>
      {children}
    </Dialog>
  );
}

const useStyles = themed(({ card, border }) => ({
  dialog: {
    flexShrink: 1,
    padding: 20,
    gap: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  content: { gap: 12 },
}));
