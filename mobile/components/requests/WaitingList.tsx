import type { InboxRow } from '@lanyard/core/api/requests';
import { sayRequest } from '@lanyard/core/rules/inbox';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { TickRow } from '@/components/common/TickRow';
import { useInbox, type InboxFilter } from '@/hooks/approvals';
import { useBatch, type Batch, type BatchOutcome } from '@/hooks/batch';
import { useToday } from '@/hooks/home';
import { InboxLine } from './InboxLine';

/** The inbox. A tap opens a request or, while several are being chosen, ticks it. */
export function WaitingList({ filter, top }: { filter: InboxFilter; top: ReactNode }): ReactElement {
  const screens = useScreens();
  const today = useToday();
  const inbox = useInbox(filter);
  const batch = useBatch(inbox.items);

  const open = ({ targetType, targetId }: InboxRow): void =>
    screens.navigate('Request', { targetType, id: targetId, inbox: filter });
  return (
    <>
      <ListPage
        source={batch.isChoosing ? { ...inbox, items: batch.candidates } : inbox}
        keyOf={({ targetId }) => targetId}
        row={(row) =>
          batch.isChoosing ? (
            <InboxLine row={row} today={today} ticked={batch.has(row)} onPress={() => batch.toggle(row)} />
          ) : (
            <InboxLine row={row} today={today} onPress={() => open(row)} />
          )
        }
        top={batch.isChoosing ? <TickAll batch={batch} /> : top}
        footer={(batch.isChoosing || batch.candidates.length > 1) && <BatchButtons batch={batch} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: filter === 'all' ? 'Nothing to decide' : 'Nothing of this kind to decide',
          hint: 'Requests that wait for you show here.',
        }}
      />
      {batch.outcome && <Skipped {...batch.outcome} onClose={batch.dismiss} />}
    </>
  );
}

/** A request with a warning is left for a tick of its own. */
function TickAll({ batch }: { batch: Batch }): ReactElement | null {
  const clear = batch.candidates.filter(({ warnings }) => warnings.length === 0);
  if (clear.length === 0) return null;
  return (
    <TickRow
      title={clear.length === batch.candidates.length ? 'Tick all' : 'Tick all with no warning'}
      ticked={clear.every(batch.has)}
      onChange={(ticked) => batch.set(clear, ticked)}
    />
  );
}

function BatchButtons({ batch }: { batch: Batch }): ReactElement {
  if (!batch.isChoosing) {
    return <Button look="plain" icon="checkbox-outline" label="Approve several" onPress={batch.start} />;
  }
  return (
    <TaskButton
      task={batch.approve}
      label={batch.size > 0 ? `Approve ${batch.size}` : 'Approve'}
      disabled={batch.size === 0}
      beside={<Button look="plain" label="Cancel" disabled={batch.approve.isBusy} onPress={batch.stop} />}
    />
  );
}

function Skipped({ approvedCount, skipped, onClose }: BatchOutcome & { onClose: () => void }): ReactElement {
  return (
    <Dialog
      title={`${sayCount(approvedCount, 'request')} approved, ${skipped.length} skipped`}
      onClose={onClose}
    >
      {skipped.map(({ row, message }) => (
        <Stack key={row.targetId} gap={2}>
          <Text variant="strong">{sayRequest(row)}</Text>
          <Text ink="muted">{message}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}
