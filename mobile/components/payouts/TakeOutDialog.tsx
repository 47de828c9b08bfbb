import type { PaymentRun, Payout } from '@lanyard/core/api/payouts';
import { totalOf } from '@lanyard/core/rules/payouts';
import type { ReactElement } from 'react';
import { Confirm } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { useSayMoney } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

interface Props {
  run: PaymentRun;
  /** One item, or all of them, which cancels the run. */
  payouts: Payout[];
  onClose: () => void;
}

export function TakeOutDialog({ run, payouts, onClose }: Props): ReactElement {
  const write = useWrite('takeOutOfPaymentRun');
  const sayMoney = useSayMoney();
  const figure = sayMoney(totalOf(payouts));
  const [only] = payouts.length < run.count ? payouts : [];

  async function takeOut(): Promise<void> {
    await write({ params: { id: run.id }, body: { requestIds: payouts.map(({ id }) => id) } });
    showToast(`${figure} is waiting again`);
  }

  return (
    <Confirm
      title={only ? `Take out ${figure} for ${only.payeeName}?` : `Cancel this run of ${figure}?`}
      message={`${only ? 'It' : 'Everything in it'} goes back to “To pay”.`}
      confirm={only ? 'Take out' : 'Cancel run'}
      cancel="Keep"
      danger
      onConfirm={takeOut}
      onClose={onClose}
    >
      {run.exportedAt !== null && (
        <Notice
          tone="pending"
          message="This run has been exported. Go on only if the bank has not sent this money."
        />
      )}
    </Confirm>
  );
}
