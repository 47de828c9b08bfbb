import type { Payout } from '@lanyard/core/api/payouts';
import { dayOf } from '@lanyard/core/rules/calendar';
import { kindOf } from '@lanyard/core/rules/kinds';
import { sayBank, sayDay } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Inline, Stack } from '@/components/common/Layout';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TickRow } from '@/components/common/TickRow';
import { useHome, useSayMoney } from '@/hooks/home';
import { useIsWide } from '@/hooks/layout';

function cautionAbout({ userId, paidAt, bankLast4, bankChanged }: Payout, payerId: string): string | null {
  if (paidAt) return null;
  if (userId === payerId) return 'Yours, so a colleague pays it';
  if (!bankLast4) return 'No bank account on file';
  return bankChanged ? 'Their account has since changed' : null;
}

/** What both rows show. Where there is room, the facts share one line. */
function useContent(payout: Payout): { title: string; figure: string; lines: string[]; children: ReactNode } {
  const isWide = useIsWide();
  const sayMoney = useSayMoney();
  const caution = cautionAbout(payout, useHome().user.id);
  const { payeeName, amount, submittedAt, bankLast4 } = payout;
  const facts = [
    kindOf(payout).name,
    sayDay(dayOf(submittedAt)),
    ...(bankLast4 ? [`To ${sayBank(bankLast4)}`] : []),
  ];
  return {
    title: payeeName,
    figure: sayMoney(amount),
    lines: isWide ? [facts.join(' · ')] : facts,
    children: caution !== null && (
      <Text variant="caption" ink="pending">
        {caution}
      </Text>
    ),
  };
}

function useOpen({ targetType, id }: Payout): () => void {
  const screens = useScreens();
  return () => screens.navigate('Request', { targetType, id });
}

interface WaitingProps {
  payout: Payout;
  /** Null for one that cannot go in a run. */
  ticked: boolean | null;
  onChange: (ticked: boolean) => void;
}

export function WaitingRow({ payout, ticked, onChange }: WaitingProps): ReactElement {
  const content = useContent(payout);
  return (
    <Inline gap={0}>
      <Stack grow>
        {ticked === null ? (
          <Row {...content} leading={<Icon name="lock-closed-outline" size={26} />} />
        ) : (
          <TickRow {...content} ticked={ticked} onChange={onChange} />
        )}
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={`Open ${content.figure} for ${content.title}`}
        onPress={useOpen(payout)}
      />
    </Inline>
  );
}

export function RunItemRow({ payout, onTakeOut }: { payout: Payout; onTakeOut?: () => void }): ReactElement {
  const content = useContent(payout);
  return (
    <Inline gap={0}>
      <Stack grow>
        <Row {...content} onPress={useOpen(payout)} />
      </Stack>
      {onTakeOut && (
        <IconButton
          icon="remove-circle-outline"
          label={`Take out ${content.figure} for ${content.title}`}
          onPress={onTakeOut}
        />
      )}
    </Inline>
  );
}
