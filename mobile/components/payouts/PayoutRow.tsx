import type { Payout, WaitingPayout } from '@lanyard/core/api/payouts';
import { dayOf } from '@lanyard/core/rules/calendar';
import { kindOf } from '@lanyard/core/rules/kinds';
import { sayBank, sayDay } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row, type RowProps } from '@/components/common/Row';
import { TickRow } from '@/components/common/TickRow';
import { WarningLine } from '@/components/common/WarningLine';
import { useHome, useSayMoney } from '@/hooks/home';

function cautionAbout({ userId, paidAt, bankLast4, bankChanged }: Payout, payerId: string): string | null {
  if (paidAt) return null;
  if (userId === payerId) return 'Yours, so a colleague pays it';
  if (!bankLast4) return 'No bank account on file';
  return bankChanged ? 'Their account has since changed' : null;
}

/** The props that `WaitingRow` and `RunItemRow` share. */
function useRowProps(payout: Payout, warnings: string[] = []): RowProps {
  const sayMoney = useSayMoney();
  const caution = cautionAbout(payout, useHome().user.id) ?? warnings.join(', ');
  const { payeeName, amount, submittedAt, bankLast4 } = payout;
  const kindName = kindOf(payout).name;
  const date = sayDay(dayOf(submittedAt));
  const account = bankLast4 && sayBank(bankLast4);
  return {
    title: payeeName,
    figure: sayMoney(amount),
    columns: { For: kindName, Requested: date, 'Bank account': account ?? 'None' },
    narrowLines: [kindName, date, account && `To ${account}`],
    children: caution !== '' && <WarningLine text={caution} />,
  };
}

function useOpen({ targetType, id }: Payout): () => void {
  const screens = useScreens();
  return () => screens.navigate('Request', { targetType, id });
}

interface WaitingProps {
  payout: WaitingPayout;
  /** Null for one that cannot go in a run. */
  ticked: boolean | null;
  onChange: (ticked: boolean) => void;
}

export function WaitingRow({ payout, ticked, onChange }: WaitingProps): ReactElement {
  const rowProps = useRowProps(payout, payout.warnings);
  const action = (
    <IconButton
      icon="chevron-forward"
      label={`Open ${rowProps.figure} for ${rowProps.title}`}
      onPress={useOpen(payout)}
    />
  );
  return ticked === null ? (
    <Row {...rowProps} action={action} leading={<Icon name="lock-closed-outline" size={26} />} />
  ) : (
    <TickRow {...rowProps} action={action} ticked={ticked} onChange={onChange} />
  );
}

export function RunItemRow({ payout, onTakeOut }: { payout: Payout; onTakeOut?: () => void }): ReactElement {
  const rowProps = useRowProps(payout);
  const action = onTakeOut && (
    <IconButton
      icon="remove-circle-outline"
      label={`Take out ${rowProps.figure} for ${rowProps.title}`}
      onPress={onTakeOut}
    />
  );
  return <Row {...rowProps} action={action} onPress={useOpen(payout)} />;
}
