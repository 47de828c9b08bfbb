import { STATUS_NAMES, type Status } from '@lanyard/core/rules/statuses';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import type { Tone } from '@/theme/palette';

const LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create' },
  pending: { tone: 'pending', icon: 'time' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
  paid: { tone: 'good', icon: 'checkmark-done' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'ban' },
};

export function StatusPill({ status, paidAt }: { status: Status; paidAt?: string | null }): ReactElement {
  const shown = paidAt ? 'paid' : status;
  return <Pill label={STATUS_NAMES[shown]} {...LOOKS[shown]} />;
}
