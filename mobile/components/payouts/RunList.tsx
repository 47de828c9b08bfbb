import { dayOf } from '@lanyard/core/rules/calendar';
import { runName } from '@lanyard/core/rules/payouts';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { ListPage } from '@/components/common/ListPage';
import { Row } from '@/components/common/Row';
import { useSayMoney } from '@/hooks/home';
import { usePaymentRuns } from '@/hooks/payouts';
import { RunPill } from './RunPill';

export function RunList(): ReactElement {
  const screens = useScreens();
  const sayMoney = useSayMoney();
  return (
    <ListPage
      width="full"
      source={usePaymentRuns()}
      keyOf={({ id }) => id}
      row={(run) => (
        <Row
          leading={<DateBlock day={dayOf(run.createdAt)} />}
          title={runName(run)}
          columns={{
            Payouts: String(run.count),
            'Started by': run.createdByName,
            Reference: run.reference ?? 'None',
          }}
          narrowLines={[
            run.count > 0 && sayCount(run.count, 'payout'),
            run.reference !== runName(run) && run.reference,
          ]}
          figure={run.count > 0 ? sayMoney(run.total) : undefined}
          trailing={<RunPill run={run} />}
          onPress={() => screens.navigate('PaymentRun', { id: run.id })}
        />
      )}
      empty={{
        icon: 'albums-outline',
        title: 'No payment runs yet',
        hint: 'A run gathers payouts into one file for the bank, and pays them under one reference.',
        action: {
          label: 'Choose payouts',
          look: 'plain',
          onPress: () => screens.navigate('Payouts', { tab: 'waiting' }),
        },
      }}
    />
  );
}
