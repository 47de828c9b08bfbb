import type { Wallet } from '@lanyard/core/api/wallet';
import { NO_BANK_ACCOUNT } from '@lanyard/core/rules/wallet';
import { sayBank } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Split } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { useSayMoney } from '@/hooks/home';

export function BalanceCard({ wallet: { available, pending, bankLast4 } }: { wallet: Wallet }): ReactElement {
  const sayMoney = useSayMoney();
  return (
    <Card>
      <Figure large label="Available balance" value={sayMoney(available)} />
      <Divider />
      <Split>
        <Figure label="With finance" value={sayMoney(pending)} />
        {bankLast4 !== null && <Figure label="Bank account" value={sayBank(bankLast4)} />}
      </Split>
      {bankLast4 === null && <Notice tone="pending" message={NO_BANK_ACCOUNT.message} />}
    </Card>
  );
}
