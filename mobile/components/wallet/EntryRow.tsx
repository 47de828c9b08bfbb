import type { WalletEntry } from '@lanyard/core/api/wallet';
import { dayOf } from '@lanyard/core/rules/calendar';
import { CATEGORY_NAMES } from '@lanyard/core/rules/claims';
import { sayBank } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { Row } from '@/components/common/Row';
import { StatusPill } from '@/components/requests/StatusPill';
import { useSayMoney } from '@/hooks/home';

export function EntryRow({
  entry: { id, type, status, amount, category, bankLast4, createdAt },
}: {
  entry: WalletEntry;
}): ReactElement {
  const screens = useScreens();
  const sayMoney = useSayMoney();
  const isCredit = type === 'credit';
  return (
    <Row
      leading={<DateBlock day={dayOf(createdAt)} />}
      title={isCredit ? 'Credit' : 'Withdrawal'}
      lines={[category && `${CATEGORY_NAMES[category]} claim`, bankLast4 && `To ${sayBank(bankLast4)}`]}
      figure={`${isCredit ? '+' : '−'}${sayMoney(amount)}`}
      trailing={status !== 'posted' && <StatusPill status={status} />}
      onPress={() => screens.navigate('Request', { targetType: isCredit ? 'claim' : 'withdrawal', id })}
    />
  );
}
