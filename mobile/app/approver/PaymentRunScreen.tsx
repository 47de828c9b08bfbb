import type { Payout } from '@lanyard/core/api/payouts';
import { checkTakeOut } from '@lanyard/core/rules/payouts';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { SpacedRow } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Heading } from '@/components/common/Section';
import { RunItemRow } from '@/components/payouts/PayoutRow';
import { RunActions } from '@/components/payouts/RunActions';
import { RunSummary } from '@/components/payouts/RunSummary';
import { TakeOutDialog } from '@/components/payouts/TakeOutDialog';
import { useHome } from '@/hooks/home';
import { usePaymentRun } from '@/hooks/payouts';

export function PaymentRunScreen({ route: { params } }: ScreenProps<'PaymentRun'>): ReactElement {
  const { user } = useHome();
  const source = usePaymentRun(params.id);
  const [leaving, setLeaving] = useState<Payout[] | null>(null);
  const run = source.data;
  const isOpen = run?.status === 'open';
  const mayTakeOut = (payout: Payout): boolean => isOpen && !checkTakeOut(payout, user.id);

  const header = run && (
    <>
      <RunSummary run={run} />
      {run.count > 0 && (
        <SpacedRow>
          <Heading>{sayCount(run.count, 'payout')}</Heading>
          {run.items.every(mayTakeOut) && (
            <Button look="link" label="Cancel run" onPress={() => setLeaving(run.items)} />
          )}
        </SpacedRow>
      )}
    </>
  );

  return (
    <>
      <ListPage
        width="full"
        source={source}
        keyOf={({ id }) => id}
        row={(payout) => (
          <RunItemRow
            payout={payout}
            onTakeOut={mayTakeOut(payout) ? () => setLeaving([payout]) : undefined}
          />
        )}
        header={header}
        empty={{
          icon: 'ban-outline',
          title: 'This run paid nothing',
          hint: 'Everything in it was taken out.',
        }}
        footer={isOpen && <RunActions run={run} />}
      />
      {run && leaving && <TakeOutDialog run={run} payouts={leaving} onClose={() => setLeaving(null)} />}
    </>
  );
}
