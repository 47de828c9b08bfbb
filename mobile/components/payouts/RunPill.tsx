import type { PaymentRun } from '@lanyard/core/api/payouts';
import type { ReactElement } from 'react';
import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/requests/StatusPill';

export function RunPill({ run: { status, exportedAt } }: { run: PaymentRun }): ReactElement {
  if (status !== 'open') return <StatusPill status={status} />;
  return <Pill tone="pending" icon="time" label={exportedAt ? 'Exported' : 'To export'} />;
}
