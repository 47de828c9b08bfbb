import type { RequestDetail } from '@lanyard/core/api/requests';
import { kindOf } from '@lanyard/core/rules/kinds';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { useHome } from '@/hooks/home';
import { useTakeBack } from '@/hooks/requests';
import { showToast } from '@/stores/toast';

const WORDS = {
  draft: {
    effect: 'goes back to your drafts, where you can change it and submit it again',
    confirm: 'Withdraw',
    done: 'Moved to your drafts',
  },
  cancelled: {
    effect: 'will be cancelled. To have it after all, you would send a new request',
    confirm: 'Cancel it',
    done: 'Cancelled',
  },
};

export function TakeBackButton({ request }: { request: RequestDetail }): ReactElement | null {
  const { takeBack, summary } = kindOf(request);
  const { title, when, figure } = summary(request, useHome().company.currency);
  const send = useTakeBack(request);
  const [isAsking, setAsking] = useState(false);
  if (!takeBack) return null;

  const { effect, confirm, done } = WORDS[takeBack.to];
  return (
    <>
      <Button look="plain" icon="arrow-undo-outline" label={takeBack.label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={`${takeBack.label}?`}
          message={`${title} (${when}, ${figure}) ${effect}.`}
          confirm={confirm}
          cancel="Keep it"
          danger={takeBack.to === 'cancelled'}
          onConfirm={() => send().then(() => showToast(done))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
