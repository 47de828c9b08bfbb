import type { Payout, PayoutList } from '@lanyard/core/api/payouts';
import { checkJoinsRun, MOST_IN_A_RUN, totalOf } from '@lanyard/core/rules/payouts';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { ListPage } from '@/components/common/ListPage';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { useHome, useSayMoney } from '@/hooks/home';
import { useWaitingPayouts } from '@/hooks/payouts';
import { useWrite } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { WaitingRow } from './PayoutRow';

export function WaitingList(): ReactElement {
  const screens = useScreens();
  const { user } = useHome();
  const source = useWaitingPayouts();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const chosen = source.items.filter(({ id }) => ticks[id]);
  const payable = source.data?.payable;
  const count = payable?.count ?? 0;
  const label = useStartLabel(chosen, count);

  const startRun = useWrite('startPaymentRun');
  const start = useTask(async () => {
    const run = await startRun({
      body: { requestIds: chosen.length > 0 ? chosen.map(({ id }) => id) : undefined },
    });
    setTicks({});
    screens.navigate('PaymentRun', { id: run.id });
  });

  return (
    <ListPage
      width="full"
      source={source}
      keyOf={({ id }) => id}
      row={(payout) => (
        <WaitingRow
          payout={payout}
          ticked={checkJoinsRun(payout, user.id) ? null : !!ticks[payout.id]}
          onChange={(ticked) => setTicks((others) => ({ ...others, [payout.id]: ticked }))}
        />
      )}
      header={payable && count > 0 && <Payable {...payable} />}
      empty={{
        icon: 'cash-outline',
        title: 'Nothing to pay',
        hint: 'Withdrawals and approved medical amounts wait here until a payment run takes them.',
      }}
      footer={
        (count > 0 || start.refusal) && <TaskButton task={start} label={label} disabled={count === 0} />
      }
    />
  );
}

function useStartLabel(chosen: Payout[], payableCount: number): string {
  const sayMoney = useSayMoney();
  if (chosen.length > 0) return `Start a run of ${sayMoney(totalOf(chosen))}`;
  if (payableCount > MOST_IN_A_RUN) return `Start a run with the first ${MOST_IN_A_RUN}`;
  return payableCount > 1 ? `Start a run with all ${payableCount}` : 'Start a run';
}

function Payable({ count, total }: PayoutList['payable']): ReactElement {
  const sayMoney = useSayMoney();
  return (
    <Card>
      <Figure large label={`${sayCount(count, 'payout')} ready`} value={sayMoney(total)} />
      <Text ink="muted">Tick the ones for the next payment run, or tick none to take them all.</Text>
    </Card>
  );
}
