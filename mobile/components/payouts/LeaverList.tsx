import type { Leaver } from '@lanyard/core/api/payouts';
import { checkFinalWithdrawal } from '@lanyard/core/rules/payouts';
import { sayBank } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Avatar } from '@/components/common/Avatar';
import { Confirm } from '@/components/common/Dialog';
import { ListPage } from '@/components/common/ListPage';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { useSayMoney } from '@/hooks/home';
import { useLeaversOwed } from '@/hooks/payouts';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

export function LeaverList(): ReactElement {
  const sayMoney = useSayMoney();
  const source = useLeaversOwed();
  const [chosen, setChosen] = useState<Leaver | null>(null);

  function row(leaver: Leaver): ReactElement {
    const refusal = checkFinalWithdrawal(leaver);
    return (
      <Row
        leading={<Avatar name={leaver.displayName} />}
        title={leaver.displayName}
        lines={
          leaver.bankLast4
            ? [`To ${sayBank(leaver.bankLast4)}`]
            : ['No bank account on file', 'An administrator can add it']
        }
        figure={sayMoney(leaver.available)}
        onPress={refusal ? undefined : () => setChosen(leaver)}
      />
    );
  }

  return (
    <>
      <ListPage
        width="full"
        source={source}
        keyOf={({ id }) => id}
        row={row}
        header={
          source.items.length > 0 && (
            <Notice
              tone="neutral"
              message="These people left with money in their wallets. Choose one to raise their final withdrawal."
            />
          )
        }
        empty={{
          icon: 'exit-outline',
          title: 'No leaver is owed money',
          hint: 'Anyone who is deactivated with money in their wallet shows here.',
        }}
      />
      {chosen && <FinalWithdrawal leaver={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function FinalWithdrawal({ leaver, onClose }: { leaver: Leaver; onClose: () => void }): ReactElement {
  const screens = useScreens();
  const sayMoney = useSayMoney();
  const write = useWrite('raiseFinalWithdrawal');

  async function raise(): Promise<void> {
    const { amount } = await write({ params: { id: leaver.id } });
    showToast(`${sayMoney(amount)} is ready to pay`, {
      label: 'Show',
      onPress: () => screens.navigate('Payouts', { tab: 'waiting' }),
    });
  }

  return (
    <Confirm
      title={`Withdraw ${sayMoney(leaver.available)} for ${leaver.displayName}?`}
      message="This is all that is left in their wallet. It then waits to be paid like any other withdrawal."
      confirm="Withdraw"
      onConfirm={raise}
      onClose={onClose}
    />
  );
}
